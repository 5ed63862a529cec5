import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingItemScreen } from '../../components/layout/MissingItemScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { TextSection } from '../../components/TextSection';
import { localizeItem } from '../../domain/localization';
import { useAgeBandTexts } from '../../hooks/useAgeBandTexts';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { buildEventEntry } from '../../services/calendarEntries';
import { useAppSelector } from '../../store/hooks';
import { selectEvents } from '../../store/selectors/feedSelectors';
import type { Event } from '../../types/feed';
import type { FeedStatus } from '../../types/feedStatus';
import type { ScreenProps } from '../../types/navigation';
import { AddToCalendarFooter } from '../city/AddToCalendarFooter';
import { PlaceMapCard } from '../common/PlaceMapCard';
import { SaveButton } from '../common/SaveButton';
import { EVENT_ART } from './eventArt';
import { useEventSchedule } from './useEventSchedule';

interface EventDetailProps {
  /** Already localized. */
  event: Event;
  feedStatus: FeedStatus;
}

function EventDetail({ event, feedStatus }: EventDetailProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { openUrl, shareLines } = useExternalApps();
  const { ageLabel, matchLabel } = useAgeBandTexts(event.ageBands);
  const { isDenied, addedKeys, addToCalendar } = useDeviceCalendar();
  const { period, isMultiDay, hasEnded, timeText, formatDates } =
    useEventSchedule(event);
  const { id, title, venueName, bookingRequired, capacity, url } = event;
  const dateText = formatDates(isMultiDay ? 'medium' : 'long');
  const bookingText = t(
    bookingRequired ? 'events.bookingRequired' : 'events.noBooking',
  );

  return (
    <DetailScreen
      art={EVENT_ART[event.type]}
      title={title}
      badges={
        <>
          <Badge tone="primary" label={t(`events.types.${event.type}`)} />
          {hasEnded && <Badge tone="neutral" label={t('events.ended')} />}
        </>
      }
      feedStatus={feedStatus}
      headerControls={
        <>
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel={t('common.share')}
            onPress={() =>
              shareLines([
                title,
                joinParts([dateText, timeText]),
                venueName,
                bookingText,
                url,
              ])
            }
          />
          <SaveButton dataset="events" itemId={id} title={title} />
        </>
      }
      footer={
        !hasEnded && (
          <AddToCalendarFooter
            label={t('events.addToCalendar')}
            isAdded={addedKeys.includes(id)}
            isDenied={isDenied}
            onAdd={() => addToCalendar(id, buildEventEntry(event, period))}
          />
        )
      }
    >
      <ListGroup>
        <ListRow
          icon="calendar-blank-outline"
          title={dateText}
          subtitle={timeText}
        />
        <ListRow
          icon="baby-face-outline"
          title={event.ageTarget || ageLabel}
          subtitle={matchLabel}
        />
        <ListRow
          icon="ticket-outline"
          title={bookingText}
          subtitle={
            capacity !== undefined && t('events.capacity', { count: capacity })
          }
        />
      </ListGroup>
      {url ? (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t(
            bookingRequired ? 'events.openBookingPage' : 'events.openPage',
          )}
          onPress={() => openUrl(url)}
        />
      ) : null}
      <PlaceMapCard place={{ dataset: 'events', item: event }} />
      <TextSection title={t('events.about')} text={event.description} />
    </DetailScreen>
  );
}

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const feedStatus = useFeedStatus(['events']);
  const event = useAppSelector(state =>
    selectEvents(state).find(({ id }) => id === route.params.eventId),
  );
  return event ? (
    <EventDetail
      event={localizeItem(event, language)}
      feedStatus={feedStatus}
    />
  ) : (
    <MissingItemScreen
      title={t('city.sections.events')}
      feedStatus={feedStatus}
    />
  );
}
