import { addDays, addMonths } from '../../../src/domain/calendarDate';
import type { VaccineSection } from '../../../src/types/navigation';
import type { PreviewQuery } from '../../preview/previewParameters';
import type { Scene, SceneContext } from '../scene';
import { buildListStateScenes } from './listStateScenes';
import { buildScene, pressButton, scrollBy, type Step } from './sceneSteps';

const FAMILY: PreviewQuery = { scenario: 'family' };
const PREGNANCY: PreviewQuery = { scenario: 'pregnancy' };

const FIVE_IN_ONE = /^(5-in-1|五種混合)/;
const ROTAVIRUS = /^(Rotavirus|ロタウイルス)/;

function pickDateFromToday(dayCount: number): Step {
  return ({ pickDate, t, today }) =>
    pickDate(`${t('vaccines.editor.date')}:`, addDays(today, dayCount));
}

function openSection(
  section: VaccineSection,
): (context: SceneContext) => Promise<void> {
  return async ({ pressControl, t }) => {
    await pressControl('tab', t('common.tabs.Vaccines'));
    await pressControl('tab', t(`vaccines.sections.${section}`));
  };
}

const openRoutine = openSection('routine');
const openVoluntary = openSection('voluntary');
const openCheckups = openSection('checkups');
const openDetail = pressButton(() => FIVE_IN_ONE);
const openHistory = pressButton(t => t('vaccines.history.title'));
const openVisit = pressButton(t => t('vaccines.visit.title'));
const pressRecordDate = pressButton(t => t('vaccines.recordDate'));
const pressSave = pressButton(t => t('common.save'));

/** The child has no records. */
function addChild(ageMonths: number): Step {
  return async context => {
    const { page, pressControl, pickDate, t, language, today } = context;
    await openRoutine(context);
    await pressControl('button', t('profiles.add.child'));
    await page
      .getByLabel(t('profiles.name'))
      .fill({ en: 'Ren', ja: 'れん' }[language]);
    await pickDate(t('profiles.birthDate'), addMonths(today, -ageMonths));
    await pressSave(context);
  };
}

const addToddler = addChild(13);

async function selectThirdDoses({ pressControl }: SceneContext): Promise<void> {
  await pressControl('checkbox', /^(5-in-1|五種混合).*3/);
  await pressControl('checkbox', /^(Pneumococcal|小児用肺炎球菌).*3/);
}

async function showComingUp({
  page,
  pressControl,
  t,
}: SceneContext): Promise<void> {
  await pressControl('tab', t('common.tabs.Home'));
  await page
    .getByRole('heading', { name: t('vaccines.comingUp.title') })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

export const VACCINE_SCENES: Scene[] = [
  ...buildListStateScenes('vaccines', 'vaccines', openRoutine),
  ...buildListStateScenes('vaccines-checkups', 'checkups', openCheckups),
  buildScene('vaccines-list-scrolled', FAMILY, [openRoutine, scrollBy(2000)]),
  buildScene('vaccines-voluntary', FAMILY, [openVoluntary, scrollBy(2000)]),
  buildScene('vaccines-alternatives', FAMILY, [addChild(3)]),
  buildScene('vaccines-overdue', FAMILY, [addToddler]),
  buildScene('vaccines-period-ended', FAMILY, [addToddler, scrollBy(2000)]),
  buildScene('vaccines-live-interval', FAMILY, [
    addToddler,
    pressButton(t => `${t('vaccines.recordDate')}: BCG`),
    pressSave,
    pressButton(() => /^(Chickenpox|水痘)/),
    scrollBy(200),
  ]),
  buildScene('vaccines-earlier-dose-unrecorded', FAMILY, [
    addToddler,
    openVisit,
    selectThirdDoses,
    pressButton(t => t('vaccines.visit.save', { count: 2 })),
    openDetail,
    scrollBy(400),
  ]),
  buildScene('vaccines-no-child', PREGNANCY, [openRoutine]),
  buildScene('vaccines-no-child-checkups', PREGNANCY, [openCheckups]),
  buildScene('vaccines-no-child-detail', PREGNANCY, [
    openRoutine,
    pressButton(() => ROTAVIRUS),
  ]),
  buildScene('vaccines-detail', FAMILY, [openRoutine, openDetail]),
  buildScene('vaccines-detail-scrolled', FAMILY, [
    openRoutine,
    openDetail,
    scrollBy(2000),
  ]),
  buildScene('vaccines-detail-not-needed', FAMILY, [
    openRoutine,
    openDetail,
    pressButton(t => t('vaccines.detail.markNotNeeded')),
  ]),
  buildScene('vaccines-editor', FAMILY, [openRoutine, pressRecordDate]),
  buildScene('vaccines-editor-too-early', FAMILY, [
    openRoutine,
    pressRecordDate,
    pickDateFromToday(-28),
    pressSave,
  ]),
  buildScene('vaccines-editor-delete', FAMILY, [
    openRoutine,
    openHistory,
    pressButton(() => ROTAVIRUS),
    pressButton(t => t('vaccines.editor.remove.action')),
  ]),
  buildScene('vaccines-editor-other-invalid', FAMILY, [
    openVoluntary,
    pressButton(t => t('vaccines.other.add')),
    pressSave,
  ]),
  buildScene('vaccines-visit', FAMILY, [
    openRoutine,
    openVisit,
    selectThirdDoses,
  ]),
  buildScene('vaccines-visit-invalid', FAMILY, [
    openRoutine,
    openVisit,
    pressSave,
  ]),
  buildScene('vaccines-visit-past', FAMILY, [
    addToddler,
    pressButton(t => t('vaccines.handbook.title')),
  ]),
  buildScene('vaccines-history', FAMILY, [openRoutine, openHistory]),
  buildScene('vaccines-history-empty', FAMILY, [addToddler, openHistory]),
  buildScene('vaccines-checkup-editor', FAMILY, [
    openCheckups,
    pressRecordDate,
  ]),
  buildScene('vaccines-checkup-offer', FAMILY, [
    openCheckups,
    pressRecordDate,
    pressSave,
  ]),
  buildScene('vaccines-coming-up', FAMILY, [showComingUp]),
  buildScene('vaccines-coming-up-older-doses', FAMILY, [
    addToddler,
    showComingUp,
  ]),
];
