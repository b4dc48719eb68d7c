import trim from 'lodash/trim';

/** At up to 4 bytes each, well inside the 255 bytes that file systems allow. */
const MAX_CODE_POINT_COUNT = 40;

/** Replaces a name that has no letter or digit. */
const DEFAULT_PREFIX = 'Sunpatch';

/** `petName`, reduced to its letters and digits in any script, followed by `suffix`. */
export function createFileName(petName: string, suffix: string): string {
  const codePoints = Array.from(petName.replace(/[^\p{L}\p{N}\p{M}][^\p{L}\p{N}]*/gu, '-'));
  const prefix = trim(codePoints.slice(0, MAX_CODE_POINT_COUNT).join(''), '-');
  return `${prefix || DEFAULT_PREFIX}-${suffix}`;
}
