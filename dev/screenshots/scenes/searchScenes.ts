import type { Scene, SceneContext } from '../scene';
import { openCitySection } from './cityActions';
import { FAMILY_QUERY, PREGNANCY_QUERY } from './sceneSteps';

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
  { name: 'search-start', query: FAMILY_QUERY, prepareScreen: openSearch },
  {
    name: 'search-results',
    query: FAMILY_QUERY,
    prepareScreen: context =>
      searchKeyword(context, context.t('search.suggestions.advice')),
  },
  {
    name: 'search-vaccine',
    query: FAMILY_QUERY,
    prepareScreen: context => searchKeyword(context, 'bcg'),
  },
  {
    name: 'search-no-match',
    query: FAMILY_QUERY,
    prepareScreen: context => searchKeyword(context, 'zeppelin'),
  },
  {
    name: 'search-offline-no-cache',
    query: { ...FAMILY_QUERY, network: 'offline' },
    prepareScreen: openSearch,
  },
  { name: 'saved-list', query: FAMILY_QUERY, prepareScreen: openSaved },
  {
    name: 'saved-no-longer-listed',
    query: FAMILY_QUERY,
    feed: { systems: 'empty', events: 'empty' },
    prepareScreen: openSaved,
  },
  {
    name: 'saved-offline-no-cache',
    query: { ...FAMILY_QUERY, network: 'offline' },
    prepareScreen: openSaved,
  },
  {
    name: 'saved-empty',
    query: PREGNANCY_QUERY,
    prepareScreen: openSaved,
  },
];
