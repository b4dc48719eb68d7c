import escape from 'lodash/escape';

/** HTML or SVG source that is safe to insert as it is. */
export type Markup = { readonly source: string };

/** A string is text. `false` and `undefined` render nothing. */
export type Content = Markup | string | number | false | undefined | Content[];

function serializeContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content === 'string') return escape(content);
  if (typeof content === 'number') return String(content);
  return Array.isArray(content) ? content.map(serializeContent).join('') : content.source;
}

/** A template tag that escapes every value except other `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  let source = literals[0];
  values.forEach((value, index) => {
    source += serializeContent(value) + literals[index + 1];
  });
  return { source };
}
