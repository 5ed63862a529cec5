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
  type DateRange,
} from '../domain/calendarDate';
import type { Gestation } from '../domain/gestation';
import type {
  CalendarDate,
  Language,
  TimeOfDay,
  Timestamp,
} from '../types/common';

const DATE_LOCALES = { en: enGB, ja };
const NO_BREAK_SPACE = '\u00A0';

/** Each style has a pattern for the current year and one for any other year. */
const DATE_PATTERNS = {
  en: {
    short: ['d MMM', 'd MMM yyyy'],
    medium: ['EEE d MMM', 'EEE d MMM yyyy'],
    long: ['EEEE, d MMMM', 'EEEE, d MMMM yyyy'],
    dayAndMonth: ['d MMMM', 'd MMMM yyyy'],
    full: ['d MMMM yyyy', 'd MMMM yyyy'],
    month: ['MMMM yyyy', 'MMMM yyyy'],
    withinMonth: ['EEE d MMM', 'EEE d MMM'],
    monthName: ['MMM', 'MMM'],
    weekday: ['EEE', 'EEE'],
  },
  ja: {
    short: ['M月d日', 'yyyy年M月d日'],
    medium: ['M月d日（E）', 'yyyy年M月d日（E）'],
    long: ['M月d日（E）', 'yyyy年M月d日（E）'],
    dayAndMonth: ['M月d日', 'yyyy年M月d日'],
    full: ['yyyy年M月d日', 'yyyy年M月d日'],
    month: ['yyyy年M月', 'yyyy年M月'],
    withinMonth: ['M月d日（E）', 'M月d日（E）'],
    monthName: ['M月', 'M月'],
    weekday: ['E', 'E'],
  },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS.en;

export interface Formatters {
  /** Adds the year unless it is the current one. */
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** A range of one day reads as a single date. */
  formatDateRange(range: DateRange, style: DateStyle): string;
  /**
   * "Today", "Tomorrow" or "Yesterday"; otherwise like `formatDate`.
   * `referenceDate` defaults to the phone's date.
   */
  formatRelativeDate(
    date: CalendarDate,
    style: DateStyle,
    referenceDate?: CalendarDate,
  ): string;
  /** "Today, 12 January" or "3 December 2026". */
  formatFieldDate(date: CalendarDate): string;
  /** `month` is from 1 to 12. */
  formatMonthName(month: number): string;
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
    formatDateRange: ({ from, to }, style) =>
      from === to
        ? formatDate(from, style)
        : t('common.range', {
            from: formatDate(from, style),
            to: formatDate(to, style),
          }),
    formatRelativeDate(date, style, referenceDate = today) {
      switch (countDaysBetween(referenceDate, date)) {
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
    formatMonthName: month =>
      format(new Date(getYear(today), month - 1), 'LLLL', {
        locale: DATE_LOCALES[language],
      }),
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
        ? `${roundedMeters}${NO_BREAK_SPACE}m`
        : `${(roundedMeters / 1000).toFixed(1)}${NO_BREAK_SPACE}km`;
    },
    joinParts: parts =>
      parts.filter(part => part).join(t('common.partSeparator')),
  };
}
