import type { Reminder, ReminderGroup } from '../../types/reminders';

export const GROUP_ID_PREFIX = 'reminders/';

export function getGroupId({ childId, itemId, fireAt }: Reminder): string {
  return `${GROUP_ID_PREFIX}${childId ?? itemId}/${fireAt}`;
}

/** Keeps the order of `reminders`. */
export function groupReminders(
  reminders: readonly Reminder[],
): ReminderGroup[] {
  const groupById = new Map<string, ReminderGroup>();
  for (const reminder of reminders) {
    const id = getGroupId(reminder);
    const group = groupById.get(id);
    groupById.set(id, group ? [...group, reminder] : [reminder]);
  }
  return [...groupById.values()];
}
