import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectWeights } from '@/lib/store/selectors/health';

import { WeightSheet } from './WeightSheet';
import { WeightSummary } from './WeightSummary';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

const RECENT_ENTRY_COUNT = 12;

export function WeightCard(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { openSheet } = useSheet();
  const pet = useCurrentPet();
  const weights = useAppSelector((state) => selectWeights(state, pet.id));
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: `${t('weights.history')}: ${t('common.seeAll')}`,
    onPress: () => navigation.navigate('WeightHistory', { petId: pet.id }),
  };

  return (
    <Card>
      <SectionCaption
        icon="scale-bathroom"
        title={t('weights.caption')}
        action={weights.length > 0 ? seeAllAction : undefined}
      />
      <WeightSummary weights={weights.slice(-RECENT_ENTRY_COUNT)} />
      {!pet.deceasedDate && (
        <Button
          label={t('weights.add')}
          icon="plus"
          variant="tonal"
          size="small"
          onPress={() => openSheet(<WeightSheet pet={pet} />)}
        />
      )}
    </Card>
  );
}
