import type { CalendarDate, TimeOfDay, Timestamp } from './common';

type ReminderKind = 'vaccine' | 'checkup' | 'event';

export type ReminderState = 'scheduled' | 'delivered' | 'dismissed';

/** What a reminder says and on which day, apart from the hour and the state. */
export interface ReminderPlan {
  kind: ReminderKind;
  /** Absent for a saved event, which belongs to the whole family. */
  childId?: string;
  /** The id of the vaccine, checkup or event in the feed. */
  itemId: string;
  title: string;
  /** Absent unless the vaccine has several doses. */
  doseIndex?: number;
  /** The date of the dose, checkup or event. */
  targetDate: CalendarDate;
  /** City time; present for an event that is not all-day. */
  targetTime?: TimeOfDay;
  fireDate: CalendarDate;
}

export interface Reminder extends ReminderPlan {
  /** Independent of the hour, the time zone and the language. */
  id: string;
  fireAt: Timestamp;
  state: ReminderState;
}

/** The reminders of one child, or of one event, at one time. */
export type ReminderGroup = [Reminder, ...Reminder[]];
