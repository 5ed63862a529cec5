import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Highlight } from '../../components/Highlight';
import { Icon } from '../../components/Icon';
import { getPlaceLayers } from '../../domain/places';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useLayerColors } from '../../theme/mapColors';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Place } from '../../types/map';
import { CardHeader } from '../city/CardHeader';
import { LocationLine } from '../city/LocationLine';
import { SaveButton } from '../common/SaveButton';
import { LayerBadges } from './LayerBadges';
import { getLayerIcon } from './layerIcons';
import { PlaceSchedule } from './PlaceSchedule';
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
  const { joinParts } = useFormatters();
  const { title, venueName, wardName, distance } = usePlaceTexts(place);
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
      <CardHeader
        thumbnail={
          <View style={[styles.thumbnail, { backgroundColor: background }]}>
            <Icon name={getLayerIcon(layer)} size={28} color={foreground} />
          </View>
        }
        title={title}
      >
        {place.dataset === 'events' && (
          <AppText variant="caption">
            <Highlight text={venueName} />
          </AppText>
        )}
        <LocationLine>{joinParts([wardName, distance])}</LocationLine>
      </CardHeader>
      <PlaceSchedule place={place} />
      <LayerBadges place={place} />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14 },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
