import { toCityTime, toInstant } from '../../domain/cityTime.js';
import {
  parseDateTimeText,
  parseTimeText,
  type DateWithOptionalTime,
} from '../../domain/dateText.js';
import { normalizeText, toComparisonKey } from '../../domain/text.js';
import { escapeCell } from '../table/cellEscaping.js';
import type { CellParser, CellType } from '../table/columns.js';

export const DAY_START_TIME = '00:00';
export const DAY_END_TIME = '23:59';

const LIST_SEPARATOR_PATTERN = /[、,・;|\n]/;
const TRUE_PATTERN =
  /^(?:(?:コーナー|スペース|個室)?(?:有り?|あり)(?:\(.*\))?|[○〇◯◎●✓✔]|可|公開|必?要|はい|true|yes|y|1)$/;
const FALSE_PATTERN =
  /^(?:無し?|なし|[×✕✖x]|不可|非公開|不要|いいえ|false|no|n|0)$/;

export const optionalTextType: CellType<string> = {
  parse: text => text,
  format: escapeCell,
  expected: 'text',
};

export const textType: CellType<string> = {
  ...optionalTextType,
  emptyValue: '',
};

export const decimalType: CellType<number> = {
  parse(text) {
    const digits = normalizeText(text);
    return /^[+-]?\d+(\.\d+)?$/.test(digits) ? Number(digits) : undefined;
  },
  format: String,
  expected: 'a decimal number such as 49.4',
};

/** A whole number, optionally followed by one of `units`. */
export function buildCountType(...units: string[]): CellType<number> {
  const pattern = new RegExp(
    `^(\\d+|\\d{1,3}(?:,\\d{3})+)(?:\\.0+)? ?(?:${units.join('|')})?$`,
  );
  return {
    parse(text) {
      const digits = pattern.exec(normalizeText(text))?.[1];
      return digits ? Number(digits.replaceAll(',', '')) : undefined;
    },
    format: String,
    expected: `a whole number such as 4 or 4${units[0]}`,
  };
}

export const booleanType: CellType<boolean> = {
  parse(text) {
    const key = toComparisonKey(text);
    if (TRUE_PATTERN.test(key)) {
      return true;
    }
    return FALSE_PATTERN.test(key) ? false : undefined;
  },
  format: String,
  expected: '有, ○ or true; or 無, × or false',
};

export const timeType: CellType<string> = {
  parse: parseTimeText,
  format: String,
  expected: 'a time such as 10:00 or 10時30分',
};

export const dateTimeParser: CellParser<DateWithOptionalTime> = {
  parse: (text, context) => parseDateTimeText(text, context.utcOffsetMinutes),
  expected:
    'an existing date with its year first, such as 2027/4/2, 2027年4月2日(金) or 令和9年4月2日 10:00',
};

/** An instant in city time. A date alone means `defaultTime` on that date. */
export function buildInstantType(defaultTime: string): CellType<string> {
  return {
    parse(text, context) {
      const { date, time = defaultTime } =
        dateTimeParser.parse(text, context) ?? {};
      return date && toInstant({ date, time }, context.utcOffsetMinutes);
    },
    format(instant, { utcOffsetMinutes }) {
      const cityTime = toCityTime(Date.parse(instant), utcOffsetMinutes);
      // Excel drops seconds when it saves a date, but keeps ISO 8601 text.
      const hasSeconds = toInstant(cityTime, utcOffsetMinutes) !== instant;
      return hasSeconds ? instant : `${cityTime.date} ${cityTime.time}`;
    },
    expected: dateTimeParser.expected,
  };
}

/** Accepts each value and its `labels`. */
export function buildEnumType<Value extends string>(
  labels: Record<Value, string[]>,
): CellType<Value> {
  const values = Object.keys(labels) as Value[];
  const valuesByKey = new Map(
    values.flatMap(value =>
      [value, ...labels[value]].map(
        label => [toComparisonKey(label), value] as const,
      ),
    ),
  );
  return {
    parse: text => valuesByKey.get(toComparisonKey(text)),
    format: String,
    expected: `one of ${values.map(value => `${value} (${labels[value][0]})`).join(', ')}`,
  };
}

export function buildListType<Value>(
  elementType: CellType<Value>,
  blankLabels?: string[],
): CellType<Value[]> {
  return {
    parse(text, context) {
      const values = normalizeText(text)
        .split(LIST_SEPARATOR_PATTERN)
        .filter(part => part.trim())
        .map(part => elementType.parse(part, context));
      return values.every(value => value !== undefined) ? values : undefined;
    },
    format: (values, context) =>
      escapeCell(
        values.map(value => elementType.format(value, context)).join(', '),
      ),
    expected: elementType.expected,
    blankLabels,
    emptyValue: [],
  };
}
