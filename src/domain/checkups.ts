import type { CalendarDate } from '../types/common';
import type { Checkup } from '../types/feed';
import type { CheckupRecord, Child } from '../types/records';
import { addMonths } from './calendarDate';
import { sortBy } from './collections';

export interface ScheduledCheckup {
  checkup: Checkup;
  /** The day on which the child reaches the checkup's age. */
  targetDate: CalendarDate;
  /** A recorded checkup gets no reminder. */
  record: CheckupRecord | undefined;
}

/** Returns the child's checkups in order of age. `records` may include those of other children. */
export function buildCheckupSchedule(
  child: Pick<Child, 'id' | 'birthDate'>,
  checkups: readonly Checkup[],
  records: readonly CheckupRecord[],
): ScheduledCheckup[] {
  return sortBy(checkups, checkup => checkup.ageMonths).map(checkup => ({
    checkup,
    targetDate: addMonths(child.birthDate, checkup.ageMonths),
    record: records.find(
      ({ childId, checkupId }) =>
        childId === child.id && checkupId === checkup.id,
    ),
  }));
}
