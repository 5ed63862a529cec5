import { addDays, addMonths, DAY_MS } from '../../src/domain/calendarDate';
import { unsubscribeAllTopics } from '../../src/services/topicSubscriptions';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import type { Settings } from '../../src/types/settings';
import {
  buildChild,
  buildNotice,
  buildPregnancy,
  NOW,
  TODAY,
} from '../support/factories';
import { getNoticeAlertTitles } from '../support/notifications';
import {
  launchRuntime,
  createPhone,
  flushUpdates,
  waitForRequests,
} from '../support/renderApp';

const BABY_IN_CHUO = {
  records: { profile: [buildChild()] },
  settings: { ward: 'chuo' },
};

test('the topics are all, and each ward and age band of the family', async () => {
  const phone = await createPhone({
    ...BABY_IN_CHUO,
    records: { profile: [buildChild({ ward: 'kita' }), buildPregnancy()] },
  });
  await launchRuntime(phone);
  expect(phone.pushTopics.topics).toEqual(
    new Set(['all', 'chuo', 'kita', 'pregnancy', '0']),
  );
});

test('nothing is subscribed during First launch', async () => {
  const phone = await createPhone({
    isFirstLaunch: true,
    settings: { ward: 'chuo' },
  });
  await launchRuntime(phone);
  expect(phone.pushTopics.topics.size).toBe(0);
});

test.each<[string, Partial<Settings>, string[]]>([
  ['changing the ward', { ward: 'kita' }, ['all', 'kita', '0']],
  ['removing the ward', { ward: undefined }, ['all', '0']],
  ['switching the ward topic off', { wardTopicOn: false }, ['all', '0']],
])('%s updates the topics', async (_name, settings, expectedTopics) => {
  const phone = await createPhone(BABY_IN_CHUO);
  const { store } = await launchRuntime(phone);
  store.dispatch(settingsChanged(settings));
  await flushUpdates();
  expect(phone.pushTopics.topics).toEqual(new Set(expectedTopics));
});

test('the age band topic changes on the first birthday', async () => {
  const birthDate = addMonths(addDays(TODAY, 1), -12);
  const phone = await createPhone({
    records: { profile: [buildChild({ birthDate })] },
  });
  await launchRuntime(phone);
  phone.clock.setNow(NOW + DAY_MS);
  await flushUpdates();
  expect(phone.pushTopics.topics).toEqual(new Set(['all', '1-2']));
});

test('a failed subscribe is retried at the next launch', async () => {
  const phone = await createPhone(BABY_IN_CHUO);
  jest
    .spyOn(phone.pushTopics, 'subscribe')
    .mockRejectedValueOnce(new Error('refused'));
  await launchRuntime(phone);
  expect(phone.pushTopics.topics).toEqual(new Set(['chuo', '0']));

  await launchRuntime(phone);
  expect(phone.pushTopics.topics).toEqual(new Set(['all', 'chuo', '0']));
});

test('a failed unsubscribe is retried at the next launch', async () => {
  const phone = await createPhone(BABY_IN_CHUO);
  const { store } = await launchRuntime(phone);
  jest
    .spyOn(phone.pushTopics, 'unsubscribe')
    .mockRejectedValueOnce(new Error('refused'));
  store.dispatch(settingsChanged({ ward: undefined }));
  await flushUpdates();
  expect(phone.pushTopics.topics).toContain('chuo');

  await launchRuntime(phone);
  expect(phone.pushTopics.topics).not.toContain('chuo');
});

test('unsubscribeAllTopics also ends a subscription that was in flight at the stop', async () => {
  const phone = await createPhone(BABY_IN_CHUO);
  const runtime = await launchRuntime(phone);
  runtime.store.dispatch(settingsChanged({ ward: 'kita' }));
  await runtime.stopRuntime();
  await unsubscribeAllTopics(phone);
  await flushUpdates();
  expect(phone.pushTopics.topics.size).toBe(0);
});

test('a notice that arrives on two topics alerts once', async () => {
  const phone = await createPhone(BABY_IN_CHUO);
  await launchRuntime(phone);
  const notice = buildNotice({ wards: ['chuo'], targetAgeBands: ['0'] });
  phone.pushTopics.injectMessage({ topic: 'chuo', notice });
  phone.pushTopics.injectMessage({ topic: '0', notice });
  await waitForRequests();
  expect(getNoticeAlertTitles(phone)).toEqual([notice.title]);
});
