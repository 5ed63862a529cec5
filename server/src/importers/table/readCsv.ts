import { CsvError, parse, type Options } from 'csv-parse/sync';

import { UsageError } from '../../errors.js';
import { quoteValue } from '../candidate.js';
import { assertLineLengths, MAX_ROW_COUNT } from '../limits.js';
import { HEADER_SEARCH_ROW_COUNT, type HeaderMatcher } from './tableHeader.js';

const DELIMITERS = [',', '\t', ';'];
const CONTROL_CHARACTER_PATTERN = /(?=\p{ASCII})[^\P{Cc}\t\r\n]/u;

const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
} satisfies Options;

/** A control character makes the decoder misread the encoding of a UTF-8 file. */
function assertNoControlCharacter(text: string): void {
  const match = CONTROL_CHARACTER_PATTERN.exec(text);
  if (match) {
    const lineNumber = text.slice(0, match.index).split('\n').length;
    throw new UsageError(
      `line ${lineNumber} has ${quoteValue(match[0])}; expected text without control or garbled characters, or an .xlsx file`,
    );
  }
}

/** Chooses the delimiter under which a row has the most known headers. */
function chooseDelimiter(
  content: Buffer,
  headerMatcher: HeaderMatcher,
): string | undefined {
  const scores = DELIMITERS.map(delimiter => {
    const firstRows = parse(content, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    });
    return Math.max(0, ...headerMatcher.scoreRows(firstRows));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Keeps empty rows, so that row numbers match the spreadsheet's. */
export function readCsv(
  text: string,
  headerMatcher: HeaderMatcher,
): string[][] {
  assertNoControlCharacter(text);
  assertLineLengths(text);
  const content = Buffer.from(text);
  try {
    return parse(content, {
      ...PARSER_OPTIONS,
      delimiter: chooseDelimiter(content, headerMatcher),
      // Just enough rows for the caller to see that the limit is exceeded.
      to: HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + 1;
      throw new UsageError(
        `invalid CSV from row ${rowNumber}: ${error.message}`,
      );
    }
    throw error;
  }
}
