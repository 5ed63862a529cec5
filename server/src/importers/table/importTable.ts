import { isDeepStrictEqual } from 'node:util';

import { toComparisonKey } from '../../domain/text.js';
import { UsageError } from '../../errors.js';
import type { ImportResult } from '../candidate.js';
import { assertRowCount } from '../limits.js';
import type { CellContext, TableFormat } from './tableFormat.js';
import {
  describeIgnoredColumns,
  findColumnIndex,
  type HeaderOption,
  type TableHeader,
} from './tableHeader.js';
import { TableRow } from './tableRow.js';

interface Table {
  rows: string[][];
  header: TableHeader;
  format: TableFormat;
}

/** A row must match every filtered column, and any one value of that column. */
function createRowFilter(
  header: TableHeader,
  filters: HeaderOption[],
): (cells: string[]) => boolean {
  const keysByIndex = new Map<number, string[]>();
  for (const filter of filters) {
    const index = findColumnIndex(header.names, filter.header);
    const keys = keysByIndex.get(index) ?? [];
    keysByIndex.set(index, [...keys, toComparisonKey(filter.value)]);
  }
  return cells =>
    [...keysByIndex].every(([index, keys]) =>
      keys.includes(toComparisonKey(cells[index] ?? '')),
    );
}

/** Not an empty row, nor a copy of the header at the top of a printed page. */
function isDataRow(cells: string[], { names }: TableHeader): boolean {
  return cells.some(cell => cell.trim()) && !isDeepStrictEqual(cells, names);
}

export function importTable(
  { rows, header, format }: Table,
  filters: HeaderOption[],
  context: CellContext,
): ImportResult {
  assertRowCount(rows.length - header.rowIndex - 1);
  const matchesFilters = createRowFilter(header, filters);
  const dataRows = [...rows.entries()].filter(
    ([index, cells]) => index > header.rowIndex && isDataRow(cells, header),
  );
  const tableRows = dataRows
    .filter(([, cells]) => matchesFilters(cells))
    .map(([index, cells]) => new TableRow(index + 1, cells, header, context));

  const notes = describeIgnoredColumns(header);
  if (filters.length > 0) {
    const summary = `--where matches ${tableRows.length} of ${dataRows.length} rows`;
    if (tableRows.length === 0) {
      throw new UsageError(`${summary}; expected the whole text of a cell`);
    }
    notes.push(summary);
  }
  const result = format.importRows?.(tableRows) ?? {
    candidates: tableRows.map(row =>
      row.toCandidate(row.readFields(format.columns)),
    ),
  };
  return { ...result, notes: [...notes, ...(result.notes ?? [])] };
}
