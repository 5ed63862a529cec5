import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/feedback/ConfirmationProvider';
import { useToast } from '../../components/feedback/ToastProvider';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { useDependencies } from '../../ports/dependencies';
import { useAppDispatch } from '../../store/hooks';
import { mapViewChanged } from '../../store/slices/mapSlice';
import { requestLocation } from '../../store/thunks/locationThunks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Coordinate } from '../../types/feed';

interface MapButtonsProps {
  onLocate: (location: Coordinate) => void;
}

/** The outline sets the button apart from a dark map, where its shadow does not show. */
function FloatingButton(props: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.outline, { borderColor: colors.border }]}>
      <IconButton {...props} />
    </View>
  );
}

function LocateButton({ onLocate }: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmAction = useConfirmation();
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('map.locate.deniedTitle'),
      message: t('map.locate.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await dispatch(requestLocation());
    setIsLocating(false);
    if (result.status === 'success') {
      onLocate(result.coordinate);
    } else if (result.status === 'denied') {
      await offerSettings();
    } else {
      const message = t(`map.positionFailures.${result.status}`);
      showToast({ tone: 'error', message });
    }
  }

  return (
    <FloatingButton
      icon="crosshairs-gps"
      accessibilityLabel={t('map.locate.label')}
      isBusy={isLocating}
      onPress={locateUser}
    />
  );
}

/** The round buttons that float over the map. */
export function MapButtons({ onLocate }: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.column}>
      <FloatingButton
        icon="format-list-bulleted"
        accessibilityLabel={t('map.showList')}
        onPress={() => dispatch(mapViewChanged('list'))}
      />
      <LocateButton onLocate={onLocate} />
    </View>
  );
}

/** The pill that floats over the list and returns to the map. */
export function ShowMapButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      isCompact
      icon="map"
      label={t('map.showMap')}
      onPress={() => dispatch(mapViewChanged('map'))}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: RADIUS.full },
  column: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  pill: { position: 'absolute', alignSelf: 'center', bottom: SPACING.lg },
});
