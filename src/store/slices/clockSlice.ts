import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CityTime } from '../../domain/cityTime';
import type { CalendarDate, Timestamp } from '../../types/common';

interface ClockState {
  now: Timestamp;
  /** In the phone's time zone. */
  today: CalendarDate;
  cityTime: CityTime;
  cityUtcOffsetMinutes: number;
}

// Replaced by the first `clockTicked`, before anything is rendered.
const initialState: ClockState = {
  now: 0,
  today: '1970-01-01',
  cityTime: { date: '1970-01-01', time: '00:00' },
  cityUtcOffsetMinutes: 0,
};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
  selectors: {
    selectNow: state => state.now,
    selectToday: state => state.today,
    selectCityTime: state => state.cityTime,
    selectCityDate: state => state.cityTime.date,
    selectCityUtcOffsetMinutes: state => state.cityUtcOffsetMinutes,
  },
});

export const { clockTicked } = clockSlice.actions;
export const {
  selectNow,
  selectToday,
  selectCityTime,
  selectCityDate,
  selectCityUtcOffsetMinutes,
} = clockSlice.selectors;
