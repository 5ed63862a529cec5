import path from 'node:path';

import { importFile, type ImportOptions } from '../../importers/importFile.js';
import { withContentTransaction } from '../../repositories/database.js';
import type { Dataset } from '../../schemas/datasets.js';
import { applyPublication } from './applyPublication.js';
import { loadCellContext, type ContentStore } from './contentStore.js';
import {
  DEFAULT_SOURCE,
  planPublication,
  type PublicationPlan,
  type PublicationRequest,
} from './publicationPlan.js';

export interface PublishOptions extends ImportOptions {
  source?: string;
  skipInvalidRows?: boolean;
  allowMassRemoval?: boolean;
  /** Plans the publication without applying it. */
  isDryRun?: boolean;
}

export interface PublicationResult {
  plan: PublicationPlan;
  /** Absent after a dry run, a refusal, or a plan that changes nothing. */
  publicationId?: number;
  notes?: string[];
}

/** Plans and applies `request` in one transaction. A refusal is a return value. */
export function publishRequest(
  { pool, utcOffsetMinutes }: ContentStore,
  request: Omit<PublicationRequest, 'utcOffsetMinutes'>,
  isDryRun = false,
): Promise<PublicationResult> {
  return withContentTransaction(pool, async transaction => {
    const plan = await planPublication(transaction, {
      ...request,
      utcOffsetMinutes,
    });
    if (isDryRun || plan.refusal) {
      return { plan };
    }
    return { plan, publicationId: await applyPublication(transaction, plan) };
  });
}

export async function publishFile(
  store: ContentStore,
  dataset: Dataset,
  filePath: string,
  options: PublishOptions,
): Promise<PublicationResult> {
  const context = await loadCellContext(store);
  const { candidates, notes } = await importFile(
    dataset,
    filePath,
    options,
    context,
  );
  const request = {
    dataset,
    candidates,
    source: options.source ?? DEFAULT_SOURCE,
    description: path.basename(filePath),
    skipInvalidRows: options.skipInvalidRows,
    allowMassRemoval: options.allowMassRemoval,
  };
  return { ...(await publishRequest(store, request, options.isDryRun)), notes };
}
