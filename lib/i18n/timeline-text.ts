import type { Pet } from '@/data/pet';
import type { TimelineEvent } from '@/lib/rules/timeline';

import { formatAlert } from './alert-text';
import { formatSymptom, formatWeight } from './health-text';
import { joinDetails } from './join-details';
import type { Localization } from './localization';
import { formatRegimenSentence } from './therapy-text';

export function formatTimelineEvent(
  event: TimelineEvent,
  pet: Pet,
  localization: Localization,
): { title: string; detail?: string } {
  const { t } = localization;
  switch (event.kind) {
    case 'note':
      return { title: event.text, detail: event.measure && t(`measures.${event.measure}.name`) };
    case 'symptom':
      return formatSymptom(event.symptom, t);
    case 'weight':
      return { title: formatWeight(event.entry.weightKg, localization) };
    case 'therapy_started':
    case 'therapy_changed':
      return {
        title: event.therapy.name,
        detail: formatRegimenSentence(event.regimen, localization),
      };
    case 'therapy_ended':
      return { title: event.therapy.name };
    case 'side_effect':
      return {
        title: event.sideEffect.description,
        detail: joinDetails([
          event.therapy.name,
          t(`sideEffects.severities.${event.sideEffect.severity}`),
        ]),
      };
    case 'alert':
      return { title: formatAlert(event.alert, pet, localization).title };
  }
}
