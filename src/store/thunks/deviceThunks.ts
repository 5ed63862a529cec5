import { toCalendarDate } from '../../domain/calendarDate';
import { toCityTime } from '../../domain/cityTime';
import { clockTicked } from '../slices/clockSlice';
import { deviceLanguageChanged } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

export function readClock(): AppThunk<void> {
  return (dispatch, _getState, { clock, config }) => {
    const now = clock.getNow();
    const { cityUtcOffsetMinutes } = config;
    dispatch(
      clockTicked({
        now,
        today: toCalendarDate(now),
        cityTime: toCityTime(now, cityUtcOffsetMinutes),
        cityUtcOffsetMinutes,
      }),
    );
  };
}

export function readDeviceLanguage(): AppThunk<void> {
  return (dispatch, _getState, { deviceLocale }) => {
    dispatch(deviceLanguageChanged(deviceLocale.getLanguage()));
  };
}
