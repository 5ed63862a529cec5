import type { Translation } from '../../translation';
import type { en } from '../en';
import { about } from './about';
import { backup } from './backup';
import { city } from './city';
import { common } from './common';
import { diary } from './diary';
import { events } from './events';
import { home } from './home';
import { launch } from './launch';
import { map } from './map';
import { notifications } from './notifications';
import { profiles } from './profiles';
import { salons } from './salons';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { systems } from './systems';
import { urgentHelp } from './urgentHelp';
import { vaccines } from './vaccines';

export const ja: Translation<typeof en> = {
  about,
  backup,
  city,
  common,
  diary,
  events,
  home,
  launch,
  map,
  notifications,
  profiles,
  salons,
  saved,
  settings,
  systems,
  urgentHelp,
  vaccines,
  search,
};
