import { strToU8, zipSync } from 'fflate';

import { addDays } from '../../../src/domain/calendarDate';
import { flattenRecords, getPhotoFileNames } from '../../../src/domain/records';
import {
  MANIFEST_PATH,
  PHOTOS_PATH,
  RECORDS_PATH,
  serializeManifest,
} from '../../../src/services/backup/backupFormat';
import { serializeRecord } from '../../../src/services/recordRepository';
import type { TaggedRecord } from '../../../src/types/records';
import { DEFAULT_SETTINGS } from '../../../src/types/settings';
import { buildScenarioRecords } from '../../sampleContent/families/buildScenarioRecords';
import { buildSampleProfiles } from '../../sampleContent/families/sampleProfiles';
import type { SceneContext } from '../scene';
import type { Step } from './sceneSteps';

type ZipFiles = Record<string, string>;

function buildBackupFiles(records: TaggedRecord[], today: string): ZipFiles {
  const photoFileNames = records.flatMap(getPhotoFileNames);
  return {
    ...Object.fromEntries(
      photoFileNames.map(name => [`${PHOTOS_PATH}/${name}`, name]),
    ),
    [RECORDS_PATH]: records.map(serializeRecord).join('\n'),
    [MANIFEST_PATH]: serializeManifest({
      exportedAt: `${today}T00:00:00.000Z`,
      settings: { ...DEFAULT_SETTINGS, ward: 'chuo' },
      recordCount: records.length,
      photoFileNames,
      unreadableRecords: {},
    }),
  };
}

export function buildFamilyBackup({ today, language }: SceneContext): ZipFiles {
  return buildBackupFiles(
    flattenRecords(buildScenarioRecords('family', today, language)),
    today,
  );
}

export function buildConflictingBackup({
  today,
  language,
}: SceneContext): ZipFiles {
  const { baby, preschooler, toddler } = buildSampleProfiles(today, language);
  const birthDate = addDays(baby.birthDate, -1);
  const records = flattenRecords({
    profile: [{ ...baby, birthDate }, preschooler, toddler],
    vaccinationRecord: [
      { id: 'at-birth', childId: baby.id, vaccineName: 'HBV', date: birthDate },
    ],
  });
  return buildBackupFiles(records, today);
}

export function pickZip(
  buildFiles: (context: SceneContext) => ZipFiles,
  maxByteCount?: number,
): Step {
  return async context => {
    const entries = Object.entries(buildFiles(context)).map(([path, text]) => [
      path,
      strToU8(text),
    ]);
    const bytes = zipSync(Object.fromEntries(entries)).slice(0, maxByteCount);
    const [chooser] = await Promise.all([
      context.page.waitForEvent('filechooser'),
      context.pressControl('button', context.t('backup.restore.chooseFile')),
    ]);
    await chooser.setFiles({
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from(bytes),
    });
  };
}

/** Picks the file and waits for the preview or the refusal. */
export function chooseZip(...parameters: Parameters<typeof pickZip>): Step {
  return async context => {
    await pickZip(...parameters)(context);
    await context.page
      .getByText(context.t('backup.restore.idle.title'))
      .waitFor({ state: 'detached' });
  };
}
