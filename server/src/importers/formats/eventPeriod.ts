import { toInstant } from '../../domain/cityTime.js';
import type { DateWithOptionalTime } from '../../domain/dateText.js';
import type { ContentItem } from '../../schemas/publication.js';
import type { TableRow } from '../table/tableRow.js';
import {
  booleanType,
  dateTimeParser,
  DAY_END_TIME,
  DAY_START_TIME,
  timeType,
} from './cellTypes.js';

type EventPeriod = Partial<
  Pick<ContentItem<'events'>, 'start' | 'end' | 'isAllDay'>
>;

interface EventTimes {
  startTime: string;
  endTime: string;
  isAllDay: boolean;
}

const ALL_DAY_TIMES: EventTimes = {
  startTime: DAY_START_TIME,
  endTime: DAY_END_TIME,
  isAllDay: true,
};

/** Open-data lists write `0:00` for "no time". */
function isSpecificTime(time: string | undefined): boolean {
  return time !== undefined && time !== DAY_START_TIME;
}

/** A time is in its own column or in the date's cell; both must agree. */
function readTime(
  row: TableRow,
  field: string,
  dateCell: DateWithOptionalTime | undefined,
): string | undefined {
  const time = row.readCell(field, timeType);
  if (time && isSpecificTime(dateCell?.time) && time !== dateCell?.time) {
    row.addError(field, `expected ${dateCell?.time}, as in the date's cell`);
  }
  return time ?? dateCell?.time;
}

function readTimes(
  row: TableRow,
  start: DateWithOptionalTime | undefined,
  end: DateWithOptionalTime | undefined,
): EventTimes {
  const isAllDay = row.readCell('isAllDay', booleanType);
  const startTime = readTime(row, 'startTime', start);
  const endTime = readTime(row, 'endTime', end);

  // An exported row states all three values, and they are kept exactly.
  if (isAllDay !== undefined && start?.time && end?.time) {
    return { startTime: start.time, endTime: end.time, isAllDay };
  }
  if (isAllDay || ![startTime, endTime].some(isSpecificTime)) {
    return ALL_DAY_TIMES;
  }
  if (startTime && endTime) {
    return { startTime, endTime, isAllDay: false };
  }
  row.addError(
    startTime ? 'endTime' : 'startTime',
    'expected both a start and an end time, or neither for an all-day event',
  );
  return ALL_DAY_TIMES;
}

export function readEventPeriod(row: TableRow): EventPeriod {
  const { utcOffsetMinutes } = row.context;
  const start = row.readCell('start', dateTimeParser);
  const end = row.readCell('end', dateTimeParser);
  const { startTime, endTime, isAllDay } = readTimes(row, start, end);
  const endDate = (end ?? start)?.date;
  return {
    start:
      start &&
      toInstant({ date: start.date, time: startTime }, utcOffsetMinutes),
    end:
      endDate && toInstant({ date: endDate, time: endTime }, utcOffsetMinutes),
    isAllDay,
  };
}

/** Returns the column to name in an error about the `end` of `period`. */
export function getEndErrorField(row: TableRow, period: EventPeriod): string {
  const endText = row.getText('end');
  if (!period.end) {
    return endText ? 'end' : 'start';
  }
  const isSingleDay = !endText || endText === row.getText('start');
  return isSingleDay && row.hasColumn('endTime') ? 'endTime' : 'end';
}
