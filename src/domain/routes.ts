import type { Coordinate, RouteRequest, TravelMode } from '../types/feed';

/** About 10 m. */
const ORIGIN_DECIMAL_PLACES = 4;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(ORIGIN_DECIMAL_PLACES));
}

/** Builds all that the server learns: a rounded origin, a bare destination and the mode. */
export function buildRouteRequest(
  origin: Coordinate,
  { lat, lon }: Coordinate,
  mode: TravelMode,
): RouteRequest {
  return {
    origin: { lat: roundDegrees(origin.lat), lon: roundDegrees(origin.lon) },
    destination: { lat, lon },
    mode,
  };
}

/** Rounds to the nearest minute, and to one minute at least. */
export function splitDuration(durationSeconds: number): {
  hours: number;
  minutes: number;
} {
  const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Without a start point, Apple Maps routes from the phone's position. */
export function buildAppleMapsUrl(
  { lat, lon }: Coordinate,
  mode: TravelMode,
): string {
  const modeFlag = mode === 'walking' ? 'w' : 'd';
  return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${modeFlag}`;
}

/** Builds the `geo:` URL that any Android maps app opens. */
export function buildGeoUrl({ lat, lon }: Coordinate, label: string): string {
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return `geo:${lat},${lon}?q=${lat},${lon}(${encodedLabel})`;
}
