import BackgroundFetch from 'react-native-background-fetch';

import { createFakeLogger } from '../../dev/fakes/fakeSystem';
import { registerBackgroundTask } from '../../src/adapters/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const { configure, finish, registerHeadlessTask } =
  jest.mocked(BackgroundFetch);

function registerTask(task = jest.fn().mockResolvedValue(undefined)) {
  const logger = createFakeLogger();
  registerBackgroundTask(task, logger);
  const [options, onEvent, onTimeout] = configure.mock.lastCall ?? [];
  const [onHeadlessEvent] = registerHeadlessTask.mock.lastCall ?? [];
  return { logger, onEvent, onHeadlessEvent, onTimeout, options, task };
}

beforeEach(() => jest.clearAllMocks());

test('the task continues after termination and after a reboot', () => {
  expect(registerTask().options).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('an event is finished only after the task', async () => {
  const completion = registerTask().onEvent?.('fetch');
  expect(finish).not.toHaveBeenCalled();
  await completion;
  expect(finish).toHaveBeenCalledWith('fetch');
});

test('a failed task is still finished', async () => {
  const { onEvent } = registerTask(jest.fn().mockRejectedValue(new Error()));
  await onEvent?.('fetch');
  expect(finish).toHaveBeenCalledWith('fetch');
});

test('a timeout is finished at once', () => {
  registerTask().onTimeout?.('fetch');
  expect(finish).toHaveBeenCalledWith('fetch');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %d times',
  async (timeout, expectedCount) => {
    const { onHeadlessEvent, task } = registerTask();
    await onHeadlessEvent?.({ taskId: 'fetch', timeout });
    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(finish).toHaveBeenCalledWith('fetch');
  },
);

test('background refresh that the user switched off is logged', async () => {
  configure.mockRejectedValueOnce(new Error('denied'));
  const { logger } = registerTask();
  await Promise.resolve();
  expect(logger.messages).toEqual(['background fetch is unavailable']);
});
