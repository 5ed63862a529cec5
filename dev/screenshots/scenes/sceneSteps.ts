import type { PreviewQuery } from '../../preview/previewParameters';
import type { Scene, SceneContext } from '../scene';

export type Step = (context: SceneContext) => Promise<unknown>;

export const FAMILY_QUERY: PreviewQuery = { scenario: 'family' };
export const PREGNANCY_QUERY: PreviewQuery = { scenario: 'pregnancy' };

export function buildScene(
  name: string,
  query: PreviewQuery,
  steps: Step[],
): Scene {
  return {
    name,
    query,
    async prepareScreen(context) {
      for (const runStep of steps) {
        await runStep(context);
      }
    },
  };
}

export function pressButton(
  getName: (t: SceneContext['t']) => string | RegExp,
): Step {
  return ({ pressControl, t }) => pressControl('button', getName(t));
}

export function scrollBy(distance: number): Step {
  return ({ scrollContent }) => scrollContent(distance);
}

export const pressSave = pressButton(t => t('common.save'));
export const skipFirstLaunch = pressButton(t => t('launch.skip'));
