import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { SWITCH_COLORS } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      {/* Widens the touch target; screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={styles.row}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        // A native `Switch` ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        trackColor={SWITCH_COLORS.track}
        ios_backgroundColor={SWITCH_COLORS.track.false}
        thumbColor={SWITCH_COLORS.thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flex: 1 },
  disabled: { opacity: 0.5 },
});
