import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './OptionRow';
import { Touchable } from './Touchable';

interface Segment<Value> extends Option<Value> {
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** `tab` switches the content below; `radio` sets a value. */
  role: 'tab' | 'radio';
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  role,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={String(option.value)}
              role={role}
              aria-label={option.accessibilityLabel}
              aria-selected={role === 'tab' ? isSelected : undefined}
              aria-checked={role === 'radio' ? isSelected : undefined}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                // Equal widths; a segment whose label is wider wraps to a new row.
                { minWidth: `${99.9 / options.length}%` },
                isSelected && [
                  styles.selected,
                  { backgroundColor: colors.surface },
                ],
              ]}
            >
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <AppText variant="label" style={[styles.label, { color }]}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADIUS.small + 2 },
  // No padding here: Yoga resolves a percentage `minWidth` against the row's parent.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  selected: { boxShadow: SHADOWS.card },
  label: { flexShrink: 1, textAlign: 'center' },
});
