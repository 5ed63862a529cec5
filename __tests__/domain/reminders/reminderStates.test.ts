import { DAY_MS } from '../../../src/domain/calendarDate';
import type { Reminder } from '../../../src/types/reminders';
import {
  buildFamilyReminders,
  getLocalTimestamp,
} from '../../support/reminderFixtures';

describe('the state of a reminder on 1 May', () => {
  const fireAt = getLocalTimestamp('2027-05-01', 9);
  const noon = getLocalTimestamp('2027-05-01', 12);

  function rebuildAt(
    now: number,
    previousReminders: Reminder[],
    settings = { remindersOn: true, reminderHour: 9 },
  ) {
    return buildFamilyReminders(
      {},
      { now, previousReminders, settings },
    ).filter(({ itemId }) => itemId === 'checkup_4m');
  }

  const scheduled = rebuildAt(fireAt - DAY_MS, []);
  const delivered = rebuildAt(noon, scheduled);
  const eveningSettings = { remindersOn: true, reminderHour: 18 };
  const offSettings = { remindersOn: false, reminderHour: 9 };

  test('it fires at reminderHour', () => {
    expect(
      rebuildAt(fireAt - DAY_MS, scheduled, eveningSettings),
    ).toMatchObject([
      { state: 'scheduled', fireAt: getLocalTimestamp('2027-05-01', 18) },
    ]);
  });

  test('it is skipped when its time passed before it was scheduled', () => {
    expect(rebuildAt(fireAt, [])).toEqual([]);
  });

  test('it is delivered once its time has passed', () => {
    expect(delivered).toMatchObject([{ state: 'delivered', fireAt }]);
  });

  test.each(['delivered', 'dismissed'] as const)(
    '%s survives a rebuild',
    state => {
      const previous = delivered.map(reminder => ({ ...reminder, state }));
      expect(rebuildAt(noon + DAY_MS, previous)).toEqual(previous);
    },
  );

  test('a later reminderHour does not repeat it', () => {
    expect(rebuildAt(noon, delivered, eveningSettings)).toEqual(delivered);
  });

  test('an earlier reminderHour that has passed delivers it', () => {
    const evening = rebuildAt(noon, [], eveningSettings);
    expect(rebuildAt(noon, evening)).toEqual(delivered);
  });

  test('switching reminders off removes it while scheduled', () => {
    expect(rebuildAt(fireAt - 1, scheduled, offSettings)).toEqual([]);
  });

  test('switching reminders off keeps it once delivered', () => {
    expect(rebuildAt(noon, delivered, offSettings)).toEqual(delivered);
  });

  test('a clock set back by hours does not repeat it', () => {
    expect(rebuildAt(getLocalTimestamp('2027-05-01', 6), delivered)).toEqual(
      delivered,
    );
  });

  test('a clock set back by weeks schedules it again', () => {
    expect(rebuildAt(fireAt - 21 * DAY_MS, delivered)).toEqual(scheduled);
  });
});
