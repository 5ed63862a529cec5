import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

import { UsageError } from '../src/errors.js';
import type { Candidate } from '../src/importers/candidate.js';
import { importJson } from '../src/importers/jsonImporter.js';
import {
  getSourcesByItemKey,
  listItems,
} from '../src/repositories/contentRepository.js';
import {
  withContentTransaction,
  type Transaction,
} from '../src/repositories/database.js';
import { applyMigrations } from '../src/repositories/migrations.js';
import { listPublications } from '../src/repositories/publicationRepository.js';
import { DATASETS, type Dataset } from '../src/schemas/datasets.js';
import { applyPublication } from '../src/services/publishing/applyPublication.js';
import { getItemKey } from '../src/services/publishing/itemIdentity.js';
import {
  DEFAULT_SOURCE,
  planPublication,
} from '../src/services/publishing/publicationPlan.js';
import { hasTable } from './repositories/databaseMaintenance.js';

const SAMPLE_SOURCE = 'sample';
const SEED_DESCRIPTION = 'development seed';
const REFERENCE_DIRECTORY = path.join(import.meta.dirname, '../content');

interface SeedFile {
  dataset: Dataset;
  candidates: Candidate[];
}

async function readSeedFiles(directory: string): Promise<SeedFile[]> {
  const fileNames = await readdir(directory);
  const datasets = DATASETS.filter(name => fileNames.includes(`${name}.json`));
  if (datasets.length === 0) {
    throw new UsageError(`no {dataset}.json file in ${directory}`);
  }
  return Promise.all(
    datasets.map(async dataset => {
      const text = await readFile(
        path.join(directory, `${dataset}.json`),
        'utf8',
      );
      return { dataset, candidates: importJson(dataset, text).candidates };
    }),
  );
}

/** Runs before the migrations, so that a production schema is not changed. */
async function assertDevelopmentDatabase(pool: Pool): Promise<void> {
  const publications = (await hasTable(pool, 'publications'))
    ? await listPublications(pool, {})
    : [];
  const hasSample = publications.some(({ source }) => source === SAMPLE_SOURCE);
  if (publications.length > 0 && !hasSample) {
    throw new UsageError(
      `refusing to seed a database that has content but no source "${SAMPLE_SOURCE}"; set DATABASE_URL to a development database`,
    );
  }
}

async function isEditorManaged(
  transaction: Transaction,
  dataset: Dataset,
): Promise<boolean> {
  const publications = await listPublications(transaction, { dataset });
  return publications.some(
    ({ description }) => description !== SEED_DESCRIPTION,
  );
}

/** Omits the sample items whose id an editor took or whose ward one removed. */
async function omitConflicts(
  transaction: Transaction,
  { dataset, candidates }: SeedFile,
): Promise<SeedFile> {
  const sourcesByKey = await getSourcesByItemKey(transaction, dataset);
  const wards = await listItems(transaction, 'wards');
  const wardIds = new Set<unknown>(wards.map(({ id }) => id));
  const hasEditedWards = await isEditorManaged(transaction, 'wards');
  return {
    dataset,
    candidates: candidates.filter(({ fields }) => {
      const source = sourcesByKey.get(getItemKey(fields)) ?? SAMPLE_SOURCE;
      const itemWardIds = [fields.ward ?? fields.wards ?? []].flat();
      const hasRemovedWard =
        hasEditedWards && itemWardIds.some(id => !wardIds.has(id));
      return source === SAMPLE_SOURCE && !hasRemovedWard;
    }),
  };
}

/**
 * Migrates, then publishes in one transaction, and returns a summary per file.
 * Reference content goes to the default source, so that an editor's file
 * replaces it, and only until an editor publishes that dataset.
 */
export async function seedContent(
  pool: Pool,
  sampleDirectory: string,
  utcOffsetMinutes: number,
): Promise<string[]> {
  const referenceFiles = await readSeedFiles(REFERENCE_DIRECTORY);
  const sampleFiles = await readSeedFiles(sampleDirectory);
  await assertDevelopmentDatabase(pool);
  await applyMigrations(pool);

  return withContentTransaction(pool, async transaction => {
    const summaries: string[] = [];

    async function publishFile(file: SeedFile, source: string): Promise<void> {
      const plan = await planPublication(transaction, {
        ...file,
        source,
        description: SEED_DESCRIPTION,
        utcOffsetMinutes,
        allowMassRemoval: true,
      });
      await applyPublication(transaction, plan);
      summaries.push(`${plan.items.length} ${file.dataset}`);
    }

    for (const file of referenceFiles) {
      if (!(await isEditorManaged(transaction, file.dataset))) {
        await publishFile(file, DEFAULT_SOURCE);
      }
    }
    for (const file of sampleFiles) {
      await publishFile(await omitConflicts(transaction, file), SAMPLE_SOURCE);
    }
    return summaries;
  });
}
