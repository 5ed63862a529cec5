import { addDays, addMonths } from '../../../src/domain/calendarDate';
import type { VaccineSection } from '../../../src/types/navigation';
import type { PreviewQuery } from '../../preview/previewParameters';
import type { Scene, SceneContext } from '../scene';
import { buildListStateScenes } from './listStateScenes';

type Step = (context: SceneContext) => Promise<void>;

const FAMILY: PreviewQuery = { scenario: 'family' };
const PREGNANCY: PreviewQuery = { scenario: 'pregnancy' };

const FIVE_IN_ONE = /^(5-in-1|五種混合)/;
const ROTAVIRUS = /^(Rotavirus|ロタウイルス)/;

function buildScene(name: string, query: PreviewQuery, steps: Step[]): Scene {
  return {
    name: `vaccines-${name}`,
    query,
    async prepareScreen(context) {
      for (const runStep of steps) {
        await runStep(context);
      }
    },
  };
}

function pressButton(getName: (t: SceneContext['t']) => string | RegExp): Step {
  return ({ pressControl, t }) => pressControl('button', getName(t));
}

function scrollBy(distance: number): Step {
  return ({ scrollContent }) => scrollContent(distance);
}

function pickDateFromToday(dayCount: number): Step {
  return ({ pickDate, t, today }) =>
    pickDate(`${t('vaccines.editor.date')}:`, addDays(today, dayCount));
}

function openSection(section: VaccineSection): Step {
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
  buildScene('list-scrolled', FAMILY, [openRoutine, scrollBy(2000)]),
  buildScene('voluntary', FAMILY, [openVoluntary, scrollBy(2000)]),
  buildScene('alternatives', FAMILY, [addChild(3)]),
  buildScene('overdue', FAMILY, [addToddler]),
  buildScene('period-ended', FAMILY, [addToddler, scrollBy(2000)]),
  buildScene('live-interval', FAMILY, [
    addToddler,
    pressButton(t => `${t('vaccines.recordDate')}: BCG`),
    pressSave,
    pressButton(() => /^(Chickenpox|水痘)/),
    scrollBy(200),
  ]),
  buildScene('catalogue', PREGNANCY, [openRoutine]),
  buildScene('catalogue-checkups', PREGNANCY, [openCheckups]),
  buildScene('catalogue-detail', PREGNANCY, [
    openRoutine,
    pressButton(() => ROTAVIRUS),
  ]),
  buildScene('detail', FAMILY, [openRoutine, openDetail]),
  buildScene('detail-scrolled', FAMILY, [
    openRoutine,
    openDetail,
    scrollBy(2000),
  ]),
  buildScene('detail-not-needed', FAMILY, [
    openRoutine,
    openDetail,
    pressButton(t => t('vaccines.detail.markNotNeeded')),
  ]),
  buildScene('editor', FAMILY, [openRoutine, pressRecordDate]),
  buildScene('editor-too-early', FAMILY, [
    openRoutine,
    pressRecordDate,
    pickDateFromToday(-28),
    pressSave,
  ]),
  buildScene('editor-delete', FAMILY, [
    openRoutine,
    openHistory,
    pressButton(() => ROTAVIRUS),
    pressButton(t => t('vaccines.editor.remove.action')),
  ]),
  buildScene('editor-other-invalid', FAMILY, [
    openVoluntary,
    pressButton(t => t('vaccines.other.add')),
    pressSave,
  ]),
  buildScene('visit', FAMILY, [openRoutine, openVisit, selectThirdDoses]),
  buildScene('visit-invalid', FAMILY, [openRoutine, openVisit, pressSave]),
  buildScene('history', FAMILY, [openRoutine, openHistory]),
  buildScene('history-empty', FAMILY, [addToddler, openHistory]),
  buildScene('checkup-editor', FAMILY, [openCheckups, pressRecordDate]),
  buildScene('checkup-offer', FAMILY, [
    openCheckups,
    pressRecordDate,
    pressSave,
  ]),
  buildScene('coming-up', FAMILY, [showComingUp]),
  buildScene('coming-up-older-doses', FAMILY, [addToddler, showComingUp]),
];
