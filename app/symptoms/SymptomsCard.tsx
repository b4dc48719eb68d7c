import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EntryRow } from '@/components/EntryRow';
import { ExpandableList } from '@/components/ExpandableList';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { formatSymptom } from '@/lib/i18n/health-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { isUrgentSign } from '@/lib/rules/alerts/health-alerts';
import { selectSymptoms } from '@/lib/store/selectors/health';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SymptomsCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const today = useToday();
  const pet = useCurrentPet();
  const symptoms = useAppSelector((state) => selectSymptoms(state, pet.id));

  function openEditor(symptomId?: string): void {
    navigation.navigate('SymptomEditor', { petId: pet.id, symptomId });
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: `${t('common.add')}: ${t('symptoms.caption')}`,
    icon: 'plus',
    onPress: openEditor,
  } as const;

  return (
    <Card>
      <SectionCaption
        icon="eye-outline"
        title={t('symptoms.caption')}
        action={pet.deceasedDate ? undefined : addAction}
      />
      {symptoms.length === 0 && <AppText color="textSecondary">{t('symptoms.empty')}</AppText>}
      <ExpandableList
        items={[...symptoms].reverse()}
        renderItem={(symptom) => {
          const { title, detail } = formatSymptom(symptom, t);
          return (
            <EntryRow
              key={symptom.id}
              title={title}
              detail={joinDetails([formatRelativeDate(symptom.date, today, localization), detail])}
              onPress={() => openEditor(symptom.id)}
            >
              {isUrgentSign(symptom.sign) && <Badge tone="poor" label={t('symptoms.urgent')} />}
            </EntryRow>
          );
        }}
      />
    </Card>
  );
}
