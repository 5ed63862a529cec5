/** The same throughout Japan, so it does not depend on the feed. */
export const AMBULANCE_PHONE = '119';

/** A number with its separators, up to any extension or remark after it. */
const PHONE_NUMBER_PATTERN = /[#+]?\(?\d(?:[-‐‑–—―−ー ]?\d|\(\d+\)|\)[- ]?)*/;

/** Builds a `tel:` URL. `#` is percent-encoded, or #8000 would be a URL fragment. */
export function buildPhoneUrl(phone: string): string {
  const number = PHONE_NUMBER_PATTERN.exec(phone.normalize('NFKC'))?.[0] ?? '';
  return `tel:${number.replace(/[^\d#+]/g, '').replace('#', '%23')}`;
}
