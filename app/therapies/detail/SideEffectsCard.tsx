import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EntryRow } from '@/components/EntryRow';
import { ExpandableList } from '@/components/ExpandableList';
import { SectionCaption } from '@/components/SectionCaption';
import type { Tone } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import type { SideEffect, SideEffectSeverity } from '@/data/therapy-effects';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { selectSideEffects } from '@/lib/store/selectors/therapies';

import { SideEffectSheet } from './SideEffectSheet';
import { useCurrentPet } from '../../navigation/CurrentPetContext';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';

const SEVERITY_TONES: Record<SideEffectSeverity, Tone> = {
  mild: 'neutral',
  moderate: 'fair',
  severe: 'poor',
};

export function SideEffectsCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { openSheet } = useSheet();
  const today = useToday();
  const pet = useCurrentPet();
  const therapyId = useCurrentTherapy().therapy.id;
  const sideEffects = useAppSelector((state) => selectSideEffects(state, therapyId));

  function openEditor(sideEffect?: SideEffect): void {
    openSheet(<SideEffectSheet pet={pet} therapyId={therapyId} sideEffect={sideEffect} />);
  }

  return (
    <Card>
      <SectionCaption
        icon="alert-circle-outline"
        title={t('sideEffects.caption')}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('sideEffects.add'),
          icon: 'plus',
          onPress: openEditor,
        }}
      />
      {sideEffects.length === 0 && (
        <AppText color="textSecondary">{t('sideEffects.empty')}</AppText>
      )}
      <ExpandableList
        items={[...sideEffects].reverse()}
        renderItem={(sideEffect) => (
          <EntryRow
            key={sideEffect.id}
            title={sideEffect.description}
            detail={formatRelativeDate(sideEffect.date, today, localization)}
            onPress={() => openEditor(sideEffect)}
          >
            <Badge
              label={t(`sideEffects.severities.${sideEffect.severity}`)}
              tone={SEVERITY_TONES[sideEffect.severity]}
            />
          </EntryRow>
        )}
      />
    </Card>
  );
}
