import { z } from 'zod';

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
function normalizeOptionalValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return trimText(value) || undefined;
  }
  if (!isFields(value)) {
    return value ?? undefined;
  }
  const entries = Object.entries(value)
    .map(([key, child]) => [key, normalizeOptionalValue(child)])
    .filter(([, child]) => child !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/**
 * Gives equal content one representation, whatever its file format: known
 * fields only, trimmed text, LF line ends, and no empty optional field.
 */
export function normalizeFields(dataset: Dataset, fields: Fields): Fields {
  const { shape } = PUBLICATION_SCHEMAS[dataset];
  const normalizedFields: Fields = {};
  for (const [field, schema] of Object.entries(shape)) {
    let value = fields[field];
    if (schema instanceof z.ZodOptional) {
      value = normalizeOptionalValue(value);
    } else if (typeof value === 'string') {
      value = trimText(value);
    }
    if (value !== undefined) {
      normalizedFields[field] = value;
    }
  }
  return normalizedFields;
}
