const MAX_QUOTED_LENGTH = 80;

export type Fields = Record<string, unknown>;

export interface ItemError {
  /** Names the row or item, the column or field, and the value. */
  location: string;
  message: string;
}

/** An item that was read from a file and is not validated yet. */
export interface Candidate {
  /** Names the row or item. */
  label: string;
  fields: Fields;
  /** The errors found while reading it. */
  errors: ItemError[];
  /** Returns the `ItemError.location` of the field at `path`. */
  locateField(path: PropertyKey[]): string;
}

export interface ImportResult {
  candidates: Candidate[];
  /** Report lines about the parts of the file that are not imported. */
  notes?: string[];
}

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Formats `value` for one line of a report, with control characters escaped. */
export function quoteValue(value: unknown): string {
  const text = JSON.stringify(value ?? '');
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

/** Returns the report lines that list the rows left out for `reason`. */
export function describeOmittedRows(
  reason: string,
  labels: string[],
): string[] {
  return labels.length > 0
    ? [
        `Left out, as ${reason}: ${labels.length}`,
        ...labels.map(label => `  ${label}`),
      ]
    : [];
}
