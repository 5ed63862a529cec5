import { parseDateTimeText } from '../../domain/dateText.js';
import type { ContentItem } from '../../schemas/publication.js';
import { quoteValue, type Candidate } from '../candidate.js';
import type { Column, Columns } from '../table/columns.js';
import type { TableFormat } from '../table/tableFormat.js';
import type { TableRow } from '../table/tableRow.js';
import {
  booleanType,
  buildEnumType,
  buildInstantType,
  buildListType,
  DAY_END_TIME,
  DAY_START_TIME,
} from './cellTypes.js';
import {
  ageBandsType,
  buildTextColumns,
  ID_COLUMN,
  PHONE_COLUMN,
  URL_COLUMN,
} from './sharedColumns.js';
import { wardType } from './wardCells.js';

const WARDS_COLUMN: Column = {
  aliases: ['対象区', '区', 'ward'],
  type: buildListType(wardType, ['全市', '全区', '市内全域']),
};

const AGE_BANDS_COLUMN: Column = {
  aliases: ['年齢区分', '対象年齢', 'ageBands'],
  type: ageBandsType,
};

const purposeType = buildEnumType<ContentItem<'systems'>['purposes'][number]>({
  money: ['お金', '手当', '助成'],
  health: ['健康', '医療'],
  childcare: ['保育', '預ける'],
  consultation: ['相談'],
  pregnancy: ['妊娠', '出産'],
});

function buildDateAliases(prefixes: string[]): string[] {
  return prefixes.flatMap(prefix => [`${prefix}日`, `${prefix}日時`]);
}

/** A start date under an unknown header would be ignored, and the notice served at once. */
function checkPublicationDateColumn(row: TableRow): void {
  const header = row.findUnknownHeader(
    text => parseDateTimeText(text, row.context.utcOffsetMinutes) !== undefined,
  );
  if (header !== undefined && !row.hasColumn('publishedAt')) {
    row.addError(
      'publishedAt',
      `expected a publishedAt column, since column ${quoteValue(header)} holds a date; pass --column "${header}=publishedAt", or --column "${header}=" to publish at once`,
    );
  }
}

function importArticle(row: TableRow, columns: Columns): Candidate {
  const fields = row.readFields(columns);
  // Only the title is required, so a heading or a footnote would be valid.
  if (fields.title && row.hasSingleValue) {
    row.addError(
      'title',
      'expected a value in another column too; delete the row if it is a heading or a footnote',
    );
  }
  if ('publishedAt' in columns) {
    checkPublicationDateColumn(row);
  }
  // A blank `wards` cell means citywide, so --ward applies only with no column.
  const { defaultWardId } = row.context;
  if (defaultWardId && !row.hasColumn('wards')) {
    fields.wards = [defaultWardId];
  }
  return row.toCandidate(fields);
}

function buildArticleFormat(columns: Columns): TableFormat {
  return {
    columns,
    importRows: rows => ({
      candidates: rows.map(row => importArticle(row, columns)),
    }),
  };
}

export const SYSTEM_FORMAT = buildArticleFormat({
  id: ID_COLUMN,
  ...buildTextColumns('title', ['制度名', 'タイトル', '名称'], {
    isRequired: true,
  }),
  ...buildTextColumns('summary', ['概要']),
  ...buildTextColumns('body', ['本文', '内容']),
  ...buildTextColumns('eligibility', ['対象者', '対象']),
  ...buildTextColumns('howToApply', ['申請方法']),
  purposes: { aliases: ['目的'], type: buildListType(purposeType) },
  ageBands: AGE_BANDS_COLUMN,
  wards: WARDS_COLUMN,
  ...buildTextColumns('contact', ['問い合わせ先', '問合せ先', '窓口']),
  phone: PHONE_COLUMN,
  url: URL_COLUMN,
  isEmergency: { aliases: ['緊急'], type: booleanType },
  updatedAt: {
    aliases: buildDateAliases(['更新']),
    type: buildInstantType(DAY_START_TIME),
  },
});

export const NOTICE_FORMAT = buildArticleFormat({
  id: ID_COLUMN,
  ...buildTextColumns('title', ['タイトル', '件名'], { isRequired: true }),
  ...buildTextColumns('body', ['本文', '内容']),
  targetAgeBands: AGE_BANDS_COLUMN,
  wards: WARDS_COLUMN,
  url: URL_COLUMN,
  publishedAt: {
    aliases: buildDateAliases([
      '公開',
      '公開開始',
      '公開予定',
      '掲載',
      '掲載開始',
      '掲載予定',
      '配信',
      '配信予定',
    ]),
    type: buildInstantType(DAY_START_TIME),
  },
  expiresAt: {
    aliases: [
      ...buildDateAliases(['掲載終了', '公開終了']),
      '掲載期限',
      '公開期限',
      '有効期限',
    ],
    type: buildInstantType(DAY_END_TIME),
  },
});
