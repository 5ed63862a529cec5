import { parseTimeText } from '../../domain/dateText.js';
import { toComparisonKey } from '../../domain/text.js';
import { amenitySchema } from '../../schemas/cityContent.js';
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
  buildEnumType,
  buildListType,
  optionalTextType,
} from './cellTypes.js';
import {
  ADDRESS_ALIASES,
  buildTextColumns,
  END_TIME_ALIASES,
  LOCATION_COLUMNS,
  NATIONAL_ID_COLUMN,
  PHONE_COLUMN,
  readLocatedFields,
  START_TIME_ALIASES,
} from './sharedColumns.js';

type Category = ContentItem<'facilities'>['category'];
type Amenity = ContentItem<'facilities'>['amenities'][number];

/** 学童保育所 is after-school care, and 病児保育所 is care for a sick child. */
const NURSERY_PATTERN =
  /こども園|(?<!学童|病児|病後児)保育[所園]|(小規模|家庭的|事業所内|地域型|企業主導型|認可外)保育/;

const categoryType = buildEnumType<Category>({
  nursery: ['保育所', '保育園', '認定こども園'],
  kindergarten: ['幼稚園'],
  public: ['公共施設'],
});

const AMENITY_LABELS: Record<Amenity, string[]> = {
  diaper: [
    'おむつ替え',
    'おむつ交換',
    'オムツ替え',
    'オムツ交換',
    'おむつ交換台',
    'おむつ替えコーナー',
  ],
  nursing: ['授乳', '授乳室', '授乳スペース'],
};

const amenitiesType = buildListType(buildEnumType(AMENITY_LABELS), [
  '無',
  'なし',
]);

const COLUMNS: Columns = {
  id: NATIONAL_ID_COLUMN,
  ...buildTextColumns('name', ['名称', '施設名', '施設名称', '名前'], {
    isRequired: true,
  }),
  category: { aliases: ['分類', 'カテゴリ'], type: categoryType },
  amenities: { aliases: ['設備'], type: amenitiesType },
  ...buildTextColumns('address', ADDRESS_ALIASES, { type: optionalTextType }),
  ...LOCATION_COLUMNS,
  ...buildTextColumns('hours', ['利用時間', '開館時間', '開所時間']),
  phone: PHONE_COLUMN,
  phoneVisible: {
    aliases: [
      '電話番号公開',
      '電話公開',
      '電話番号の公開',
      '電話番号公開可否',
      '電話番号表示',
    ],
    type: { ...booleanType, emptyValue: false },
  },

  // The columns of the national open-data lists.
  kind: { aliases: ['種別'] },
  diaper: { aliases: ['おむつ替えの場所の有無', ...AMENITY_LABELS.diaper] },
  nursing: { aliases: ['授乳スペースの有無', ...AMENITY_LABELS.nursing] },
  openDays: { aliases: ['利用可能曜日'] },
  startTime: { aliases: START_TIME_ALIASES },
  endTime: { aliases: END_TIME_ALIASES },
  hoursNote: { aliases: ['利用可能日時特記事項', '利用可能時間特記事項'] },
  governmentCode: {
    aliases: ['全国地方公共団体コード', '都道府県コード又は市区町村コード'],
  },
};

function classifyKind(row: TableRow): Category {
  const kind = toComparisonKey(row.getText('kind'));
  if (/幼稚園型|^(?!.*こども園).*幼稚園/.test(kind)) {
    return 'kindergarten';
  }
  if (NURSERY_PATTERN.test(kind)) {
    return 'nursery';
  }
  return categoryType.parse(kind, row.context) ?? 'public';
}

function readAmenities(row: TableRow): Amenity[] {
  const listedAmenities = row.readCell('amenities', amenitiesType) ?? [];
  const markedAmenities = amenitySchema.options.filter(
    amenity =>
      row.readCell(amenity, booleanType) && !listedAmenities.includes(amenity),
  );
  return [...listedAmenities, ...markedAmenities];
}

/** `hours` is free text, so a time such as `18時(土日祝17時)` stays as typed. */
function composeHours(row: TableRow): string {
  const times = ['startTime', 'endTime']
    .map(field => row.getText(field))
    .map(text => parseTimeText(text) ?? text);
  const timeRange = times.some(Boolean) ? times.join('～') : '';
  return [row.getText('openDays'), timeRange, row.getText('hoursNote')]
    .map(text => text.trim())
    .filter(Boolean)
    .join(' ');
}

/** Returns undefined for a row that the app's map has no layer for. */
function importFacility(row: TableRow): Candidate | undefined {
  const explicitCategory = row.readCell('category', categoryType);
  const category = explicitCategory ?? classifyKind(row);
  const amenities = readAmenities(row);
  const hasLayer = category !== 'public' || amenities.length > 0;
  if (!hasLayer && !explicitCategory && row.errors.length === 0) {
    return undefined;
  }
  const fields = readLocatedFields(row, COLUMNS);
  return row.toCandidate({
    ...fields,
    category,
    amenities,
    hours: fields.hours || composeHours(row),
    // The phone numbers of an open-data list are already public.
    phoneVisible: row.hasColumn('phoneVisible')
      ? fields.phoneVisible
      : row.hasColumn('governmentCode'),
  });
}

function importFacilities(rows: TableRow[]): ImportResult {
  const candidates: Candidate[] = [];
  const omittedLabels: string[] = [];
  for (const row of rows) {
    const candidate = importFacility(row);
    if (candidate) {
      candidates.push(candidate);
    } else {
      omittedLabels.push(row.label);
    }
  }
  return {
    candidates,
    notes: describeOmittedRows(
      'neither nursery nor kindergarten and with no amenity',
      omittedLabels,
    ),
  };
}

export const FACILITY_FORMAT: TableFormat = {
  columns: COLUMNS,
  importRows: importFacilities,
};
