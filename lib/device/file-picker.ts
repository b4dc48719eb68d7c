import { File } from 'expo-file-system';

import type { FilePicker } from '@/lib/services';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No MIME type filter: Android providers may report a JSON file as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file ? { sizeBytes: file.size, readText: () => file.text() } : undefined;
  },
};
