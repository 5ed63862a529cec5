import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { FeedStatus } from '../../types/feedStatus';
import { AppText } from '../AppText';
import { BadgeRow } from '../Badge';
import { Cover, type CoverArt } from '../Cover';
import { OfflineBanner } from '../OfflineBanner';
import { BackButton } from './BackButton';
import { Footer } from './Footer';
import { useRefreshControl } from './useRefreshControl';

const COVER_HEIGHT = 216;

interface DetailScreenProps {
  art: CoverArt;
  title: string;
  badges: ReactNode;
  feedStatus: FeedStatus;
  children: ReactNode;
  /** Icon buttons at the top right. */
  headerControls?: ReactNode;
  footer?: ReactNode;
}

/** A cover with a sheet of content over its lower edge. */
export function DetailScreen({
  art,
  title,
  badges,
  feedStatus,
  children,
  headerControls,
  footer,
}: DetailScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundStyle = { backgroundColor: colors.background };
  const [scrollY] = useState(() => new Animated.Value(0));
  // The header turns opaque before the text scrolls under the status bar.
  const headerOpacity = scrollY.interpolate({
    inputRange: [80, 130],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.screen, backgroundStyle]}>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <Animated.View
          style={[
            styles.headerBackground,
            backgroundStyle,
            { opacity: headerOpacity },
          ]}
        />
        <BackButton />
        <View style={styles.headerControls}>{headerControls}</View>
      </View>
      <Animated.ScrollView
        refreshControl={useRefreshControl(feedStatus)}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          { useNativeDriver: true },
        )}
      >
        <Cover art={art} height={COVER_HEIGHT + insets.top} />
        <View style={[styles.sheet, backgroundStyle]}>
          <BadgeRow>{badges}</BadgeRow>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <OfflineBanner status={feedStatus} />
          {children}
        </View>
      </Animated.ScrollView>
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  headerBackground: { position: 'absolute', inset: 0, boxShadow: SHADOWS.card },
  headerControls: { flexDirection: 'row', gap: SPACING.sm },
  sheet: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
