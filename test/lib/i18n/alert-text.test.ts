import { LANGUAGES } from '@/data/settings';
import { formatAlert, formatAlertSeverity } from '@/lib/i18n/alert-text';
import { getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE } from '@/test/support/test-services';

const ENGLISH = getLocalization('en', TEST_LOCALE);
const PET = { name: 'Miso', species: 'cat' };

const FINDINGS = [
  {
    alert: { rule: 'critical_total', figures: { totals: [34], measures: ['comfort'] } },
    title: 'A low total',
    message: 'Miso scored 34 out of 70, which is in the poor range. Lowest score: comfort.',
  },
  {
    alert: { rule: 'critical_total', figures: { totals: [34, 30], measures: [] } },
    title: 'Two hard days in a row',
    message: 'Miso scored 34 and 30 out of 70.',
  },
  {
    alert: { rule: 'critical_total', figures: { totals: [30, 32, 33], measures: [] } },
    title: 'Three hard days in a row',
    message:
      'Miso scored 30, 32 and 33 out of 70. Your vet may be able to make things more comfortable.',
  },
  {
    alert: {
      rule: 'rapid_decline',
      figures: { total: 40, baselineMean: 52.67, measures: ['mobility', 'goodDays'] },
    },
    title: 'Rapid decline',
    message:
      'Miso scored 40, down from about 53 in the three check-ins before. Biggest drops: mobility, good days.',
  },
  {
    alert: { rule: 'steady_decline', figures: { slopePerDay: -0.6, measures: ['appetite'] } },
    title: 'Steady decline',
    message: 'Down about 4 points a week over 14 days. Biggest drop: appetite.',
  },
  {
    alert: {
      rule: 'gradual_decline',
      figures: { recentMean: 47.4, baselineMean: 54.6, measures: [] },
    },
    title: 'Gradual decline',
    message: 'Miso averaged 47 over 14 days, down from 55 one to three months earlier.',
  },
  {
    alert: { rule: 'category_low', category: 'hydration', figures: { scores: [2, 0] } },
    title: 'Low hydration',
    message: 'Miso scored 2 and 0 out of 10 for hydration, two check-ins in a row.',
  },
  {
    alert: { rule: 'category_low', category: 'comfort', figures: { scores: [2, 0] } },
    title: 'Signs of pain',
    message:
      'Miso scored 0 out of 10 for comfort. Pain can often be eased, so please call your vet today.',
  },
  {
    alert: {
      rule: 'anomaly',
      category: 'below_baseline',
      figures: { total: 45, baselineMean: 52.2, measures: [] },
    },
    title: 'Lower than usual',
    message: 'Miso scored 45. The usual total in the 30 days before was about 52.',
  },
  {
    alert: {
      rule: 'anomaly',
      category: 'above_baseline',
      figures: { total: 60, baselineMean: 52.2, measures: ['happiness'] },
    },
    title: 'Better than usual',
    message: 'Miso scored 60, above the usual 52 of the 30 days before. Biggest gain: happiness.',
  },
  {
    alert: {
      rule: 'consult_vet',
      category: 'total',
      figures: { total: 18, measures: ['hygiene'] },
    },
    title: 'A very hard day',
    message: 'Miso scored 18 out of 70. Please talk to your vet today. Lowest score: hygiene.',
  },
  {
    alert: { rule: 'consult_vet', category: 'appetite', figures: { score: 1 } },
    title: 'Hardly eating',
    message:
      'Miso scored 1 out of 10 for appetite. A cat that stops eating can become very ill quickly, so please call your vet today.',
  },
];

test.each(FINDINGS)('renders the figures of "$title"', ({ alert, title, message }) => {
  expect(formatAlert(alert, PET, ENGLISH)).toEqual({ title, message });
});

test.each(LANGUAGES)('leaves no placeholder or key in any %s alert', (language) => {
  const localization = getLocalization(language, TEST_LOCALE);

  const texts = FINDINGS.flatMap(({ alert }) =>
    Object.values(formatAlert(alert, PET, localization)),
  );

  expect(texts.join('\n')).not.toMatch(/\{\{|alertRules\.|measures\./);
});

test.each([
  [{ severity: 'info', category: 'below_baseline' }, 'Worth noting'],
  [{ severity: 'info', category: 'above_baseline' }, 'Good news'],
  [{ severity: 'warning' }, 'Warning'],
  [{ severity: 'consult_vet' }, 'Consult your vet'],
])('names the severity of %j "%s"', (alert, expectedText) => {
  expect(formatAlertSeverity(alert, ENGLISH.t)).toBe(expectedText);
});
