import { strFromU8, unzipSync } from 'fflate';
import readExcelFile, { type Row, type Sheet } from 'read-excel-file/universal';

import { toCityTime } from '../../domain/cityTime.js';
import { toComparisonKey } from '../../domain/text.js';
import { getErrorMessage, UsageError } from '../../errors.js';
import { quoteValue } from '../candidate.js';
import { assertSheetCellCount, assertWorkbookSize } from '../limits.js';

const ERA_FORMAT_PATTERN = /formatCode="((?:\[[^\]"]*\])?g{1,3}e[^"]*)"/;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

/** read-excel-file allocates every cell up to the last filled row and column. */
function countSheetCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', row] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    const column = [...letters].reduce(
      (total, letter) => total * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, column);
  }
  return rowCount * columnCount;
}

/** Returns the XML of the sheets and the styles. */
function unzipWorkbook(content: Uint8Array): string[] {
  let byteCount = 0;
  const files = unzipSync(content, {
    // fflate never inflates an entry past its declared size.
    filter({ name, originalSize }) {
      byteCount += originalSize;
      assertWorkbookSize(byteCount);
      return name.includes('worksheets/') || name.endsWith('styles.xml');
    },
  });
  return Object.values(files).map(file => strFromU8(file));
}

/** read-excel-file reads a 和暦 cell as a date only if told its exact format. */
function findEraDateFormat(xmlFiles: string[]): string | undefined {
  return xmlFiles
    .map(xml => ERA_FORMAT_PATTERN.exec(xml)?.[1])
    .find(Boolean)
    ?.replaceAll('&quot;', '"');
}

/** Excel's wall-clock values arrive as UTC, and a time alone as a day in 1899. */
function formatDateCell(cell: Date): string {
  // A time is a fraction of a day, so 10:00 can arrive as 09:59:59.999.
  const { date, time } = toCityTime(
    Math.round(cell.getTime() / 1000) * 1000,
    0,
  );
  if (date < '1905') {
    return time;
  }
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(cell: Row[number]): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell ?? '');
}

async function readSheets(content: Uint8Array): Promise<Sheet[]> {
  try {
    const xmlFiles = unzipWorkbook(content);
    xmlFiles.forEach(xml => assertSheetCellCount(countSheetCells(xml)));
    return await readExcelFile(content, {
      trim: false,
      dateFormat: findEraDateFormat(xmlFiles),
    });
  } catch (error) {
    if (error instanceof UsageError) {
      throw error;
    }
    throw new UsageError(
      `cannot read the workbook (${getErrorMessage(error)}); save as .xlsx without a password`,
    );
  }
}

/** Reads the sheet `sheetName`, or the first sheet, as rows of text. */
export async function readWorkbook(
  content: Uint8Array,
  sheetName?: string,
): Promise<string[][]> {
  const sheets = await readSheets(content);
  const selectedSheet = sheets.find(
    ({ sheet }) =>
      !sheetName || toComparisonKey(sheet) === toComparisonKey(sheetName),
  );
  if (!selectedSheet) {
    const names = sheets.map(({ sheet }) => quoteValue(sheet)).join(', ');
    throw new UsageError(
      `no sheet ${quoteValue(sheetName)}; expected one of ${names}`,
    );
  }
  return selectedSheet.data.map(row => row.map(formatCell));
}
