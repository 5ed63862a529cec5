import type { Language } from '../../../src/types/common';
import type { DiaryEntryType } from '../../../src/types/records';
import type { Scene } from '../scene';
import { fillField, openDiary, openNewChildDiary } from './diarySceneSteps';
import {
  buildScene,
  FAMILY_QUERY,
  pressButton,
  pressSave,
  scrollBy,
  skipFirstLaunch,
  type Step,
} from './sceneSteps';

function searchDiary(keywords: Record<Language, string>): Step {
  return async ({ language, page, pressControl, t }) => {
    await pressControl('button', t('diary.timeline.openSearch'));
    await page.getByRole('searchbox').fill(keywords[language]);
  };
}

function openNewestEntry(type: DiaryEntryType): Step {
  return pressButton(t => new RegExp(`^${t(`diary.types.${type}`)}`));
}

const openNewEntry = pressButton(t => t('diary.addEntry'));

export const DIARY_SCENES: Scene[] = [
  buildScene('diary-timeline', FAMILY_QUERY, [openDiary]),
  buildScene('diary-timeline-scrolled', FAMILY_QUERY, [
    openDiary,
    scrollBy(540),
  ]),
  buildScene('diary-timeline-large', { scenario: 'large' }, [openDiary]),
  buildScene('diary-timeline-empty', {}, [
    context => openNewChildDiary(context, 2),
  ]),
  buildScene('diary-no-profile', {}, [skipFirstLaunch, openDiary]),
  buildScene('diary-search', FAMILY_QUERY, [
    openDiary,
    searchDiary({ en: 'first', ja: 'はじめて' }),
  ]),
  buildScene('diary-search-no-match', FAMILY_QUERY, [
    openDiary,
    searchDiary({ en: 'zebra', ja: 'しまうま' }),
  ]),
  buildScene('diary-photo-viewer', FAMILY_QUERY, [
    openDiary,
    pressButton(t => t('diary.photos.open', { photoNumber: 2, photoCount: 2 })),
  ]),
  buildScene('diary-editor-new', FAMILY_QUERY, [openDiary, openNewEntry]),
  buildScene('diary-editor-milestone', FAMILY_QUERY, [
    openDiary,
    openNewEntry,
    ({ pressControl, t }) => pressControl('radio', t('diary.types.milestone')),
    pressButton(t => t('common.photoSources.library')),
    ({ pressControl, t }) =>
      pressControl('checkbox', t('diary.milestones.laughed')),
  ]),
  buildScene('diary-editor-illness', FAMILY_QUERY, [
    openDiary,
    openNewestEntry('illness'),
  ]),
  buildScene('diary-editor-errors', { ...FAMILY_QUERY, deny: 'camera' }, [
    openDiary,
    openNewEntry,
    pressButton(t => t('common.photoSources.camera')),
    context => fillField(context, context.t('diary.measures.weight'), '55'),
    pressSave,
    scrollBy(1000),
  ]),
  buildScene(
    'diary-editor-save-failed',
    { ...FAMILY_QUERY, fail: 'recordWrites' },
    [openDiary, openNewestEntry('milestone'), pressSave],
  ),
  buildScene('diary-editor-delete', FAMILY_QUERY, [
    openDiary,
    openNewestEntry('milestone'),
    pressButton(t => t('diary.editor.delete.action')),
  ]),
];
