import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from '../../src/adapters/appLifecycle';

test.each<[AppStateStatus[], number]>([
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['background', 'active', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('the states %j call the listener %d times', (states, expectedCount) => {
  const listener = jest.fn();
  appLifecycle.onForeground(listener);

  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  states.forEach(state => emitState?.(state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
