import type { Scene, SceneContext } from '../scene';
import { FAMILY_QUERY } from './sceneSteps';

function openWardSheet({ pressControl, t }: SceneContext): Promise<void> {
  return pressControl('button', t('launch.yourWard'));
}

export const LAUNCH_SCENES: Scene[] = [
  { name: 'launch-first' },
  { name: 'launch-ward-sheet', prepareScreen: openWardSheet },
  {
    name: 'launch-ward-sheet-offline',
    query: { network: 'offline' },
    prepareScreen: openWardSheet,
  },
  { name: 'launch-records-unreadable', query: { fail: 'recordReads' } },
  { name: 'launch-preferences-unreadable', query: { fail: 'preferenceReads' } },
  {
    name: 'launch-render-error',
    query: { ...FAMILY_QUERY, network: 'offline', fail: 'damagedCache' },
  },
];
