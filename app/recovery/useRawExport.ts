import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { exportRawRows } from '@/lib/store/thunks/storage';

export function useRawExport(): AsyncAction {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return useAsyncAction(() => dispatch(exportRawRows()), t('recovery.exportFailed'));
}
