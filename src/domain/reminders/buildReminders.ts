import type { Timestamp } from '../../types/common';
import type { Dataset } from '../../types/feed';
import type { Reminder, ReminderPlan } from '../../types/reminders';
import type { Settings } from '../../types/settings';
import { DAY_MS, toCalendarDate, toLocalDate } from '../calendarDate';
import { sortBy } from '../collections';
import { planReminders, type PlanInput } from './reminderPlans';

/**
 * A smaller correction of the clock repeats no reminder. After a larger one the
 * reminder was delivered on a wrong date, so it is scheduled again.
 */
const CLOCK_TOLERANCE_MS = DAY_MS;

const DATASET_BY_KIND = {
  vaccine: 'vaccines',
  checkup: 'checkups',
  event: 'events',
} as const;

export interface ReminderInput extends PlanInput {
  settings: Pick<Settings, 'remindersOn' | 'reminderHour'>;
  now: Timestamp;
  /** The result of the last call. */
  previousReminders: readonly Reminder[];
  /** Datasets that are empty in `feed` only because they are not cached. */
  missingDatasets?: readonly Dataset[];
}

type Delivery = Pick<Reminder, 'fireAt' | 'state'>;

function getReminderId(plan: ReminderPlan): string {
  const { kind, childId, itemId, doseIndex, fireDate } = plan;
  return [kind, childId, itemId, doseIndex, fireDate].join('/');
}

function getPastDelivery(
  { fireAt, state }: Reminder,
  plannedFireAt: Timestamp,
  now: Timestamp,
): Delivery | undefined {
  if (state !== 'scheduled') {
    return fireAt <= now + CLOCK_TOLERANCE_MS ? { fireAt, state } : undefined;
  }
  if (fireAt <= now) {
    return { fireAt, state: 'delivered' };
  }
  // A new hour or time zone moved it into the past; it still reaches the inbox.
  return plannedFireAt <= now
    ? { fireAt: plannedFireAt, state: 'delivered' }
    : undefined;
}

/** A lost cache ends no reminder, unless its child or saved event is gone too. */
function getRetainedPlans({
  missingDatasets = [],
  previousReminders,
  records,
}: ReminderInput): ReminderPlan[] {
  return previousReminders
    .filter(({ kind }) => missingDatasets.includes(DATASET_BY_KIND[kind]))
    .filter(({ childId, itemId }) =>
      childId === undefined
        ? records.savedItem.some(item => item.itemId === itemId)
        : records.profile.some(({ id }) => id === childId),
    );
}

/**
 * Returns the family's reminders in order of `fireAt`. A time that passed
 * without having been scheduled is skipped.
 */
export function buildReminders(input: ReminderInput): Reminder[] {
  const { settings, now, previousReminders } = input;
  const previousById = new Map(
    previousReminders.map(reminder => [reminder.id, reminder]),
  );

  const plans = [
    ...planReminders(input, toCalendarDate(now)),
    ...getRetainedPlans(input),
  ];

  const reminders: Reminder[] = [];
  for (const plan of plans) {
    const id = getReminderId(plan);
    const fireAt = toLocalDate(plan.fireDate, settings.reminderHour).getTime();
    const previous = previousById.get(id);
    const delivery = previous && getPastDelivery(previous, fireAt, now);
    if (delivery) {
      reminders.push({ ...plan, id, ...delivery });
    } else if (settings.remindersOn && fireAt > now) {
      reminders.push({ ...plan, id, fireAt, state: 'scheduled' });
    }
  }
  return sortBy(reminders, reminder => reminder.fireAt);
}
