import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService, TextFile } from '../exchange/files';

const IOS_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
};

export const phoneFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },

  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },

  async pickFile() {
    // No type filter: mail apps and cloud drives often report JSON as application/octet-stream.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
