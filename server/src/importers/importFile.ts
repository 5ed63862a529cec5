import { readFile } from 'node:fs/promises';

import type { Dataset } from '../schemas/datasets.js';
import type { ImportResult } from './candidate.js';
import { importJson } from './jsonImporter.js';

export async function importFile(
  dataset: Dataset,
  filePath: string,
): Promise<ImportResult> {
  return importJson(dataset, await readFile(filePath, 'utf8'));
}
