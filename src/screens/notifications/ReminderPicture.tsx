import type { ReactElement } from 'react';

import { Illustration } from '../../components/Illustration';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { useAppSelector } from '../../store/hooks';
import { selectRecordById } from '../../store/selectors/recordSelectors';
import type { ReminderGroup } from '../../types/reminders';
import { CARD_PICTURE_SIZE } from './NotificationCard';

/** The child's avatar; a balloon for a saved event. */
export function ReminderPicture({
  group,
}: {
  group: ReminderGroup;
}): ReactElement {
  const child = useAppSelector(state =>
    selectRecordById(state, 'profile', group[0].childId),
  );
  return child ? (
    <ProfileAvatar profile={child} size={CARD_PICTURE_SIZE} />
  ) : (
    <Illustration name="balloon" size={CARD_PICTURE_SIZE} />
  );
}
