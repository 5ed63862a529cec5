import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { BackButton } from './BackButton';
import { Footer } from './Footer';
import { Screen } from './Screen';

interface StackScreenProps {
  title: string;
  /** A `ScrollContent` or a `CardList`. */
  children: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isEditor?: boolean;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

export function StackScreen({
  title,
  children,
  isEditor,
  footer,
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Padding on both platforms: from Android 15 the window no longer resizes.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which `Footer` leaves room.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>
        <View role="banner" style={styles.header}>
          <BackButton isEditor={isEditor} />
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.spacer} />
        </View>
        {children}
        <Footer>{footer}</Footer>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  // As wide as the back button, so that the title is centred.
  spacer: { minWidth: MIN_TOUCH_SIZE },
});
