import { getSessionWindow, listSessions } from '../../domain/salonSessions.js';
import { toComparisonKey } from '../../domain/text.js';
import { UsageError } from '../../errors.js';
import {
  deleteCancellation,
  insertCancellation,
  type Cancellation,
} from '../../repositories/cancellationRepository.js';
import { listItems } from '../../repositories/contentRepository.js';
import { withContentTransaction } from '../../repositories/database.js';
import type { ContentItem } from '../../schemas/publication.js';
import type { ContentStore } from './contentStore.js';

type Salon = ContentItem<'salons'>;

/** An editor may know only the name, so the error lists the ids that match it. */
function getSalon(salons: Salon[], salonId: string): Salon {
  const salon = salons.find(({ id }) => id === salonId);
  if (salon) {
    return salon;
  }
  const suggestions = salons
    .filter(({ name }) =>
      toComparisonKey(name).includes(toComparisonKey(salonId)),
    )
    .map(({ id, name, ward }) => `\n  ${id}  ${name} (${ward})`);
  const hint =
    suggestions.length > 0
      ? `salons with that name:${suggestions.join('')}`
      : '"export salons" writes the ids';
  throw new UsageError(`no salon has the id "${salonId}"; ${hint}`);
}

/** Cancels every session of the salon on the date, and returns the salon. */
export function cancelSession(
  { pool }: ContentStore,
  { salonId, date }: Cancellation,
): Promise<Salon> {
  return withContentTransaction(pool, async transaction => {
    const salon = getSalon(await listItems(transaction, 'salons'), salonId);
    const sessions = listSessions(salon, getSessionWindow(date));
    const nextDate = sessions.find(session => session.date >= date)?.date;
    if (nextDate !== date) {
      const hint = nextDate ? `; the next one is on ${nextDate}` : '';
      throw new UsageError(
        `salon ${salonId} (${salon.name}) has no session on ${date}${hint}`,
      );
    }
    await insertCancellation(transaction, { salonId, date });
    return salon;
  });
}

export function undoCancellation(
  { pool }: ContentStore,
  { salonId, date }: Cancellation,
): Promise<void> {
  return withContentTransaction(pool, async transaction => {
    if (!(await deleteCancellation(transaction, { salonId, date }))) {
      throw new UsageError(
        `cancel-session did not cancel salon ${salonId} on ${date}`,
      );
    }
  });
}
