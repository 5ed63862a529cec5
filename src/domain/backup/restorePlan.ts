import type { ChildProfile, TaggedRecord } from '../../types/records';
import { sortBy } from '../collections';
import { getAvailableAvatars } from '../profiles';
import {
  getOwnerId,
  getPhotoFileNames,
  getRecordKey,
  groupRecords,
} from '../records';

/** Why a record of a backup is not added; docs/formats.md describes each. */
export const SKIP_REASONS = [
  'identical',
  'edited',
  'alreadyRecorded',
  'secondPregnancy',
  'noProfile',
  'notBorn',
  'beforeBirth',
  'unreadableOnPhone',
] as const;

type SkipReason = (typeof SKIP_REASONS)[number];

export interface RecordPlan {
  /** Profiles come first, so that every prefix is a valid family. */
  addedRecords: TaggedRecord[];
  skipCounts: Partial<Record<SkipReason, number>>;
}

/** Returns a key that at most one record may have, whatever its id. */
function getUniqueKey(tagged: TaggedRecord): string {
  const { kind, record } = tagged;
  if (kind === 'profile' && record.kind === 'pregnancy') {
    return 'pregnancy';
  }
  if (kind === 'vaccinationRecord' && record.vaccineId !== undefined) {
    return [kind, record.childId, record.vaccineId, record.doseIndex].join();
  }
  if (kind === 'vaccineExemption') {
    return [kind, record.childId, record.vaccineId].join();
  }
  if (kind === 'checkupRecord') {
    return [kind, record.childId, record.checkupId].join();
  }
  return getRecordKey(tagged);
}

/** `owner` is the phone's version of the profile, which may differ from the backup's. */
function findOwnerConflict(
  { record }: TaggedRecord,
  owner: ChildProfile,
): SkipReason | undefined {
  if (!('childId' in record)) {
    return undefined;
  }
  if (owner.kind === 'pregnancy') {
    return 'notBorn';
  }
  return 'date' in record && record.date < owner.birthDate
    ? 'beforeBirth'
    : undefined;
}

/** Sorts the fields, whose order differs between a saved and a parsed record. */
function toCanonicalJson({ record }: TaggedRecord): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/** Replaces each avatar that a profile on the phone already has. */
function assignDistinctAvatars(
  records: readonly TaggedRecord[],
  phoneProfiles: readonly ChildProfile[],
): TaggedRecord[] {
  const siblings = [...phoneProfiles, ...groupRecords(records).profile];
  return records.map(tagged => {
    if (
      tagged.kind !== 'profile' ||
      !phoneProfiles.some(({ avatar }) => avatar === tagged.record.avatar)
    ) {
      return tagged;
    }
    const [avatar] = getAvailableAvatars(siblings);
    const record = { ...tagged.record, avatar };
    siblings.push(record);
    return { kind: 'profile', record };
  });
}

/** Selects the `backupRecords` that the phone lacks. In a conflict, the phone's record stays. */
export function planRecordRestore(
  backupRecords: readonly TaggedRecord[],
  phoneRecords: readonly TaggedRecord[],
  unreadableKeys: readonly string[],
): RecordPlan {
  const phoneProfiles = groupRecords(phoneRecords).profile;
  const recordByKey = new Map(
    phoneRecords.map(record => [getRecordKey(record), record]),
  );
  const uniqueKeys = new Set(phoneRecords.map(getUniqueKey));
  const addedProfileIds = new Set<string>();

  function findSkipReason(record: TaggedRecord): SkipReason | undefined {
    const existingRecord = recordByKey.get(getRecordKey(record));
    if (existingRecord) {
      return toCanonicalJson(existingRecord) === toCanonicalJson(record)
        ? 'identical'
        : 'edited';
    }
    if (unreadableKeys.includes(getRecordKey(record))) {
      return 'unreadableOnPhone';
    }
    if (uniqueKeys.has(getUniqueKey(record))) {
      return record.kind === 'profile' ? 'secondPregnancy' : 'alreadyRecorded';
    }
    const ownerId = getOwnerId(record);
    if (ownerId === undefined || addedProfileIds.has(ownerId)) {
      return undefined;
    }
    const owner = phoneProfiles.find(({ id }) => id === ownerId);
    return owner ? findOwnerConflict(record, owner) : 'noProfile';
  }

  const addedRecords: TaggedRecord[] = [];
  const skipCounts: RecordPlan['skipCounts'] = {};
  const orderedRecords = sortBy(backupRecords, ({ kind }) =>
    kind === 'profile' ? 0 : 1,
  );
  for (const record of orderedRecords) {
    const reason = findSkipReason(record);
    if (reason) {
      skipCounts[reason] = (skipCounts[reason] ?? 0) + 1;
      continue;
    }
    addedRecords.push(record);
    recordByKey.set(getRecordKey(record), record);
    uniqueKeys.add(getUniqueKey(record));
    if (record.kind === 'profile') {
      addedProfileIds.add(record.record.id);
    }
  }
  return {
    addedRecords: assignDistinctAvatars(addedRecords, phoneProfiles),
    skipCounts,
  };
}

/** Counts the skipped records whose content the phone does not have. */
export function countConflicts({ skipCounts }: RecordPlan): number {
  return SKIP_REASONS.filter(reason => reason !== 'identical').reduce(
    (sum, reason) => sum + (skipCounts[reason] ?? 0),
    0,
  );
}

/** Returns the photos that a phone's record names, the phone lacks and the backup holds. */
export function findRecoverablePhotos(
  backupRecords: readonly TaggedRecord[],
  phoneRecords: readonly TaggedRecord[],
  storedPhotos: readonly string[],
): string[] {
  const backupNames = new Set(backupRecords.flatMap(getPhotoFileNames));
  const storedNames = new Set(storedPhotos);
  return phoneRecords
    .flatMap(getPhotoFileNames)
    .filter(name => backupNames.has(name) && !storedNames.has(name));
}
