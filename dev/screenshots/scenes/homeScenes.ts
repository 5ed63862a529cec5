import { addDays } from '../../../src/domain/calendarDate';
import { DATASETS } from '../../../src/types/feed';
import type { Scene } from '../scene';
import {
  buildScene,
  FAMILY_QUERY,
  PREGNANCY_QUERY,
  skipFirstLaunch,
} from './sceneSteps';

export const HOME_SCENES: Scene[] = [
  { name: 'home-family', query: FAMILY_QUERY },
  {
    name: 'home-family-scrolled',
    query: FAMILY_QUERY,
    prepareScreen: ({ scrollContent }) => scrollContent(3000),
  },
  { name: 'home-pregnancy', query: PREGNANCY_QUERY },
  buildScene('home-no-profile', {}, [skipFirstLaunch]),
  {
    name: 'home-long-name-past-due-date',
    async prepareScreen({ page, pickDate, pressControl, t, today }) {
      await pressControl('button', t('profiles.add.pregnancy'));
      await page
        .getByLabel(t('profiles.name'))
        .fill('じゅげむじゅげむごこうのすりきれかいじゃ');
      await pickDate(t('profiles.dueDate'), addDays(today, -2));
      await pressControl('button', t('common.save'));
    },
  },
  {
    name: 'home-loading',
    query: FAMILY_QUERY,
    feed: Object.fromEntries(DATASETS.map(dataset => [dataset, 'loading'])),
  },
  {
    name: 'home-offline',
    query: FAMILY_QUERY,
    prepareScreen: ({ reloadPreview }) => reloadPreview({ network: 'offline' }),
  },
  {
    name: 'home-offline-no-cache',
    query: { ...FAMILY_QUERY, network: 'offline' },
  },
];
