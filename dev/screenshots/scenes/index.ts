import type { Scene } from '../scene';
import { DIARY_GRAPH_SCENES } from './diaryGraphScenes';
import { DIARY_SCENES } from './diaryScenes';
import { EVENT_SCENES } from './eventScenes';
import { HOME_SCENES } from './homeScenes';
import { LAUNCH_SCENES } from './launchScenes';
import { MAP_SCENES } from './mapScenes';
import { NOTIFICATION_SCENES } from './notificationScenes';
import { PROFILE_SCENES } from './profileScenes';
import { SALON_SCENES } from './salonScenes';
import { SEARCH_SCENES } from './searchScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SYSTEM_SCENES } from './systemScenes';
import { TODAY_SCENES } from './todayScenes';
import { VACCINE_SCENES } from './vaccineScenes';

export const SCENES: Scene[] = [
  ...LAUNCH_SCENES,
  ...HOME_SCENES,
  ...PROFILE_SCENES,
  ...SYSTEM_SCENES,
  ...EVENT_SCENES,
  ...SALON_SCENES,
  ...TODAY_SCENES,
  ...NOTIFICATION_SCENES,
  ...VACCINE_SCENES,
  ...SEARCH_SCENES,
  ...MAP_SCENES,
  ...SETTINGS_SCENES,
  ...DIARY_SCENES,
  ...DIARY_GRAPH_SCENES,
];
