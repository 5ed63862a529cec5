import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, BadgeRow } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { Highlight } from '../../components/Highlight';
import { localizeItem } from '../../domain/localization';
import { useAgeBandTexts } from '../../hooks/useAgeBandTexts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/metrics';
import type { Event } from '../../types/feed';
import { LocationLine } from '../city/LocationLine';
import { SaveButton } from '../common/SaveButton';
import { EVENT_ART } from './eventArt';
import { EventDateTile } from './EventDateTile';
import { useEventSchedule } from './useEventSchedule';

const COVER_HEIGHT = 100;

interface EventCardProps {
  event: Event;
  style?: StyleProp<ViewStyle>;
}

export const EventCard = memo(function EventCard({
  event,
  style,
}: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { joinParts } = useFormatters();
  const { getWardName } = useWards();
  const { ageLabel } = useAgeBandTexts(event.ageBands);
  const distanceText = useDistanceText(event);
  const { period, isMultiDay, hasEnded, timeText, formatDates } =
    useEventSchedule(event);
  const { title, venueName } = localizeItem(event, useLanguage());

  return (
    <PressableCard
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      cornerControl={
        <SaveButton dataset="events" itemId={event.id} title={title} />
      }
      style={[styles.card, style]}
    >
      <Cover art={EVENT_ART[event.type]} height={COVER_HEIGHT}>
        <EventDateTile period={period} />
      </Cover>
      <View style={styles.body}>
        <AppText variant="bodyBold">
          <Highlight text={title} />
        </AppText>
        <LocationLine>
          <Highlight
            text={joinParts([venueName, getWardName(event.ward), distanceText])}
          />
        </LocationLine>
        <BadgeRow>
          <Badge
            tone={hasEnded ? 'neutral' : 'primary'}
            icon={isMultiDay ? 'calendar-range' : 'clock-outline'}
            label={isMultiDay ? formatDates('short') : timeText}
          />
          <Badge tone="info" label={ageLabel} />
          {hasEnded && <Badge tone="neutral" label={t('events.ended')} />}
          {event.bookingRequired && !hasEnded && (
            <Badge tone="warning" label={t('events.bookingBadge')} />
          )}
        </BadgeRow>
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: 6, padding: 14, paddingTop: SPACING.md },
});
