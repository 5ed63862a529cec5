import { z } from 'zod';

import { getErrorMessage, UsageError } from '../errors.js';
import type { Dataset } from '../schemas/datasets.js';
import { PUBLICATION_SCHEMAS } from '../schemas/publication.js';
import {
  quoteValue,
  type Candidate,
  type Fields,
  type ImportResult,
} from './candidate.js';
import { assertRowCount } from './limits.js';

const documentSchema = z.object({ items: z.array(z.looseObject({})) });

function getValueAtPath(fields: Fields, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Object(value)[key], fields);
}

export function createJsonCandidate(fields: Fields, index: number): Candidate {
  const name = fields.id ?? fields.title ?? fields.name;
  const label = `item ${index + 1}${name ? ` (${quoteValue(name)})` : ''}`;
  return {
    label,
    fields,
    errors: [],
    locateField: path =>
      `${label}, field ${z.core.toDotPath(path)}, value ${quoteValue(getValueAtPath(fields, path))}`,
  };
}

function parseJson(text: string): unknown {
  try {
    // Trimming also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new UsageError(`invalid JSON: ${getErrorMessage(error)}`);
  }
}

export function importJson(dataset: Dataset, text: string): ImportResult {
  const { data, error } = documentSchema.safeParse(parseJson(text));
  if (error) {
    throw new UsageError(
      `expected JSON as { "items": [{ ... }] }\n${z.prettifyError(error)}`,
    );
  }
  assertRowCount(data.items.length);
  const { shape } = PUBLICATION_SCHEMAS[dataset];
  const unknownFields = [...new Set(data.items.flatMap(Object.keys))]
    .filter(field => !Object.hasOwn(shape, field))
    .map(quoteValue);
  return {
    candidates: data.items.map(createJsonCandidate),
    notes:
      unknownFields.length > 0
        ? [`Ignored fields: ${unknownFields.join(', ')}`]
        : [],
  };
}
