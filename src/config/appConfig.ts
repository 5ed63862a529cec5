import type { Language } from '../types/common';

/** Values that are fixed when the app is built. */
export interface AppConfig {
  cityName: Record<Language, string>;
  /** A fixed offset: the city must not observe daylight saving time. */
  cityUtcOffsetMinutes: number;
  appVersion: string;
}
