import type { DiaryEntryType } from '../../../src/types/records';
import type { Scene, SceneContext } from '../scene';
import { fillField, openDiary, openNewChildDiary } from './diarySceneSteps';

const query = { scenario: 'family' } as const;

async function searchDiary(
  context: SceneContext,
  keyword: string,
): Promise<void> {
  await openDiary(context);
  await context.pressControl('button', context.t('diary.timeline.openSearch'));
  await context.page.getByRole('searchbox').fill(keyword);
}

async function openNewEntry(context: SceneContext): Promise<void> {
  await openDiary(context);
  await context.pressControl('button', context.t('diary.addEntry'));
}

async function openNewestEntry(
  context: SceneContext,
  type: DiaryEntryType,
): Promise<void> {
  await openDiary(context);
  await context.pressControl(
    'button',
    new RegExp(`^${context.t(`diary.types.${type}`)}`),
  );
}

export const DIARY_SCENES: Scene[] = [
  { name: 'diary-timeline', query, prepareScreen: openDiary },
  {
    name: 'diary-timeline-scrolled',
    query,
    async prepareScreen(context) {
      await openDiary(context);
      await context.scrollContent(540);
    },
  },
  {
    name: 'diary-timeline-large',
    query: { scenario: 'large' },
    prepareScreen: openDiary,
  },
  {
    name: 'diary-timeline-empty',
    prepareScreen: context => openNewChildDiary(context, 2),
  },
  {
    name: 'diary-no-profile',
    async prepareScreen(context) {
      await context.pressControl('button', context.t('launch.skip'));
      await openDiary(context);
    },
  },
  {
    name: 'diary-search',
    query,
    prepareScreen: context =>
      searchDiary(context, { en: 'first', ja: 'はじめて' }[context.language]),
  },
  {
    name: 'diary-search-no-match',
    query,
    prepareScreen: context => searchDiary(context, 'zebra'),
  },
  {
    name: 'diary-photo-viewer',
    query,
    async prepareScreen(context) {
      await openDiary(context);
      await context.pressControl(
        'button',
        context.t('diary.photos.open', { photoNumber: 2, photoCount: 2 }),
      );
    },
  },
  { name: 'diary-editor-new', query, prepareScreen: openNewEntry },
  {
    name: 'diary-editor-milestone',
    query,
    async prepareScreen(context) {
      const { pressControl, t } = context;
      await openNewEntry(context);
      await pressControl('radio', t('diary.types.milestone'));
      await pressControl('button', t('common.photoSources.library'));
      await pressControl('checkbox', t('diary.milestones.laughed'));
    },
  },
  {
    name: 'diary-editor-illness',
    query,
    prepareScreen: context => openNewestEntry(context, 'illness'),
  },
  {
    name: 'diary-editor-errors',
    query: { ...query, deny: 'camera' },
    async prepareScreen(context) {
      const { pressControl, t } = context;
      await openNewEntry(context);
      await pressControl('button', t('common.photoSources.camera'));
      await fillField(context, t('diary.measures.weight'), '55');
      await pressControl('button', t('common.save'));
      await context.scrollContent(1000);
    },
  },
  {
    name: 'diary-editor-save-failed',
    query: { ...query, fail: 'recordWrites' },
    async prepareScreen(context) {
      await openNewestEntry(context, 'milestone');
      await context.pressControl('button', context.t('common.save'));
    },
  },
  {
    name: 'diary-editor-delete',
    query,
    async prepareScreen(context) {
      await openNewestEntry(context, 'milestone');
      await context.pressControl(
        'button',
        context.t('diary.editor.delete.action'),
      );
    },
  },
];
