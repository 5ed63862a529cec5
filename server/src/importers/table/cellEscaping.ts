/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a number
 * or a date. Leading apostrophes are included so that escaping is reversible.
 */
const UNSAFE_TEXT_PATTERN =
  /^'*(?:\s*[=+\-@＝＋－＠]|0\d+$|\d{12,}$|\d+(?:[-/:.e]\d+){1,2}$)/i;

/** Spreadsheets leave a Japanese phone number with hyphens as text. */
const PHONE_NUMBER_PATTERN = /^0\d+-\d+-\d{3,4}$/;

export function escapeCell(text: string): string {
  const isUnsafe =
    UNSAFE_TEXT_PATTERN.test(text) && !PHONE_NUMBER_PATTERN.test(text);
  return isUnsafe ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  const isEscaped = text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text);
  return isEscaped ? text.slice(1) : text;
}
