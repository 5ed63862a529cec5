import type { Scene, SceneContext } from '../scene';

const query = { scenario: 'family' } as const;

function scrollToEnd({ scrollContent }: SceneContext): Promise<void> {
  return scrollContent(10_000);
}

export const TODAY_SCENES: Scene[] = [
  { name: 'today-rows', query, prepareScreen: scrollToEnd },
  ...(['loading', 'empty'] as const).map(state => ({
    name: `today-${state}`,
    query,
    feed: { events: state, salons: state },
    prepareScreen: scrollToEnd,
  })),
];
