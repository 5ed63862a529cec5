import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { Gradient } from '../Gradient';

/** The background gradient, with content clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { backgroundGradient } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      {...backgroundGradient}
      end={{ x: 0.4, y: 1 }}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
