import { fireEvent, screen } from '@testing-library/react-native';

import { buildChild, buildNotice } from '../support/factories';
import { getNoticeAlertTitles } from '../support/notifications';
import { flushUpdates, renderApp, waitForRequests } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

test('acceptance 12: turning city notices off unsubscribes, and a topic push is not shown', async () => {
  const phone = await renderApp({
    records: { profile: [buildChild()] },
    settings: { ward: 'kita' },
  });
  async function pushNotice(title: string) {
    const notice = buildNotice({ title, wards: ['kita'] });
    phone.pushTopics.injectMessage({ topic: 'kita', notice });
    await waitForRequests();
  }
  expect(phone.pushTopics.topics).toEqual(new Set(['all', 'kita', '0']));
  await pushNotice('Pushed while on');

  await pressButton(/^Notifications/);
  await pressTab('Settings');
  fireEvent(
    screen.getByRole('switch', { name: 'City notices' }),
    'valueChange',
    false,
  );
  await flushUpdates();
  await pushNotice('Pushed while off');

  expect(phone.pushTopics.topics.size).toBe(0);
  expect(getNoticeAlertTitles(phone)).toEqual(['Pushed while on']);
});
