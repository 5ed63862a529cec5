import { buildReminders } from '../../domain/reminders/buildReminders';
import { DATASETS } from '../../types/feed';
import {
  selectCheckups,
  selectEvents,
  selectVaccines,
} from '../selectors/feedSelectors';
import { selectLanguage } from '../selectors/languageSelectors';
import { selectCityUtcOffsetMinutes } from '../slices/clockSlice';
import { remindersRebuilt, selectReminders } from '../slices/remindersSlice';
import type { AppThunk } from '../types';

/** Changes the state, and so writes to storage, only when a reminder differs. */
export function rebuildReminders(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const previousReminders = selectReminders(state);
    const reminders = buildReminders({
      records: state.records,
      feed: {
        vaccines: selectVaccines(state),
        checkups: selectCheckups(state),
        events: selectEvents(state),
      },
      settings: state.settings,
      language: selectLanguage(state),
      cityUtcOffsetMinutes: selectCityUtcOffsetMinutes(state),
      now: clock.getNow(),
      previousReminders,
      missingDatasets: DATASETS.filter(dataset => !state.feed[dataset].version),
    });
    if (JSON.stringify(reminders) !== JSON.stringify(previousReminders)) {
      dispatch(remindersRebuilt(reminders));
    }
  };
}
