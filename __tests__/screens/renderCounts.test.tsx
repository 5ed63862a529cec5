import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../src/App';
import {
  buildChild,
  buildDiaryEntry,
  buildEvent,
  buildSalon,
  buildSystem,
} from '../support/factories';
import {
  closeApp,
  renderApp,
  waitForRequests,
  type TestPhone,
} from '../support/renderApp';
import { pressTab } from '../support/userActions';

const ROW_TEXT = 'Row text';
const LARGE_ITEM_COUNT = 2000;
const MAX_ROW_COUNT = 30;

const CITY_LISTS = [
  ['Support', 'systems', () => buildSystem({ title: ROW_TEXT })],
  ['Events', 'events', () => buildEvent({ title: ROW_TEXT })],
  ['Salons', 'salons', () => buildSalon({ name: ROW_TEXT })],
] as const;

/** Holds each request before its timeout starts, and returns the function that sends them. */
function pauseRequests({ apiClient }: TestPhone): () => void {
  const { sendRequest } = apiClient;
  let resumeRequests;
  const resumption = new Promise(resolve => (resumeRequests = resolve));
  apiClient.sendRequest = request =>
    resumption.then(() => sendRequest(request));
  return resumeRequests;
}

describe.each(CITY_LISTS)('%s', (section, dataset, buildItem) => {
  test('mounts one screen of a long list', async () => {
    const items = Array.from({ length: LARGE_ITEM_COUNT }, buildItem);
    await renderApp({ feed: { [dataset]: items } });

    await pressTab('City');
    await pressTab(section);

    expect(screen.getAllByText(ROW_TEXT).length).toBeLessThan(MAX_ROW_COUNT);
  });

  test('is not re-rendered by a sync with no change', async () => {
    const phone = await renderApp({ feed: { [dataset]: [buildItem()] } });
    await closeApp();
    const resumeRequests = pauseRequests(phone);
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App dependencies={phone} />
      </Profiler>,
    );
    await pressTab('City');
    await pressTab(section);
    const commitCount = onRender.mock.calls.length;

    resumeRequests();
    await waitForRequests();

    expect(commitCount).toBeGreaterThan(0);
    expect(onRender).toHaveBeenCalledTimes(commitCount);
  });
});

test('Diary mounts one screen of a long timeline', async () => {
  const child = buildChild();
  const diaryEntry = Array.from({ length: LARGE_ITEM_COUNT }, () =>
    buildDiaryEntry(child.id, { text: ROW_TEXT }),
  );
  await renderApp({ records: { profile: [child], diaryEntry } });

  await pressTab('Diary');

  expect(screen.getAllByText(ROW_TEXT).length).toBeLessThan(MAX_ROW_COUNT);
});
