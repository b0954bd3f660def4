import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService, TextFile } from '../exchange/files';

const IOS_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
};

/** Holds the copies of shared and picked files. A receiving app may read one long after sharing. */
function openExchangeDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exchange');
  directory.create({ idempotent: true });
  return directory;
}

export const phoneFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const file = new File(openExchangeDirectory(), name);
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
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    await copy.move(openExchangeDirectory());
    return { byteCount: copy.size, readText: () => copy.text() };
  },

  async deleteCopies() {
    openExchangeDirectory().delete();
  },
};
