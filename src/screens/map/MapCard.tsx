import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../store/hooks';
import { closeMapCard } from '../../store/thunks/mapThunks';
import { RADIUS, SHADOWS, SPACING } from '../../theme/metrics';
import { useEntranceProgress } from '../../theme/motion';
import { useTheme } from '../../theme/theme';

interface MapCardProps {
  title: string;
  /** A control beside the close button. */
  headerControl?: ReactNode;
  children: ReactNode;
  /** Buttons, which stay in view when large text makes the rest scroll. */
  footer?: ReactNode;
}

/** The card at the bottom of the Map tab. */
export function MapCard({
  title,
  headerControl,
  children,
  footer,
}: MapCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [SPACING.xxl, 0],
  });

  return (
    <Animated.View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          transform: [{ translateY }],
        },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-live="polite"
            variant="heading"
            style={styles.title}
          >
            {title}
          </AppText>
          {headerControl}
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={() => dispatch(closeMapCard())}
          />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    paddingTop: 6,
    paddingBottom: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: 6,
  },
  title: { flex: 1, paddingTop: 9, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
