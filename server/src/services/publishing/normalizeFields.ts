import { isFields, type Fields } from '../../importers/candidate.js';
import type { Dataset } from '../../schemas/datasets.js';
import { PUBLICATION_SCHEMAS } from '../../schemas/publication.js';

/** Keeps a leading ideographic space, which indents a Japanese paragraph. */
function trimText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/^[^\S\u3000]+/, '')
    .trimEnd();
}

/** Returns undefined for null, blank text, and an object of such values. */
function normalizeValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return trimText(value) || undefined;
  }
  if (Array.isArray(value)) {
    return value.map(normalizeValue);
  }
  if (isFields(value)) {
    const fields = normalizeObject(value, Object.keys(value));
    return Object.keys(fields).length > 0 ? fields : undefined;
  }
  return value ?? undefined;
}

function normalizeObject(fields: Fields, fieldNames: string[]): Fields {
  return Object.fromEntries(
    fieldNames
      .map(name => [name, normalizeValue(fields[name])])
      .filter(([, value]) => value !== undefined),
  );
}

/**
 * Gives equal content one representation, whatever its file format: known
 * fields only, trimmed text, LF line ends, and no null or blank field.
 */
export function normalizeFields(dataset: Dataset, fields: Fields): Fields {
  return normalizeObject(
    fields,
    Object.keys(PUBLICATION_SCHEMAS[dataset].shape),
  );
}
