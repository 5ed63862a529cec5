import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import Encoding from 'encoding-japanese';

import { UsageError } from '../errors.js';
import type { Dataset } from '../schemas/datasets.js';
import { quoteValue, type ImportResult } from './candidate.js';
import { TABLE_FORMATS } from './formats/tableFormats.js';
import { describeWards, wardType } from './formats/wardCells.js';
import { importJson } from './jsonImporter.js';
import { assertFileSize } from './limits.js';
import { importTable } from './table/importTable.js';
import { readCsv } from './table/readCsv.js';
import { readWorkbook } from './table/readWorkbook.js';
import type { CellContext } from './table/tableFormat.js';
import { HeaderMatcher, type HeaderOption } from './table/tableHeader.js';

const EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.json'];

/** The command-line options of the same names. */
export interface ImportOptions {
  ward?: string;
  column?: HeaderOption[];
  where?: HeaderOption[];
  sheet?: string;
}

function decodeText(content: Buffer): string {
  return Encoding.convert(content, {
    from: 'AUTO',
    to: 'UNICODE',
    type: 'string',
  });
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

/** Reads the items of a CSV, XLSX or JSON file. Does not validate them. */
export async function importFile(
  dataset: Dataset,
  filePath: string,
  options: ImportOptions,
  context: CellContext,
): Promise<ImportResult> {
  const extension = path.extname(filePath).toLowerCase();
  assertSupportedFormat(extension, options);
  const defaultWardId =
    options.ward && resolveWardOption(options.ward, context);
  const content = await readContent(filePath);

  if (extension === '.json') {
    const result = importJson(dataset, decodeText(content));
    for (const { fields } of result.candidates) {
      fields.ward ??= defaultWardId;
    }
    return result;
  }

  const format = TABLE_FORMATS[dataset];
  const headerMatcher = new HeaderMatcher(format.columns, options.column ?? []);
  const rows =
    extension === '.xlsx'
      ? await readWorkbook(content, options.sheet)
      : readCsv(decodeText(content), headerMatcher);
  const table = { rows, format, header: headerMatcher.findHeader(rows) };
  return importTable(table, options.where ?? [], { ...context, defaultWardId });
}
