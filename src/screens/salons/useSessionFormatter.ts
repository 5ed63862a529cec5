import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityDate } from '../../store/slices/clockSlice';
import type { Session } from '../../types/feed';

/** Formats a session as "Today 9:30–11:30", where today is the city's date. */
export function useSessionFormatter(): (session: Session) => string {
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const today = useAppSelector(selectCityDate);
  return ({ date, startTime, endTime }) =>
    `${formatRelativeDate(date, 'medium', today)} ${formatTimeRange(startTime, endTime)}`;
}
