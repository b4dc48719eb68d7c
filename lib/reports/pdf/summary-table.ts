import takeWhile from 'lodash/takeWhile';

import type { PdfContext } from './context';
import { markup, type Markup } from './markup';
import { type Column, renderHeading, renderTable } from './table';

/** A table on page 1. `rows` is ordered by relevance. */
type SummaryTable<Row> = {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
  /** The short form of the rows that do not fit. */
  summarizeRows: (rows: Row[]) => string[];
};

/** Two lines of text with their padding and rule. */
export const SUMMARY_ROW_HEIGHT = 33;

const LINE_HEIGHT = 14;

/** An underestimate, because text cannot be measured before it is printed. */
const CHARACTERS_PER_LINE = 120;

/** The characters of the opening "Others" and the closing "and 12 more". */
const RESERVED_LENGTH = 25;

const SEPARATOR = '; ';

/** The leading `summaries` that fit whole in `height`, so that no dose is truncated. */
function listFittingSummaries(summaries: string[], height: number): string[] {
  let freeLength = Math.floor(height / LINE_HEIGHT) * CHARACTERS_PER_LINE - RESERVED_LENGTH;
  return takeWhile(summaries, (summary) => {
    freeLength -= summary.length + SEPARATOR.length;
    return freeLength >= 0;
  });
}

/** The most rows that leave room to summarize all others, but at least half of those that fit. */
function getTableRowCount<Row>({ rows, summarizeRows }: SummaryTable<Row>, height: number): number {
  const maxRowCount = Math.floor(height / SUMMARY_ROW_HEIGHT);
  const minRowCount = Math.floor(maxRowCount / 2);
  for (let rowCount = maxRowCount; rowCount > minRowCount; rowCount -= 1) {
    const summaries = summarizeRows(rows.slice(rowCount));
    const freeHeight = height - rowCount * SUMMARY_ROW_HEIGHT;
    if (listFittingSummaries(summaries, freeHeight).length === summaries.length) return rowCount;
  }
  return minRowCount;
}

/** Renders the first rows in full and the rest as running text, in `height` below the header row. */
export function renderSummaryTable<Row>(
  table: SummaryTable<Row>,
  height: number,
  { t }: PdfContext,
): Markup {
  const { title, columns, rows, summarizeRows } = table;
  if (rows.length === 0) return markup`${renderHeading(title)}<p>${t('pdf.noneInRange')}</p>`;

  const rowCount = getTableRowCount(table, height);
  if (rows.length <= rowCount) return markup`${renderHeading(title)}${renderTable(columns, rows)}`;

  const freeHeight = height - rowCount * SUMMARY_ROW_HEIGHT;
  const summaries = summarizeRows(rows.slice(rowCount));
  const phrases = listFittingSummaries(summaries, freeHeight);
  const omittedCount = summaries.length - phrases.length;
  if (omittedCount > 0) phrases.push(t('pdf.omitted', { count: omittedCount }));

  return markup`${renderHeading(title, t('pdf.continued', { totalCount: rows.length }))}
    ${renderTable(columns, rows.slice(0, rowCount))}
    <p class="remainder clamped" style="-webkit-line-clamp:${Math.floor(freeHeight / LINE_HEIGHT)}">
      <b>${t('pdf.others')}</b> ${phrases.join(SEPARATOR)}
    </p>`;
}
