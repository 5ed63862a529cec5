import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const BUTTON_SIZE = 60;

/** Floats over the bottom right of a list that ends with `AddButtonSpacer`. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

/** Lets the last row scroll clear of the button. */
export function AddButtonSpacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.primary,
  },
  spacer: { height: BUTTON_SIZE },
});
