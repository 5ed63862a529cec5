/** An ASCII control character other than a tab or a line break. */
export const CONTROL_CHARACTER_PATTERN = /(?![\t\r\n])(?=\p{ASCII})\p{Cc}/u;

/** Folds character width, letter case, and the variants of dash and tilde. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/〜/g, '~')
    .trim()
    .toLowerCase();
}

/** `normalizeText` without spaces: two texts that read the same share a key. */
export function toComparisonKey(text: string): string {
  return normalizeText(text).replace(/\s/g, '');
}
