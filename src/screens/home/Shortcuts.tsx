import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { IllustrationName } from '../../theme/illustrations';
import { SPACING } from '../../theme/metrics';

interface ShortcutProps {
  label: string;
  illustration: IllustrationName;
  onPress: () => void;
}

function Shortcut({
  label,
  illustration,
  onPress,
}: ShortcutProps): ReactElement {
  return (
    <View style={styles.cell}>
      <PressableCard onPress={onPress} style={styles.shortcut}>
        <Illustration name={illustration} size={24} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </PressableCard>
    </View>
  );
}

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        label={t('map.nursingRoom.title')}
        illustration="babyBottle"
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Map',
            params: { place: 'nearestNursingRoom' },
          })
        }
      />
      <Shortcut
        label={t('urgentHelp.title')}
        illustration="ambulance"
        onPress={() => navigation.navigate('UrgentHelp')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    padding: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
