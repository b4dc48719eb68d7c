import type { FilePicker, PickedFile } from '@/lib/services';

export type FakeFilePicker = FilePicker & {
  /** Undefined, the default, cancels the picker. */
  setFile(file: PickedFile | undefined): void;
  setFileText(text: string): void;
};

export function createFakeFilePicker(): FakeFilePicker {
  let pickedFile: PickedFile | undefined;

  return {
    pickFile: async () => pickedFile,
    setFile(file) {
      pickedFile = file;
    },
    setFileText(text) {
      pickedFile = { sizeBytes: Buffer.byteLength(text), readText: async () => text };
    },
  };
}
