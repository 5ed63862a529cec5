import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function LocationLine({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon name="map-marker-outline" size={16} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
