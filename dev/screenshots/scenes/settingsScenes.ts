import { strToU8, zipSync } from 'fflate';

import { addDays } from '../../../src/domain/calendarDate';
import { flattenRecords, getPhotoFileNames } from '../../../src/domain/records';
import {
  BACKUP_LIMITS,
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
import type { Scene, SceneContext } from '../scene';
import { fillField, openNewChildDiary } from './diarySceneSteps';
import { buildScene, pressButton, scrollBy, type Step } from './sceneSteps';

type ZipFiles = Record<string, string>;

const FAMILY = { scenario: 'family' } as const;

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

function buildFamilyBackup({ today, language }: SceneContext): ZipFiles {
  return buildBackupFiles(
    flattenRecords(buildScenarioRecords('family', today, language)),
    today,
  );
}

function buildConflictingBackup({ today, language }: SceneContext): ZipFiles {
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

function pickZip(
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
function chooseZip(...parameters: Parameters<typeof pickZip>): Step {
  return async context => {
    await pickZip(...parameters)(context);
    await context.page
      .getByText(context.t('backup.restore.idle.title'))
      .waitFor({ state: 'detached' });
  };
}

const blockDownloads: Step = ({ page }) =>
  page.evaluate('void (HTMLAnchorElement.prototype.click = undefined)');

async function addFirstEntry(context: SceneContext): Promise<void> {
  const { pressControl, t } = context;
  await openNewChildDiary(context, 2);
  await pressControl('button', t('diary.addEntry'));
  await fillField(context, t('diary.editor.text'), '😊');
  await pressControl('button', t('common.save'));
}

const openSettings = pressButton(t => t('settings.title'));
const openExport = pressButton(t => t('backup.export.title'));
const openRestore = pressButton(t => t('backup.restore.title'));
const openAbout = pressButton(t => t('about.title'));
const openLicenses = pressButton(t => t('about.licenses'));
const pressExport = pressButton(t => t('backup.export.action'));
const pressRestore = pressButton(t => t('backup.restore.action'));
const pressDeleteAll = pressButton(t => t('settings.deleteAll.title'));
const confirmDeletion = pressButton(t =>
  t('settings.deleteAll.confirmation.confirm'),
);
const chooseFamilyBackup = chooseZip(buildFamilyBackup);
const EXPORT_STEPS = [openSettings, openExport, pressExport];
const DELETION_STEPS = [openSettings, pressDeleteAll, pressDeleteAll];

export const SETTINGS_SCENES: Scene[] = [
  buildScene('settings-family', FAMILY, [openSettings]),
  buildScene('settings-no-profile', {}, [
    pressButton(t => t('launch.skip')),
    openSettings,
  ]),
  buildScene('settings-language', FAMILY, [
    openSettings,
    pressButton(t => t('settings.language')),
  ]),
  buildScene('settings-about', FAMILY, [openSettings, openAbout]),
  buildScene('settings-about-privacy', FAMILY, [
    openSettings,
    openAbout,
    scrollBy(700),
  ]),
  buildScene('settings-about-credits', FAMILY, [
    openSettings,
    openAbout,
    scrollBy(9000),
  ]),
  buildScene('settings-licenses', FAMILY, [
    openSettings,
    openAbout,
    openLicenses,
  ]),
  buildScene('settings-license-text', FAMILY, [
    openSettings,
    openAbout,
    openLicenses,
    pressButton(() => 'Fluent Emoji'),
  ]),
  buildScene('settings-backup-note', {}, [addFirstEntry]),
  buildScene('settings-export', FAMILY, [openSettings, openExport]),
  buildScene('settings-export-empty', {}, [
    pressButton(t => t('launch.skip')),
    openSettings,
    openExport,
  ]),
  buildScene('settings-export-done', FAMILY, EXPORT_STEPS),
  buildScene('settings-export-failed', FAMILY, [
    openSettings,
    openExport,
    blockDownloads,
    pressExport,
  ]),
  buildScene(
    'settings-export-busy',
    { ...FAMILY, fail: 'stalledArchiver' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-export-cancelled',
    { ...FAMILY, fail: 'cancelledShare' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-export-defects',
    { ...FAMILY, fail: 'damagedRecords' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-home-unreadable',
    { ...FAMILY, fail: 'damagedRecords' },
    [],
  ),
  buildScene('settings-restore', {}, [openRestore]),
  buildScene('settings-restore-preview', {}, [openRestore, chooseFamilyBackup]),
  buildScene('settings-restore-done', {}, [
    openRestore,
    chooseFamilyBackup,
    pressRestore,
  ]),
  buildScene('settings-restore-failed', { fail: 'recordWrites' }, [
    openRestore,
    chooseFamilyBackup,
    pressRestore,
  ]),
  buildScene('settings-restore-nothing-new', FAMILY, [
    openSettings,
    openRestore,
    chooseFamilyBackup,
  ]),
  buildScene('settings-restore-conflicts', FAMILY, [
    openSettings,
    openRestore,
    chooseZip(buildConflictingBackup),
  ]),
  buildScene('settings-restore-damaged', {}, [
    openRestore,
    chooseZip(buildFamilyBackup, 100),
  ]),
  buildScene('settings-restore-foreign', {}, [
    openRestore,
    chooseZip(() => ({ 'notes.txt': '' })),
  ]),
  buildScene('settings-restore-newer', {}, [
    openRestore,
    chooseZip(() => ({
      [MANIFEST_PATH]: '{"format":"enaga-backup","formatVersion":99}',
    })),
  ]),
  buildScene('settings-restore-unsafe', {}, [
    openRestore,
    chooseZip(() => ({ '../notes.txt': '' })),
  ]),
  buildScene('settings-restore-too-large', {}, [
    openRestore,
    chooseZip(() => ({
      [MANIFEST_PATH]: ' '.repeat(BACKUP_LIMITS.textMegabytes * 1e6 + 1),
    })),
  ]),
  buildScene('settings-restore-open-failed', { fail: 'extraction' }, [
    openRestore,
    chooseFamilyBackup,
  ]),
  buildScene('settings-restore-opening', { fail: 'stalledArchiver' }, [
    openRestore,
    pickZip(buildFamilyBackup),
  ]),
  buildScene('settings-restore-busy', { fail: 'stalledRecordWrites' }, [
    openRestore,
    chooseFamilyBackup,
    pressRestore,
  ]),
  buildScene(
    'settings-restore-lost-photos',
    { ...FAMILY, fail: 'damagedRecords' },
    [openSettings, openRestore, chooseFamilyBackup],
  ),
  buildScene('settings-delete', FAMILY, [openSettings, pressDeleteAll]),
  buildScene('settings-delete-confirmation', FAMILY, DELETION_STEPS),
  buildScene('settings-delete-done', FAMILY, [
    ...DELETION_STEPS,
    confirmDeletion,
  ]),
  buildScene('settings-delete-failed', { ...FAMILY, fail: 'recordWrites' }, [
    ...DELETION_STEPS,
    confirmDeletion,
  ]),
];
