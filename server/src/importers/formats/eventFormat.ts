import { toComparisonKey } from '../../domain/text.js';
import type { ContentItem } from '../../schemas/publication.js';
import {
  describeOmittedRows,
  type Candidate,
  type ImportResult,
} from '../candidate.js';
import type { Columns } from '../table/columns.js';
import type { TableFormat } from '../table/tableFormat.js';
import type { TableRow } from '../table/tableRow.js';
import {
  booleanType,
  buildCountType,
  buildEnumType,
  buildInstantType,
  DAY_END_TIME,
  DAY_START_TIME,
} from './cellTypes.js';
import { getEndErrorField, readEventPeriod } from './eventPeriod.js';
import {
  ADDRESS_ALIASES,
  ageBandsType,
  buildTextColumns,
  END_TIME_ALIASES,
  LOCATION_COLUMNS,
  NATIONAL_ID_COLUMN,
  readLocatedFields,
  START_TIME_ALIASES,
  URL_COLUMN,
} from './sharedColumns.js';

/** Wordings of 参加申込方法 that need no booking. */
const NO_BOOKING_PATTERN =
  /(^|申し?込み?|予約)[はもの ]?不要|^(なし|無し?)$|直接会場|会場[へに]直接|^当日(?!.*まで)|自由参加|(参加|入場|入退場)自由/;

const eventTypeCellType = buildEnumType<ContentItem<'events'>['type']>({
  workshop: ['ワークショップ'],
  class: ['教室', '講座', '教室・講座', '講座・教室'],
  play: ['遊び', 'あそび'],
  storytime: ['おはなし会', '読み聞かせ'],
  consultation: ['相談', '相談会'],
  festival: ['お祭り', 'おまつり', '祭り', 'まつり'],
  other: ['その他'],
});

const COLUMNS: Columns = {
  id: NATIONAL_ID_COLUMN,
  ...buildTextColumns('title', ['イベント名', 'タイトル', '名称'], {
    isRequired: true,
  }),
  ...buildTextColumns('description', ['説明', '内容']),
  type: {
    aliases: ['種類', '種別'],
    type: { ...eventTypeCellType, emptyValue: 'other' },
  },
  ...buildTextColumns('venueName', ['会場', '会場名', '場所名称', '場所']),
  ...LOCATION_COLUMNS,
  address: { aliases: ADDRESS_ALIASES },
  start: {
    aliases: ['開始日', '開始日時', '開催日', 'startDate'],
    type: buildInstantType(DAY_START_TIME),
    isRequired: true,
  },
  end: {
    aliases: ['終了日', '終了日時', 'endDate'],
    type: buildInstantType(DAY_END_TIME),
  },
  startTime: { aliases: START_TIME_ALIASES },
  endTime: { aliases: END_TIME_ALIASES },
  isAllDay: { aliases: ['終日'], type: booleanType },
  ...buildTextColumns('ageTarget', ['対象者', '対象', '対象年齢']),
  ageBands: { aliases: ['年齢区分'], type: ageBandsType },
  bookingRequired: { aliases: ['要予約', '予約', '要申込'], type: booleanType },
  capacity: {
    aliases: ['定員'],
    type: {
      ...buildCountType('人', '名', '組'),
      blankLabels: ['なし', '無', '無し'],
    },
  },
  url: URL_COLUMN,

  // The columns of the national open-data list.
  status: { aliases: ['状態'] },
  summary: { aliases: ['概要'] },
  bookingDeadline: { aliases: ['参加申込終了日'] },
  bookingMethod: { aliases: ['参加申込方法'] },
  bookingUrl: { aliases: ['申込URL'] },
  contentUrl: { aliases: ['コンテンツURL'] },
};

function hasBookingDetails(row: TableRow): boolean {
  const method = row.getText('bookingMethod').trim();
  return (
    row.getText('bookingDeadline') !== '' ||
    row.getText('bookingUrl') !== '' ||
    (method !== '' && !NO_BOOKING_PATTERN.test(method))
  );
}

function importEvent(row: TableRow): Candidate {
  const fields = readLocatedFields(row, COLUMNS);
  const period = readEventPeriod(row);
  const urlField =
    ['bookingUrl', 'url', 'contentUrl'].find(field => row.getText(field)) ??
    'url';
  return row.toCandidate(
    {
      ...fields,
      ...period,
      description: fields.description || row.getText('summary'),
      bookingRequired: fields.bookingRequired ?? hasBookingDetails(row),
      url: row.getText(urlField),
    },
    { url: urlField, end: getEndErrorField(row, period) },
  );
}

/** The feed has no event status, so such an event would show as held. */
function isCancelled(row: TableRow): boolean {
  return /^(開催)?(中止|延期)$|^cancell?ed$/.test(
    toComparisonKey(row.getText('status')),
  );
}

function importEvents(rows: TableRow[]): ImportResult {
  return {
    candidates: rows.filter(row => !isCancelled(row)).map(importEvent),
    notes: describeOmittedRows(
      'cancelled or postponed',
      rows.filter(isCancelled).map(row => row.label),
    ),
  };
}

export const EVENT_FORMAT: TableFormat = {
  columns: COLUMNS,
  importRows: importEvents,
};
