import { UsageError } from '../../errors.js';
import { replaceItems } from '../../repositories/contentRepository.js';
import type { Transaction } from '../../repositories/database.js';
import { insertPublication } from '../../repositories/publicationRepository.js';
import type { PublicationPlan } from './publicationPlan.js';

export function formatItemErrors({ errors }: PublicationPlan): string[] {
  return errors.map(({ location, message }) => `  ${location}: ${message}`);
}

/** Throws a UsageError with every item error if `plan` is refused. */
export function assertPublishable(plan: PublicationPlan): void {
  if (plan.refusal) {
    const summary = `${plan.request.dataset} not published: ${plan.refusal}`;
    throw new UsageError([summary, ...formatItemErrors(plan)].join('\n'));
  }
}

/** Returns the publication's id, or undefined if `plan` changes nothing. */
export async function applyPublication(
  transaction: Transaction,
  plan: PublicationPlan,
): Promise<number | undefined> {
  assertPublishable(plan);
  if (!plan.hasChanges) {
    return undefined;
  }
  const { dataset, source, description } = plan.request;
  await replaceItems(transaction, dataset, source, plan.items);
  return insertPublication(transaction, {
    dataset,
    source,
    description,
    items: plan.items,
    addedCount: plan.added.length,
    changedCount: plan.changed.length,
    removedCount: plan.removed.length,
  });
}
