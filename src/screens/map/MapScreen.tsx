import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout/Screen';
import { useDependencies } from '../../ports/dependencies';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasPlaces,
  selectInitialMapCenter,
} from '../../store/selectors/placeSelectors';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import {
  mapViewChanged,
  placeOpened,
  selectHasMapCard,
  selectIsListRequested,
} from '../../store/slices/mapSlice';
import {
  closeMapCard,
  startNursingRoomRoute,
} from '../../store/thunks/mapThunks';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { TabScreenProps } from '../../types/navigation';
import { MapButtons, ShowMapButton } from './MapButtons';
import { MapControls } from './MapControls';
import { PlaceList } from './PlaceList';
import { PlaceMap, type PlaceMapHandle } from './PlaceMap';
import { SelectionCard } from './SelectionCard';
import { useAndroidBack } from './useAndroidBack';
import { useRouteQuery } from './useRouteQuery';

/** Below this window height, in units of text size, the card displaces the controls. */
const COMPACT_HEIGHT = 650;

/** Acts on the `place` parameter once, so that returning to the tab does not repeat it. */
function usePlaceParameter({ navigation, route }: TabScreenProps<'Map'>): void {
  const dispatch = useAppDispatch();
  const place = route.params?.place;

  useEffect(() => {
    if (!place) {
      return;
    }
    if (place === 'nearestNursingRoom') {
      dispatch(startNursingRoomRoute());
    } else {
      dispatch(placeOpened(place));
    }
    navigation.setParams({ place: undefined });
  }, [dispatch, navigation, place]);
}

export function MapScreen(props: TabScreenProps<'Map'>): ReactElement {
  const { MapView } = useDependencies();
  const dispatch = useAppDispatch();
  const safeArea = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isOnline = useAppSelector(selectIsOnline);
  const hasPlaces = useAppSelector(selectHasPlaces);
  const hasCard = useAppSelector(selectHasMapCard);
  const isListRequested = useAppSelector(selectIsListRequested);
  const initialCenter = useAppSelector(selectInitialMapCenter);
  const routeQuery = useRouteQuery();
  const mapRef = useRef<PlaceMapHandle>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  const isMapAvailable =
    MapView !== null && initialCenter !== undefined && isOnline && hasPlaces;
  const isMapCovered = isMapAvailable && isListRequested;
  const isMapShown = isMapAvailable && !isListRequested;
  const isCardShown = hasCard && hasPlaces && !isMapCovered;
  const isCompact = height / fontScale < COMPACT_HEIGHT;

  usePlaceParameter(props);
  useAndroidBack(isMapCovered, () => dispatch(mapViewChanged('map')));
  useAndroidBack(isCardShown, () => dispatch(closeMapCard()));

  return (
    <Screen>
      {isMapAvailable && (
        <PlaceMap
          ref={mapRef}
          MapView={MapView}
          initialCenter={initialCenter}
          insets={{ top: safeArea.top + controlsHeight, bottom: cardHeight }}
          routeResult={routeQuery.result}
          isHidden={isMapCovered}
        />
      )}
      <View
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
      >
        {!(isCardShown && isCompact) && <MapControls />}
      </View>
      <View
        style={[
          styles.body,
          isCompact && styles.compactBody,
          isCardShown && !isMapShown && styles.behindCard,
        ]}
      >
        {isMapShown ? (
          <MapButtons
            onLocate={location => mapRef.current?.showLocation(location)}
          />
        ) : (
          <PlaceList />
        )}
        {isMapCovered && <ShowMapButton />}
      </View>
      <View
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        style={[styles.cardSlot, isMapShown && styles.aboveAttribution]}
      >
        {isCardShown && (
          <SelectionCard
            routeQuery={routeQuery}
            isMapAvailable={isMapAvailable}
            isCompact={isCompact}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The card scrolls rather than leave less of the map than `minHeight`.
  body: { flex: 1, minHeight: 160, pointerEvents: 'box-none' },
  compactBody: { minHeight: '35%' },
  behindCard: { marginBottom: -RADIUS.sheet },
  cardSlot: { flexShrink: 1, pointerEvents: 'box-none' },
  // The map provider's terms forbid covering its logo and legal link at the bottom edge.
  aboveAttribution: { paddingBottom: SPACING.xl },
});
