import { DAY_MS, MINUTE_MS } from '../../src/domain/calendarDate';
import { deleteAllData } from '../../src/services/deleteAllData';
import { selectNotices } from '../../src/store/selectors/feedSelectors';
import {
  getSharedRuntime,
  runBackgroundTask,
  stopSharedRuntime,
} from '../../src/store/sharedRuntime';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { syncFeed } from '../../src/store/thunks/syncThunks';
import type { Notice } from '../../src/types/feed';
import type { Settings } from '../../src/types/settings';
import { buildChild, buildNotice, NOW } from '../support/factories';
import {
  enablePolling,
  getNoticeAlertTitles,
  publishNotice,
} from '../support/notifications';
import {
  launchRuntime,
  createPhone,
  waitForRequests,
  type TestPhone,
} from '../support/renderApp';

/** A baby in Chuo, whose feed holds one notice at the first sync. */
async function launchPollingPhone(settings: Partial<Settings> = {}) {
  const phone = await createPhone({
    records: { profile: [buildChild()] },
    settings: { ward: 'chuo', ...settings },
    feed: { notices: [buildNotice({ title: 'Old' })] },
  });
  enablePolling(phone);
  const runtime = await launchRuntime(phone);
  phone.feedServer.requests.length = 0;
  return { phone, runtime, store: runtime.store };
}

async function pollOnForeground(phone: TestPhone) {
  phone.appLifecycle.enterForeground();
  await waitForRequests();
}

async function setClock(phone: TestPhone, now: number) {
  phone.clock.setNow(now);
  await waitForRequests();
}

describe('requests', () => {
  test('a poll is a conditional request that names no topic', async () => {
    const { phone } = await launchPollingPhone();
    await pollOnForeground(phone);
    expect(phone.feedServer.requests).toMatchObject([
      {
        url: '/feed/notices',
        headers: { 'if-none-match': expect.any(String) },
        body: '',
      },
    ]);
    expect(JSON.stringify(phone.feedServer.requests)).not.toContain('chuo');
  });

  test('the open app polls every 5 minutes', async () => {
    const { phone } = await launchPollingPhone();
    const requestCounts = [];
    for (const minuteCount of [4, 5, 9, 10]) {
      await setClock(phone, NOW + minuteCount * MINUTE_MS);
      requestCounts.push(phone.feedServer.requests.length);
    }
    expect(requestCounts).toEqual([0, 1, 1, 2]);
  });

  test('a refresh during a poll waits for the poll’s response', async () => {
    const { phone, store } = await launchPollingPhone();
    publishNotice(phone, { title: 'New' });
    phone.appLifecycle.enterForeground();
    await store.dispatch(syncFeed(['notices']));
    expect(selectNotices(store.getState())).toHaveLength(2);
    expect(phone.feedServer.requests).toHaveLength(1);
  });

  test('nothing is polled while city notices are off', async () => {
    const { phone } = await launchPollingPhone({ cityNoticesOn: false });
    await pollOnForeground(phone);
    await setClock(phone, NOW + 5 * MINUTE_MS);
    await runBackgroundTask(phone);
    expect(phone.feedServer.requests).toEqual([]);
  });
});

describe('alerts', () => {
  test('a first install raises no alert for existing notices', async () => {
    const { phone } = await launchPollingPhone();
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual([]);
  });

  test('each notice alerts once, across polls and launches', async () => {
    const { phone } = await launchPollingPhone();
    publishNotice(phone, { title: 'First' });
    await pollOnForeground(phone);
    publishNotice(phone, { title: 'Second' });
    await launchRuntime(phone);
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['First', 'Second']);
  });

  test('a notice that is withdrawn and published again does not alert', async () => {
    const { phone } = await launchPollingPhone();
    const { feed } = phone.feedServer;
    const { notices } = feed;
    feed.notices = [];
    await pollOnForeground(phone);
    feed.notices = notices;
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual([]);
  });

  test.each<[Partial<Notice>, Partial<Settings>, number]>([
    [{ wards: ['chuo'], targetAgeBands: ['0'] }, {}, 1],
    [{ wards: ['chuo'], targetAgeBands: ['3-5'] }, {}, 0],
    [{ wards: ['kita'], targetAgeBands: ['0'] }, {}, 0],
    [{ wards: ['chuo'], targetAgeBands: ['0'] }, { wardTopicOn: false }, 0],
  ])(
    'a notice for %j with settings %j raises %d alerts',
    async (targets, settings, expectedCount) => {
      const { phone } = await launchPollingPhone(settings);
      publishNotice(phone, targets);
      await pollOnForeground(phone);
      expect(getNoticeAlertTitles(phone)).toHaveLength(expectedCount);
    },
  );

  test('after switching back on, only later notices alert', async () => {
    const { phone, store } = await launchPollingPhone({ cityNoticesOn: false });
    publishNotice(phone, { title: 'While off' });
    store.dispatch(settingsChanged({ cityNoticesOn: true }));
    await waitForRequests();
    publishNotice(phone, { title: 'While on' });
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['While on']);
  });

  test('moving to a ward raises no alert for its existing notices', async () => {
    const { phone, store } = await launchPollingPhone();
    publishNotice(phone, { wards: ['kita'] });
    await pollOnForeground(phone);
    store.dispatch(settingsChanged({ ward: 'kita' }));
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual([]);
  });

  test('a notice that a failed poll missed alerts at the next one', async () => {
    const { phone } = await launchPollingPhone();
    publishNotice(phone, { title: 'New' });
    phone.feedServer.faults = { notices: 'serverError' };
    await pollOnForeground(phone);
    phone.feedServer.faults = {};
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['New']);
  });

  test.each([-400, 400])(
    'with the clock moved by %d days, only the new notice alerts',
    async dayCount => {
      const { phone } = await launchPollingPhone();
      publishNotice(phone, { title: 'New' });
      await setClock(phone, NOW + dayCount * DAY_MS);
      expect(getNoticeAlertTitles(phone)).toEqual(['New']);
    },
  );

  test('an alert is in the app’s language', async () => {
    const { phone } = await launchPollingPhone({ language: 'en' });
    publishNotice(phone, {
      title: '健診',
      translations: { en: { title: 'Checkups' } },
    });
    await pollOnForeground(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['Checkups']);
  });
});

describe('the background task', () => {
  async function createTerminatedPhone() {
    const { phone } = await launchPollingPhone();
    await stopSharedRuntime(phone);
    enablePolling(phone);
    publishNotice(phone, { title: 'New' });
    return phone;
  }

  test('a headless launch alerts, and the next launch does not repeat it', async () => {
    const phone = await createTerminatedPhone();
    await runBackgroundTask(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['New']);

    await launchRuntime(phone);
    expect(getNoticeAlertTitles(phone)).toEqual(['New']);
  });

  test('a headless launch requests only the notices', async () => {
    const phone = await createTerminatedPhone();
    await runBackgroundTask(phone);
    expect(phone.feedServer.requests).toMatchObject([{ url: '/feed/notices' }]);
  });

  test('a headless launch caches the notice for offline reading', async () => {
    const phone = await createTerminatedPhone();
    await runBackgroundTask(phone);
    phone.networkMonitor.setOnline(false);
    const { store } = await launchRuntime(phone);
    expect(selectNotices(store.getState())).toHaveLength(2);
  });

  test('a headless launch that cannot read the records cancels no reminder', async () => {
    const phone = await createTerminatedPhone();
    const expectedIds = await phone.scheduler.getPendingIds();
    jest
      .spyOn(phone.databases.records, 'getAllKeys')
      .mockRejectedValue(new Error('locked'));
    await runBackgroundTask(phone);
    expect(await phone.scheduler.getPendingIds()).toEqual(expectedIds);
  });

  test('it updates the running store instead of starting another', async () => {
    const { phone, store } = await launchPollingPhone();
    publishNotice(phone, { title: 'New' });
    await runBackgroundTask(phone);
    expect(selectNotices(store.getState())).toHaveLength(2);
  });

  test('a launch during the task keeps the task’s store running', async () => {
    const phone = await createTerminatedPhone();
    const readKeys = jest.spyOn(phone.databases.records, 'getAllKeys');
    const task = runBackgroundTask(phone);
    await getSharedRuntime(phone);
    await task;
    await waitForRequests();
    publishNotice(phone, { title: 'Later' });
    await pollOnForeground(phone);
    expect(readKeys).toHaveBeenCalledTimes(1);
    expect(getNoticeAlertTitles(phone)).toEqual(['New', 'Later']);
  });

  test('a headless launch that cannot read the cache cancels no reminder', async () => {
    const phone = await createTerminatedPhone();
    const expectedIds = await phone.scheduler.getPendingIds();
    jest
      .spyOn(phone.databases.cache, 'getItem')
      .mockRejectedValue(new Error('locked'));
    await runBackgroundTask(phone);
    expect(await phone.scheduler.getPendingIds()).toEqual(expectedIds);
  });

  test('storage that was locked during the task is read again at launch', async () => {
    const phone = await createTerminatedPhone();
    jest
      .spyOn(phone.databases.records, 'getAllKeys')
      .mockRejectedValueOnce(new Error('locked'));
    await runBackgroundTask(phone);
    const { store } = await getSharedRuntime(phone);
    await waitForRequests();
    expect(store.getState().records.profile).toHaveLength(1);
  });

  test('it waits for a deletion of all data, and so polls nothing', async () => {
    const { phone } = await launchPollingPhone();
    await Promise.all([
      stopSharedRuntime(phone, () => deleteAllData(phone)),
      runBackgroundTask(phone),
    ]);
    expect(phone.feedServer.requests).toEqual([]);
  });
});
