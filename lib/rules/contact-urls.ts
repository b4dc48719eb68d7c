/** An extension has at most 5 digits, so that a second number is not taken for one. */
const PHONE_PATTERN =
  /^([+\d\s()./‐-―-]+)(?:(?:(?:ext\.?|x|poste|int\.?|dw\.?|[,;#])\s*)+(\d{1,5}))?$/i;
const DIAL_STRING_PATTERN = /^\+?\d{3,17}$/;

/** Numbers copied from a contacts app are wrapped in invisible direction marks. */
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The `(0)` in `+49 (0)30 …` is a trunk prefix, which is not dialed after a country code. */
const TRUNK_PREFIX_PATTERN = /^(\(?(?:\+|00)\d+\D*)\(0\)/;

/** Returns null if `phone` cannot be dialed. An extension is dialed after a pause. */
export function createPhoneUrl(phone: string): string | null {
  const match = PHONE_PATTERN.exec(phone.replace(DIRECTION_MARK_PATTERN, '').trim());
  if (!match) return null;
  const [, number, extension] = match;
  const dialString = number.replace(TRUNK_PREFIX_PATTERN, '$1').replace(/[^+\d]/g, '');
  if (!DIAL_STRING_PATTERN.test(dialString)) return null;
  return extension ? `tel:${dialString},${extension}` : `tel:${dialString}`;
}

export type EmailDraft = { subject: string; body: string };

/** Follows RFC 6068: every part is percent-encoded, and line breaks are CRLF. */
export function createEmailUrl(address: string, draft: EmailDraft): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent(draft.subject);
  const body = encodeURIComponent(draft.body.replace(/\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${subject}&body=${body}`;
}
