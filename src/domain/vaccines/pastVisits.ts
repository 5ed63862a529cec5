import type { CalendarDate } from '../../types/common';
import type { ScheduledVaccine } from './schedule';

/**
 * Returns the likely date of the next visit in a paper handbook: the first
 * target date of an unrecorded routine dose after `afterDate`, or else `today`.
 */
export function suggestVisitDate(
  vaccines: readonly ScheduledVaccine[],
  afterDate: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const [firstDate = today] = vaccines
    .filter(
      ({ vaccine, isCounted }) => isCounted && vaccine.category === 'routine',
    )
    .flatMap(({ doses }) => doses)
    .filter(({ record }) => !record)
    .map(({ targetDate }) => targetDate)
    .filter(date => date > afterDate && date <= today)
    .sort();
  return firstDate;
}
