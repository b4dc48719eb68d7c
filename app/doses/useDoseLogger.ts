import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { playSaveHaptic } from '@/lib/haptics';
import type { DoseEntry } from '@/lib/rules/dose-entries';
import type { DoseDetails } from '@/lib/rules/dose-log-drafts';
import { formatTimestamp } from '@/lib/rules/records';
import { correctDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';

/** Returns a function that logs the dose of `entry`, or corrects its log. */
export function useDoseLogger(entry: DoseEntry): (details: DoseDetails) => void {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (details) => {
    playSaveHaptic();
    if (entry.log) {
      dispatch(correctDoseLog(entry.log, details));
      return;
    }
    const doseKey = { therapyId: entry.therapyId, scheduledAt: formatTimestamp(entry.timeMs) };
    const log = dispatch(logScheduledDose(doseKey, details));
    if (!log) showToast({ kind: 'error', message: t('doses.notLogged') });
  };
}
