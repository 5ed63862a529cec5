import type { Dataset } from '../../../src/types/feed';
import type { Scene, SceneContext } from '../scene';

/** Builds the scenes of the states that every list of `dataset` has. */
export function buildListStateScenes(
  namePrefix: string,
  dataset: Dataset,
  openList: (context: SceneContext) => Promise<void>,
): Scene[] {
  const query = { scenario: 'family' } as const;
  return [
    { name: `${namePrefix}-list`, query, prepareScreen: openList },
    ...(['loading', 'empty', 'error'] as const).map(state => ({
      name: `${namePrefix}-${state}`,
      query,
      feed: { [dataset]: state },
      prepareScreen: openList,
    })),
    {
      name: `${namePrefix}-offline`,
      query,
      async prepareScreen(context) {
        await context.reloadPreview({ network: 'offline' });
        await openList(context);
      },
    },
    {
      name: `${namePrefix}-offline-no-cache`,
      query: { ...query, network: 'offline' },
      prepareScreen: openList,
    },
  ];
}
