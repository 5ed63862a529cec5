import type { Scene, SceneContext } from '../scene';

const query = { scenario: 'family' } as const;

function openSearch({ pressControl, t }: SceneContext): Promise<void> {
  return pressControl('button', t('search.label'));
}

async function searchFor(
  context: SceneContext,
  keyword: string,
): Promise<void> {
  await openSearch(context);
  await context.page.getByRole('searchbox').fill(keyword);
}

async function openSaved({ pressControl, t }: SceneContext): Promise<void> {
  await pressControl('tab', t('common.tabs.City'));
  await pressControl('tab', t('city.sections.saved'));
}

export const SEARCH_SCENES: Scene[] = [
  { name: 'search-start', query, prepareScreen: openSearch },
  {
    name: 'search-results',
    query,
    prepareScreen: context =>
      searchFor(context, context.t('search.suggestions.advice')),
  },
  {
    name: 'search-vaccine',
    query,
    prepareScreen: context => searchFor(context, 'bcg'),
  },
  {
    name: 'search-no-match',
    query,
    prepareScreen: context => searchFor(context, 'zeppelin'),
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
