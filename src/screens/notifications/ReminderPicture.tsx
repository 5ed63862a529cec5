import type { ReactElement } from 'react';

import { Illustration } from '../../components/Illustration';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { useAppSelector } from '../../store/hooks';
import { selectRecordById } from '../../store/selectors/recordSelectors';
import type { ReminderGroup } from '../../types/reminders';

interface ReminderPictureProps {
  group: ReminderGroup;
  size: number;
}

/** The child's avatar; a balloon for a saved event. */
export function ReminderPicture({
  group,
  size,
}: ReminderPictureProps): ReactElement {
  const child = useAppSelector(state =>
    selectRecordById(state, 'profile', group[0].childId),
  );
  return child ? (
    <ProfileAvatar profile={child} size={size} />
  ) : (
    <Illustration name="balloon" size={size} />
  );
}
