import path from 'node:path';

import { Argument, program } from 'commander';

import { loadConfig } from '../config.js';
import { importFile } from '../importers/importFile.js';
import {
  withContentTransaction,
  withDatabase,
} from '../repositories/database.js';
import { DATASETS, type Dataset } from '../schemas/datasets.js';
import { applyPublication } from '../services/publishing/applyPublication.js';
import {
  DEFAULT_SOURCE,
  planPublication,
} from '../services/publishing/publicationPlan.js';
import { printLine, resolveArgumentPath, runCommand } from './command.js';

async function publishFile(
  dataset: Dataset,
  file: string,
  options: { source: string; allowMassRemoval?: boolean },
): Promise<void> {
  const config = loadConfig(process.env);
  const { candidates, notes } = await importFile(
    dataset,
    resolveArgumentPath(file),
  );
  notes.forEach(printLine);
  await withDatabase(config.databaseUrl, pool =>
    withContentTransaction(pool, async transaction => {
      const plan = await planPublication(transaction, {
        ...options,
        dataset,
        candidates,
        description: path.basename(file),
        utcOffsetMinutes: config.cityUtcOffsetMinutes,
      });
      await applyPublication(transaction, plan);
    }),
  );
  printLine(`Published ${candidates.length} items.`);
}

program
  .command('publish')
  .addArgument(new Argument('<dataset>').choices(DATASETS))
  .argument('<file>')
  .option('--source <name>', 'the list to replace', DEFAULT_SOURCE)
  .option(
    '--allow-mass-removal',
    "allow removing over half of the source's items",
  )
  .action(publishFile);

await runCommand(() => program.parseAsync());
