import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useEntranceProgress } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** Open while mounted. For choices only: a form is a stack screen. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [160, 0],
  });

  // A tapped notification can open another screen, which the sheet would cover.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <ModalOverlay
      accessibilityLabel={title}
      onClose={onClose}
      style={styles.overlay}
    >
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + SPACING.md,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
