import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingItemScreen } from '../../components/layout/MissingItemScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { TextSection } from '../../components/TextSection';
import { localizeItem } from '../../domain/localization';
import {
  findAvailableSession,
  findNextSession,
  getSchedule,
  hasSessionEnded,
} from '../../domain/salons';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSalons } from '../../store/selectors/feedSelectors';
import { selectCityTime } from '../../store/slices/clockSlice';
import { syncFeed } from '../../store/thunks/syncThunks';
import type { Salon } from '../../types/feed';
import type { FeedStatus } from '../../types/feedStatus';
import type { ScreenProps } from '../../types/navigation';
import { AddToCalendarFooter } from '../city/AddToCalendarFooter';
import { PlaceMapCard } from '../common/PlaceMapCard';
import { SaveButton } from '../common/SaveButton';
import { getSalonArt } from './salonArt';
import { SessionBadge } from './SessionBadge';
import { SessionSchedule } from './SessionSchedule';
import { useSessionCalendar } from './useSessionCalendar';
import { useSessionFormatter } from './useSessionFormatter';

interface SalonDetailProps {
  /** Already localized. */
  salon: Salon;
  feedStatus: FeedStatus;
}

function SalonDetail({ salon, feedStatus }: SalonDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTimeRange, joinParts } =
    useFormatters();
  const formatSession = useSessionFormatter();
  const { getWardName } = useWards();
  const { shareLines } = useExternalApps();
  const calendar = useSessionCalendar(salon);
  const now = useAppSelector(selectCityTime);
  const nextSession = findNextSession(salon, now);
  const availableSession = findAvailableSession(salon.sessions, now);

  function shareSalon(): Promise<void> {
    // An absolute date, since the text may be read on another day.
    const sessionText =
      availableSession &&
      joinParts([
        formatDate(availableSession.date, 'long'),
        formatTimeRange(availableSession.startTime, availableSession.endTime),
      ]);
    return shareLines([
      salon.name,
      sessionText,
      salon.address ?? getWardName(salon.ward),
    ]);
  }

  return (
    <DetailScreen
      art={getSalonArt(salon)}
      title={salon.name}
      badges={
        <>
          <Badge tone="primary" label={t('salons.kind')} />
          <Badge tone="neutral" label={getWardName(salon.ward)} />
        </>
      }
      feedStatus={feedStatus}
      headerControls={
        <>
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel={t('common.share')}
            onPress={shareSalon}
          />
          <SaveButton dataset="salons" itemId={salon.id} title={salon.name} />
        </>
      }
      footer={
        availableSession && (
          <AddToCalendarFooter
            label={t('salons.addNextSession')}
            isAdded={calendar.isAdded(availableSession)}
            isDenied={calendar.isDenied}
            onAdd={() => calendar.addSession(availableSession)}
          />
        )
      }
    >
      {nextSession?.status === 'cancelled' &&
        !hasSessionEnded(nextSession, now) && (
          <Banner
            tone="error"
            icon="calendar-remove"
            message={t('salons.cancellation', {
              session: formatSession(nextSession),
            })}
          />
        )}
      {availableSession && (
        <ListGroup>
          <ListRow
            icon="clock-outline"
            title={formatRelativeDate(
              availableSession.date,
              'medium',
              now.date,
            )}
            subtitle={formatTimeRange(
              availableSession.startTime,
              availableSession.endTime,
            )}
            trailing={<SessionBadge session={availableSession} />}
          />
        </ListGroup>
      )}
      <PlaceMapCard place={{ dataset: 'salons', item: salon }} />
      <TextSection title={t('salons.notes')} text={salon.notes} />
      <SessionSchedule
        sessions={getSchedule(salon, now.date)}
        now={now}
        calendar={calendar}
      />
    </DetailScreen>
  );
}

export function SalonDetailScreen({
  route,
}: ScreenProps<'SalonDetail'>): ReactElement {
  const { salonId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const feedStatus = useFeedStatus(['salons']);
  const salon = useAppSelector(state =>
    selectSalons(state).find(({ id }) => id === salonId),
  );

  // The cache can be six hours old, and a session can be cancelled at short notice.
  useEffect(() => {
    dispatch(syncFeed(['salons']));
  }, [dispatch, salonId]);

  return salon ? (
    <SalonDetail
      key={salonId}
      salon={localizeItem(salon, language)}
      feedStatus={feedStatus}
    />
  ) : (
    <MissingItemScreen
      title={t('city.sections.salons')}
      feedStatus={feedStatus}
    />
  );
}
