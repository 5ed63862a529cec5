import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { UsageError } from '../errors.js';
import type { Dataset } from '../schemas/datasets.js';
import { quoteValue, type ImportResult } from './candidate.js';
import { assertNoNulByte, decodeText } from './decodeText.js';
import { TABLE_FORMATS } from './formats/tableFormats.js';
import {
  describeWards,
  findWardIdInAddress,
  wardType,
} from './formats/wardCells.js';
import { importJson } from './jsonImporter.js';
import { assertFileSize } from './limits.js';
import { importTable } from './table/importTable.js';
import { readCsv } from './table/readCsv.js';
import { readWorkbook } from './table/readWorkbook.js';
import type { CellContext } from './table/columns.js';
import { HeaderMatcher, type HeaderOption } from './table/tableHeader.js';

const EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.json'];

/** The command-line options of the same names. */
export interface ImportOptions {
  ward?: string;
  column?: HeaderOption[];
  where?: HeaderOption[];
  sheet?: string;
}

function assertSupportedFormat(
  extension: string,
  options: ImportOptions,
): void {
  if (!EXTENSIONS.includes(extension)) {
    throw new UsageError(
      `unsupported file type ${quoteValue(extension)}; open the file in Excel and save as .xlsx (supported: ${EXTENSIONS.join(', ')})`,
    );
  }
  if (options.sheet && extension !== '.xlsx') {
    throw new UsageError('--sheet applies only to an .xlsx file');
  }
  if ((options.column ?? options.where) && extension === '.json') {
    throw new UsageError('--column and --where do not apply to a .json file');
  }
}

async function readContent(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath);
  if (!stats.isFile()) {
    throw new UsageError(`${filePath} is not a regular file`);
  }
  assertFileSize(stats.size);
  return readFile(filePath);
}

function resolveWardOption(ward: string, context: CellContext): string {
  const wardId = wardType.parse(ward, context);
  if (!wardId) {
    throw new UsageError(
      `unknown --ward ${quoteValue(ward)}; expected ${describeWards(context)}`,
    );
  }
  return wardId;
}

function importJsonText(
  dataset: Dataset,
  text: string,
  context: CellContext,
): ImportResult {
  const result = importJson(dataset, text);
  for (const { fields } of result.candidates) {
    fields.ward ||=
      findWardIdInAddress(String(fields.address ?? ''), context) ??
      context.defaultWardId;
  }
  return result;
}

/** Reads the items of a CSV, XLSX or JSON file. Does not validate them. */
export async function importFile(
  dataset: Dataset,
  filePath: string,
  options: ImportOptions,
  baseContext: CellContext,
): Promise<ImportResult> {
  const extension = path.extname(filePath).toLowerCase();
  assertSupportedFormat(extension, options);
  const defaultWardId =
    options.ward && resolveWardOption(options.ward, baseContext);
  const context = { ...baseContext, defaultWardId };
  const content = await readContent(filePath);

  const format = TABLE_FORMATS[dataset];
  const headerMatcher = new HeaderMatcher(format.columns, options.column ?? []);
  const importRows = (rows: string[][]): ImportResult =>
    importTable({ rows, format, headerMatcher }, options.where ?? [], context);

  if (extension === '.xlsx') {
    return importRows(await readWorkbook(content, options.sheet));
  }
  try {
    const text = decodeText(content);
    return extension === '.json'
      ? importJsonText(dataset, text, context)
      : importRows(readCsv(text, headerMatcher));
  } catch (error) {
    // An error about garbled text would not name its cause.
    assertNoNulByte(content);
    throw error;
  }
}
