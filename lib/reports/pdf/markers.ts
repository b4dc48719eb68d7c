import groupBy from 'lodash/groupBy';
import truncate from 'lodash/truncate';

import { markup, type Markup } from './markup';

export type ChartMarker = { date: string; name: string; detail?: string };

const LABEL_ROW_COUNT = 2;
const LABEL_ROW_HEIGHT = 11;
const MAX_NAME_LENGTH = 20;

/** An overestimate in pixels, because text cannot be measured before it is printed. */
const CHARACTER_WIDTH = 6;

export const MARKER_LABELS_HEIGHT = LABEL_ROW_COUNT * LABEL_ROW_HEIGHT + 1;

/** "Gabapentin 50 mg", or "Gabapentin +2" for three markers on one date. */
function formatLabel([{ name, detail = '' }, ...others]: ChartMarker[]): string {
  const shortName = truncate(name, { length: MAX_NAME_LENGTH, omission: '…' });
  return `${shortName} ${others.length > 0 ? `+${others.length}` : detail}`.trim();
}

/**
 * A dashed line for each date of `markers`, which ascend by date. Labels are placed from the latest
 * backwards, and one that fits in no row is omitted.
 */
export function renderMarkers(markers: ChartMarker[], getX: (date: string) => number): Markup[] {
  const freeWidthByRow = new Array<number>(LABEL_ROW_COUNT).fill(Infinity);

  return Object.entries(groupBy(markers, 'date'))
    .reverse()
    .map(([date, dateMarkers]) => {
      const x = getX(date);
      const label = formatLabel(dateMarkers);
      const labelWidth = (label.length + 1) * CHARACTER_WIDTH;
      const isLeftOfLine = x >= labelWidth;
      const labelRight = isLeftOfLine ? x : x + labelWidth;
      const rowIndex = freeWidthByRow.findIndex((freeWidth) => labelRight <= freeWidth);
      const line = markup`<line class="marker" x1="${x}" x2="${x}" y2="100%"/>`;
      if (rowIndex === -1) return line;

      freeWidthByRow[rowIndex] = labelRight - labelWidth;
      const y = -3 - rowIndex * LABEL_ROW_HEIGHT;
      return markup`${line}
        <path class="marker-tick" d="M${x} ${y + 1}v-8"/>
        <text class="marker-label" x="${x}" y="${y}" dx="${isLeftOfLine ? -4 : 4}" text-anchor="${isLeftOfLine ? 'end' : 'start'}">${label}</text>`;
    });
}
