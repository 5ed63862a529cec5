import { normalizeText } from '../../domain/text.js';
import {
  quoteValue,
  type Candidate,
  type Fields,
  type ItemError,
} from '../candidate.js';
import { isFormulaError, unescapeCell } from './cellEscaping.js';
import {
  TRANSLATION_SUFFIX,
  type CellContext,
  type CellParser,
  type Columns,
} from './columns.js';
import { listFilledCells } from './rowKinds.js';
import type { TableHeader } from './tableHeader.js';

/** Reads one data row's cells by field name, and collects their errors. */
export class TableRow {
  readonly errors: ItemError[] = [];

  constructor(
    private readonly rowNumber: number,
    private readonly cells: string[],
    private readonly header: TableHeader,
    readonly context: CellContext,
  ) {
    const columnCount = header.names.length;
    const [extraCell] = listFilledCells(cells.slice(columnCount));
    if (extraCell) {
      this.errors.push({
        location: `${this.label}, value ${quoteValue(extraCell)}`,
        message: `expected ${columnCount} cells, as in the header; quote a cell that contains the delimiter`,
      });
    }
    for (const [field, index] of header.indexesByField) {
      if (isFormulaError(cells[index]?.trim() ?? '')) {
        this.addError(field, 'expected a value, not the error of a formula');
      }
    }
  }

  /** Whether the row fills only one of several columns. */
  get hasSingleValue(): boolean {
    return (
      listFilledCells(this.cells).length === 1 &&
      listFilledCells(this.header.names).length > 1
    );
  }

  get label(): string {
    const name = this.getText('name') || this.getText('title');
    return `row ${this.rowNumber}${name && ` (${quoteValue(name)})`}`;
  }

  hasColumn(field: string): boolean {
    return this.header.indexesByField.has(field);
  }

  /** Returns the header of the first unknown column whose cell satisfies `predicate`. */
  findUnknownHeader(predicate: (text: string) => boolean): string | undefined {
    const { names, unknownIndexes } = this.header;
    return names[
      unknownIndexes.find(index => predicate(this.cells[index] ?? '')) ?? -1
    ];
  }

  /** Returns '' for a blank cell and for a column that the table lacks. */
  getText(field: string): string {
    const text = this.cells[this.getColumnIndex(field)] ?? '';
    return unescapeCell(text.trimEnd());
  }

  readCell<Value>(field: string, parser: CellParser<Value>): Value | undefined {
    const text = this.getText(field);
    const isBlank = !text || parser.blankLabels?.includes(normalizeText(text));
    return isBlank ? parser.emptyValue : this.readRequiredCell(field, parser);
  }

  readRequiredCell<Value>(
    field: string,
    { parse, expected }: CellParser<Value>,
  ): Value | undefined {
    const text = this.getText(field);
    const value = text ? parse(text, this.context) : undefined;
    if (value === undefined) {
      const form =
        typeof expected === 'string' ? expected : expected(this.context);
      this.addError(field, `expected ${form}`);
    }
    return value;
  }

  /** Reads each typed column into its field. */
  readFields(columns: Columns): Fields {
    const en: Fields = {};
    const fields: Fields = { translations: { en } };
    for (const [field, { type, isRequired }] of Object.entries(columns)) {
      if (!type) {
        continue;
      }
      const value = isRequired
        ? this.readRequiredCell(field, type)
        : this.readCell(field, type);
      if (field.endsWith(TRANSLATION_SUFFIX)) {
        en[field.slice(0, -TRANSLATION_SUFFIX.length)] = value;
      } else if (value !== undefined) {
        fields[field] = value;
      }
    }
    return fields;
  }

  addError(field: string, message: string): void {
    this.errors.push({ location: this.locateCell(field), message });
  }

  locateCell(field: string): string {
    const index = this.getColumnIndex(field);
    const column = quoteValue(this.header.names[index] ?? field);
    return `${this.label}, column ${column}, value ${quoteValue(this.cells[index])}`;
  }

  /** `sourceFields` maps a field to the column that supplied it, if another. */
  toCandidate(
    fields: Fields,
    sourceFields: Record<PropertyKey, string> = {},
  ): Candidate {
    return {
      label: this.label,
      fields,
      errors: this.errors,
      locateField: ([field = '', , translatedField]) =>
        this.locateCell(
          field === 'translations'
            ? String(translatedField) + TRANSLATION_SUFFIX
            : (sourceFields[field] ?? String(field)),
        ),
    };
  }

  private getColumnIndex(field: string): number {
    return this.header.indexesByField.get(field) ?? -1;
  }
}
