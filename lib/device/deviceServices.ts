import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { browserFiles } from './browserFiles';
import { subscribeToNetwork } from './network';
import { phoneFiles } from './phoneFiles';
import type { DeviceServices } from '../services';

export const deviceServices: DeviceServices = {
  storage: AsyncStorage,
  files: Platform.OS === 'web' ? browserFiles : phoneFiles,
  getNow: () => new Date(),
  createId: randomUUID,
  // In a browser, getLocales loads locale data and delays the launch.
  getLanguageCode: () =>
    Platform.OS === 'web' ? navigator.language.split('-')[0] : getLocales()[0].languageCode,
  // In a browser, expo-linking would replace the page and discard an open form.
  openUrl:
    Platform.OS === 'web' ? async (url) => window.open(url, '_blank', 'noreferrer') : openURL,
  subscribeToNetwork,
};
