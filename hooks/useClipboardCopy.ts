import { setStringAsync } from 'expo-clipboard';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Copies `text` to the clipboard, and reports the result in a toast. */
export function useClipboardCopy(text: string, failureMessage: string): AsyncAction {
  const { t } = useLocalization();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await setStringAsync(text);
    showToast({ kind: 'success', message: t('common.copied') });
  }, failureMessage);
}
