import { addDays } from '../../../src/domain/calendarDate';
import { DATASETS } from '../../../src/types/feed';
import type { Scene } from '../scene';

export const HOME_SCENES: Scene[] = [
  { name: 'home-family', query: { scenario: 'family' } },
  {
    name: 'home-family-scrolled',
    query: { scenario: 'family' },
    prepareScreen: ({ scrollContent }) => scrollContent(3000),
  },
  { name: 'home-pregnancy', query: { scenario: 'pregnancy' } },
  {
    name: 'home-no-profile',
    prepareScreen: ({ pressControl, t }) =>
      pressControl('button', t('launch.skip')),
  },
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
    query: { scenario: 'family' },
    feed: Object.fromEntries(DATASETS.map(dataset => [dataset, 'loading'])),
  },
  {
    name: 'home-offline',
    query: { scenario: 'family' },
    prepareScreen: ({ reloadPreview }) => reloadPreview({ network: 'offline' }),
  },
  {
    name: 'home-offline-no-cache',
    query: { scenario: 'family', network: 'offline' },
  },
];
