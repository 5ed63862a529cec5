import type { ChildSchedule } from '../../domain/dueNotices';
import { useStateSnapshot } from '../../hooks/useStateSnapshot';
import { selectChildSchedule } from '../../store/selectors/vaccineSelectors';

/** Returns a child's schedule as it was when the screen opened. */
export function useScheduleSnapshot(childId: string): ChildSchedule {
  const schedule = useStateSnapshot(state =>
    selectChildSchedule(state, childId),
  );
  if (!schedule) {
    throw new Error(`childId ${childId} matches no child profile`);
  }
  return schedule;
}
