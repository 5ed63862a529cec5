import { getAge } from '../domain/age';
import { getGestation } from '../domain/gestation';
import { useFormatters } from '../i18n/LocaleProvider';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/slices/clockSlice';
import type { ChildProfile } from '../types/records';

/** Returns a child's age today, or the week of a pregnancy, as text. */
export function useProfileStage(profile: ChildProfile): string {
  const today = useAppSelector(selectToday);
  const { formatAge, formatGestation } = useFormatters();
  return profile.kind === 'child'
    ? formatAge(getAge(profile.birthDate, today))
    : formatGestation(getGestation(profile.dueDate, today));
}
