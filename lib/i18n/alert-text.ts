import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { Alert } from '@/data/alert';
import type { Pet } from '@/data/pet';
import { DAYS_PER_WEEK } from '@/lib/rules/time/durations';

import { formatWeight } from './health-text';
import type { Localization } from './localization';

type AlertText = { title: string; message: string };

function formatCriticalTotal(totals: number[], name: string, t: TFunction): AlertText {
  const variant = (['oneDay', 'twoDays', 'threeDays'] as const)[totals.length - 1];
  const [first, second, third] = totals;
  return {
    title: t(`alertRules.criticalTotal.${variant}.title`),
    message: t(`alertRules.criticalTotal.${variant}.message`, { name, first, second, third }),
  };
}

function formatCategoryLow(
  { category, figures }: Extract<Alert, { rule: 'category_low' }>,
  name: string,
  t: TFunction,
): AlertText {
  if (category === 'comfort') {
    return {
      title: t('alertRules.comfortLow.title'),
      message: t('alertRules.comfortLow.message', { name, score: figures.scores.at(-1) }),
    };
  }
  const [first, second] = figures.scores;
  return {
    title: t(`alertRules.categoryLow.titles.${category}`),
    message: t('alertRules.categoryLow.message', {
      measure: t(`measures.${category}.inlineName`),
      name,
      first,
      second,
    }),
  };
}

function formatFinding(
  alert: Alert,
  { name, species }: Pet,
  localization: Localization,
): AlertText {
  const { t } = localization;
  switch (alert.rule) {
    case 'critical_total':
      return formatCriticalTotal(alert.figures.totals, name, t);
    case 'category_low':
      return formatCategoryLow(alert, name, t);
    case 'steady_decline':
      return {
        title: t('alertRules.steadyDecline.title'),
        message: t('alertRules.steadyDecline.message', {
          points: Math.round(-alert.figures.slopePerDay * DAYS_PER_WEEK),
        }),
      };
    case 'gradual_decline':
      return {
        title: t('alertRules.gradualDecline.title'),
        message: t('alertRules.gradualDecline.message', {
          name,
          recent: Math.round(alert.figures.recentMean),
          baseline: Math.round(alert.figures.baselineMean),
        }),
      };
    case 'rapid_decline':
    case 'anomaly': {
      const variant = alert.category ?? 'rapid_decline';
      const { total, baselineMean } = alert.figures;
      return {
        title: t(`alertRules.baseline.${variant}.title`),
        message: t(`alertRules.baseline.${variant}.message`, {
          name,
          total,
          baseline: Math.round(baselineMean),
        }),
      };
    }
    case 'weight_loss': {
      const { weightKg, peakWeightKg } = alert.figures;
      return {
        title: t('alertRules.weightLoss.title'),
        message: t('alertRules.weightLoss.message', {
          name,
          weight: formatWeight(weightKg, localization),
          peak: formatWeight(peakWeightKg, localization),
          percent: localization.formatPercent(100 * (1 - weightKg / peakWeightKg)),
        }),
      };
    }
    case 'consult_vet':
      if (alert.category !== 'total' && alert.category !== 'appetite') {
        return {
          title: t(`signs.${alert.category}`),
          message: t('alertRules.urgentSign', { name }),
        };
      }
      if (alert.category === 'total') {
        return {
          title: t('alertRules.veryLowTotal.title'),
          message: t('alertRules.veryLowTotal.message', { name, total: alert.figures.total }),
        };
      }
      return {
        title: t('alertRules.notEating.title'),
        message: t(`alertRules.notEating.${species === 'rabbit' ? 'rabbit' : 'cat'}`, {
          name,
          score: alert.figures.score,
        }),
      };
  }
}

function formatLeadingMeasures(alert: Alert, t: TFunction): string | undefined {
  if (!('measures' in alert.figures) || alert.figures.measures.length === 0) return undefined;
  const values = {
    count: alert.figures.measures.length,
    measures: alert.figures.measures
      .map((measure) => t(`measures.${measure}.inlineName`))
      .join(', '),
  };
  if (alert.rule === 'critical_total' || alert.rule === 'consult_vet') {
    return t('alertRules.lowestMeasures', values);
  }
  return alert.category === 'above_baseline'
    ? t('alertRules.largestGains', values)
    : t('alertRules.largestDrops', values);
}

/** Renders an alert's stored figures in the current language and units. */
export function formatAlert(alert: Alert, pet: Pet, localization: Localization): AlertText {
  const { t } = localization;
  const { title, message } = formatFinding(alert, pet, localization);
  return { title, message: compact([message, formatLeadingMeasures(alert, t)]).join(' ') };
}

export function formatAlertSeverity(alert: Alert, t: TFunction): string {
  return alert.category === 'above_baseline'
    ? t('alerts.goodNews')
    : t(`alerts.severity.${alert.severity}`);
}
