import type { FontUrls, PageFormat } from '@/lib/services';

import { markup, type Markup } from './markup';
import { getContentSize } from './page-format';

/** Absorbs rounding in the print engine, which would otherwise add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 8;

const BASE_RULES = markup`
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 10px/14px Poppins, sans-serif; color: #1d1d1d; background: #fff; overflow-wrap: break-word; }
  h1, h2, h3, b, strong { font-weight: 600; }
  b { margin-right: 2px; }
  h2 { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; padding: 16px 0 4px; font-size: 12.5px; line-height: 17px; color: #077d27; white-space: nowrap; }
  h3 { font-size: 11px; line-height: 16px; }
  small { font-size: 9px; line-height: 1; font-weight: 400; color: #535353; }
  section { padding-bottom: 6px; }
  section, tbody, figure, footer { page-break-inside: avoid; }
  footer { padding-top: 10px; }
  footer .spread { margin-top: 3px; padding-top: 4px; border-top: 1px solid #e4e4e4; }
  .spread { display: flex; align-items: baseline; justify-content: space-between; gap: 20px; }
  .therapy { margin: 4px 0; padding: 7px 10px; border-radius: 10px; background: #f2f4f2; }
  .urgent { color: #a8341f; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  thead, tbody { border-bottom: 1px solid #e4e4e4; }
  th, td { padding: 2px 7px 2px 0; vertical-align: top; }
  th { font-size: 9px; line-height: 11px; font-weight: 400; color: #535353; vertical-align: bottom; -webkit-hyphens: auto; hyphens: auto; }
  .note td { padding: 0 0 4px; color: #535353; }
  .details td, .multiline { white-space: pre-line; }
  .left { text-align: left; }
  .center { padding-right: 0; text-align: center; }
  .right { padding-right: 0; text-align: right; }
  .right b { margin: 0; }
`;

const CHART_RULES = markup`
  svg { display: block; }
  .chart { position: relative; height: 90px; margin-bottom: 16px; }
  .chart > svg { position: absolute; right: 0; height: 100%; overflow: visible; }
  rect { stroke: #fff; stroke-width: 2; }
  figure h3 { padding: 6px 0 3px 20px; }
  text { font-size: 9px; fill: #535353; }
  rect.good { fill: #e1f3e8; }
  rect.fair { fill: #fdf5db; }
  rect.poor { fill: #f9e2d5; }
  polyline { fill: none; stroke: #077d27; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
  .line { stroke-width: 2; }
  .sparkline, figure .line { stroke-width: 1.5; }
  .daily-line { stroke: #9cc7a8; stroke-width: 0.6; }
  .dot { fill: #077d27; stroke: #fff; stroke-width: 1.5; }
  .marker { stroke: #6a4a86; stroke-width: 0.8; stroke-dasharray: 2 3; }
  .marker-tick { stroke: #6a4a86; }
  .marker-label { fill: #6a4a86; }
`;

const SUMMARY_RULES = markup`
  .summary { display: flex; flex-direction: column; }
  .summary > * { flex: none; }
  .summary .chart { flex: auto; max-height: 210px; }
  .summary footer { margin-top: auto; }
  .details { page-break-before: always; }
  .summary h2 { padding: 9px 0 2px; }
  .clamped, .summary td div, .summary th div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  .summary .measures td div { overflow: visible; white-space: nowrap; }
  .measures svg { margin-left: -5px; overflow: visible; }
  .measures td { padding-top: 1px; padding-bottom: 1px; vertical-align: middle; }
  header { display: flex; align-items: center; gap: 12px; }
  header strong { font-size: 12.5px; }
  header .right { white-space: nowrap; }
  .avatar { flex: none; width: 58px; height: 58px; border-radius: 50%; object-fit: cover; fill: #805300; }
  .avatar circle { fill: #fcefc7; }
  .identity { flex: 1; min-width: 0; }
  h1 { font-size: 24px; line-height: 32px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  h1.long { font-size: 16px; line-height: 24px; }
  .conditions { margin-top: 6px; }
  aside { margin: 6px 1px 0; padding: 5px 10px; border: 1px solid #a8341f; border-radius: 10px; background: #fbe8db; }
  aside b { color: #a8341f; }
  aside .clamped { -webkit-line-clamp: 3; }
  .tiles { display: flex; gap: 8px; margin-top: 8px; }
  .tile { flex: 1; padding: 7px 8px; border-radius: 16px; text-align: center; background: #d1ecdb; }
  .tile strong { font-size: 17px; line-height: 22px; color: #066b21; white-space: nowrap; }
  .tile.fair { background: #fcefc7; }
  .tile.fair strong { color: #805300; }
  .tile.poor { background: #fbe8db; }
  .tile.poor strong { color: #a8341f; }
  .remainder { margin-top: 3px; }
`;

/**
 * WebKit prints at a larger scale than Chromium, but shrinks wider content to fit. The fixed width
 * of `body` therefore gives both the same layout.
 */
export function renderStyles(pageFormat: PageFormat, fontUrls: FontUrls): Markup {
  const { width, height } = getContentSize(pageFormat);
  return markup`<style>
    @font-face { font-family: Poppins; font-weight: 400; font-display: swap; src: url("${fontUrls.regular}"); }
    @font-face { font-family: Poppins; font-weight: 600; font-display: swap; src: url("${fontUrls.semibold}"); }
    @page { size: ${pageFormat.width}pt ${pageFormat.height}pt; margin: ${pageFormat.margin}pt; }
    ${[BASE_RULES, CHART_RULES, SUMMARY_RULES]}
    body { width: ${width}px; margin: 0 auto; }
    .summary { height: ${height - PAGE_HEIGHT_TOLERANCE}px; }
  </style>`;
}
