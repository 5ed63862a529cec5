import type { ContentItem } from '../../schemas/publication.js';
import type { Fields, ImportResult } from '../candidate.js';
import type { Columns } from './columns.js';
import type { TableRow } from './tableRow.js';

/** How one dataset's items are laid out in a spreadsheet. */
export interface TableFormat {
  columns: Columns;
  /** Absent means one item per row, with one field per typed column. */
  importRows?(rows: TableRow[]): ImportResult;
  /** Returns the fields of each of `item`'s rows; absent means one row. */
  splitItem?(item: ContentItem): Fields[];
}
