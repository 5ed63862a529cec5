import { toComparisonKey } from '../../domain/text.js';
import { UsageError } from '../../errors.js';
import {
  describeOmittedRows,
  quoteValue,
  type ImportResult,
} from '../candidate.js';
import { assertRowCount } from '../limits.js';
import type { CellContext } from './columns.js';
import { isFootnoteOrTotal, listFilledCells } from './rowKinds.js';
import type { TableFormat } from './tableFormat.js';
import {
  describeIgnoredColumns,
  findColumnIndex,
  type HeaderMatcher,
  type HeaderOption,
  type TableHeader,
} from './tableHeader.js';
import { TableRow } from './tableRow.js';

interface Table {
  rows: string[][];
  headerMatcher: HeaderMatcher;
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

/** A printed page repeats the header, and some lists have it in two languages. */
function isHeaderRow(
  cells: string[],
  { indexesByField }: TableHeader,
  headerMatcher: HeaderMatcher,
): boolean {
  return [...indexesByField].every(
    ([field, index]) => headerMatcher.findField(cells[index] ?? '') === field,
  );
}

export function importTable(
  { rows, headerMatcher, format }: Table,
  filters: HeaderOption[],
  context: CellContext,
): ImportResult {
  const header = headerMatcher.findHeader(rows);
  assertRowCount(rows.length - header.rowIndex - 1);
  const matchesFilters = createRowFilter(header, filters);
  const dataRows = [...rows.entries()].filter(
    ([index, cells]) =>
      index > header.rowIndex &&
      listFilledCells(cells).length > 0 &&
      !isHeaderRow(cells, header, headerMatcher),
  );

  const tableRows: TableRow[] = [];
  const omittedLabels: string[] = [];
  for (const [index, cells] of dataRows) {
    if (isFootnoteOrTotal(cells)) {
      const text = listFilledCells(cells).join(' ');
      omittedLabels.push(`row ${index + 1} (${quoteValue(text)})`);
    } else if (matchesFilters(cells)) {
      tableRows.push(new TableRow(index + 1, cells, header, context));
    }
  }

  const notes = [
    ...describeIgnoredColumns(header),
    ...describeOmittedRows('a footnote or a total', omittedLabels),
  ];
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
