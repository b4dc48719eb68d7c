import groupBy from 'lodash/groupBy';

import { formatSymptom, formatWeight, formatWeightChange } from '@/lib/i18n/health-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatPetAge } from '@/lib/i18n/pet-text';
import { isUrgentSign } from '@/lib/rules/alerts/health-alerts';
import { countDaysBetween } from '@/lib/rules/time/calendar-date';

import { formatReportRange } from '../report-range';
import { renderAvatar } from './avatar';
import type { PdfContext } from './context';
import { markup, type Markup } from './markup';

const MAX_LARGE_NAME_LENGTH = 24;

function formatLatestWeight(context: PdfContext): string | undefined {
  const { t, report, formatReportDate } = context;
  const { latestWeight, weightChangeKg } = report;
  if (!latestWeight) return undefined;
  const weight = formatWeight(latestWeight.weightKg, context);
  return weightChangeKg === null
    ? `${weight} (${formatReportDate(latestWeight.date)})`
    : t('pdf.weightChange', { weight, change: formatWeightChange(weightChangeKg, context) });
}

export function renderIdentity(context: PdfContext): Markup {
  const { t, formatDate } = context;
  const { pet, range, checkIns } = context.report;
  const facts = joinDetails([
    pet.species !== 'other' && t(`species.${pet.species}`),
    pet.breed,
    formatPetAge(pet, range.endDate, context),
    formatLatestWeight(context),
    pet.deceasedDate && t('pdf.died', { date: formatDate(pet.deceasedDate, 'withYear') }),
  ]);
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;

  return markup`<header>
    ${renderAvatar(pet.species, context.photoBase64)}
    <div class="identity">
      <h1 class="${pet.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${pet.name}</h1>
      <p class="clamped">${facts}</p>
    </div>
    <p class="right">
      <strong>${t('pdf.title')}</strong><br>
      ${formatReportRange(range, context)}<br>
      ${t('pdf.daysScored', { scoredCount: checkIns.length, count: dayCount })}
    </p>
  </header>`;
}

export function renderConditions({ t, report: { pet } }: PdfContext): Markup | undefined {
  if (!pet.conditions) return undefined;
  return markup`<p class="conditions clamped"><b>${t('pdf.conditions')}</b> ${pet.conditions}</p>`;
}

/** Each urgent sign with its latest date, newest first. */
export function renderUrgentSigns({ t, report, formatReportDate }: PdfContext): Markup | undefined {
  const urgentSymptoms = report.symptoms.filter(({ sign }) => isUrgentSign(sign)).reverse();
  if (urgentSymptoms.length === 0) return undefined;

  const signs = Object.values(groupBy(urgentSymptoms, 'sign')).map((symptoms) =>
    t('pdf.urgentSign', {
      sign: formatSymptom(symptoms[0], t).title,
      date: formatReportDate(symptoms[0].date),
      count: symptoms.length,
    }),
  );
  return markup`<aside><p class="clamped"><b>${t('pdf.urgentSigns', { count: signs.length })}</b> ${joinDetails(signs)}</p></aside>`;
}
