import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { splitDuration } from '../../domain/routes';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import {
  selectOriginCoordinate,
  selectTravelMode,
  travelModeChanged,
} from '../../store/slices/mapSlice';
import { OriginStatus } from './OriginStatus';
import type { RouteQuery } from './useRouteQuery';

const TRAVEL_MODES = [
  { value: 'walking', icon: 'walk' },
  { value: 'driving', icon: 'car' },
] as const;

/** The selected mode shows the time and distance in place of its name. */
function TravelModeControl({
  result,
}: Pick<RouteQuery, 'result'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, joinParts } = useFormatters();
  const dispatch = useAppDispatch();
  const travelMode = useAppSelector(selectTravelMode);

  function getSummary(): string | undefined {
    if (!result) {
      return t('map.route.loading');
    }
    if (result.status !== 'success') {
      return undefined;
    }
    const duration = splitDuration(result.route.durationSeconds);
    return joinParts([
      t(duration.hours > 0 ? 'map.route.hours' : 'map.route.minutes', duration),
      formatDistance(result.route.distanceMeters),
    ]);
  }

  return (
    <SegmentedControl
      role="radio"
      options={TRAVEL_MODES.map(mode => {
        const name = t(`map.route.modes.${mode.value}`);
        const summary = mode.value === travelMode ? getSummary() : undefined;
        return {
          ...mode,
          label: summary ?? name,
          accessibilityLabel: joinParts([name, summary]),
        };
      })}
      value={travelMode}
      onChange={mode => dispatch(travelModeChanged(mode))}
    />
  );
}

interface RouteDetailsProps {
  routeQuery: RouteQuery;
  isMapAvailable: boolean;
}

/** What the card says once the user has asked for a route. */
export function RouteDetails({
  routeQuery: { result, retryRequest },
  isMapAvailable,
}: RouteDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const origin = useAppSelector(selectOriginCoordinate);

  if (!isOnline && result?.status !== 'success') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('map.route.offline')}
      />
    );
  }
  if (!origin) {
    return (
      <OriginStatus
        instruction={isMapAvailable ? t('map.route.pickStart') : undefined}
      />
    );
  }
  return (
    <>
      <TravelModeControl result={result} />
      {result && result.status !== 'success' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t(`map.route.failures.${result.status}`)}
          action={
            result.status === 'noRoute'
              ? undefined
              : { label: t('common.retry'), onPress: retryRequest }
          }
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('map.route.privacy')}
      </AppText>
    </>
  );
}
