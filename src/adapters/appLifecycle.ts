import { AppState } from 'react-native';

import type { AppLifecycle } from '../ports/system';

export const appLifecycle: AppLifecycle = {
  onForeground(listener) {
    // iOS also becomes 'active' after a system prompt, without a background state.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        listener();
      }
    });
    return () => subscription.remove();
  },
};
