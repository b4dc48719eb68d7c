import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';

export type AsyncAction = { runAction: () => Promise<void>; isBusy: boolean };

/** Tracks whether `action` is running, and shows `failureMessage` if it rejects. */
export function useAsyncAction(
  action: () => Promise<unknown>,
  failureMessage: string,
): AsyncAction {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(): Promise<void> {
    setIsBusy(true);
    try {
      await action();
    } catch {
      showToast({ kind: 'error', message: failureMessage });
    } finally {
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
