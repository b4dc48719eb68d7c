import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { enableSync } from '@/lib/store/sync/pairing';

import { ServerAddressSheet } from './ServerAddressSheet';
import { useDefaultServerUrl } from './useDefaultServerUrl';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that turns sync on and opens the sync screen. */
export function useEnableSync(): () => void {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const defaultServerUrl = useDefaultServerUrl();

  async function enableWithUrl(serverUrl: string): Promise<void> {
    try {
      await dispatch(enableSync(serverUrl));
      navigation.navigate('Sync');
    } catch {
      showToast({ kind: 'error', message: t('sync.enableFailed') });
    }
  }

  return () => {
    if (defaultServerUrl) void enableWithUrl(defaultServerUrl);
    else openSheet(<ServerAddressSheet onSubmit={enableWithUrl} />);
  };
}
