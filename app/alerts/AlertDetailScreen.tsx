import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAlerts } from '@/lib/store/selectors/alerts';

import { AlertCard } from './AlertCard';
import type { ScreenProps } from '../navigation/routes';
import { useReturnWhenMissing } from '../navigation/useReturnWhenMissing';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>): ReactNode {
  const { petId, alertId } = route.params;
  const { t } = useLocalization();
  const alert = useAppSelector((state) =>
    selectAlerts(state, petId).find(({ id }) => id === alertId),
  );
  useReturnWhenMissing(!alert);

  return (
    <Screen>
      <ScreenHeader title={t('timeline.kinds.alert')} />
      <ScreenBody>{alert && <AlertCard alert={alert} />}</ScreenBody>
    </Screen>
  );
}
