import { normalizeText } from '../../domain/text.js';
import { UsageError } from '../../errors.js';
import { quoteValue } from '../candidate.js';
import type { Columns } from './columns.js';

/** A title and notes may fill the rows above the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** The value of a `<header>=<value>` option. */
export interface HeaderOption {
  header: string;
  value: string;
}

export interface TableHeader {
  rowIndex: number;
  /** The header cells as typed. */
  names: string[];
  indexesByField: Map<string, number>;
  /** The columns that neither name a field nor are ignored by --column. */
  unknownIndexes: number[];
}

/** Also removes the prefix of the national 赤ちゃんの駅 list's headers. */
function getHeaderKey(name: string): string {
  return normalizeText(name)
    .replace(/\((必須|任意)\)|[\s_\-ー().*※]/g, '')
    .replace(/^赤ちゃんの駅(?=.)/, '');
}

function listHeaderNames(names: string[]): string {
  return names.filter(Boolean).map(quoteValue).join(', ');
}

export function findColumnIndex(names: string[], header: string): number {
  const index = names.map(getHeaderKey).indexOf(getHeaderKey(header));
  if (index < 0) {
    throw new UsageError(
      `no column ${quoteValue(header)}; the header has ${listHeaderNames(names)}`,
    );
  }
  return index;
}

export function describeIgnoredColumns(header: TableHeader): string[] {
  const usedIndexes = new Set(header.indexesByField.values());
  const list = listHeaderNames(
    header.names.filter((_, index) => !usedIndexes.has(index)),
  );
  return list ? [`Ignored columns: ${list}`] : [];
}

/** Finds a table's header row and maps its cells to a dataset's fields. */
export class HeaderMatcher {
  private readonly fieldsByKey = new Map<string, string>();

  /** A mapping replaces its field's own headers; an empty field ignores a column. */
  constructor(
    private readonly columns: Columns,
    private readonly mappings: HeaderOption[],
  ) {
    const mappedFields = new Map(
      mappings.map(({ header, value }) => [
        getHeaderKey(header),
        value && this.resolveField(value),
      ]),
    );
    for (const [field, { aliases }] of Object.entries(columns)) {
      if (![...mappedFields.values()].includes(field)) {
        for (const name of [field, ...aliases]) {
          this.fieldsByKey.set(getHeaderKey(name), field);
        }
      }
    }
    mappedFields.forEach((field, key) => this.fieldsByKey.set(key, field));
  }

  /** Counts the distinct fields that each of the first rows names. */
  scoreRows(rows: string[][]): number[] {
    return rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(cells => new Set(this.getFields(cells).filter(Boolean)).size);
  }

  findHeader(rows: string[][]): TableHeader {
    const scores = this.scoreRows(rows);
    const rowIndex = scores.indexOf(Math.max(1, ...scores));
    const names = rows[rowIndex];
    if (!names) {
      throw new UsageError(
        `no header in the first ${HEADER_SEARCH_ROW_COUNT} rows; expected headers among ${this.listFields()}. Name a column with --column "<header>=<field>", choose a sheet with --sheet, or save a garbled CSV file as .xlsx`,
      );
    }
    const indexesByField = this.indexColumns(names);
    const missingColumns = Object.entries(this.columns)
      .filter(
        ([field, { isRequired }]) => isRequired && !indexesByField.has(field),
      )
      .map(([field, { aliases }]) =>
        [field, ...aliases.slice(0, 1)].join(' or '),
      );
    if (missingColumns.length > 0) {
      throw new UsageError(
        `missing columns: ${missingColumns.join(', ')}. The header in row ${rowIndex + 1} has ${listHeaderNames(names)}; name a column with --column "<header>=<field>"`,
      );
    }
    const unknownIndexes = this.getFields(names).flatMap((field, index) =>
      field === undefined ? index : [],
    );
    return { rowIndex, names, indexesByField, unknownIndexes };
  }

  findField(name: string): string | undefined {
    return this.fieldsByKey.get(getHeaderKey(name));
  }

  private getFields(names: string[]): (string | undefined)[] {
    return names.map(name => this.findField(name));
  }

  private listFields(): string {
    return Object.keys(this.columns).join(', ');
  }

  private resolveField(name: string): string {
    const [field] =
      Object.entries(this.columns).find(([candidate, { aliases }]) =>
        [candidate, ...aliases].map(getHeaderKey).includes(getHeaderKey(name)),
      ) ?? [];
    if (!field) {
      throw new UsageError(
        `unknown field ${quoteValue(name)} in --column; expected one of ${this.listFields()}`,
      );
    }
    return field;
  }

  private indexColumns(names: string[]): Map<string, number> {
    this.mappings.forEach(({ header }) => findColumnIndex(names, header));
    const fields = this.getFields(names);
    const indexesByField = new Map<string, number>();
    for (const [index, field] of fields.entries()) {
      if (field && indexesByField.has(field)) {
        const duplicates = names.filter((_, other) => fields[other] === field);
        throw new UsageError(
          `columns ${listHeaderNames(duplicates)} name the same field ${field}; rename one, or ignore it with --column "<header>="`,
        );
      }
      if (field) {
        indexesByField.set(field, index);
      }
    }
    return indexesByField;
  }
}
