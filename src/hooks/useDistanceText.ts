import { getDistanceMeters } from '../domain/geo';
import { useFormatters } from '../i18n/LocaleProvider';
import { useAppSelector } from '../store/hooks';
import { selectLocation } from '../store/slices/deviceSlice';
import type { Coordinate } from '../types/feed';

/** Undefined while the user's location is unknown or denied. */
export function useDistanceText(destination: Coordinate): string | undefined {
  const location = useAppSelector(selectLocation);
  const { formatDistance } = useFormatters();
  return location
    ? formatDistance(getDistanceMeters(location, destination))
    : undefined;
}
