import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import type { TFunction } from 'i18next';

import type { Age } from '../domain/age';
import {
  countDaysBetween,
  getYear,
  toCalendarDate,
  toLocalDate,
} from '../domain/calendarDate';
import type { Gestation } from '../domain/gestation';
import type {
  CalendarDate,
  Language,
  TimeOfDay,
  Timestamp,
} from '../types/common';

const DATE_LOCALES = { en: enGB, ja };

/** Each style has a pattern for the current year and one for any other year. */
const DATE_PATTERNS = {
  en: {
    short: ['d MMM', 'd MMM yyyy'],
    medium: ['EEE d MMM', 'EEE d MMM yyyy'],
    long: ['EEEE, d MMMM', 'EEEE, d MMMM yyyy'],
    dayAndMonth: ['d MMMM', 'd MMMM yyyy'],
    full: ['d MMMM yyyy', 'd MMMM yyyy'],
    month: ['MMMM yyyy', 'MMMM yyyy'],
    weekday: ['EEE', 'EEE'],
  },
  ja: {
    short: ['M月d日', 'yyyy年M月d日'],
    medium: ['M月d日（E）', 'yyyy年M月d日（E）'],
    long: ['M月d日（E）', 'yyyy年M月d日（E）'],
    dayAndMonth: ['M月d日', 'yyyy年M月d日'],
    full: ['yyyy年M月d日', 'yyyy年M月d日'],
    month: ['yyyy年M月', 'yyyy年M月'],
    weekday: ['E', 'E'],
  },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS.en;

export interface Formatters {
  /** Adds the year unless it is the current one. */
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** "Today", "Tomorrow" or "Yesterday"; otherwise like `formatDate`. */
  formatRelativeDate(date: CalendarDate, style: DateStyle): string;
  /** "Today, 12 January" or "3 December 2026". */
  formatFieldDate(date: CalendarDate): string;
  /** "today, 7:12" or "8 Jan, 7:12", in the phone's time zone. */
  formatTimestamp(timestamp: Timestamp): string;
  formatTime(time: TimeOfDay): string;
  formatTimeRange(start: TimeOfDay, end: TimeOfDay): string;
  /** "0 y 4 m 12 d". */
  formatAge(age: Age): string;
  /** "4 m 12 d" in the first year, then "2 y 3 m". */
  formatShortAge(age: Age): string;
  formatGestation(gestation: Gestation): string;
  formatDistance(meters: number): string;
  /** Joins the non-empty `parts` with a middle dot. */
  joinParts(parts: (string | undefined)[]): string;
}

export function createFormatters(
  t: TFunction,
  language: Language,
  today: CalendarDate,
): Formatters {
  function formatDate(date: CalendarDate, style: DateStyle): string {
    const [currentYearPattern, otherYearPattern] =
      DATE_PATTERNS[language][style];
    const pattern =
      getYear(date) === getYear(today) ? currentYearPattern : otherYearPattern;
    return format(toLocalDate(date), pattern, {
      locale: DATE_LOCALES[language],
    });
  }

  function formatTime(time: TimeOfDay): string {
    return time.replace(/^0/, '');
  }

  return {
    formatDate,
    formatTime,
    formatRelativeDate(date, style) {
      switch (countDaysBetween(today, date)) {
        case -1:
          return t('common.dates.yesterday');
        case 0:
          return t('common.dates.today');
        case 1:
          return t('common.dates.tomorrow');
        default:
          return formatDate(date, style);
      }
    },
    formatFieldDate: date =>
      date === today
        ? t('common.dates.todayWithDate', {
            date: formatDate(date, 'dayAndMonth'),
          })
        : formatDate(date, 'full'),
    formatTimestamp(timestamp) {
      const date = toCalendarDate(timestamp);
      const time = format(timestamp, 'H:mm');
      return date === today
        ? t('common.dates.todayAtTime', { time })
        : t('common.dates.dateAtTime', {
            date: formatDate(date, 'short'),
            time,
          });
    },
    formatTimeRange: (start, end) =>
      t('common.range', { from: formatTime(start), to: formatTime(end) }),
    formatAge: age => t('common.age.full', { ...age }),
    formatShortAge: age =>
      t(
        age.years > 0
          ? 'common.age.yearsAndMonths'
          : 'common.age.monthsAndDays',
        { ...age },
      ),
    formatGestation: gestation => t('common.gestation', { ...gestation }),
    formatDistance(meters) {
      const roundedMeters = Math.round(meters / 10) * 10;
      return roundedMeters < 1000
        ? `${roundedMeters} m`
        : `${(roundedMeters / 1000).toFixed(1)} km`;
    },
    joinParts: parts =>
      parts.filter(part => part).join(t('common.partSeparator')),
  };
}
