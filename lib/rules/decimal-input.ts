const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const VULGAR_FRACTION_OR_SUPERSCRIPT_PATTERN = /[¼-¾⅐-⅞¹²³⁰⁴-⁹]/;

/** Such as `1.000` or `1,250`, where the separator may also group thousands. */
const AMBIGUOUS_PATTERN = /^0*[1-9]\d*[.,]\d\d0$/;

/** NFKC turns `½` into `1⁄2`. The inserted spaces keep `1½` from becoming `11⁄2`. */
function normalizeInput(text: string): string {
  return text.replace(VULGAR_FRACTION_OR_SUPERSCRIPT_PATTERN, ' $& ').normalize('NFKC').trim();
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseProperFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const [wholePart, numerator, denominator] = match.slice(1).map((digits) => Number(digits ?? 0));
  return numerator < denominator ? wholePart + numerator / denominator : null;
}

/**
 * Parses a non-negative number with a decimal point or comma, or with a proper fraction (`1/2`,
 * `½`, `1 1/2`). Returns null for invalid or ambiguous text.
 */
export function parseDecimalInput(text: string): number | null {
  const input = normalizeInput(text);
  if (AMBIGUOUS_PATTERN.test(input)) return null;
  const value = DECIMAL_PATTERN.test(input) ? parseDecimal(input) : parseProperFraction(input);
  return Number.isFinite(value) ? value : null;
}

/** Both values of ambiguous text (1.25 and 1250 for `1,250`), or null for any other text. */
export function parseAmbiguousInput(text: string): { decimal: number; integer: number } | null {
  const input = normalizeInput(text);
  if (!AMBIGUOUS_PATTERN.test(input)) return null;
  return { decimal: parseDecimal(input), integer: Number(input.replace(/[.,]/, '')) };
}
