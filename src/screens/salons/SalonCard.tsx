import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { CoverThumbnail } from '../../components/Cover';
import { localizeItem } from '../../domain/localization';
import { findNextSession } from '../../domain/salons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityTime } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import type { CalendarDate } from '../../types/common';
import type { Salon } from '../../types/feed';
import { CardHeader } from '../city/CardHeader';
import { LocationLine } from '../city/LocationLine';
import { SaveButton } from '../common/SaveButton';
import { getSalonArt } from './salonArt';
import { SessionBadge } from './SessionBadge';
import { SessionText } from './SessionText';
import { useSessionFormatter } from './useSessionFormatter';

interface SalonCardProps {
  salon: Salon;
  /** Shows the session on this date in place of the next one. */
  date?: CalendarDate | null;
  style?: StyleProp<ViewStyle>;
}

export const SalonCard = memo(function SalonCard({
  salon,
  date,
  style,
}: SalonCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { joinParts } = useFormatters();
  const formatSession = useSessionFormatter();
  const { getWardName } = useWards();
  const distanceText = useDistanceText(salon);
  const session = useAppSelector(state =>
    findNextSession(salon, selectCityTime(state), date),
  );
  const { name } = localizeItem(salon, useLanguage());

  return (
    <PressableCard
      onPress={() => navigation.navigate('SalonDetail', { salonId: salon.id })}
      cornerControl={
        <SaveButton
          variant="plain"
          dataset="salons"
          itemId={salon.id}
          title={name}
        />
      }
      style={[styles.card, style]}
    >
      <CardHeader
        thumbnail={
          <CoverThumbnail
            art={getSalonArt(salon)}
            isMuted={session?.status === 'cancelled'}
          />
        }
        title={name}
      >
        <LocationLine>
          {joinParts([getWardName(salon.ward), distanceText])}
        </LocationLine>
      </CardHeader>
      {session ? (
        <View style={styles.session}>
          <SessionText session={session} variant="label">
            {formatSession(session)}
          </SessionText>
          <SessionBadge session={session} />
        </View>
      ) : (
        <AppText variant="bodySmall" color="textSecondary">
          {t('salons.noSessions')}
        </AppText>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: 10, padding: 14 },
  session: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
