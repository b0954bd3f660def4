import { App } from '@/components/App';
import { deviceServices } from '@/lib/device/deviceServices';
import { registerRootComponent } from 'expo';
import { getLinkingURL, parse } from 'expo-linking';
import { createElement } from 'react';

import { createDevServices } from './devServices';

const launchUrl = getLinkingURL();
const services = createDevServices(
  deviceServices,
  (launchUrl && parse(launchUrl).queryParams) || {},
);

registerRootComponent(() => createElement(App, { services }));
