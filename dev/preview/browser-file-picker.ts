import type { FilePicker } from '@/lib/services';

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && { sizeBytes: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};
