import readExcelFile, { type Row, type Sheet } from 'read-excel-file/universal';

import { toCityTime } from '../../domain/cityTime.js';
import { toComparisonKey } from '../../domain/text.js';
import { getErrorMessage, UsageError } from '../../errors.js';
import { quoteValue } from '../candidate.js';
import {
  listSheetLayouts,
  unzipWorkbook,
  zipNormalizedWorkbook,
  type SheetLayout,
} from './workbookXml.js';

type WorkbookSheet = Sheet & Partial<SheetLayout>;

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

/** Only the first cell of a merged range holds the value that its rows share. */
function fillMergedCells({ data, mergedRanges = [] }: WorkbookSheet): void {
  const filledRows = new Set(
    data.filter(row => row.some(cell => cell !== null)),
  );
  for (const { first, last } of mergedRanges) {
    const value = data[first.rowIndex]?.[first.columnIndex] ?? null;
    for (const row of data.slice(first.rowIndex + 1, last.rowIndex + 1)) {
      if (value !== null && filledRows.has(row)) {
        row[first.columnIndex] = value;
      }
    }
  }
}

async function readSheets(content: Uint8Array): Promise<WorkbookSheet[]> {
  try {
    const files = unzipWorkbook(content);
    const layouts = listSheetLayouts(files);
    const sheets = await readExcelFile(zipNormalizedWorkbook(files), {
      trim: false,
    });
    return sheets.map((sheet, index) => ({ ...sheet, ...layouts[index] }));
  } catch (error) {
    if (error instanceof UsageError) {
      throw error;
    }
    throw new UsageError(
      `cannot read the workbook (${getErrorMessage(error)}); save as .xlsx without a password`,
    );
  }
}

/** Reads the sheet `sheetName`, or the first visible one, as rows of text. */
export async function readWorkbook(
  content: Uint8Array,
  sheetName?: string,
): Promise<string[][]> {
  const sheets = await readSheets(content);
  const selectedSheet = sheets.find(({ sheet, isHidden }) =>
    sheetName
      ? toComparisonKey(sheet) === toComparisonKey(sheetName)
      : !isHidden,
  );
  if (!selectedSheet) {
    const names = sheets.map(({ sheet }) => quoteValue(sheet)).join(', ');
    throw new UsageError(
      `no sheet ${quoteValue(sheetName)}; expected one of ${names}`,
    );
  }
  fillMergedCells(selectedSheet);
  return selectedSheet.data.map(row => row.map(formatCell));
}
