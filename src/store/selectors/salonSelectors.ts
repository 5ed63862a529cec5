import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  buildFamilySalonFilters,
  filterSalons,
  normalizeSalonFilters,
  sortSalons,
  type SalonFilters,
} from '../../domain/salons';
import type { Salon } from '../../types/feed';
import { selectCityDate, selectCityTime } from '../slices/clockSlice';
import { selectLocation } from '../slices/deviceSlice';
import { selectStoredSalonFilters } from '../slices/filtersSlice';
import type { RootState } from '../types';
import { selectSalons } from './feedSelectors';
import { selectFamily } from './profileSelectors';

function createSalonListSelector(
  selectFilters: (state: RootState) => SalonFilters,
): (state: RootState) => Salon[] {
  return createSelector(
    [selectSalons, selectFilters, selectCityTime, selectLocation],
    (salons, filters, now, location) =>
      sortSalons(
        filterSalons(salons, filters, now),
        location,
        now,
        filters.date,
      ),
    // A clock tick that changes nothing returns the previous array.
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

export const selectSalonFilters = createSelector(
  [selectStoredSalonFilters, selectCityDate],
  normalizeSalonFilters,
);

export const selectFilteredSalons = createSalonListSelector(selectSalonFilters);

export const selectFamilySalonFilters = createSelector(
  [selectFamily],
  buildFamilySalonFilters,
);

export const selectFamilySalons = createSalonListSelector(
  selectFamilySalonFilters,
);
