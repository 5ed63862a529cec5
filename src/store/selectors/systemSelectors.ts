import { createSelector } from '@reduxjs/toolkit';

import { filterSystems, sortSystems } from '../../domain/systems';
import {
  selectSystemFilters,
  selectSystemSortOrder,
} from '../slices/filtersSlice';
import { selectSystems, selectWards } from './feedSelectors';
import { selectFamily } from './profileSelectors';

export const selectFilteredSystems = createSelector(
  [
    selectSystems,
    selectSystemFilters,
    selectSystemSortOrder,
    selectFamily,
    selectWards,
  ],
  (systems, filters, sortOrder, family, wards) =>
    sortSystems(
      filterSystems(systems, filters, family),
      sortOrder,
      family,
      wards.map(ward => ward.id),
    ),
);

export const selectEmergencySystems = createSelector([selectSystems], systems =>
  systems.filter(system => system.isEmergency),
);
