import { shallowEqual } from 'react-redux';

import {
  applyReminderSchedule,
  removeObsoleteAlerts,
  type ReminderSchedule,
} from '../../services/reminderNotifications';
import type { Unsubscribe } from '../../types/common';
import {
  selectCheckups,
  selectEvents,
  selectVaccines,
} from '../selectors/feedSelectors';
import { selectLanguage } from '../selectors/languageSelectors';
import { selectChildren } from '../selectors/profileSelectors';
import { selectPermissionPrompt } from '../slices/inboxSlice';
import { selectReminders } from '../slices/remindersSlice';
import { rebuildReminders } from '../thunks/reminderThunks';
import type { RootState } from '../types';
import { observeState, type ListenerContext } from './observeState';

/** `state.clock` changes each minute, which also picks up a new time zone. */
function selectRebuildInputs(state: RootState): unknown[] {
  const { records } = state;
  return [
    records.profile,
    records.vaccinationRecord,
    records.vaccineExemption,
    records.checkupRecord,
    records.savedItem,
    selectVaccines(state),
    selectCheckups(state),
    selectEvents(state),
    selectLanguage(state),
    state.settings,
    state.clock,
  ];
}

function selectSchedule(state: RootState): ReminderSchedule {
  return {
    reminders: selectReminders(state),
    children: selectChildren(state),
    language: selectLanguage(state),
  };
}

/** Keeps the stored reminders and the system's pending notifications current. */
export function startReminderListener({
  store,
  dependencies,
  queue,
}: ListenerContext): Unsubscribe[] {
  let appliedSchedule: ReminderSchedule | null = null;

  function enqueueRebuild({ isForced }: { isForced: boolean }): void {
    queue.enqueueTask('rebuild the reminders', async () => {
      store.dispatch(rebuildReminders());
      const schedule = selectSchedule(store.getState());
      if (isForced || !shallowEqual(schedule, appliedSchedule)) {
        await applyReminderSchedule(dependencies, schedule);
        await removeObsoleteAlerts(dependencies, schedule.reminders);
        appliedSchedule = schedule;
      }
    });
  }

  // The system can lose its queue, and iOS can refuse entries without the permission.
  function reconcileWithSystem(): void {
    enqueueRebuild({ isForced: true });
  }

  reconcileWithSystem();
  return [
    observeState(store, selectRebuildInputs, () =>
      enqueueRebuild({ isForced: false }),
    ),
    observeState(store, selectPermissionPrompt, reconcileWithSystem),
    dependencies.appLifecycle.onForeground(reconcileWithSystem),
  ];
}
