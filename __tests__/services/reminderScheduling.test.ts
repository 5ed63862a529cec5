import { runInThisContext } from 'node:vm';

import { addDays, DAY_MS, MINUTE_MS } from '../../src/domain/calendarDate';
import { selectUpcomingGroups } from '../../src/store/selectors/inboxSelectors';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import {
  deleteProfile,
  saveProfiles,
} from '../../src/store/thunks/profileThunks';
import { buildChild, NOW, TODAY } from '../support/factories';
import {
  findPendingNotification,
  getPendingNotifications,
} from '../support/notifications';
import {
  launchRuntime,
  createPhone,
  flushUpdates,
  waitForRequests,
} from '../support/renderApp';

const hana = buildChild({ birthDate: '2027-01-01' });
const threeChildren = [
  hana,
  buildChild({ name: 'Mei', birthDate: hana.birthDate }),
  buildChild({ name: 'Sota', birthDate: addDays(TODAY, -330) }),
];

async function launchFamily(profile = [hana]) {
  const phone = await createPhone({ records: { profile } });
  const runtime = await launchRuntime(phone);
  return { phone, runtime, dispatch: runtime.store.dispatch };
}

test('the doses of one child on one day are one notification', async () => {
  const { phone } = await launchFamily();
  expect(getPendingNotifications(phone)[0]).toMatchObject({
    title: 'Hana: vaccination in a week',
    body: 'From Thu 4 Mar: Rotavirus (RV1), dose\u00a01 · Hepatitis B, dose\u00a01 · Pneumococcal, dose\u00a01 · 5-in-1, dose\u00a01',
  });
});

describe('with three children', () => {
  test('the soonest 50 notifications are pending', async () => {
    const { phone, runtime } = await launchFamily(threeChildren);
    const groups = selectUpcomingGroups(runtime.store.getState());
    expect(groups.length).toBeGreaterThan(50);
    expect(getPendingNotifications(phone).map(({ fireAt }) => fireAt)).toEqual(
      groups.slice(0, 50).map(([{ fireAt }]) => fireAt),
    );
  });

  test('the queue is refilled after a notification has fired', async () => {
    const { phone } = await launchFamily(threeChildren);
    phone.clock.setNow(findPendingNotification(phone).fireAt);
    await flushUpdates();
    expect(phone.scheduler.shown).toHaveLength(1);
    expect(phone.scheduler.pending.size).toBe(50);
  });

  test('a rebuild with unchanged input schedules and cancels nothing', async () => {
    const { phone } = await launchFamily(threeChildren);
    const schedule = jest.spyOn(phone.scheduler, 'scheduleNotification');
    const cancel = jest.spyOn(phone.scheduler, 'cancelNotification');

    phone.clock.setNow(NOW + MINUTE_MS);
    phone.appLifecycle.enterForeground();
    await launchRuntime(phone);

    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  test('deleting a child cancels only that child’s notifications', async () => {
    const { phone, dispatch } = await launchFamily(threeChildren);
    await dispatch(deleteProfile(hana));
    await flushUpdates();
    const childIds = getPendingNotifications(phone).map(
      ({ data }) => data.childId,
    );
    expect(new Set(childIds)).toEqual(
      new Set(threeChildren.slice(1).map(({ id }) => id)),
    );
  });
});

describe('rescheduling', () => {
  test('a change of language replaces every notification', async () => {
    const { phone, dispatch } = await launchFamily();
    const expectedCount = phone.scheduler.pending.size;
    dispatch(settingsChanged({ language: 'ja' }));
    await flushUpdates();
    expect(getPendingNotifications(phone).map(({ title }) => title)).toEqual(
      Array(expectedCount).fill(expect.stringMatching(/^Hanaの/)),
    );
  });

  test('renaming a child replaces every notification', async () => {
    const { phone, dispatch } = await launchFamily();
    const expectedCount = phone.scheduler.pending.size;
    await dispatch(saveProfiles([{ ...hana, name: 'Hanako' }]));
    await flushUpdates();
    expect(getPendingNotifications(phone).map(({ title }) => title)).toEqual(
      Array(expectedCount).fill(expect.stringMatching(/^Hanako:/)),
    );
  });

  test('a clock set a year forward and back again loses no notification', async () => {
    const { phone } = await launchFamily();
    const expectedNotifications = getPendingNotifications(phone);
    phone.clock.setNow(NOW + 365 * DAY_MS);
    await flushUpdates();
    phone.clock.setNow(NOW);
    await flushUpdates();
    expect(getPendingNotifications(phone)).toEqual(expectedNotifications);
  });

  test('a queue that the system lost is restored on foreground', async () => {
    const { phone } = await launchFamily();
    const expectedNotifications = getPendingNotifications(phone);
    phone.scheduler.pending.clear();
    phone.appLifecycle.enterForeground();
    await flushUpdates();
    expect(getPendingNotifications(phone)).toEqual(expectedNotifications);
  });
});

describe('a change of time zone', () => {
  // Jest gives tests a copy of process.env; only the real one changes the zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalZone = environment.TZ;

  afterEach(() => {
    environment.TZ = originalZone;
  });

  test('moves a notification to reminderHour in the new zone', async () => {
    const { phone } = await launchFamily();
    environment.TZ = 'Europe/Paris';
    phone.appLifecycle.enterForeground();
    await flushUpdates();
    const fireTimes = getPendingNotifications(phone)
      .filter(({ body }) => body.includes('4-month checkup'))
      .map(({ fireAt }) => fireAt);
    expect(fireTimes).toEqual([Date.parse('2027-05-01T09:00:00+02:00')]);
  });
});

test('an inexact alarm that is late is not cancelled', async () => {
  const { phone } = await launchFamily();
  const { id, fireAt } = findPendingNotification(phone);
  jest.spyOn(phone.clock, 'getNow').mockReturnValue(fireAt + 5 * MINUTE_MS);
  phone.appLifecycle.enterForeground();
  await waitForRequests();
  expect(phone.scheduler.pending.has(id)).toBe(true);
});

test('one refused notification does not stop the others', async () => {
  const { phone } = await launchFamily(threeChildren);
  phone.scheduler.pending.clear();
  jest
    .spyOn(phone.scheduler, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('refused'));
  await launchRuntime(phone);
  expect(phone.scheduler.pending.size).toBe(49);
});

describe('stopRuntime', () => {
  test('waits for a rebuild in flight', async () => {
    const { phone, runtime, dispatch } = await launchFamily();
    dispatch(settingsChanged({ reminderHour: 18 }));
    await runtime.stopRuntime();
    await phone.scheduler.clearNotifications();
    await flushUpdates();
    expect(phone.scheduler.pending.size).toBe(0);
  });

  test('ends further rebuilds', async () => {
    const { phone, runtime, dispatch } = await launchFamily();
    await runtime.stopRuntime();
    await phone.scheduler.clearNotifications();
    dispatch(settingsChanged({ reminderHour: 18 }));
    phone.appLifecycle.enterForeground();
    await flushUpdates();
    expect(phone.scheduler.pending.size).toBe(0);
  });
});
