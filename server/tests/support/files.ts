import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

export const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Writes a file into a new directory that is removed after the test. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array = '',
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'enaga-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export function writeItemsFile(
  dataset: string,
  items: unknown[],
): Promise<string> {
  return writeTemporaryFile(`${dataset}.json`, JSON.stringify({ items }));
}
