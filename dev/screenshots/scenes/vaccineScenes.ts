import { addDays, addMonths } from '../../../src/domain/calendarDate';
import type { VaccineSection } from '../../../src/types/navigation';
import type { Scene, SceneContext } from '../scene';
import { buildListStateScenes } from './listStateScenes';
import {
  buildScene,
  FAMILY_QUERY,
  PREGNANCY_QUERY,
  pressButton,
  pressSave,
  scrollBy,
  type Step,
} from './sceneSteps';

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
  buildScene('vaccines-list-scrolled', FAMILY_QUERY, [
    openRoutine,
    scrollBy(2000),
  ]),
  buildScene('vaccines-voluntary', FAMILY_QUERY, [
    openVoluntary,
    scrollBy(2000),
  ]),
  buildScene('vaccines-alternatives', FAMILY_QUERY, [addChild(3)]),
  buildScene('vaccines-overdue', FAMILY_QUERY, [addToddler]),
  buildScene('vaccines-period-ended', FAMILY_QUERY, [
    addToddler,
    scrollBy(2000),
  ]),
  buildScene('vaccines-live-interval', FAMILY_QUERY, [
    addToddler,
    pressButton(t => `${t('vaccines.recordDate')}: BCG`),
    pressSave,
    pressButton(() => /^(Chickenpox|水痘)/),
    scrollBy(200),
  ]),
  buildScene('vaccines-earlier-dose-unrecorded', FAMILY_QUERY, [
    addToddler,
    openVisit,
    selectThirdDoses,
    pressButton(t => t('vaccines.visit.save', { count: 2 })),
    openDetail,
    scrollBy(400),
  ]),
  buildScene('vaccines-no-child', PREGNANCY_QUERY, [openRoutine]),
  buildScene('vaccines-no-child-checkups', PREGNANCY_QUERY, [openCheckups]),
  buildScene('vaccines-no-child-detail', PREGNANCY_QUERY, [
    openRoutine,
    pressButton(() => ROTAVIRUS),
  ]),
  buildScene('vaccines-detail', FAMILY_QUERY, [openRoutine, openDetail]),
  buildScene('vaccines-detail-scrolled', FAMILY_QUERY, [
    openRoutine,
    openDetail,
    scrollBy(2000),
  ]),
  buildScene('vaccines-detail-not-needed', FAMILY_QUERY, [
    openRoutine,
    openDetail,
    pressButton(t => t('vaccines.detail.markNotNeeded')),
  ]),
  buildScene('vaccines-editor', FAMILY_QUERY, [openRoutine, pressRecordDate]),
  buildScene('vaccines-editor-too-early', FAMILY_QUERY, [
    openRoutine,
    pressRecordDate,
    pickDateFromToday(-28),
    pressSave,
  ]),
  buildScene('vaccines-editor-delete', FAMILY_QUERY, [
    openRoutine,
    openHistory,
    pressButton(() => ROTAVIRUS),
    pressButton(t => t('vaccines.editor.remove.action')),
  ]),
  buildScene('vaccines-editor-other-invalid', FAMILY_QUERY, [
    openVoluntary,
    pressButton(t => t('vaccines.other.add')),
    pressSave,
  ]),
  buildScene('vaccines-visit', FAMILY_QUERY, [
    openRoutine,
    openVisit,
    selectThirdDoses,
  ]),
  buildScene('vaccines-visit-invalid', FAMILY_QUERY, [
    openRoutine,
    openVisit,
    pressSave,
  ]),
  buildScene('vaccines-visit-past', FAMILY_QUERY, [
    addToddler,
    pressButton(t => t('vaccines.handbook.title')),
  ]),
  buildScene('vaccines-history', FAMILY_QUERY, [openRoutine, openHistory]),
  buildScene('vaccines-history-empty', FAMILY_QUERY, [addToddler, openHistory]),
  buildScene('vaccines-checkup-editor', FAMILY_QUERY, [
    openCheckups,
    pressRecordDate,
  ]),
  buildScene('vaccines-checkup-offer', FAMILY_QUERY, [
    openCheckups,
    pressRecordDate,
    pressSave,
  ]),
  buildScene('vaccines-coming-up', FAMILY_QUERY, [showComingUp]),
  buildScene('vaccines-coming-up-older-doses', FAMILY_QUERY, [
    addToddler,
    showComingUp,
  ]),
];
