import { addDays, addMonths } from '../../../src/domain/calendarDate';
import type { CalendarDate } from '../../../src/types/common';
import { buildSampleProfiles } from '../../sampleContent/families/sampleProfiles';
import type { Scene, SceneContext } from '../scene';
import { fillField, openDiary, openNewChildDiary } from './diarySceneSteps';
import { buildListStateScenes } from './listStateScenes';
import {
  buildScene,
  FAMILY_QUERY,
  PREGNANCY_QUERY,
  pressButton,
  scrollBy,
} from './sceneSteps';

async function openGrowth(context: SceneContext): Promise<void> {
  await openDiary(context);
  await context.pressControl('tab', context.t('diary.sections.growth'));
}

async function addChildWeight(
  context: SceneContext,
  date: CalendarDate,
  weightText: string,
): Promise<void> {
  const { pickDate, pressControl, t } = context;
  await pressControl('button', t('diary.addMeasurements'));
  await pickDate(`${t('diary.date')}:`, date);
  await fillField(context, t('diary.measures.weight'), weightText);
  await pressControl('button', t('common.save'));
}

export const DIARY_GRAPH_SCENES: Scene[] = [
  ...buildListStateScenes('diary-growth', 'growth-percentiles', openGrowth),
  buildScene('diary-growth-scrolled', FAMILY_QUERY, [
    openGrowth,
    scrollBy(2000),
  ]),
  {
    name: 'diary-growth-preschooler',
    query: FAMILY_QUERY,
    async prepareScreen(context) {
      const { language, pressControl, t, today } = context;
      const { preschooler } = buildSampleProfiles(today, language);
      await openGrowth(context);
      await pressControl('radio', preschooler.name);
      await pressControl('radio', t('diary.measures.weight'));
    },
  },
  {
    name: 'diary-growth-no-measurement',
    async prepareScreen(context) {
      await openNewChildDiary(context, 2);
      await openGrowth(context);
    },
  },
  {
    // No sex is set, one point is above the band, and one is after 72 months.
    name: 'diary-growth-outliers',
    async prepareScreen(context) {
      await openNewChildDiary(context, 76);
      await openGrowth(context);
      await addChildWeight(context, addMonths(context.today, -10), '31');
      await context.pressControl('button', context.t('backup.note.cancel'));
      await addChildWeight(context, context.today, '32.4');
      await context.scrollContent(200);
    },
  },
  buildScene('diary-pregnancy', PREGNANCY_QUERY, [openDiary]),
  buildScene('diary-pregnancy-scrolled', PREGNANCY_QUERY, [
    openDiary,
    scrollBy(460),
  ]),
  buildScene('diary-pregnancy-editor', PREGNANCY_QUERY, [
    openDiary,
    pressButton(() => '57.9 kg'),
  ]),
  {
    name: 'diary-pregnancy-empty',
    async prepareScreen(context) {
      const { pickDate, pressControl, t, today } = context;
      await pressControl('button', t('profiles.add.pregnancy'));
      await pickDate(t('profiles.dueDate'), addDays(today, 200));
      await pressControl('button', t('common.save'));
      await openDiary(context);
    },
  },
  {
    name: 'diary-pregnancy-converted',
    query: PREGNANCY_QUERY,
    async prepareScreen(context) {
      const { language, pickDate, pressControl, t, today } = context;
      const { pregnancy } = buildSampleProfiles(today, language);
      await pressControl('button', pregnancy.name);
      await pressControl('button', pregnancy.name);
      await pressControl('button', t('profiles.birth.action'));
      await pickDate(t('profiles.birthDate'), today);
      await pressControl('button', t('common.save'));
      await pressControl('button', t('common.back'));
      await openDiary(context);
      await pressControl('tab', t('diary.sections.pregnancy'));
    },
  },
];
