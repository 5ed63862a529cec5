import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRouteOrigin } from '../../store/slices/mapSlice';
import { startRoute } from '../../store/thunks/mapThunks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface StatusLineProps {
  text: string;
  isBusy?: boolean;
}

function StatusLine({ text, isBusy = false }: StatusLineProps): ReactElement {
  const { foreground: color, background } = useTheme().tones.info;
  return (
    <View
      aria-live="polite"
      style={[styles.line, { backgroundColor: background }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name="gesture-tap" color={color} />
      )}
      <AppText variant="label" style={[styles.text, { color }]}>
        {text}
      </AppText>
    </View>
  );
}

interface OriginStatusProps {
  /** What the user can do when the phone gives no position. */
  instruction: string | undefined;
}

/** Says why a route has no start point yet. Renders nothing once it has one. */
export function OriginStatus({
  instruction,
}: OriginStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const origin = useAppSelector(selectRouteOrigin);

  if (origin?.status === 'locating') {
    return <StatusLine isBusy text={t('map.route.locating')} />;
  }
  if (origin?.status !== 'missing') {
    return null;
  }
  return (
    <>
      {instruction ? <StatusLine text={instruction} /> : null}
      {origin.reason === 'denied' ? (
        <PermissionBanner permission="location" />
      ) : (
        <Banner
          tone="warning"
          icon="crosshairs-off"
          message={t(`map.positionFailures.${origin.reason}`)}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(startRoute()),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1 },
});
