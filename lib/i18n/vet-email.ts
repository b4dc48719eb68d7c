import compact from 'lodash/compact';

import type { Alert } from '@/data/alert';
import { type CheckIn, MAX_SCORE, MEASURES } from '@/data/check-in';
import type { Pet } from '@/data/pet';
import type { EmailDraft } from '@/lib/rules/contact-urls';

import { formatAlert } from './alert-text';
import type { Localization } from './localization';
import { formatPetSummary } from './pet-text';

type VetEmailInput = {
  pet: Pet;
  latestCheckIn: CheckIn | undefined;
  openAlerts: Alert[];
  today: string;
};

function formatBulletList(heading: string, items: string[]): string {
  return [heading, ...items.map((item) => `- ${item}`)].join('\n');
}

function formatCheckIn(checkIn: CheckIn, { t, formatDate }: Localization): string {
  return formatBulletList(
    t('vetEmail.latestCheckIn', {
      date: formatDate(checkIn.date, 'withYear'),
      total: checkIn.total,
    }),
    MEASURES.map((measure) => `${t(`measures.${measure}.name`)} ${checkIn[measure]}/${MAX_SCORE}`),
  );
}

export function createVetEmail(
  { pet, latestCheckIn, openAlerts, today }: VetEmailInput,
  localization: Localization,
): EmailDraft {
  const { t } = localization;
  const concerns = openAlerts
    .filter((alert) => alert.severity !== 'info')
    .map((alert) =>
      t('vetEmail.concern', {
        title: formatAlert(alert, pet, localization).title,
        date: localization.formatDate(alert.findingDate, 'short'),
      }),
    );
  const paragraphs = [
    pet.vetName ? t('vetEmail.namedGreeting', { vetName: pet.vetName }) : t('vetEmail.greeting'),
    t('vetEmail.introduction', {
      name: pet.name,
      summary: formatPetSummary(pet, today, localization),
    }),
    latestCheckIn && formatCheckIn(latestCheckIn, localization),
    concerns.length > 0 && formatBulletList(t('vetEmail.concerns'), concerns),
    t('vetEmail.closing'),
  ];
  return {
    subject: t('vetEmail.subject', { name: pet.name }),
    body: compact(paragraphs).join('\n\n'),
  };
}
