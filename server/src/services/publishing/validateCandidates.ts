import { isDeepStrictEqual } from 'node:util';

import { CONTROL_CHARACTER_PATTERN } from '../../domain/text.js';
import {
  isFields,
  type Candidate,
  type Fields,
  type ItemError,
} from '../../importers/candidate.js';
import type { Dataset } from '../../schemas/datasets.js';
import {
  PUBLICATION_SCHEMAS,
  type ContentItem,
} from '../../schemas/publication.js';
import { deriveId, getItemKey, isDerivedFacilityId } from './itemIdentity.js';
import { normalizeFields } from './normalizeFields.js';

/** Characters that PostgreSQL rejects, or that only a wrong decoding produces. */
const CORRUPT_TEXT_PATTERN = /[\p{Surrogate}\u0080-\u009F\uFFFD]/u;

interface ValidationContext {
  dataset: Dataset;
  source: string;
  utcOffsetMinutes: number;
  publicationTime: string;
  wardIds: string[];
  previousItemsByKey: Map<string, Fields>;
  sourcesByItemKey: Map<string, string>;
}

interface ValidationResult {
  /** The valid items. */
  items: ContentItem[];
  errors: ItemError[];
  invalidItemKeys: string[];
}

interface FieldIssue {
  path: PropertyKey[];
  message: string;
}

/** Adds the id and the timestamps that a file may omit. */
function completeFields(input: Fields, context: ValidationContext): Fields {
  const { dataset, publicationTime } = context;
  const schema = PUBLICATION_SCHEMAS[dataset];
  const fields = normalizeFields(dataset, input);
  if ('id' in schema.shape) {
    fields.id ||= deriveId(dataset, fields, context.utcOffsetMinutes);
  }
  const previousItem = context.previousItemsByKey.get(getItemKey(fields));
  if (dataset === 'notices') {
    fields.publishedAt ??= previousItem?.publishedAt ?? publicationTime;
  }
  if (dataset === 'systems' && fields.updatedAt === undefined) {
    const updatedAt = previousItem?.updatedAt;
    const item = schema.safeParse({ ...fields, updatedAt }).data;
    const isUnchanged = item && isDeepStrictEqual(item, previousItem);
    fields.updatedAt = isUnchanged ? updatedAt : publicationTime;
  }
  return fields;
}

function findCorruptText(value: unknown, path: string[] = []): FieldIssue[] {
  if (isFields(value)) {
    return Object.entries(value).flatMap(([field, child]) =>
      findCorruptText(child, [...path, field]),
    );
  }
  const isCorrupt =
    typeof value === 'string' &&
    (CONTROL_CHARACTER_PATTERN.test(value) || CORRUPT_TEXT_PATTERN.test(value));
  return isCorrupt
    ? [{ path, message: 'expected text without control or garbled characters' }]
    : [];
}

function findUnknownWards(fields: Fields, wardIds: string[]): FieldIssue[] {
  return ['ward', 'wards']
    .filter(field =>
      [fields[field]]
        .flat()
        .some(id => typeof id === 'string' && !wardIds.includes(id)),
    )
    .map(field => ({
      path: [field],
      message:
        wardIds.length > 0
          ? `unknown ward; expected one of ${wardIds.join(', ')}`
          : 'unknown ward; publish the wards dataset first',
    }));
}

function findKeyConflicts(
  fields: Fields,
  earlierCandidate: Candidate | undefined,
  { source, sourcesByItemKey }: ValidationContext,
): FieldIssue[] {
  const key = getItemKey(fields);
  const path = ['id' in fields ? 'id' : 'ageMonths'];
  if (earlierCandidate) {
    const message = `repeated id ${key}, first at ${earlierCandidate.label}; expected a unique id`;
    return [{ path, message }];
  }
  const ownerSource = sourcesByItemKey.get(key) ?? source;
  if (ownerSource !== source && !isDerivedFacilityId(key)) {
    const message = `id ${key} belongs to source "${ownerSource}"; expected an id that no other source uses, or none`;
    return [{ path, message }];
  }
  return [];
}

/** Keeps the first error of each location, which is the most specific. */
function listErrors(candidate: Candidate, issues: FieldIssue[]): ItemError[] {
  const errors = issues.map(({ path, message }) => ({
    location: candidate.locateField(path),
    message,
  }));
  const errorsByLocation = new Map<string, ItemError>();
  for (const error of [...candidate.errors, ...errors]) {
    if (!errorsByLocation.has(error.location)) {
      errorsByLocation.set(error.location, error);
    }
  }
  return [...errorsByLocation.values()];
}

export function validateCandidates(
  candidates: Candidate[],
  context: ValidationContext,
): ValidationResult {
  const schema = PUBLICATION_SCHEMAS[context.dataset];
  const result: ValidationResult = {
    items: [],
    errors: [],
    invalidItemKeys: [],
  };
  const candidatesByKey = new Map<string, Candidate>();

  for (const candidate of candidates) {
    const fields = completeFields(candidate.fields, context);
    const key = getItemKey(fields);
    const earlierCandidate = candidatesByKey.get(key);
    const { data: item, error } = schema.safeParse(fields, {
      error: ({ input }) =>
        input === undefined ? 'expected a value' : undefined,
    });
    const errors = listErrors(candidate, [
      ...(error?.issues ?? []),
      ...findCorruptText(fields),
      ...findUnknownWards(fields, context.wardIds),
      ...findKeyConflicts(fields, earlierCandidate, context),
    ]);
    candidatesByKey.set(key, earlierCandidate ?? candidate);
    errors.forEach(itemError => result.errors.push(itemError));
    if (item && errors.length === 0) {
      result.items.push(item);
    } else {
      result.invalidItemKeys.push(key);
    }
  }
  return result;
}
