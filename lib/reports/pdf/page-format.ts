import type { PageFormat } from '@/lib/services';

const A4: PageFormat = { width: 595, height: 842, margin: 36 };
const LETTER: PageFormat = { width: 612, height: 792, margin: 36 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const PIXELS_PER_POINT = 96 / 72;

export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

/** The area inside the margins, in CSS pixels. */
export function getContentSize({ width, height, margin }: PageFormat): {
  width: number;
  height: number;
} {
  return {
    width: Math.floor((width - 2 * margin) * PIXELS_PER_POINT),
    height: Math.floor((height - 2 * margin) * PIXELS_PER_POINT),
  };
}
