import { createBackupFile } from '../../src/services/backup/createBackupFile';
import { selectUnreadIds } from '../../src/store/selectors/inboxSelectors';
import { inboxItemsRead } from '../../src/store/slices/inboxSlice';
import { profileSelected } from '../../src/store/slices/usageSlice';
import { deleteProfile } from '../../src/store/thunks/profileThunks';
import { buildChild } from '../support/factories';
import { findPendingNotification } from '../support/notifications';
import { createPhone, flushUpdates, launchRuntime } from '../support/renderApp';

const hana = buildChild({ id: 'deleted-child', birthDate: '2027-01-01' });
const twin = buildChild({ name: 'Mei', birthDate: hana.birthDate });

/** Each twin has had one reminder. */
async function launchTwins() {
  const phone = await createPhone({ records: { profile: [hana, twin] } });
  const runtime = await launchRuntime(phone);
  phone.clock.setNow(findPendingNotification(phone).fireAt);
  await flushUpdates();
  return { phone, runtime, store: runtime.store };
}

test('only the deleted child’s shown reminder is removed', async () => {
  const { phone, store } = await launchTwins();
  await store.dispatch(deleteProfile(hana));
  await flushUpdates();
  expect(phone.scheduler.shown).toMatchObject([{ data: { childId: twin.id } }]);
});

test('no stored preference refers to the deleted child', async () => {
  const { phone, runtime, store } = await launchTwins();
  store.dispatch(profileSelected(hana.id));
  store.dispatch(inboxItemsRead(selectUnreadIds(store.getState())));
  await store.dispatch(deleteProfile(hana));
  await runtime.stopRuntime();
  const storedTexts = [...phone.databases.preferences.values.values()];
  expect(storedTexts.join()).not.toContain(hana.id);
});

test('the app’s copy of the last export is removed', async () => {
  const { phone, store } = await launchTwins();
  const { path } = await createBackupFile(phone, store.getState().settings);
  await store.dispatch(deleteProfile(hana));
  expect(phone.fileSystem.files.has(path)).toBe(false);
});

test('without a feed cache, only the deleted child’s reminders end', async () => {
  const { phone, runtime } = await launchTwins();
  await runtime.stopRuntime();
  await phone.databases.cache.clear();
  phone.networkMonitor.setOnline(false);
  const { store } = await launchRuntime(phone);
  await store.dispatch(deleteProfile(hana));
  await flushUpdates();
  const childIds = [...phone.scheduler.pending.values()].map(
    ({ data }) => data.childId,
  );
  expect(new Set(childIds)).toEqual(new Set([twin.id]));
});
