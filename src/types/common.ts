/** A date without a time or a zone, as `YYYY-MM-DD`. Compares as a string. */
export type CalendarDate = string;

/** A wall-clock time as `HH:MM`. Compares as a string. */
export type TimeOfDay = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type ColorScheme = 'light' | 'dark';

export type Unsubscribe = () => void;
