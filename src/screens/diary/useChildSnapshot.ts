import { useStateSnapshot } from '../../hooks/useStateSnapshot';
import { selectChildren } from '../../store/selectors/profileSelectors';
import type { Child } from '../../types/records';

/** Returns the child that a route names, as it was when the screen opened. */
export function useChildSnapshot(childId: string): Child {
  const children = useStateSnapshot(selectChildren);
  const child = children.find(({ id }) => id === childId);
  if (!child) {
    throw new Error(`childId ${childId} does not identify a child profile`);
  }
  return child;
}
