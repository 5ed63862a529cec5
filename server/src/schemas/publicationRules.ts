import type { z } from 'zod';

import type { FeedItem } from './datasets.js';

export const PERCENTILE_FIELDS = [
  'p3',
  'p10',
  'p25',
  'p50',
  'p75',
  'p90',
  'p97',
] as const;

interface ScheduleFields {
  schedule?: string;
  startTime?: string;
  endTime?: string;
  closedOn?: string;
}

function addIssue(
  context: z.RefinementCtx,
  path: PropertyKey[],
  message: string,
): void {
  context.addIssue({ code: 'custom', path, message });
}

export function checkEventPeriod(
  { start, end }: FeedItem<'events'>,
  context: z.RefinementCtx,
): void {
  if (Date.parse(end) < Date.parse(start)) {
    addIssue(context, ['end'], 'expected an end at or after the start');
  }
}

export function checkNoticePeriod(
  { publishedAt, expiresAt }: FeedItem<'notices'>,
  context: z.RefinementCtx,
): void {
  if (expiresAt && Date.parse(expiresAt) <= Date.parse(publishedAt)) {
    addIssue(context, ['expiresAt'], 'expected a time after publishedAt');
  }
}

export function checkTimeOrder(
  { startTime, endTime }: ScheduleFields,
  context: z.RefinementCtx,
): void {
  if (startTime && endTime && endTime <= startTime) {
    addIssue(
      context,
      ['endTime'],
      `expected a time after startTime ${startTime}`,
    );
  }
}

export function checkScheduleFields(
  salon: ScheduleFields,
  context: z.RefinementCtx,
): void {
  const fields = ['schedule', 'startTime', 'endTime'] as const;
  if (!salon.closedOn && fields.every(field => !salon[field])) {
    return;
  }
  for (const field of fields.filter(name => !salon[name])) {
    addIssue(
      context,
      [field],
      'expected schedule, startTime and endTime together',
    );
  }
}

export function checkDoses(
  { doses }: FeedItem<'vaccines'>,
  context: z.RefinementCtx,
): void {
  doses.forEach(({ index, minAgeDays, recAgeDays, maxAgeDays }, offset) => {
    if (index !== offset + 1) {
      const message = `expected ${offset + 1}: doses are numbered in order, from 1`;
      addIssue(context, ['doses', offset, 'index'], message);
    }
    if (recAgeDays < minAgeDays) {
      const message = `expected at least minAgeDays ${minAgeDays}`;
      addIssue(context, ['doses', offset, 'recAgeDays'], message);
    }
    if (maxAgeDays !== undefined && maxAgeDays < recAgeDays) {
      const message = `expected at least recAgeDays ${recAgeDays}`;
      addIssue(context, ['doses', offset, 'maxAgeDays'], message);
    }
  });
}

export function checkPercentileOrder(
  item: FeedItem<'growth-percentiles'>,
  context: z.RefinementCtx,
): void {
  PERCENTILE_FIELDS.forEach((field, index) => {
    const lowerField = PERCENTILE_FIELDS[index - 1];
    if (lowerField && item[field] < item[lowerField]) {
      addIssue(
        context,
        [field],
        `expected at least ${lowerField} ${item[lowerField]}`,
      );
    }
  });
}
