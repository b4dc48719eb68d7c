import type { Symptom } from '@/data/symptom';
import type { WeightEntry } from '@/data/weight';
import { formatSymptom, formatWeight } from '@/lib/i18n/health-text';
import { isUrgentSign } from '@/lib/rules/alerts/health-alerts';

import type { PdfContext } from './context';
import { type Content, markup } from './markup';
import {
  type Column,
  createDateColumn,
  renderDetailedCell,
  renderHeading,
  renderPagedTable,
} from './table';

/** The conditions in full, then every symptom and weight of the range. */
export function renderHealthRecords(context: PdfContext): Content {
  const { t } = context;
  const { pet, symptoms, weights } = context.report;
  const symptomColumns: Column<Symptom>[] = [
    createDateColumn(context),
    {
      title: t('pdf.columns.symptom'),
      renderCell(symptom) {
        const { title, detail } = formatSymptom(symptom, t);
        const label =
          isUrgentSign(symptom.sign) && markup`<b class="urgent">${t('pdf.urgent')}</b> `;
        return renderDetailedCell([label, title], detail);
      },
    },
  ];
  const weightColumns: Column<WeightEntry>[] = [
    createDateColumn(context),
    { title: t('pdf.weight'), renderCell: ({ weightKg }) => formatWeight(weightKg, context) },
  ];

  return [
    pet.conditions &&
      markup`<section>${renderHeading(t('pdf.conditions'))}<p class="multiline">${pet.conditions}</p></section>`,
    renderPagedTable(renderHeading(t('pdf.symptoms')), symptomColumns, symptoms),
    renderPagedTable(renderHeading(t('pdf.weight')), weightColumns, weights),
  ];
}
