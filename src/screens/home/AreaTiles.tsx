import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { IllustrationName } from '../../theme/illustrations';
import { SPACING } from '../../theme/metrics';
import type { TabParamList } from '../../types/navigation';

const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.15;

interface TileProps {
  label: string;
  illustration: IllustrationName;
  target: NavigatorScreenParams<TabParamList>;
}

function Tile({ label, illustration, target }: TileProps): ReactElement {
  const navigation = useAppNavigation();
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS;
  return (
    <View style={[styles.cell, hasLargeText && styles.wideCell]}>
      <PressableCard
        onPress={() => navigation.navigate('Tabs', target)}
        style={styles.tile}
      >
        <Illustration name={illustration} size={34} />
        <AppText variant="label">{label}</AppText>
      </PressableCard>
    </View>
  );
}

export function AreaTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <Tile
        label={t('city.sections.systems')}
        illustration="handshake"
        target={{ screen: 'City', params: { section: 'systems' } }}
      />
      <Tile
        label={t('city.sections.events')}
        illustration="balloon"
        target={{ screen: 'City', params: { section: 'events' } }}
      />
      <Tile
        label={t('city.sections.salons')}
        illustration="teddyBear"
        target={{ screen: 'City', params: { section: 'salons' } }}
      />
      <Tile
        label={t('common.tabs.Map')}
        illustration="worldMap"
        target={{ screen: 'Map' }}
      />
      <Tile
        label={t('common.tabs.Diary')}
        illustration="openBook"
        target={{ screen: 'Diary' }}
      />
      <Tile
        label={t('common.tabs.Vaccines')}
        illustration="syringe"
        target={{ screen: 'Vaccines' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '33.3%', padding: 5 },
  wideCell: { width: '50%' },
  tile: { alignItems: 'center', gap: 2, padding: SPACING.sm, paddingTop: 10 },
});
