import type { CalendarDate, Language } from '../../types/common';
import type { Feed } from '../../types/feed';
import type { Child, RecordCollections } from '../../types/records';
import type { ReminderPlan } from '../../types/reminders';
import { addDays, toCalendarDate } from '../calendarDate';
import { buildCheckupSchedule } from '../checkups';
import { toCityTime } from '../cityTime';
import { localizeItem } from '../localization';
import { buildVaccineSchedule } from '../vaccines/schedule';
import { isInSeason } from '../vaccines/season';

const VACCINE_LEAD_DAYS = 7;
const EVENT_LEAD_DAYS = 1;

export interface PlanInput {
  records: RecordCollections;
  feed: Pick<Feed, 'vaccines' | 'checkups' | 'events'>;
  language: Language;
  cityUtcOffsetMinutes: number;
}

function planVaccineReminders(
  child: Child,
  { records, feed, language }: PlanInput,
  today: CalendarDate,
): ReminderPlan[] {
  return buildVaccineSchedule({
    child,
    vaccines: feed.vaccines,
    records: records.vaccinationRecord,
    exemptions: records.vaccineExemption,
    today,
  })
    .flatMap(({ doses }) => doses)
    .filter(({ isRemindable }) => isRemindable)
    .flatMap(({ vaccine, dose, targetDate }) =>
      [addDays(targetDate, -VACCINE_LEAD_DAYS), targetDate]
        .filter(fireDate => isInSeason(vaccine, fireDate))
        .map(fireDate => ({
          kind: 'vaccine',
          childId: child.id,
          itemId: vaccine.id,
          title: localizeItem(vaccine, language).name,
          doseIndex: vaccine.doses.length > 1 ? dose.index : undefined,
          targetDate,
          fireDate,
        })),
    );
}

function planCheckupReminders(
  child: Child,
  { records, feed, language }: PlanInput,
): ReminderPlan[] {
  return buildCheckupSchedule(child, feed.checkups, records.checkupRecord)
    .filter(({ record }) => !record)
    .map(({ checkup, targetDate }) => ({
      kind: 'checkup',
      childId: child.id,
      itemId: checkup.id,
      title: localizeItem(checkup, language).name,
      targetDate,
      fireDate: targetDate,
    }));
}

function planEventReminders({
  records,
  feed,
  language,
  cityUtcOffsetMinutes,
}: PlanInput): ReminderPlan[] {
  const savedIds = new Set(
    records.savedItem
      .filter(({ dataset }) => dataset === 'events')
      .map(({ itemId }) => itemId),
  );
  return feed.events
    .filter(event => savedIds.has(event.id))
    .map(event => {
      const start = Date.parse(event.start);
      const { date, time } = toCityTime(start, cityUtcOffsetMinutes);
      return {
        kind: 'event',
        itemId: event.id,
        title: localizeItem(event, language).title,
        targetDate: date,
        targetTime: event.isAllDay ? undefined : time,
        // The phone's date, so that the reminder precedes the start in any time zone.
        fireDate: addDays(toCalendarDate(start), -EVENT_LEAD_DAYS),
      };
    });
}

/** Returns a plan for each reminder of the family, past ones included. */
export function planReminders(
  input: PlanInput,
  today: CalendarDate,
): ReminderPlan[] {
  return input.records.profile
    .filter(profile => profile.kind === 'child')
    .flatMap(child => [
      ...planVaccineReminders(child, input, today),
      ...planCheckupReminders(child, input),
    ])
    .concat(planEventReminders(input));
}
