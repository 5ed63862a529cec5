import { localizeItem } from '../../domain/localization';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import type { Place } from '../../types/map';

interface PlaceTexts {
  title: string;
  /** Differs from `title` for an event. */
  venueName: string;
  address?: string;
  /** The ward, and the distance while the user's location is known. */
  area: string;
}

export function usePlaceTexts(place: Place): PlaceTexts {
  const language = useLanguage();
  const { joinParts } = useFormatters();
  const { getWardName } = useWards();
  const distance = useDistanceText(place.item);
  const area = joinParts([getWardName(place.item.ward), distance]);

  if (place.dataset === 'events') {
    const { title, venueName } = localizeItem(place.item, language);
    return { title, venueName, area };
  }
  const { name, address } = localizeItem(place.item, language);
  return { title: name, venueName: name, address, area };
}
