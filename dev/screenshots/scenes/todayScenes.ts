import type { Scene, SceneContext } from '../scene';
import { FAMILY_QUERY } from './sceneSteps';

function scrollToEnd({ scrollContent }: SceneContext): Promise<void> {
  return scrollContent(10_000);
}

export const TODAY_SCENES: Scene[] = [
  { name: 'today-rows', query: FAMILY_QUERY, prepareScreen: scrollToEnd },
  ...(['loading', 'empty'] as const).map(state => ({
    name: `today-${state}`,
    query: FAMILY_QUERY,
    feed: { events: state, salons: state },
    prepareScreen: scrollToEnd,
  })),
];
