import { acquireRuntime, releaseRuntime } from '../../src/store/sharedRuntime';
import { waitForRequests, type TestPhone } from './renderApp';

const phones: TestPhone[] = [];

afterEach(() => Promise.all(phones.splice(0).map(releaseRuntime)));

/** Starts, or restarts, the app's store without its screens, and waits for its first sync. */
export async function launchRuntime(phone: TestPhone) {
  phones.push(phone);
  await releaseRuntime(phone);
  const runtime = acquireRuntime(phone);
  await waitForRequests();
  return runtime;
}
