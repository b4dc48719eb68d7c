import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppStore } from '@/hooks/useAppStore';
import { findDoseEntry } from '@/lib/rules/doses/dose-entries';
import type { NotificationResponse } from '@/lib/services';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { logDoseFromNotification } from '@/lib/store/thunks/reminders';

import { DoseSheet } from '../doses/DoseSheet';
import { useDoseLoggedToast } from '../doses/useDoseLoggedToast';
import type { RootStackParamList } from '../navigation/routes';

/** Handles taps on dose notifications once `isReady`, including the one that launched the app. */
export function useNotificationResponses(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { t } = useLocalization();
  const { clock, notifier } = useServices();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const showLoggedToast = useDoseLoggedToast();
  const store = useAppStore();

  const handleResponse = useEffectEvent(({ action, subject }: NotificationResponse) => {
    if (subject.kind !== 'dose') return;
    const history = selectTherapyHistory(store.getState(), subject.therapyId);
    const entry = history && findDoseEntry(history, subject.scheduledAt, clock.getCurrentTime());
    if (!entry) {
      showToast({ kind: 'error', message: t('doses.noLongerScheduled') });
      return;
    }

    // Any other screen stays where it is, because it may hold a form with unsaved changes.
    if (navigation.getCurrentRoute()?.name === 'PetList') {
      navigation.navigate('Pet', { petId: subject.petId, screen: 'Dashboard' });
    }
    const log =
      action === 'open' ? undefined : store.dispatch(logDoseFromNotification(subject, action));
    if (!log) {
      openSheet(<DoseSheet therapy={history.therapy} entry={entry} />);
      return;
    }
    showLoggedToast(history.therapy, log);
  });

  useEffect(
    () => (isReady ? notifier.subscribeToResponses(handleResponse) : undefined),
    [isReady, notifier],
  );
}
