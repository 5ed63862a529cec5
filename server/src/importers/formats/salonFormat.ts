import { parseDateTimeText, parseTimeText } from '../../domain/dateText.js';
import type { Session } from '../../domain/sessionOrder.js';
import type { CellType, Columns } from '../table/columns.js';
import type { TableFormat } from '../table/tableFormat.js';
import {
  buildEnumType,
  buildListType,
  optionalTextType,
  timeType,
} from './cellTypes.js';
import {
  ADDRESS_ALIASES,
  buildTextColumns,
  END_TIME_ALIASES,
  ID_COLUMN,
  LOCATION_COLUMNS,
  readLocatedFields,
  START_TIME_ALIASES,
} from './sharedColumns.js';

const SESSION_PATTERN = /^(?<start>.+)[-~] ?(?<end>\S+)(?: +(?<status>\S+))?$/;

const statusType = buildEnumType<Session['status']>({
  scheduled: ['開催'],
  cancelled: ['中止'],
  finished: ['終了'],
});

const sessionType: CellType<Session> = {
  parse(text, context) {
    const groups = SESSION_PATTERN.exec(text.trim())?.groups ?? {};
    const start = parseDateTimeText(
      groups.start ?? '',
      context.utcOffsetMinutes,
    );
    const endTime = parseTimeText(groups.end ?? '');
    const status = statusType.parse(groups.status ?? 'scheduled', context);
    return start?.time && endTime && status
      ? { date: start.date, startTime: start.time, endTime, status }
      : undefined;
  },
  format: ({ date, startTime, endTime, status }) =>
    `${date} ${startTime}-${endTime}${status === 'scheduled' ? '' : ` ${status}`}`,
  expected: 'sessions such as 2027/4/2 10:00-11:30, 2027/4/9 10:00-11:30 中止',
};

const COLUMNS: Columns = {
  id: ID_COLUMN,
  ...buildTextColumns('name', ['名称', 'サロン名', '名前'], {
    isRequired: true,
  }),
  ...buildTextColumns('address', ADDRESS_ALIASES, { type: optionalTextType }),
  ...LOCATION_COLUMNS,
  schedule: {
    aliases: [
      '開催日',
      '開催曜日',
      '曜日',
      '開催日時',
      '開催日程',
      '日程',
      'スケジュール',
    ],
    type: optionalTextType,
  },
  startTime: { aliases: START_TIME_ALIASES, type: timeType },
  endTime: { aliases: END_TIME_ALIASES, type: timeType },
  closedOn: {
    aliases: ['休み', '休止日', '休館日', '休業日'],
    type: optionalTextType,
  },
  sessions: { aliases: ['個別開催'], type: buildListType(sessionType) },
  ...buildTextColumns('notes', ['備考', 'メモ']),
};

export const SALON_FORMAT: TableFormat = {
  columns: COLUMNS,
  importRows: rows => ({
    candidates: rows.map(row =>
      row.toCandidate(readLocatedFields(row, COLUMNS)),
    ),
  }),
};
