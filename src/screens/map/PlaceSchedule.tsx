import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { localizeItem } from '../../domain/localization';
import { findNextSession } from '../../domain/salons';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityTime } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Event, Facility, Salon } from '../../types/feed';
import type { Place } from '../../types/map';
import { useEventSchedule } from '../events/useEventSchedule';
import { SessionBadge } from '../salons/SessionBadge';
import { SessionText } from '../salons/SessionText';
import { useSessionFormatter } from '../salons/useSessionFormatter';

function ScheduleLine({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon name="clock-outline" size={16} color={colors.textSecondary} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function OpeningHours({
  facility,
}: {
  facility: Facility;
}): ReactElement | null {
  const { hours } = localizeItem(facility, useLanguage());
  return hours ? (
    <ScheduleLine>
      <AppText variant="caption">{hours}</AppText>
    </ScheduleLine>
  ) : null;
}

function NextSession({ salon }: { salon: Salon }): ReactElement | null {
  const formatSession = useSessionFormatter();
  const session = useAppSelector(state =>
    findNextSession(salon, selectCityTime(state)),
  );
  return session ? (
    <ScheduleLine>
      <SessionText session={session} variant="caption">
        {formatSession(session)}
      </SessionText>
      <SessionBadge session={session} />
    </ScheduleLine>
  ) : null;
}

function EventTime({ event }: { event: Event }): ReactElement {
  const { joinParts } = useFormatters();
  const { formatDates, timeText } = useEventSchedule(event);
  return (
    <ScheduleLine>
      <AppText variant="caption">
        {joinParts([formatDates('medium'), timeText])}
      </AppText>
    </ScheduleLine>
  );
}

/** A facility's hours, a salon's next session or an event's time. */
export function PlaceSchedule({ place }: { place: Place }): ReactElement {
  switch (place.dataset) {
    case 'facilities':
      return <OpeningHours facility={place.item} />;
    case 'salons':
      return <NextSession salon={place.item} />;
    case 'events':
      return <EventTime event={place.item} />;
  }
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
