import type { Scene, SceneContext } from '../scene';
import { openCitySection } from './cityActions';

const query = { scenario: 'family' } as const;

function openSearch({ pressControl, t }: SceneContext): Promise<void> {
  return pressControl('button', t('search.label'));
}

async function searchKeyword(
  context: SceneContext,
  keyword: string,
): Promise<void> {
  await openSearch(context);
  await context.page.getByRole('searchbox').fill(keyword);
}

function openSaved(context: SceneContext): Promise<void> {
  return openCitySection(context, 'saved');
}

export const SEARCH_SCENES: Scene[] = [
  { name: 'search-start', query, prepareScreen: openSearch },
  {
    name: 'search-results',
    query,
    prepareScreen: context =>
      searchKeyword(context, context.t('search.suggestions.advice')),
  },
  {
    name: 'search-vaccine',
    query,
    prepareScreen: context => searchKeyword(context, 'bcg'),
  },
  {
    name: 'search-no-match',
    query,
    prepareScreen: context => searchKeyword(context, 'zeppelin'),
  },
  {
    name: 'search-offline-no-cache',
    query: { ...query, network: 'offline' },
    prepareScreen: openSearch,
  },
  { name: 'saved-list', query, prepareScreen: openSaved },
  {
    name: 'saved-no-longer-listed',
    query,
    feed: { systems: 'empty', events: 'empty' },
    prepareScreen: openSaved,
  },
  {
    name: 'saved-offline-no-cache',
    query: { ...query, network: 'offline' },
    prepareScreen: openSaved,
  },
  {
    name: 'saved-empty',
    query: { scenario: 'pregnancy' },
    prepareScreen: openSaved,
  },
];
