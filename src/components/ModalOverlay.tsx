import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useEntranceProgress } from '../theme/motion';
import { useTheme } from '../theme/theme';

interface ModalOverlayProps {
  accessibilityLabel: string;
  /** Called for a tap outside the content, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Open while mounted. iOS presents only one at a time. */
export function ModalOverlay({
  accessibilityLabel,
  onClose,
  children,
  style,
}: ModalOverlayProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useEntranceProgress();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, opacity },
          style,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
});
