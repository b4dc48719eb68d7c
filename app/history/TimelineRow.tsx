import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { StripedRow } from '@/components/StripedRow';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { MEASURES } from '@/data/check-in';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatTimelineEvent } from '@/lib/i18n/timeline-text';
import { isUrgentSign } from '@/lib/rules/alerts/health-alerts';
import type { TimelineEvent } from '@/lib/rules/timeline';

import { getAlertAppearance } from '../alerts/alert-appearance';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SideEffectSheet } from '../therapies/detail/SideEffectSheet';
import { WeightSheet } from '../weight/WeightSheet';

function getEventTone(event: TimelineEvent): Tone {
  switch (event.kind) {
    case 'note':
      return 'good';
    case 'weight':
      return 'info';
    case 'side_effect':
      return 'fair';
    case 'symptom':
      return isUrgentSign(event.symptom.sign) ? 'poor' : 'fair';
    case 'alert':
      return getAlertAppearance(event.alert).tone;
    default:
      return THERAPY_KIND_ICONS[event.therapy.kind].tone;
  }
}

export function TimelineRow({ event }: { event: TimelineEvent }): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useAppNavigation();
  const { openSheet } = useSheet();
  const pet = useCurrentPet();
  const petId = pet.id;
  const { title, detail } = formatTimelineEvent(event, pet, localization);

  function openRecord(): void {
    switch (event.kind) {
      case 'note':
        // The overall note is on the last step.
        return navigation.navigate('CheckIn', {
          petId,
          date: event.date,
          measure: event.measure ?? MEASURES.at(-1),
        });
      case 'weight':
        return openSheet(<WeightSheet pet={pet} entry={event.entry} />);
      case 'side_effect':
        return openSheet(
          <SideEffectSheet pet={pet} therapyId={event.therapy.id} sideEffect={event.sideEffect} />,
        );
      case 'symptom':
        return navigation.navigate('SymptomEditor', { petId, symptomId: event.symptom.id });
      case 'alert':
        return navigation.navigate('AlertDetail', { petId, alertId: event.alert.id });
      default:
        return navigation.navigate('TherapyDetail', { petId, therapyId: event.therapy.id });
    }
  }

  return (
    <StripedRow tone={getEventTone(event)} onPress={openRecord}>
      <AppText variant="secondary" color="textSecondary">
        {joinDetails([formatDate(event.date, 'short'), t(`timeline.kinds.${event.kind}`)])}
      </AppText>
      <AppText numberOfLines={4}>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
          {detail}
        </AppText>
      )}
    </StripedRow>
  );
}
