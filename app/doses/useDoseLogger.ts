import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import type { Therapy } from '@/data/therapy';
import { useAppDispatch } from '@/hooks/useAppStore';
import { playSaveHaptic } from '@/lib/haptics';
import type { DoseEntry } from '@/lib/rules/doses/dose-entries';
import type { DoseDetails } from '@/lib/rules/doses/dose-log-drafts';
import { formatTimestamp } from '@/lib/rules/records';
import { correctDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';

/** Returns a function that logs the dose of `entry`, or corrects its log. */
export function useDoseLogger(therapy: Therapy, entry: DoseEntry): (details: DoseDetails) => void {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function announceLog({ status }: DoseDetails): void {
    AccessibilityInfo.announceForAccessibility(
      t(`doses.logged.${status}`, { therapy: therapy.name }),
    );
  }

  return (details) => {
    playSaveHaptic();
    if (entry.log) {
      dispatch(correctDoseLog(entry.log, details));
      announceLog(details);
      return;
    }
    const doseKey = { therapyId: entry.therapyId, scheduledAt: formatTimestamp(entry.timeMs) };
    const log = dispatch(logScheduledDose(doseKey, details));
    if (log) announceLog(log);
    else showToast({ kind: 'error', message: t('doses.notLogged') });
  };
}
