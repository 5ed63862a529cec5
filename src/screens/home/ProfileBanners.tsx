import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { countDaysBetween } from '../../domain/calendarDate';
import { useProfileStage } from '../../hooks/useProfileStage';
import { useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import type { ChildProfile } from '../../types/records';
import { GreetingBanner } from './GreetingBanner';

interface ProfileBannerProps {
  profile: ChildProfile;
  isCompact: boolean;
  hasMascot: boolean;
}

function ProfileBanner({
  profile,
  isCompact,
  hasMascot,
}: ProfileBannerProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const stage = useProfileStage(profile);
  const remainingDays =
    profile.kind === 'pregnancy' ? countDaysBetween(today, profile.dueDate) : 0;
  return (
    <GreetingBanner
      title={t('home.hello', { name: profile.name })}
      lines={
        remainingDays > 0
          ? [stage, t('home.daysToGo', { count: remainingDays })]
          : [stage]
      }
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
