import type { Translation } from '../../translation';
import type { en } from '../en';
import { city } from './city';
import { common } from './common';
import { home } from './home';
import { launch } from './launch';
import { profiles } from './profiles';
import { saved } from './saved';
import { systems } from './systems';
import { urgentHelp } from './urgentHelp';

export const ja: Translation<typeof en> = {
  city,
  common,
  home,
  launch,
  profiles,
  saved,
  systems,
  urgentHelp,
};
