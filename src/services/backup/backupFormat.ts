import * as z from 'zod';

import type { ArchiveEntry } from '../../ports/files';
import { settingsSchema } from '../../types/settings';

// docs/formats.md describes this format and how to change it.

const FORMAT_NAME = 'enaga-backup';
const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
/** One record per line, encoded as in the records database. */
export const RECORDS_PATH = 'records.jsonl';
export const PHOTOS_PATH = 'photos';

export const BACKUP_LIMITS = {
  entryCount: 60_000,
  totalGigabytes: 16,
  /** For the manifest and the records together, which are read into memory. */
  textMegabytes: 64,
};

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

const manifestSchema = z.object({
  exportedAt: z.iso.datetime(),
  settings: settingsSchema,
  recordCount: z.int(),
  photoFileNames: z.array(z.string()),
  /** Stored values that the exporting app could not parse, by key. */
  unreadableRecords: z.record(z.string(), z.string()),
});

type Manifest = z.infer<typeof manifestSchema>;

export type RefusalReason =
  'damaged' | 'foreign' | 'newerVersion' | 'tooLarge' | 'unsafePath';

/** The file itself is unacceptable, so a retry cannot succeed. */
export class BackupFileError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function serializeManifest(manifest: Manifest): string {
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION };
  return JSON.stringify(
    { ...header, ...manifestSchema.parse(manifest) },
    null,
    2,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupFileError('damaged', `${MANIFEST_PATH} is not valid JSON`);
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new BackupFileError('foreign', `format is not ${FORMAT_NAME}`);
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupFileError(
      'newerVersion',
      `unsupported formatVersion ${header.formatVersion}; expected <= ${FORMAT_VERSION}`,
    );
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new BackupFileError('damaged', z.prettifyError(result.error));
  }
  return result.data;
}

function isUnsafePath(path: string): boolean {
  const segments = path.split(/[/\\]/);
  const isAbsolute = segments[0] === '' || /^[a-z]:/i.test(path);
  return isAbsolute || segments.includes('..');
}

function sumSizes(entries: readonly ArchiveEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
}

function assertWithinLimit(
  name: keyof typeof BACKUP_LIMITS,
  value: number,
): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new BackupFileError(
      'tooLarge',
      `${name} is ${value}; expected <= ${BACKUP_LIMITS[name]}`,
    );
  }
}

/** Checks an archive's index, so that a bad file is refused before it is extracted. */
export function validateEntries(entries: readonly ArchiveEntry[]): void {
  if (entries.some(({ path }) => isUnsafePath(path))) {
    throw new BackupFileError('unsafePath', 'an entry path leaves the archive');
  }
  if (!entries.some(({ path }) => path === MANIFEST_PATH)) {
    throw new BackupFileError('foreign', `archive has no ${MANIFEST_PATH}`);
  }
  const textEntries = entries.filter(
    ({ path }) => !path.startsWith(`${PHOTOS_PATH}/`),
  );
  assertWithinLimit('entryCount', entries.length);
  assertWithinLimit('totalGigabytes', sumSizes(entries) / 1e9);
  assertWithinLimit('textMegabytes', sumSizes(textEntries) / 1e6);
}
