import { createSelector } from '@reduxjs/toolkit';

import { groupSavedItems } from '../../domain/catalog';
import { selectListedEvents } from './eventSelectors';
import {
  selectFacilities,
  selectSalons,
  selectSystems,
  selectVaccines,
} from './feedSelectors';
import { selectSavedItems } from './savedSelectors';

export const selectCatalog = createSelector(
  [
    selectSystems,
    selectListedEvents,
    selectSalons,
    selectFacilities,
    selectVaccines,
  ],
  (systems, events, salons, facilities, vaccines) => ({
    systems,
    events,
    salons,
    facilities,
    vaccines,
  }),
);

export const selectSavedGroups = createSelector(
  [selectCatalog, selectSavedItems],
  groupSavedItems,
);
