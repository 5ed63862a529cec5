import { Argument, Option, program, type Command } from 'commander';

import { loadConfig } from '../config.js';
import { withDatabase } from '../repositories/database.js';
import {
  listPublications,
  type PublicationFilter,
} from '../repositories/publicationRepository.js';
import { DATASETS, type Dataset } from '../schemas/datasets.js';
import { assertPublishable } from '../services/publishing/applyPublication.js';
import type { ContentStore } from '../services/publishing/contentStore.js';
import { exportFile } from '../services/publishing/exportFile.js';
import { DEFAULT_SOURCE } from '../services/publishing/publicationPlan.js';
import {
  publishFile,
  type PublicationResult,
  type PublishOptions,
} from '../services/publishing/publishFile.js';
import { restorePublication } from '../services/publishing/restorePublication.js';
import {
  cancelSession,
  undoCancellation,
} from '../services/publishing/sessionCancellation.js';
import { printLine, resolveArgumentPath, runCommand } from './command.js';
import {
  collectHeaderOption,
  parseDateArgument,
  parsePositiveInteger,
  parseSourceArgument,
} from './contentArguments.js';
import { formatHistory, formatPublicationReport } from './contentReports.js';

function withStore(
  action: (store: ContentStore) => Promise<void>,
): Promise<void> {
  const { databaseUrl, cityUtcOffsetMinutes } = loadConfig(process.env);
  return withDatabase(databaseUrl, pool =>
    action({ pool, utcOffsetMinutes: cityUtcOffsetMinutes }),
  );
}

function reportPublication(result: PublicationResult): void {
  printLine(formatPublicationReport(result));
  assertPublishable(result.plan);
}

function createSourceOption(description: string): Option {
  return new Option('--source <name>', description).argParser(
    parseSourceArgument,
  );
}

function addFileCommand(name: string, fileDescription: string): Command {
  return program
    .command(name)
    .addArgument(new Argument('<dataset>', 'the dataset').choices(DATASETS))
    .argument('<file>', fileDescription, resolveArgumentPath)
    .addOption(
      createSourceOption("one of the dataset's lists").default(DEFAULT_SOURCE),
    );
}

function addImportCommand(name: string, isDryRun: boolean): Command {
  return addFileCommand(name, 'a .csv, .xlsx or .json file')
    .option('--ward <id>', 'the ward of rows that name none')
    .option(
      '--column <header=field>',
      'read a column as a field (repeatable)',
      collectHeaderOption,
    )
    .option(
      '--where <header=value>',
      'read only the matching rows (repeatable)',
      collectHeaderOption,
    )
    .option('--sheet <name>', 'the sheet to read (default: the first)')
    .option('--skip-invalid-rows', 'publish the valid rows despite errors')
    .option(
      '--allow-mass-removal',
      "allow removing over half of the source's items",
    )
    .action((dataset: Dataset, filePath: string, options: PublishOptions) =>
      withStore(async store => {
        reportPublication(
          await publishFile(store, dataset, filePath, { ...options, isDryRun }),
        );
      }),
    );
}

program
  .name('npm run content --')
  .description("Publishes the city's content to the database at DATABASE_URL.");

addImportCommand('validate', true).description(
  'report errors, and what a file would add, change and remove',
);

addImportCommand('publish', false).description(
  "validate a file, then replace the source's items with it",
);

addFileCommand('export', 'the .csv or .json file to write')
  .description("write the source's items to a file")
  .action((dataset: Dataset, filePath: string, options: { source: string }) =>
    withStore(async store => {
      const itemCount = await exportFile(
        store,
        dataset,
        filePath,
        options.source,
      );
      printLine(`Exported ${dataset} to ${filePath}: ${itemCount} in total`);
    }),
  );

program
  .command('history')
  .description('list publications, newest first')
  .addArgument(new Argument('[dataset]', 'only this dataset').choices(DATASETS))
  .addOption(createSourceOption('only this source'))
  .option(
    '--limit <count>',
    'the number of publications',
    parsePositiveInteger,
    50,
  )
  .action((dataset: Dataset | undefined, options: PublicationFilter) =>
    withStore(async ({ pool, utcOffsetMinutes }) => {
      const publications = await listPublications(pool, {
        ...options,
        dataset,
      });
      printLine(formatHistory(publications, utcOffsetMinutes));
    }),
  );

program
  .command('rollback')
  .description('restore the items that a publication held')
  .argument('<publication-id>', 'an id from the history', parsePositiveInteger)
  .action((publicationId: number) =>
    withStore(async store => {
      reportPublication(await restorePublication(store, publicationId));
    }),
  );

program
  .command('cancel-session')
  .description("cancel a salon's sessions on one date")
  .argument('<salon-id>', "the salon's id; a name lists the matching ids")
  .argument('<date>', 'a date such as 2027-04-02', parseDateArgument)
  .option('--undo', 'lift the cancellation')
  .action((salonId: string, date: string, options: { undo?: boolean }) =>
    withStore(async store => {
      if (options.undo) {
        await undoCancellation(store, { salonId, date });
        printLine(`Lifted the cancellation of ${salonId} on ${date}.`);
      } else {
        const { name } = await cancelSession(store, { salonId, date });
        printLine(`Cancelled ${name} on ${date}.`);
      }
    }),
  );

await runCommand(() => program.parseAsync());
