import type { z } from 'zod';

import type { ageBandSchema } from '../../schemas/fields.js';
import type { Fields } from '../candidate.js';
import {
  TRANSLATION_SUFFIX,
  type Column,
  type Columns,
} from '../table/columns.js';
import type { TableRow } from '../table/tableRow.js';
import {
  buildEnumType,
  buildListType,
  decimalType,
  optionalTextType,
  textType,
} from './cellTypes.js';
import { inferWardId, wardType } from './wardCells.js';

type AgeBand = z.infer<typeof ageBandSchema>;

const ENGLISH_SUFFIXES = ['_英語', '_英字', TRANSLATION_SUFFIX];

const AGE_BAND_LABELS: Record<AgeBand, [string, ...string[]]> = {
  pregnancy: ['妊娠中', '妊娠', '妊娠期', '妊婦'],
  '0': ['0歳'],
  '1-2': ['1～2歳', '1-2歳', '1～2'],
  '3-5': ['3～5歳', '3-5歳', '3～5'],
};

export const ageBandsType = buildListType<AgeBand>(
  // Exported as labels, because Excel turns `1-2` into a date.
  {
    ...buildEnumType(AGE_BAND_LABELS),
    format: band => AGE_BAND_LABELS[band][0],
  },
  ['全年齢', 'すべて'],
);

/** Builds a text column and the column of its English translation. */
export function buildTextColumns(
  field: string,
  aliases: string[],
  overrides: Partial<Column> = {},
): Columns {
  return {
    [field]: { aliases, type: textType, ...overrides },
    [field + TRANSLATION_SUFFIX]: {
      aliases: aliases.flatMap(alias =>
        ENGLISH_SUFFIXES.map(suffix => alias + suffix),
      ),
      type: optionalTextType,
    },
  };
}

export const ID_COLUMN: Column = { aliases: [], type: optionalTextType };

/** The older national open-data lists name the id `NO`. */
export const NATIONAL_ID_COLUMN: Column = { ...ID_COLUMN, aliases: ['NO'] };

export const URL_COLUMN: Column = {
  aliases: ['リンク', 'ホームページ'],
  type: optionalTextType,
};

export const PHONE_COLUMN: Column = {
  aliases: ['電話番号', '電話', 'TEL'],
  type: optionalTextType,
};

export const START_TIME_ALIASES = ['開始時間', '開始時刻'];
export const END_TIME_ALIASES = ['終了時間', '終了時刻'];

export const COORDINATE_COLUMNS: Columns = {
  lat: {
    aliases: ['緯度', 'latitude'],
    type: { ...decimalType, expected: 'a latitude such as 43.0621' },
    isRequired: true,
  },
  lon: {
    aliases: ['経度', 'longitude', 'lng'],
    type: { ...decimalType, expected: 'a longitude such as 141.3544' },
    isRequired: true,
  },
};

export const ADDRESS_ALIASES = ['住所', '所在地', '所在地_連結表記'];

export const LOCATION_COLUMNS: Columns = {
  ward: { aliases: ['区', '区名', '行政区'], type: wardType },
  municipality: { aliases: ['所在地_市区町村', '市区町村名'] },
  ...COORDINATE_COLUMNS,
};

/** Reads a row that has LOCATION_COLUMNS, and fills in a blank ward. */
export function readLocatedFields(row: TableRow, columns: Columns): Fields {
  const fields = row.readFields(columns);
  return row.getText('ward') ? fields : { ...fields, ward: inferWardId(row) };
}
