import { shallowEqual } from 'react-redux';

import type { AppDependencies } from '../../ports/dependencies';
import type { TaskQueue } from '../../services/taskQueue';
import type { Unsubscribe } from '../../types/common';
import type { AppStore, RootState } from '../types';

export interface ListenerContext {
  store: AppStore;
  dependencies: AppDependencies;
  /** The runtime waits for this queue before it stops. */
  queue: TaskQueue;
}

/** Calls `listener` each time the selected value changes, by shallow comparison. */
export function observeState<Selected>(
  store: AppStore,
  selector: (state: RootState) => Selected,
  listener: (value: Selected, previousValue: Selected) => void,
): Unsubscribe {
  let currentValue = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selector(store.getState());
    if (!shallowEqual(currentValue, previousValue)) {
      listener(currentValue, previousValue);
    }
  });
}
