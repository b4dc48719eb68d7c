import type { LinkOpener } from '@/lib/services';

export type FakeLinkOpener = LinkOpener & {
  /** Each URL that opened. `openAppSettings` is recorded as `app-settings:`. */
  openedUrls: string[];
  /** Makes both methods reject with `error`, or succeed again when it is null. */
  setError(error: Error | null): void;
};

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  let openError: Error | null = null;

  async function openUrl(url: string): Promise<void> {
    if (openError) throw openError;
    openedUrls.push(url);
  }

  return {
    openedUrls,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    setError(error) {
      openError = error;
    },
  };
}
