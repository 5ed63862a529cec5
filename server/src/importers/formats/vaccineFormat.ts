import { toComparisonKey } from '../../domain/text.js';
import type { ContentItem } from '../../schemas/publication.js';
import type { Candidate, Fields, ImportResult } from '../candidate.js';
import type { Columns } from '../table/columns.js';
import type { TableFormat } from '../table/tableFormat.js';
import type { TableRow } from '../table/tableRow.js';
import {
  booleanType,
  buildCountType,
  buildEnumType,
  buildListType,
  optionalTextType,
} from './cellTypes.js';
import { buildTextColumns, ID_COLUMN } from './sharedColumns.js';

type Vaccine = ContentItem<'vaccines'>;
type DoseRows = [TableRow, ...TableRow[]];

const dayCountType = buildCountType('日');

const VACCINE_COLUMNS: Columns = {
  id: ID_COLUMN,
  ...buildTextColumns('name', ['名称', 'ワクチン名'], { isRequired: true }),
  category: {
    aliases: ['分類', '区分', '種別'],
    type: buildEnumType<Vaccine['category']>({
      routine: ['定期', '定期接種'],
      voluntary: ['任意', '任意接種'],
    }),
    isRequired: true,
  },
  ...buildTextColumns('overview', ['概要']),
  isLiveInjected: { aliases: ['注射生ワクチン'], type: booleanType },
  alternativeGroup: { aliases: ['選択グループ'], type: optionalTextType },
  allowsCatchUp: { aliases: ['期間後の接種'], type: booleanType },
  seasonMonths: {
    aliases: ['実施月'],
    type: { ...buildListType(buildCountType('月')), emptyValue: undefined },
  },
};

const DOSE_COLUMNS: Columns = {
  index: {
    aliases: ['回', '回数'],
    type: buildCountType('回目', '回'),
    isRequired: true,
  },
  minAgeDays: { aliases: ['開始日齢'], type: dayCountType, isRequired: true },
  recAgeDays: { aliases: ['推奨日齢'], type: dayCountType, isRequired: true },
  maxAgeDays: { aliases: ['終了日齢'], type: dayCountType },
  minIntervalDays: { aliases: ['前回からの日数'], type: dayCountType },
  minDaysAfterFirstDose: { aliases: ['初回からの日数'], type: dayCountType },
  isPreschoolYear: { aliases: ['就学前年度'], type: booleanType },
};

/** A later dose's row may repeat the vaccine's cells or leave them blank. */
function checkRepeatedCells([firstRow, ...laterRows]: DoseRows): void {
  for (const row of laterRows) {
    for (const field of Object.keys(VACCINE_COLUMNS)) {
      const text = toComparisonKey(row.getText(field));
      if (text && text !== toComparisonKey(firstRow.getText(field))) {
        row.addError(
          field,
          `expected a blank, or the value in ${firstRow.label}`,
        );
      }
    }
  }
}

function importVaccine(rows: DoseRows): Candidate {
  const [firstRow] = rows;
  checkRepeatedCells(rows);
  const candidate = firstRow.toCandidate({
    ...firstRow.readFields(VACCINE_COLUMNS),
    doses: rows.map(row => row.readFields(DOSE_COLUMNS)),
  });
  return {
    ...candidate,
    errors: rows.flatMap(row => row.errors),
    locateField(path) {
      const [field, rowIndex, doseField] = path;
      const doseRow = field === 'doses' ? rows[Number(rowIndex)] : undefined;
      return (
        doseRow?.locateCell(String(doseField)) ?? candidate.locateField(path)
      );
    },
  };
}

/** Each row is one dose. Rows with the same id, or else name, are one vaccine. */
function importVaccines(rows: TableRow[]): ImportResult {
  const groups: DoseRows[] = [];
  const groupsByKey = new Map<string, DoseRows>();
  for (const row of rows) {
    const keys = ['id', 'name']
      .filter(field => row.getText(field))
      .map(field => `${field}=${toComparisonKey(row.getText(field))}`);
    const existingGroup = groupsByKey.get(keys[0] ?? '');
    if (existingGroup) {
      existingGroup.push(row);
    } else {
      const group: DoseRows = [row];
      groups.push(group);
      keys.forEach(key => groupsByKey.set(key, group));
    }
  }
  return { candidates: groups.map(importVaccine) };
}

export const VACCINE_FORMAT: TableFormat = {
  columns: { ...VACCINE_COLUMNS, ...DOSE_COLUMNS },
  importRows: importVaccines,
  splitItem: (vaccine: Vaccine): Fields[] =>
    vaccine.doses.map(dose => ({ ...vaccine, ...dose })),
};
