import { toCityTime } from '../../domain/cityTime';
import { localizeItem } from '../../domain/localization';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityUtcOffsetMinutes } from '../../store/slices/clockSlice';
import type { Place } from '../../types/map';

interface PlaceTexts {
  title: string;
  /** Differs from `title` for an event. */
  venueName: string;
  address?: string;
  /** The ward, and the distance while the user's location is known. */
  area: string;
  schedule?: string;
}

export function usePlaceTexts(place: Place): PlaceTexts {
  const language = useLanguage();
  const { formatRelativeDate, joinParts } = useFormatters();
  const { getWardName } = useWards();
  const utcOffsetMinutes = useAppSelector(selectCityUtcOffsetMinutes);
  const distance = useDistanceText(place.item);
  const area = joinParts([getWardName(place.item.ward), distance]);

  switch (place.dataset) {
    case 'facilities': {
      const { name, address, hours } = localizeItem(place.item, language);
      return { title: name, venueName: name, address, area, schedule: hours };
    }
    case 'salons': {
      const { name, address } = localizeItem(place.item, language);
      return { title: name, venueName: name, address, area };
    }
    case 'events': {
      const { title, venueName, start } = localizeItem(place.item, language);
      const { date } = toCityTime(Date.parse(start), utcOffsetMinutes);
      const schedule = formatRelativeDate(date, 'medium');
      return { title, venueName, area, schedule };
    }
  }
}
