/** The SQL that maps one dataset's items to its tables. */
export interface DatasetQueries {
  /** The table with one row per item. Deleting a row deletes its child rows. */
  table: string;
  /** The SQL equivalent of `getItemKey`; absent means the `id` column. */
  keyExpression?: string;
  /** The select list that turns a row of `table` into an item. */
  selectList: string;
  /** Statements whose $1 is the JSON array of items, with source and itemIndex. */
  inserts: string[];
}
