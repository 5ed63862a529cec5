import type { DateRange } from './cityTime.js';
import { parseDateText, WEEKDAY_NAMES } from './dateText.js';
import { normalizeText, toComparisonKey } from './text.js';

interface WeekdayRule {
  /** 0 is Monday. */
  weekday: number;
  /** The weekday's occurrence in its month, from 1; absent means every week. */
  ordinal?: number;
}

export interface Schedule {
  rules: WeekdayRule[];
  dates: string[];
}

export interface Closures {
  onHolidays: boolean;
  onNewYear: boolean;
  ranges: DateRange[];
}

/** A middle dot inside parentheses, as in `(月・祝)`, separates nothing. */
const SEPARATOR_PATTERN = /[、,;\nと]|・(?!祝\))|及び|および/;
const WEEKDAY_TERM_PATTERN =
  /^(?:(?<weekly>毎週)|(?:毎月)?(?<marker>第)?(?<ordinal>[1-5]))?(?<weekdayText>\D*)$/;
const WEEKDAY_RANGE_PATTERN =
  /^([月火水木金土日])(?:[~-]|から)([月火水木金土日])$/;
const HOLIDAY_TERMS = ['祝日', '祝', '祝祭日'];
const NEW_YEAR_TERM = '年末年始';
const NO_CLOSURE_TERMS = ['なし', '無', '無休', '-'];

function splitTerms(text: string): string[] {
  return normalizeText(text)
    .replace(/(?<=[\d日)]) +(?=\d{4}|令和)/g, '、')
    .split(SEPARATOR_PATTERN)
    .map(toComparisonKey)
    .filter(term => term !== '');
}

/** Parses `月曜`, `月水金`, `月曜~金曜` or `毎日` to weekday indexes. */
function parseWeekdays(text: string): number[] | undefined {
  const names =
    text === '毎日' ? WEEKDAY_NAMES : text.replace(/曜(?:日(?!曜))?/g, '');
  const [, firstName, lastName] = WEEKDAY_RANGE_PATTERN.exec(names) ?? [];
  if (firstName && lastName) {
    const first = WEEKDAY_NAMES.indexOf(firstName);
    const length = ((WEEKDAY_NAMES.indexOf(lastName) - first + 7) % 7) + 1;
    return Array.from({ length }, (_, offset) => (first + offset) % 7);
  }
  const weekdays = [...names].map(name => WEEKDAY_NAMES.indexOf(name));
  return weekdays.includes(-1) ? undefined : weekdays;
}

function parseRules(terms: string[]): WeekdayRule[] | undefined {
  const rules: WeekdayRule[] = [];
  let ordinals: number[] = [];
  for (const term of terms) {
    const groups = WEEKDAY_TERM_PATTERN.exec(term)?.groups;
    const weekdays = groups && parseWeekdays(groups.weekdayText ?? '');
    if (!groups || !weekdays) {
      return undefined;
    }
    if (groups.ordinal) {
      // Only the later ordinals of a list may omit 第, as in `第1・3水曜`.
      if (!groups.marker && ordinals.length === 0) {
        return undefined;
      }
      ordinals.push(Number(groups.ordinal));
      for (const weekday of weekdays) {
        rules.push(...ordinals.map(ordinal => ({ weekday, ordinal })));
      }
      ordinals = weekdays.length > 0 ? [] : ordinals;
      continue;
    }
    // In `第2火曜・木曜`, Thursday could be weekly or the month's second.
    const isAmbiguous = !groups.weekly && rules.at(-1)?.ordinal !== undefined;
    if (isAmbiguous || ordinals.length > 0 || weekdays.length === 0) {
      return undefined;
    }
    rules.push(...weekdays.map(weekday => ({ weekday })));
  }
  return ordinals.length === 0 ? rules : undefined;
}

/** Parses a salon's `schedule`. Returns undefined unless every term is valid. */
export function parseSchedule(text: string): Schedule | undefined {
  const terms = splitTerms(text);
  const dates = terms.flatMap(term => parseDateText(term) ?? []);
  const rules = parseRules(terms.filter(term => !parseDateText(term)));
  return rules && terms.length > 0 ? { rules, dates } : undefined;
}

function parseDateRange(term: string): DateRange | undefined {
  const dates = term.split('~').map(parseDateText);
  const firstDate = dates[0];
  const lastDate = dates.at(-1);
  return dates.length <= 2 && firstDate && lastDate && firstDate <= lastDate
    ? { firstDate, lastDate }
    : undefined;
}

/** Parses a salon's `closedOn`. Returns undefined unless every term is valid. */
export function parseClosures(text: string): Closures | undefined {
  const closures: Closures = {
    onHolidays: false,
    onNewYear: false,
    ranges: [],
  };
  for (const term of splitTerms(text)) {
    const range = parseDateRange(term);
    if (range) {
      closures.ranges.push(range);
    } else if (HOLIDAY_TERMS.includes(term)) {
      closures.onHolidays = true;
    } else if (term === NEW_YEAR_TERM) {
      closures.onNewYear = true;
    } else if (!NO_CLOSURE_TERMS.includes(term)) {
      return undefined;
    }
  }
  return closures;
}
