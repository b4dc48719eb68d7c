import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { selectOpenAlerts, selectResolvedAlerts } from '@/lib/store/selectors/alerts';

import { AlertCard } from './AlertCard';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function AlertsScreen(): ReactNode {
  const { t } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const pet = useCurrentPet();
  const [filter, setFilter] = useState<'active' | 'resolved'>('active');
  const openAlerts = useAppSelector((state) => selectOpenAlerts(state, pet.id));
  const alerts = useAppSelector((state) =>
    filter === 'active' ? openAlerts : selectResolvedAlerts(state, pet.id),
  );
  const alertCount = openAlerts.length;

  return (
    <Screen>
      <ScreenHeader title={t('alerts.title', { name: pet.name })} />
      <Column grow>
        <FlatList
          data={alerts}
          renderItem={({ item }) => <AlertCard alert={item} />}
          ListHeaderComponent={
            <SegmentedControl
              segments={[
                {
                  value: 'active',
                  label:
                    alertCount > 0
                      ? t('alerts.activeWithCount', { alertCount })
                      : t('alerts.active'),
                },
                { value: 'resolved', label: t('alerts.resolved') },
              ]}
              selectedValue={filter}
              onSelect={(value: typeof filter) => setFilter(value)}
            />
          }
          ListEmptyComponent={
            <EmptyState
              artwork={<Illustration maxWidth={240} />}
              title={t(`alerts.empty.${filter}.title`)}
              message={t(`alerts.empty.${filter}.message`)}
            />
          }
          contentContainerStyle={contentStyle}
          showsVerticalScrollIndicator={false}
        />
        {/* Resolving an alert moves the next one's Resolve button to the position of the tap. */}
        <DoubleTapGuard key={alertCount} />
      </Column>
    </Screen>
  );
}
