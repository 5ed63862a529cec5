import { CsvError, parse, type Options } from 'csv-parse/sync';

import { UsageError } from '../../errors.js';
import { assertLineLengths, MAX_ROW_COUNT } from '../limits.js';
import { HEADER_SEARCH_ROW_COUNT, type HeaderMatcher } from './tableHeader.js';

const DELIMITERS = [',', '\t', ';'];

const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
} satisfies Options;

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

/** `relax_quotes` joins the rows between an unclosed quote and the next quote. */
function mayHoldJoinedRows(cell: string): boolean {
  return cell.startsWith('"') && /[\r\n]/.test(cell);
}

/** Keeps empty rows, so that row numbers match the spreadsheet's. */
export function readCsv(
  text: string,
  headerMatcher: HeaderMatcher,
): string[][] {
  assertLineLengths(text);
  const content = Buffer.from(text);
  try {
    const options: Options = {
      ...PARSER_OPTIONS,
      delimiter: chooseDelimiter(content, headerMatcher),
      // Just enough rows for the caller to see that the limit is exceeded.
      to: HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
    };
    const rows = parse(content, options);
    return rows.some(cells => cells.some(mayHoldJoinedRows))
      ? parse(content, { ...options, relax_quotes: false })
      : rows;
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
