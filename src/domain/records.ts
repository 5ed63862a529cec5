import {
  RECORD_KINDS,
  type RecordCollections,
  type RecordKind,
  type TaggedRecord,
} from '../types/records';

export function createEmptyCollections(): RecordCollections {
  return {
    profile: [],
    diaryEntry: [],
    pregWeight: [],
    vaccinationRecord: [],
    vaccineExemption: [],
    checkupRecord: [],
    savedItem: [],
  };
}

function appendRecord<Kind extends RecordKind>(
  collections: RecordCollections,
  { kind, record }: TaggedRecord<Kind>,
): void {
  collections[kind].push(record);
}

export function groupRecords(
  records: readonly TaggedRecord[],
): RecordCollections {
  const collections = createEmptyCollections();
  records.forEach(record => appendRecord(collections, record));
  return collections;
}

export function flattenRecords(
  collections: Partial<RecordCollections>,
): TaggedRecord[] {
  return RECORD_KINDS.flatMap(kind =>
    (collections[kind] ?? []).map(record => ({ kind, record }) as TaggedRecord),
  );
}

export function getRecordKey({ kind, record }: TaggedRecord): string {
  return `${kind}:${record.id}`;
}

/** Returns the records of `collections` that saving `records` would replace. */
export function getReplacedRecords(
  collections: RecordCollections,
  records: readonly TaggedRecord[],
): TaggedRecord[] {
  const saved = groupRecords(records);
  return RECORD_KINDS.filter(kind => saved[kind].length > 0).flatMap(kind => {
    const savedIds = new Set(saved[kind].map(({ id }) => id));
    return collections[kind]
      .filter(({ id }) => savedIds.has(id))
      .map(record => ({ kind, record }) as TaggedRecord);
  });
}

/** Returns the id of the profile that the record belongs to, if any. */
export function getOwnerId({ record }: TaggedRecord): string | undefined {
  if ('childId' in record) {
    return record.childId;
  }
  return 'profileId' in record ? record.profileId : undefined;
}

export function getOwnedRecords(
  collections: RecordCollections,
  profileId: string,
): TaggedRecord[] {
  return flattenRecords(collections).filter(
    record => getOwnerId(record) === profileId,
  );
}

export function getPhotoFileNames({ kind, record }: TaggedRecord): string[] {
  if (kind === 'diaryEntry') {
    return record.photoUris;
  }
  return kind === 'profile' && record.photoUri ? [record.photoUri] : [];
}

export function replacePhotoFileNames(
  tagged: TaggedRecord,
  fileNames: string[],
): TaggedRecord {
  const { kind, record } = tagged;
  if (kind === 'diaryEntry') {
    return { kind, record: { ...record, photoUris: fileNames } };
  }
  return kind === 'profile'
    ? { kind, record: { ...record, photoUri: fileNames[0] } }
    : tagged;
}

export type ContentKind = Exclude<RecordKind, 'profile'> | 'photo';

export interface ContentCount {
  content: ContentKind;
  count: number;
}

/** Counts the photos and each kind of record but profiles, leaving out zero counts. */
export function countContents(
  records: readonly TaggedRecord[],
): ContentCount[] {
  const collections = groupRecords(records);
  const counts: ContentCount[] = [
    ...RECORD_KINDS.filter(kind => kind !== 'profile').map(kind => ({
      content: kind,
      count: collections[kind].length,
    })),
    { content: 'photo', count: records.flatMap(getPhotoFileNames).length },
  ];
  return counts.filter(({ count }) => count > 0);
}
