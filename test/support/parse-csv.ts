import { parse } from 'papaparse';

/** The data rows of `content`, keyed by column name. Throws if a row's column count differs. */
export function parseCsv(content: string): Record<string, string>[] {
  const { data, errors } = parse<Record<string, string>>(content, { header: true, delimiter: ',' });
  if (errors.length > 0) throw new Error(`CSV row ${errors[0].row}: ${errors[0].message}`);
  return data;
}
