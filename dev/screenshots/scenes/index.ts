import type { Scene } from '../scene';
import { HOME_SCENES } from './homeScenes';
import { LAUNCH_SCENES } from './launchScenes';
import { PROFILE_SCENES } from './profileScenes';
import { SYSTEM_SCENES } from './systemScenes';

export const SCENES: Scene[] = [
  ...LAUNCH_SCENES,
  ...HOME_SCENES,
  ...PROFILE_SCENES,
  ...SYSTEM_SCENES,
];
