import compact from 'lodash/compact';

/** Joins the details that are present with a middle dot. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return compact(details).join(' · ');
}
