import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { getAge } from '../../domain/age';
import { countDaysBetween } from '../../domain/calendarDate';
import { useProfileStage } from '../../hooks/useProfileStage';
import { useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import type { CalendarDate } from '../../types/common';
import type { ChildProfile } from '../../types/records';
import { GreetingBanner } from './GreetingBanner';

interface ProfileBannerProps {
  profile: ChildProfile;
  isCompact: boolean;
  hasMascot: boolean;
}

/** Returns the countdown to a due date, or a birthday greeting. */
function formatOccasion(
  t: TFunction,
  profile: ChildProfile,
  today: CalendarDate,
): string | undefined {
  if (profile.kind === 'child') {
    const { years, months, days } = getAge(profile.birthDate, today);
    const isBirthday = years > 0 && months === 0 && days === 0;
    return isBirthday ? t('home.birthday') : undefined;
  }
  const remainingDays = countDaysBetween(today, profile.dueDate);
  if (remainingDays > 0) {
    return t('home.daysToGo', { count: remainingDays });
  }
  return remainingDays === 0 ? t('home.dueToday') : undefined;
}

function ProfileBanner({
  profile,
  isCompact,
  hasMascot,
}: ProfileBannerProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const stage = useProfileStage(profile);
  const occasion = formatOccasion(t, profile, today);
  return (
    <GreetingBanner
      title={t('home.hello', { name: profile.name })}
      lines={occasion ? [stage, occasion] : [stage]}
      avatar={<ProfileAvatar profile={profile} size={isCompact ? 44 : 58} />}
      isCompact={isCompact}
      hasMascot={hasMascot}
    />
  );
}

export function ProfileBanners(): ReactElement {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  if (profiles.length === 0) {
    return (
      <GreetingBanner
        hasMascot
        title={t('home.welcome.title')}
        lines={[t('home.welcome.message')]}
      />
    );
  }
  return (
    <View style={styles.banners}>
      {profiles.map((profile, index) => (
        <ProfileBanner
          key={profile.id}
          profile={profile}
          isCompact={profiles.length > 1}
          hasMascot={index === 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});
