import { toCityTime } from '../domain/cityTime.js';
import { quoteValue, type Fields } from '../importers/candidate.js';
import type { PublicationSummary } from '../repositories/publicationRepository.js';
import { formatItemErrors } from '../services/publishing/applyPublication.js';
import { getItemKey } from '../services/publishing/itemIdentity.js';
import type { PublicationResult } from '../services/publishing/publishFile.js';

const HISTORY_HEADER = [
  'ID',
  'Time',
  'Dataset',
  'Source',
  'Items',
  'Changes',
  'User',
  'From',
];

function formatItems(marker: string, items: Fields[]): string[] {
  return items.map(item => {
    const name = item.title ?? item.name;
    return `${marker} ${getItemKey(item)}${name ? ` ${quoteValue(name)}` : ''}`;
  });
}

function describeOutcome({ plan, publicationId }: PublicationResult): string[] {
  if (plan.refusal) {
    return [];
  }
  if (publicationId !== undefined) {
    return [`Published as publication ${publicationId}.`];
  }
  return [plan.hasChanges ? 'Valid. Not published yet.' : 'No changes.'];
}

/** Omits a refused plan's errors, which `assertPublishable` reports. */
export function formatPublicationReport(result: PublicationResult): string {
  const { plan, notes = [] } = result;
  const { request, items, added, changed, removed } = plan;
  const skippedCount = request.candidates.length - items.length;
  const skippedLines =
    skippedCount > 0 && !plan.refusal
      ? [`Skipped as invalid: ${skippedCount}`, ...formatItemErrors(plan)]
      : [];
  const isPending = plan.hasChanges && result.publicationId === undefined;
  const counts = isPending
    ? `${added.length} to be added, ${changed.length} to be changed, ${removed.length} to be removed`
    : `${added.length} added, ${changed.length} changed, ${removed.length} removed`;
  return [
    ...notes,
    ...formatItems('+', added),
    ...formatItems('~', changed),
    ...formatItems('-', removed),
    ...skippedLines,
    `${request.dataset}, source "${request.source}": ${counts}, ${items.length} in total`,
    ...describeOutcome(result),
  ].join('\n');
}

function formatTable(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(widths[index] ?? 0, cell.length);
    });
  }
  return rows
    .map(row => row.map((cell, index) => cell.padEnd(widths[index] ?? 0)))
    .map(row => row.join('  ').trimEnd())
    .join('\n');
}

export function formatHistory(
  publications: PublicationSummary[],
  utcOffsetMinutes: number,
): string {
  if (publications.length === 0) {
    return 'No publications.';
  }
  const rows = publications.map(publication => {
    const { addedCount, changedCount, removedCount, publishedAt } = publication;
    const { date, time } = toCityTime(
      Date.parse(publishedAt),
      utcOffsetMinutes,
    );
    return [
      String(publication.id),
      `${date} ${time}`,
      publication.dataset,
      publication.source,
      String(publication.itemCount),
      `+${addedCount} ~${changedCount} -${removedCount}`,
      publication.publishedBy,
      publication.description,
    ];
  });
  return formatTable([HISTORY_HEADER, ...rows]);
}
