import { findNewCancellations } from '../../domain/cancellations';
import type { Unsubscribe } from '../../types/common';
import { selectSavedSalons } from '../selectors/inboxSelectors';
import { sessionsCancelled } from '../slices/inboxSlice';
import { observeState, type ListenerContext } from './observeState';

/** Records each session that a sync newly shows as cancelled at a saved salon. */
export function startCancellationListener({
  store,
  dependencies,
}: ListenerContext): Unsubscribe {
  return observeState(store, selectSavedSalons, (salons, previousSalons) => {
    const cancellations = findNewCancellations(
      previousSalons,
      salons,
      dependencies.clock.getNow(),
    );
    if (cancellations.length > 0) {
      store.dispatch(sessionsCancelled(cancellations));
    }
  });
}
