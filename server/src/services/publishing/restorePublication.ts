import { UsageError } from '../../errors.js';
import { createJsonCandidate } from '../../importers/jsonImporter.js';
import { findPublicationSnapshot } from '../../repositories/publicationRepository.js';
import type { ContentStore } from './contentStore.js';
import { publishRequest, type PublicationResult } from './publishFile.js';

/** Publishes the items of `publicationId` again, as a new publication. */
export async function restorePublication(
  store: ContentStore,
  publicationId: number,
): Promise<PublicationResult> {
  const snapshot = await findPublicationSnapshot(store.pool, publicationId);
  if (!snapshot) {
    throw new UsageError(
      `no publication ${publicationId}; expected an id that "history" lists`,
    );
  }
  return publishRequest(store, {
    dataset: snapshot.dataset,
    source: snapshot.source,
    description: `rollback to ${publicationId}`,
    candidates: snapshot.items.map(createJsonCandidate),
    allowMassRemoval: true,
  });
}
