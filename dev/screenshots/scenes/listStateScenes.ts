import type { Dataset } from '../../../src/types/feed';
import type { Scene, SceneContext } from '../scene';
import { FAMILY_QUERY } from './sceneSteps';

/** Builds the scenes of the states that every list of `dataset` has. */
export function buildListStateScenes(
  namePrefix: string,
  dataset: Dataset,
  openList: (context: SceneContext) => Promise<void>,
): Scene[] {
  return [
    {
      name: `${namePrefix}-list`,
      query: FAMILY_QUERY,
      prepareScreen: openList,
    },
    ...(['loading', 'empty', 'error'] as const).map(state => ({
      name: `${namePrefix}-${state}`,
      query: FAMILY_QUERY,
      feed: { [dataset]: state },
      prepareScreen: openList,
    })),
    {
      name: `${namePrefix}-offline`,
      query: FAMILY_QUERY,
      async prepareScreen(context) {
        await context.reloadPreview({ network: 'offline' });
        await openList(context);
      },
    },
    {
      name: `${namePrefix}-offline-no-cache`,
      query: { ...FAMILY_QUERY, network: 'offline' },
      prepareScreen: openList,
    },
  ];
}
