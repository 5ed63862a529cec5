import { act, render, screen, waitFor } from '@testing-library/react-native';

import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../dev/fakes/createFakeDependencies';
import {
  startFeedServer,
  type FeedServer,
} from '../../dev/feedServer/startFeedServer';
import {
  seedPhone,
  type PhoneContents,
} from '../../dev/sampleContent/families/seedPhone';
import { REFERENCE_CONTENT } from '../../dev/sampleContent/referenceContent';
import { App } from '../../src/App';
import { serializeState } from '../../src/store/persistence';
import {
  getSharedRuntime,
  stopSharedRuntime,
} from '../../src/store/sharedRuntime';
import { DATASETS, type Feed } from '../../src/types/feed';
import { NOW } from './factories';

export type TestPhone = FakeDependencies & { feedServer: FeedServer };

export interface PhoneOptions extends PhoneContents {
  /** Served in addition to, or in place of, the reference content. */
  feed?: Partial<Feed>;
  now?: number;
  isFirstLaunch?: boolean;
}

const feedServers: FeedServer[] = [];
const runningPhones: TestPhone[] = [];
const pendingRequests = new Set<Promise<unknown>>();

// These tests use real timers and real HTTP, so updates also arrive outside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

function stopRuntimes() {
  return Promise.all(
    runningPhones.splice(0).map(phone => stopSharedRuntime(phone)),
  );
}

afterEach(async () => {
  await stopRuntimes();
  await Promise.all(feedServers.splice(0).map(server => server.stopServer()));
  await Promise.allSettled(pendingRequests);
});

function trackRequests({ apiClient }: FakeDependencies) {
  const { sendRequest } = apiClient;
  apiClient.sendRequest = request => {
    const response = sendRequest(request);
    pendingRequests.add(response);
    return response.finally(() => pendingRequests.delete(response));
  };
}

/** Creates the stand-ins and a feed server, so that a test can set faults before `launchApp`. */
export async function createPhone({
  feed,
  now = NOW,
  isFirstLaunch = false,
  ...contents
}: PhoneOptions = {}): Promise<TestPhone> {
  const feedServer = await startFeedServer({ ...REFERENCE_CONTENT, ...feed });
  feedServers.push(feedServer);
  const dependencies = createFakeDependencies({
    serverUrl: feedServer.url,
    now,
  });
  trackRequests(dependencies);
  await seedPhone(dependencies, contents);
  if (!isFirstLaunch) {
    await dependencies.databases.preferences.setItem(
      'usage',
      serializeState({ isFirstLaunch }),
    );
    dependencies.permissions.requested.add('notifications');
  }
  return { ...dependencies, feedServer };
}

/** Lets resolved promises and due timers run, and renders the result. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

/** Waits until every HTTP request has finished and its result is rendered. */
export async function waitForRequests() {
  await flushUpdates();
  await waitFor(() => expect(pendingRequests.size).toBe(0), { interval: 5 });
  await flushUpdates();
}

/** Renders the app without waiting for storage or the network. */
export async function mountApp(phone: TestPhone) {
  runningPhones.push(phone);
  render(<App dependencies={phone} />);
  await flushUpdates();
}

/** Renders the app and waits for its first sync. */
export async function launchApp(phone: TestPhone) {
  await mountApp(phone);
  await waitForRequests();
}

/** Ends the app as the end of its process would. */
export async function closeApp() {
  screen.unmount();
  await stopRuntimes();
  await flushUpdates();
}

/** Starts the app again from what `phone` has stored. */
export async function relaunchApp(phone: TestPhone) {
  await closeApp();
  await launchApp(phone);
}

export async function renderApp(options?: PhoneOptions): Promise<TestPhone> {
  const phone = await createPhone(options);
  await launchApp(phone);
  return phone;
}

/** Starts, or restarts, the app's store without its screens, and waits for its first sync. */
export async function launchRuntime(phone: TestPhone) {
  runningPhones.push(phone);
  await stopSharedRuntime(phone);
  const runtime = await getSharedRuntime(phone);
  await runtime.syncDatasets(DATASETS);
  await waitForRequests();
  return runtime;
}
