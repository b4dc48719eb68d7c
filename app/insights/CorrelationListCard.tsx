import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { ExpandableList } from '@/components/ExpandableList';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { isTherapyActive } from '@/lib/rules/therapies/regimens';
import { selectTherapyHistories } from '@/lib/store/selectors/therapies';

import { CorrelationRow } from './CorrelationRow';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

const COLLAPSED_ROW_COUNT = 6;

export function CorrelationListCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const pet = useCurrentPet();
  const { nowMs } = useCurrentTime();
  // A dose that is logged on another tab must not recompute the hidden correlations.
  const histories = useFocusedSelector((state) => selectTherapyHistories(state, pet.id));
  if (histories.length === 0 && pet.deceasedDate) return null;

  return (
    <Card>
      <SectionCaption icon="pill" title={t('correlation.listCaption')} />
      {histories.length === 0 ? (
        <>
          <CardHeadline title={t('therapies.emptyTitle')} detail={t('correlation.noTherapies')} />
          <Button
            label={t('therapies.add')}
            icon="plus"
            variant="tonal"
            onPress={() => navigation.navigate('TherapyEditor', { petId: pet.id })}
          />
        </>
      ) : (
        <>
          <ExpandableList
            items={sortBy(histories, ({ therapy }) => !isTherapyActive(therapy, nowMs))}
            collapsedCount={COLLAPSED_ROW_COUNT}
            renderItem={(history) => (
              <CorrelationRow key={history.therapy.id} history={history} nowMs={nowMs} />
            )}
          />
          <AppText variant="secondary" color="textSecondary">
            {t('correlation.caveat')}
          </AppText>
        </>
      )}
    </Card>
  );
}
