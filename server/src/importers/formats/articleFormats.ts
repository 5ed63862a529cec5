import type { ContentItem } from '../../schemas/publication.js';
import type { Column, Columns, TableFormat } from '../table/tableFormat.js';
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

/** A blank `wards` cell means citywide, so --ward applies only with no column. */
function buildArticleFormat(columns: Columns): TableFormat {
  return {
    columns,
    importRows: rows => ({
      candidates: rows.map(row => {
        const fields = row.readFields(columns);
        const { defaultWardId } = row.context;
        if (defaultWardId && !row.hasColumn('wards')) {
          fields.wards = [defaultWardId];
        }
        return row.toCandidate(fields);
      }),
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
    aliases: ['更新日', '更新日時'],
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
    aliases: ['公開日時', '公開日', '掲載日', '掲載開始日', '掲載開始日時'],
    type: buildInstantType(DAY_START_TIME),
  },
  expiresAt: {
    aliases: ['掲載終了日', '掲載終了日時', '掲載期限', '公開終了日'],
    type: buildInstantType(DAY_END_TIME),
  },
});
