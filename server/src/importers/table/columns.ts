import type { ContentItem } from '../../schemas/publication.js';

export interface CellContext {
  wards: ContentItem<'wards'>[];
  utcOffsetMinutes: number;
  /** The ward id that the --ward option gives. */
  defaultWardId?: string;
}

export interface CellParser<Value = unknown> {
  /** Returns undefined if `text` is invalid. */
  parse(text: string, context: CellContext): Value | undefined;
  /** Describes the valid forms, after the word "expected". */
  expected: string | ((context: CellContext) => string);
  /** Words that mean the same as a blank cell. */
  blankLabels?: string[];
  /** The value of a blank cell. */
  emptyValue?: Value;
}

export interface CellType<Value = unknown> extends CellParser<Value> {
  /** The inverse of `parse`. */
  format(value: Value, context: CellContext): string;
}

export interface Column {
  /** The headers that name this column, besides its field name. */
  aliases: string[];
  /** Absent for a column that is no field of the item and is not exported. */
  type?: CellType;
  /** The table must have this column, and each row a value in it. */
  isRequired?: boolean;
}

/** Columns by field name. `title_en` holds `translations.en.title`. */
export type Columns = Record<string, Column>;

export const TRANSLATION_SUFFIX = '_en';
