import type { Timestamp } from '../types/common';
import type { Salon, Session } from '../types/feed';
import { getSessionKey } from './salons';

export interface CancelledSession {
  id: string;
  salon: Salon;
  session: Session;
}

/** When a sync first showed the `CancelledSession` with this `id`. */
export interface SessionCancellation {
  id: string;
  detectedAt: Timestamp;
}

export function getCancelledSessions(
  salons: readonly Salon[],
): CancelledSession[] {
  return salons.flatMap(salon =>
    salon.sessions
      .filter(({ status }) => status === 'cancelled')
      .map(session => ({
        id: `cancellation/${salon.id}/${getSessionKey(session)}`,
        salon,
        session,
      })),
  );
}

/** A salon that `previousSalons` lacks has no earlier state, so none of its sessions is new. */
export function findNewCancellations(
  previousSalons: readonly Salon[],
  salons: readonly Salon[],
  now: Timestamp,
): SessionCancellation[] {
  const previousSalonIds = new Set(previousSalons.map(({ id }) => id));
  const knownIds = new Set(
    getCancelledSessions(previousSalons).map(({ id }) => id),
  );
  return getCancelledSessions(salons)
    .filter(
      ({ id, salon }) => previousSalonIds.has(salon.id) && !knownIds.has(id),
    )
    .map(({ id }) => ({ id, detectedAt: now }));
}
