import {
  BACKUP_LIMITS,
  MANIFEST_PATH,
} from '../../../src/services/backup/backupFormat';
import type { Scene, SceneContext } from '../scene';
import {
  buildConflictingBackup,
  buildFamilyBackup,
  chooseZip,
  pickZip,
} from './backupSceneSteps';
import { fillField, openNewChildDiary } from './diarySceneSteps';
import {
  buildScene,
  FAMILY_QUERY,
  pressButton,
  scrollBy,
  skipFirstLaunch,
  type Step,
} from './sceneSteps';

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
  buildScene('settings-family', FAMILY_QUERY, [openSettings]),
  buildScene('settings-no-profile', {}, [skipFirstLaunch, openSettings]),
  buildScene('settings-language', FAMILY_QUERY, [
    openSettings,
    pressButton(t => t('settings.language')),
  ]),
  buildScene('settings-about', FAMILY_QUERY, [openSettings, openAbout]),
  buildScene('settings-about-privacy', FAMILY_QUERY, [
    openSettings,
    openAbout,
    scrollBy(700),
  ]),
  buildScene('settings-about-credits', FAMILY_QUERY, [
    openSettings,
    openAbout,
    scrollBy(9000),
  ]),
  buildScene('settings-licenses', FAMILY_QUERY, [
    openSettings,
    openAbout,
    openLicenses,
  ]),
  buildScene('settings-license-text', FAMILY_QUERY, [
    openSettings,
    openAbout,
    openLicenses,
    pressButton(() => 'Fluent Emoji'),
  ]),
  buildScene('settings-backup-note', {}, [addFirstEntry]),
  buildScene('settings-export', FAMILY_QUERY, [openSettings, openExport]),
  buildScene('settings-export-empty', {}, [
    skipFirstLaunch,
    openSettings,
    openExport,
  ]),
  buildScene('settings-export-done', FAMILY_QUERY, EXPORT_STEPS),
  buildScene('settings-export-failed', FAMILY_QUERY, [
    openSettings,
    openExport,
    blockDownloads,
    pressExport,
  ]),
  buildScene(
    'settings-export-busy',
    { ...FAMILY_QUERY, fail: 'stalledArchiver' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-export-cancelled',
    { ...FAMILY_QUERY, fail: 'cancelledShare' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-export-defects',
    { ...FAMILY_QUERY, fail: 'damagedRecords' },
    EXPORT_STEPS,
  ),
  buildScene(
    'settings-home-unreadable',
    { ...FAMILY_QUERY, fail: 'damagedRecords' },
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
  buildScene('settings-restore-nothing-new', FAMILY_QUERY, [
    openSettings,
    openRestore,
    chooseFamilyBackup,
  ]),
  buildScene('settings-restore-conflicts', FAMILY_QUERY, [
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
    { ...FAMILY_QUERY, fail: 'damagedRecords' },
    [openSettings, openRestore, chooseFamilyBackup],
  ),
  buildScene('settings-delete', FAMILY_QUERY, [openSettings, pressDeleteAll]),
  buildScene('settings-delete-confirmation', FAMILY_QUERY, DELETION_STEPS),
  buildScene('settings-delete-done', FAMILY_QUERY, [
    ...DELETION_STEPS,
    confirmDeletion,
  ]),
  buildScene(
    'settings-delete-failed',
    { ...FAMILY_QUERY, fail: 'recordWrites' },
    [...DELETION_STEPS, confirmDeletion],
  ),
];
