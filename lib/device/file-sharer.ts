import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/lib/services';

export const deviceFileSharer: FileSharer = {
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    // Android reads `mimeType`. iOS derives the type from the extension of `fileName`.
    await shareAsync(file.uri, { mimeType });
  },
};
