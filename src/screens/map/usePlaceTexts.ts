import { localizeItem } from '../../domain/localization';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useWards } from '../../hooks/useWards';
import { useLanguage } from '../../i18n/LocaleProvider';
import type { Place } from '../../types/map';

interface PlaceTexts {
  title: string;
  /** Differs from `title` for an event. */
  venueName: string;
  wardName: string;
  /** An event's venue. Otherwise the street address, or `wardName` without one. */
  address: string;
  /** Undefined while the user's location is unknown. */
  distance: string | undefined;
}

export function usePlaceTexts(place: Place): PlaceTexts {
  const language = useLanguage();
  const wardName = useWards().getWardName(place.item.ward);
  const distance = useDistanceText(place.item);

  if (place.dataset === 'events') {
    const { title, venueName } = localizeItem(place.item, language);
    return { title, venueName, wardName, address: venueName, distance };
  }
  const { name, address = wardName } = localizeItem(place.item, language);
  return { title: name, venueName: name, wardName, address, distance };
}
