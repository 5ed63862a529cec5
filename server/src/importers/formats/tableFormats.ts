import type { Dataset } from '../../schemas/datasets.js';
import { PERCENTILE_FIELDS } from '../../schemas/publicationRules.js';
import type { Columns } from '../table/columns.js';
import type { TableFormat } from '../table/tableFormat.js';
import { NOTICE_FORMAT, SYSTEM_FORMAT } from './articleFormats.js';
import { buildCountType, buildEnumType, decimalType } from './cellTypes.js';
import { EVENT_FORMAT } from './eventFormat.js';
import { FACILITY_FORMAT } from './facilityFormat.js';
import { SALON_FORMAT } from './salonFormat.js';
import {
  buildTextColumns,
  COORDINATE_COLUMNS,
  ID_COLUMN,
} from './sharedColumns.js';
import { VACCINE_FORMAT } from './vaccineFormat.js';

const WARD_COLUMNS: Columns = {
  id: ID_COLUMN,
  ...buildTextColumns('name', ['名称', '区名'], { isRequired: true }),
  ...COORDINATE_COLUMNS,
};

const CHECKUP_COLUMNS: Columns = {
  id: ID_COLUMN,
  ...buildTextColumns('name', ['名称', '健診名'], { isRequired: true }),
  ageMonths: {
    aliases: ['月齢'],
    type: buildCountType('か月', 'ヶ月', 'カ月'),
    isRequired: true,
  },
  ...buildTextColumns('description', ['説明', '内容']),
};

const GROWTH_PERCENTILE_COLUMNS: Columns = {
  measure: {
    aliases: ['項目'],
    type: buildEnumType({ height: ['身長'], weight: ['体重'] }),
    isRequired: true,
  },
  sex: {
    aliases: ['性別'],
    type: buildEnumType({
      female: ['女', '女子', '女児'],
      male: ['男', '男子', '男児'],
    }),
    isRequired: true,
  },
  ageMonths: { aliases: ['月齢'], type: decimalType, isRequired: true },
  ...Object.fromEntries(
    PERCENTILE_FIELDS.map(field => [
      field,
      {
        aliases: [`${field.slice(1)}パーセンタイル`],
        type: decimalType,
        isRequired: true,
      },
    ]),
  ),
};

export const TABLE_FORMATS: Record<Dataset, TableFormat> = {
  wards: { columns: WARD_COLUMNS },
  systems: SYSTEM_FORMAT,
  events: EVENT_FORMAT,
  salons: SALON_FORMAT,
  facilities: FACILITY_FORMAT,
  vaccines: VACCINE_FORMAT,
  notices: NOTICE_FORMAT,
  checkups: { columns: CHECKUP_COLUMNS },
  'growth-percentiles': { columns: GROWTH_PERCENTILE_COLUMNS },
};
