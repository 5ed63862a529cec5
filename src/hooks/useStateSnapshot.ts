import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../store/types';

/**
 * Selects once, at mount. An editor reads its record this way, so that the
 * screen does not change while it closes after a save or a deletion.
 */
export function useStateSnapshot<Selected>(
  selector: (state: RootState) => Selected,
): Selected {
  const store = useStore<RootState>();
  const [snapshot] = useState(() => selector(store.getState()));
  return snapshot;
}
