import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import {
  selectListedPlaces,
  selectSelectedPlace,
} from '../../store/selectors/placeSelectors';
import {
  selectMapSelection,
  selectRouteOrigin,
} from '../../store/slices/mapSlice';
import type { Place } from '../../types/map';
import { LocationLine } from '../city/LocationLine';
import { SaveButton } from '../common/SaveButton';
import { ColocatedPlaces } from './ColocatedPlaces';
import { LayerBadges } from './LayerBadges';
import { MapCard } from './MapCard';
import { OriginStatus } from './OriginStatus';
import { DeviceMapsButton, PlaceActions } from './PlaceActions';
import { PlaceSchedule } from './PlaceSchedule';
import { RouteDetails } from './RouteDetails';
import { usePlaceTexts } from './usePlaceTexts';
import type { RouteQuery } from './useRouteQuery';

const NO_ROOM_MESSAGE_KEYS = {
  ready: 'map.nursingRoom.none',
  loading: 'common.loading',
  offline: 'common.feed.offline.message',
  error: 'common.feed.error.message',
} as const;

interface SelectionCardProps {
  routeQuery: RouteQuery;
  isMapAvailable: boolean;
  /** A compact route card omits the amenities and hours, to leave room for the route. */
  isCompact: boolean;
}

function PlaceCard({
  place,
  isCompact,
  ...routeProps
}: SelectionCardProps & { place: Place }): ReactElement {
  const { joinParts } = useFormatters();
  const { title, address, distance } = usePlaceTexts(place);
  const isRouting = useAppSelector(selectRouteOrigin) !== null;
  return (
    <MapCard
      title={title}
      headerControl={
        <SaveButton
          variant="plain"
          dataset={place.dataset}
          itemId={place.item.id}
          title={title}
        />
      }
      footer={
        isRouting ? (
          <DeviceMapsButton place={place} />
        ) : (
          <PlaceActions place={place} />
        )
      }
    >
      {!(isRouting && isCompact) && (
        <>
          <LayerBadges place={place} />
          <PlaceSchedule place={place} />
        </>
      )}
      {!(isRouting && routeProps.isMapAvailable) && (
        <LocationLine>{joinParts([address, distance])}</LocationLine>
      )}
      {isRouting ? <RouteDetails {...routeProps} /> : <ColocatedPlaces />}
    </MapCard>
  );
}

/** Shown until there is a start point from which to find the nearest room. */
function NursingRoomCard({
  isMapAvailable,
}: Pick<SelectionCardProps, 'isMapAvailable'>): ReactElement {
  const { t } = useTranslation();
  const { availability } = useFeedStatus(['facilities']);
  const hasRooms = useAppSelector(selectListedPlaces).length > 0;
  return (
    <MapCard title={t('map.nursingRoom.title')}>
      {hasRooms ? (
        <OriginStatus
          instruction={t(
            isMapAvailable ? 'map.route.pickStart' : 'map.nursingRoom.pickRoom',
          )}
        />
      ) : (
        <AppText color="textSecondary">
          {t(NO_ROOM_MESSAGE_KEYS[availability])}
        </AppText>
      )}
    </MapCard>
  );
}

export function SelectionCard(props: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const selection = useAppSelector(selectMapSelection);
  const place = useAppSelector(selectSelectedPlace);

  if (place) {
    return <PlaceCard place={place} {...props} />;
  }
  if (selection) {
    return (
      <MapCard title={t('common.noLongerListed.title')}>
        <AppText color="textSecondary">
          {t('common.noLongerListed.message')}
        </AppText>
      </MapCard>
    );
  }
  return <NursingRoomCard isMapAvailable={props.isMapAvailable} />;
}
