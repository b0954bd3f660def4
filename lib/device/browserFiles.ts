import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../exchange/files';

export const browserFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
