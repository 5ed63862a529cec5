import { useTranslation } from 'react-i18next';

import {
  getEventPeriod,
  hasEventEnded,
  type EventPeriod,
} from '../../domain/events';
import type { DateStyle } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import {
  selectCityUtcOffsetMinutes,
  selectNow,
} from '../../store/slices/clockSlice';
import type { Event } from '../../types/feed';

interface EventSchedule {
  period: EventPeriod;
  isMultiDay: boolean;
  hasEnded: boolean;
  /** "10:00–11:00" or "All day". */
  timeText: string;
  /** One date, or the range of a multi-day event. */
  formatDates: (style: DateStyle) => string;
}

export function useEventSchedule(event: Event): EventSchedule {
  const { t } = useTranslation();
  const { formatDateRange, formatTimeRange } = useFormatters();
  const utcOffsetMinutes = useAppSelector(selectCityUtcOffsetMinutes);
  const hasEnded = useAppSelector(state =>
    hasEventEnded(event, selectNow(state)),
  );
  const period = getEventPeriod(event, utcOffsetMinutes);
  return {
    period,
    isMultiDay: period.firstDate !== period.lastDate,
    hasEnded,
    timeText: event.isAllDay
      ? t('events.allDay')
      : formatTimeRange(period.startTime, period.endTime),
    formatDates: style =>
      formatDateRange({ from: period.firstDate, to: period.lastDate }, style),
  };
}
