import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Highlight } from '../../components/Highlight';
import { Icon } from '../../components/Icon';
import { getPlaceLayers } from '../../domain/places';
import { useLayerColors } from '../../theme/mapColors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Place } from '../../types/map';
import { SaveButton } from '../shared/SaveButton';
import { LayerBadges } from './LayerBadges';
import { getLayerIcon } from './layerIcons';
import { usePlaceTexts } from './usePlaceTexts';

interface PlaceListCardProps {
  place: Place;
  onPress: (place: Place) => void;
}

export const PlaceListCard = memo(function PlaceListCard({
  place,
  onPress,
}: PlaceListCardProps): ReactElement {
  const { tones } = useTheme();
  const layerColors = useLayerColors();
  const { title, area, schedule } = usePlaceTexts(place);
  const [layer] = getPlaceLayers(place);
  const { foreground, background } = layer ? layerColors[layer] : tones.neutral;

  return (
    <PressableCard
      onPress={() => onPress(place)}
      cornerControl={
        <SaveButton
          variant="plain"
          dataset={place.dataset}
          itemId={place.item.id}
          title={title}
        />
      }
      style={styles.card}
    >
      <View style={[styles.thumbnail, { backgroundColor: background }]}>
        <Icon name={getLayerIcon(layer)} size={28} color={foreground} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyBold" style={styles.title}>
          <Highlight text={title} />
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {area}
        </AppText>
        {schedule ? <AppText variant="bodySmall">{schedule}</AppText> : null}
        <LayerBadges place={place} />
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  texts: { flex: 1, gap: SPACING.xs },
  title: { paddingRight: SPACING.xxl },
});
