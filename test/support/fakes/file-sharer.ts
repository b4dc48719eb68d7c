import type { FileSharer, TextFile } from '@/lib/services';

export type FakeFileSharer = FileSharer & {
  sharedFiles: TextFile[];
  /** Makes `shareTextFile` reject with `error`, or succeed again when it is null. */
  setError(error: Error | null): void;
};

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: TextFile[] = [];
  let shareError: Error | null = null;

  return {
    sharedFiles,
    async shareTextFile(file) {
      if (shareError) throw shareError;
      sharedFiles.push(file);
    },
    setError(error) {
      shareError = error;
    },
  };
}
