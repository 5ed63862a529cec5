import { UsageError } from '../errors.js';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 20;
const MAX_WORKBOOK_MEGABYTES = 100;
const MAX_SHEET_CELL_COUNT = 10_000_000;
const MAX_LINE_LENGTH = 100_000;
export const MAX_ROW_COUNT = 100_000;

function assertAtMost(value: number, limit: number, unit: string): void {
  if (value > limit) {
    throw new UsageError(
      `the file exceeds the limit of ${limit.toLocaleString('en')} ${unit}; delete what is unused, or split it into several sources`,
    );
  }
}

export function assertFileSize(byteCount: number): void {
  assertAtMost(byteCount / MEGABYTE, MAX_FILE_MEGABYTES, 'MB');
}

export function assertWorkbookSize(byteCount: number): void {
  assertAtMost(byteCount / MEGABYTE, MAX_WORKBOOK_MEGABYTES, 'MB uncompressed');
}

export function assertSheetCellCount(cellCount: number): void {
  assertAtMost(
    cellCount,
    MAX_SHEET_CELL_COUNT,
    'cells (rows × columns) in a sheet',
  );
}

export function assertRowCount(rowCount: number): void {
  assertAtMost(rowCount, MAX_ROW_COUNT, 'rows');
}

export function assertLineLengths(text: string): void {
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    assertAtMost(line.length, MAX_LINE_LENGTH, 'characters in a line');
  }
}
