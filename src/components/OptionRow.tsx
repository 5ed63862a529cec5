import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface OptionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  isChecked,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant={isChecked ? 'bodyBold' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? colors.primary : colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
