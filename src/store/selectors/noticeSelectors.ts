import { createSelector } from '@reduxjs/toolkit';

import type { Family } from '../../domain/family';
import { getFamilyTopics } from '../../domain/notices';
import { selectSettings } from '../slices/settingsSlice';
import { selectIsFirstLaunch } from '../slices/usageSlice';
import { selectFamily } from './profileSelectors';

/** The wards and age bands whose notices alert; null while none does. */
export const selectAlertAudience = createSelector(
  [selectFamily, selectSettings, selectIsFirstLaunch],
  (family, { cityNoticesOn, wardTopicOn }, isFirstLaunch): Family | null => {
    if (isFirstLaunch || !cityNoticesOn) {
      return null;
    }
    return wardTopicOn ? family : { ...family, wards: [] };
  },
);

export const selectTopics = createSelector([selectAlertAudience], audience =>
  audience ? getFamilyTopics(audience) : [],
);
