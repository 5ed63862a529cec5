import * as z from 'zod';

import type { ReminderGroup } from '../types/reminders';

const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['notice', 'event', 'salon']), itemId: z.string() }),
  z.object({ kind: z.enum(['vaccines', 'checkups']), childId: z.string() }),
  z.object({
    kind: z.literal('vaccine'),
    childId: z.string(),
    itemId: z.string(),
  }),
]);

/** What a tap on a notification or on an inbox item opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Returns undefined for unknown `data`, such as that of another app version. */
export function parseNotificationTarget(
  data: unknown,
): NotificationTarget | undefined {
  return notificationTargetSchema.safeParse(data).data;
}

export function getGroupTarget(group: ReminderGroup): NotificationTarget {
  const [{ childId, itemId }] = group;
  if (childId === undefined) {
    return { kind: 'event', itemId };
  }
  if (group.every(({ kind }) => kind === 'checkup')) {
    return { kind: 'checkups', childId };
  }
  return group.length === 1
    ? { kind: 'vaccine', childId, itemId }
    : { kind: 'vaccines', childId };
}
