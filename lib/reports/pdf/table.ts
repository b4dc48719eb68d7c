import chunk from 'lodash/chunk';

import type { PdfContext } from './context';
import { type Content, markup, type Markup } from './markup';

export type Column<Row> = {
  title: string;
  /** Columns without it share the remaining width. */
  widthPercent?: number;
  align?: 'left' | 'center' | 'right';
  renderCell: (row: Row) => Content;
};

/** Returns content that spans the table's width below `row`, if there is any. */
type NoteRenderer<Row> = (row: Row) => Content;

const BLOCK_ROW_COUNT = 10;

export function renderHeading(title: string, detail?: string | false): Markup {
  return markup`<h2>${title}${detail && markup` <small>${detail}</small>`}</h2>`;
}

/** A cell's text with an optional second line. */
export function renderDetailedCell(text: Content, detail: string | false | undefined): Markup {
  return markup`${text}${detail && markup`<br><small>${detail}</small>`}`;
}

export function createDateColumn({ t, formatReportDate }: PdfContext): Column<{ date: string }> {
  return {
    title: t('pdf.columns.date'),
    widthPercent: 13,
    renderCell: ({ date }) => formatReportDate(date),
  };
}

function renderHeaderCell<Row>({ title, widthPercent, align = 'left' }: Column<Row>): Markup {
  const width = widthPercent ? `${widthPercent}%` : 'auto';
  return markup`<th class="${align}" style="width:${width}"><div>${title}</div></th>`;
}

function renderRow<Row>(columns: Column<Row>[], row: Row, note: Content): Markup {
  const cells = columns.map(
    ({ renderCell, align = 'left' }) =>
      markup`<td class="${align}"><div>${renderCell(row)}</div></td>`,
  );
  const noteRow =
    note && markup`<tr class="note"><td></td><td colspan="${columns.length - 1}">${note}</td></tr>`;
  return markup`<tbody><tr>${cells}</tr>${noteRow}</tbody>`;
}

export function renderTable<Row>(
  columns: Column<Row>[],
  rows: readonly Row[],
  renderNote?: NoteRenderer<Row>,
): Markup {
  return markup`<table>
    <thead><tr>${columns.map(renderHeaderCell)}</tr></thead>
    ${rows.map((row) => renderRow(columns, row, renderNote?.(row)))}
  </table>`;
}

/**
 * A table that may span pages, or nothing without `rows`. WebKit neither repeats `thead` nor keeps
 * a heading with what follows it, so the rows are split into unbreakable blocks with a header each.
 */
export function renderPagedTable<Row>(
  heading: Content,
  columns: Column<Row>[],
  rows: Row[],
  renderNote?: NoteRenderer<Row>,
): Markup[] {
  return chunk(rows, BLOCK_ROW_COUNT).map(
    (blockRows, index) =>
      markup`<section>${index === 0 && heading}${renderTable(columns, blockRows, renderNote)}</section>`,
  );
}
