import { strFromU8, unzipSync } from 'fflate';
import readExcelFile, { type Row, type Sheet } from 'read-excel-file/universal';

import { toCityTime } from '../../domain/cityTime.js';
import { toComparisonKey } from '../../domain/text.js';
import { getErrorMessage, UsageError } from '../../errors.js';
import { quoteValue } from '../candidate.js';
import { assertSheetCellCount, assertWorkbookSize } from '../limits.js';

/** Excel's 和暦 format, which read-excel-file does not detect as a date. */
const ERA_DATE_FORMAT = '[$-411]ggge"年"m"月"d"日";@';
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

/** fflate never inflates an entry past its declared size. */
function assertWorkbookLimits(content: Uint8Array): void {
  let byteCount = 0;
  const sheetFiles = unzipSync(content, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      assertWorkbookSize(byteCount);
      return name.includes('worksheets/');
    },
  });
  for (const sheetFile of Object.values(sheetFiles)) {
    assertSheetCellCount(countSheetCells(strFromU8(sheetFile)));
  }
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
    assertWorkbookLimits(content);
    return await readExcelFile(content, {
      trim: false,
      dateFormat: ERA_DATE_FORMAT,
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
