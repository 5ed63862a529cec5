import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { ChildSchedule } from '../../domain/dueNotices';
import {
  getRoutineProgress,
  type RoutineProgress,
} from '../../domain/vaccines/doseStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

const RING_SIZE = 64;
const RING_WIDTH = 8;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

function ProgressRing({
  doneCount,
  totalCount,
}: RoutineProgress): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_PROPS} stroke={colors.track} />
          {doneCount > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.decorative}
              strokeLinecap="round"
              strokeDasharray={[
                (RING_LENGTH * doneCount) / totalCount,
                RING_LENGTH,
              ]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {doneCount}
      </AppText>
    </View>
  );
}

export function ProgressCard({
  schedule,
}: {
  schedule: ChildSchedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const progress = getRoutineProgress(
    schedule.vaccines,
    useAppSelector(selectToday),
  );
  const { doneCount, totalCount, dueNowCount } = progress;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ProgressRing {...progress} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">
            {t('vaccines.progress.done', { doneCount, count: totalCount })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dueNowCount > 0
              ? t('vaccines.progress.dueNow', { count: dueNowCount })
              : t('vaccines.progress.nothingDue')}
          </AppText>
        </View>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="playlist-check"
        label={t('vaccines.visit.title')}
        onPress={() =>
          navigation.navigate('VisitEditor', { childId: schedule.child.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
