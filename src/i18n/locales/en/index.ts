import { city } from './city';
import { common } from './common';
import { home } from './home';
import { launch } from './launch';
import { map } from './map';
import { profiles } from './profiles';
import { saved } from './saved';
import { systems } from './systems';
import { urgentHelp } from './urgentHelp';

export const en = {
  city,
  common,
  home,
  launch,
  map,
  profiles,
  saved,
  systems,
  urgentHelp,
};
