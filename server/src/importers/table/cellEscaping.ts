import { normalizeText } from '../../domain/text.js';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Text that a spreadsheet converts to a number, a date or a time. */
const CONVERTIBLE_PATTERN = /^(?:0\d+|\d{12,}|\d+(?:[-/:.e]\d+){1,2})$/i;

/** Spreadsheets leave a Japanese phone number with hyphens as text. */
const PHONE_NUMBER_PATTERN = /^0\d+-\d+-\d{3,4}$/;

/** The result of a failed formula, such as `#N/A` or `#DIV/0!`. */
export function isFormulaError(text: string): boolean {
  return /^#(?:N\/A|NAME\?|DIV\/0!|[A-Z]+!|スピル!)$/.test(text);
}

/** People type a dash for "no value". */
function isDash(text: string): boolean {
  return /^[-ー]$/.test(normalizeText(text));
}

/** Ignores leading apostrophes, so that escaping is reversible. */
function needsEscaping(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return (
    FORMULA_PATTERN.test(content) ||
    isDash(content) ||
    isFormulaError(content) ||
    (CONVERTIBLE_PATTERN.test(content) && !PHONE_NUMBER_PATTERN.test(content))
  );
}

export function escapeCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. An unescaped dash becomes ''. */
export function unescapeCell(text: string): string {
  if (text.startsWith("'") && needsEscaping(text)) {
    return text.slice(1);
  }
  return isDash(text) ? '' : text;
}
