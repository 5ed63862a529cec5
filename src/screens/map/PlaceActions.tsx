import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, type Action } from '../../components/Button';
import { buildAppleMapsUrl, buildGeoUrl } from '../../domain/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTravelMode } from '../../store/slices/mapSlice';
import { startRoute } from '../../store/thunks/mapThunks';
import { SPACING } from '../../theme/metrics';
import type { Place } from '../../types/map';
import { usePlaceTexts } from './usePlaceTexts';

/** The link to a salon or an event, or the call to a facility whose phone is visible. */
function useSecondaryAction(place: Place): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callPhone } = useExternalApps();
  const { id } = place.item;

  switch (place.dataset) {
    case 'salons':
      return {
        label: t('map.viewSalon'),
        onPress: () => navigation.navigate('SalonDetail', { salonId: id }),
      };
    case 'events':
      return {
        label: t('map.viewEvent'),
        onPress: () => navigation.navigate('EventDetail', { eventId: id }),
      };
    case 'facilities': {
      const { phone, phoneVisible } = place.item;
      return phone && phoneVisible
        ? { label: phone, icon: 'phone', onPress: () => callPhone(phone) }
        : undefined;
    }
  }
}

export function PlaceActions({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const secondaryAction = useSecondaryAction(place);
  return (
    <>
      {secondaryAction && (
        <Button
          variant="secondary"
          {...secondaryAction}
          style={styles.button}
        />
      )}
      <Button
        icon="directions"
        label={t('map.route.start')}
        onPress={() => dispatch(startRoute())}
        style={styles.button}
      />
    </>
  );
}

export function DeviceMapsButton({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useExternalApps();
  const { venueName } = usePlaceTexts(place);
  const travelMode = useAppSelector(selectTravelMode);

  function openDeviceMaps(): Promise<void> {
    return openUrl(
      Platform.OS === 'android'
        ? buildGeoUrl(place.item, venueName)
        : buildAppleMapsUrl(place.item, travelMode),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="open-in-new"
      label={t('map.route.openDeviceMaps')}
      onPress={openDeviceMaps}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
  },
});
