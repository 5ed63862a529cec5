import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Reminder, ReminderState } from '../../types/reminders';

const initialState: { items: Reminder[] } = { items: [] };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersRebuilt: (_state, action: PayloadAction<Reminder[]>) => ({
      items: action.payload,
    }),
    reminderStatesChanged(
      { items },
      { payload }: PayloadAction<{ ids: string[]; state: ReminderState }>,
    ) {
      for (const reminder of items) {
        if (payload.ids.includes(reminder.id)) {
          reminder.state = payload.state;
        }
      }
    },
  },
  selectors: {
    selectReminders: state => state.items,
  },
});

export const { remindersRebuilt, reminderStatesChanged } =
  remindersSlice.actions;
export const { selectReminders } = remindersSlice.selectors;
