import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import type { DoseLog } from '@/data/dose-log';
import type { Therapy } from '@/data/therapy';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteDoseLog } from '@/lib/store/thunks/doses';

/** Returns a function that confirms a new log in a toast with an Undo action. */
export function useDoseLoggedToast(): (therapy: Therapy, log: DoseLog) => void {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (therapy, log) =>
    showToast({
      kind: 'success',
      message: t(`doses.logged.${log.status}`, { therapy: therapy.name }),
      action: { label: t('common.undo'), onPress: () => dispatch(deleteDoseLog(log)) },
    });
}
