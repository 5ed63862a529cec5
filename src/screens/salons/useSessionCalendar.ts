import { getSessionKey } from '../../domain/salons';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import { buildSessionEntry } from '../../services/calendarEntries';
import { useAppSelector } from '../../store/hooks';
import { selectCityUtcOffsetMinutes } from '../../store/slices/clockSlice';
import type { Salon, Session } from '../../types/feed';

export interface SessionCalendar {
  isDenied: boolean;
  isAdded: (session: Session) => boolean;
  addSession: (session: Session) => Promise<void>;
}

/** Adds the sessions of `salon` to the device calendar, each at most once. */
export function useSessionCalendar(salon: Salon): SessionCalendar {
  const { isDenied, addedKeys, addToCalendar } = useDeviceCalendar();
  const utcOffsetMinutes = useAppSelector(selectCityUtcOffsetMinutes);
  return {
    isDenied,
    isAdded: session => addedKeys.includes(getSessionKey(session)),
    addSession: session =>
      addToCalendar(
        getSessionKey(session),
        buildSessionEntry(salon, session, utcOffsetMinutes),
      ),
  };
}
