import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  buildGrowthReference,
  getFittingRange,
  getGraphAgeMonths,
  GROWTH_RANGES,
  MAX_GRAPH_AGE_MONTHS,
  type GrowthRange,
  type Measurement,
} from '../../../domain/growth';
import { useAppSelector } from '../../../store/hooks';
import { selectGrowthPercentiles } from '../../../store/selectors/feedSelectors';
import { selectToday } from '../../../store/slices/clockSlice';
import type { Measure } from '../../../types/feed';
import type { FeedStatus } from '../../../types/feedStatus';
import type { Child } from '../../../types/records';
import { Chart } from './Chart';
import { LegendItem } from './LegendItem';

/** Per range: the months between two ticks, and the unit in which they are labelled. */
const AGE_AXES = {
  12: { step: 2, unitMonths: 1, titleKey: 'diary.growth.ageInMonths' },
  36: { step: 6, unitMonths: 1, titleKey: 'diary.growth.ageInMonths' },
  72: { step: 12, unitMonths: 12, titleKey: 'diary.growth.ageInYears' },
} as const;

/** Says why the graph has no bands. The child's own points never wait for the feed. */
function MissingBandsBanner({ status }: { status: FeedStatus }): ReactElement {
  const { t } = useTranslation();
  const availability = status.isRefreshing ? 'loading' : status.availability;
  if (availability === 'offline' || availability === 'error') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t(`diary.growth.bands.${availability}`)}
        action={{ label: t('common.retry'), onPress: status.refreshFeed }}
      />
    );
  }
  const reason = availability === 'loading' ? 'loading' : 'unpublished';
  return (
    <Banner
      tone="neutral"
      icon="chart-bell-curve-cumulative"
      message={t(`diary.growth.bands.${reason}`)}
    />
  );
}

interface GrowthGraphCardProps {
  child: Child;
  measure: Measure;
  measurements: Measurement[];
  feedStatus: FeedStatus;
  onOpenEntry: (entryId: string) => void;
}

export function GrowthGraphCard({
  child,
  measure,
  measurements,
  feedStatus,
  onOpenEntry,
}: GrowthGraphCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const percentiles = useAppSelector(selectGrowthPercentiles);
  const [selectedRange, setSelectedRange] = useState<GrowthRange>();
  const range =
    selectedRange ?? getFittingRange(getGraphAgeMonths(child.birthDate, today));
  const { step, unitMonths, titleKey } = AGE_AXES[range];
  const { bands, median } = buildGrowthReference(
    percentiles,
    measure,
    child.sex,
    range,
  );
  const points = measurements.map(measurement => ({
    ...measurement,
    x: getGraphAgeMonths(child.birthDate, measurement.date),
    y: measurement.value,
  }));

  return (
    <Card>
      <View role="radiogroup" style={styles.ranges}>
        {GROWTH_RANGES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t('diary.growth.range', { years: option / 12 })}
            isSelected={option === range}
            onPress={() => setSelectedRange(option)}
          />
        ))}
      </View>
      {bands.length > 0 ? (
        <OfflineBanner status={feedStatus} />
      ) : (
        <MissingBandsBanner status={feedStatus} />
      )}
      <Chart
        data={{
          xAxis: { min: 0, max: range, step },
          points: points.filter(point => point.x <= range),
          bands,
          bandLabels: {
            anchor: 'end',
            lower: t('diary.growth.lowerEdge'),
            upper: t('diary.growth.upperEdge'),
          },
          referenceLine: median,
          formatXTick: ageMonths => String(ageMonths / unitMonths),
        }}
        measure={measure}
        xAxisTitle={t(titleKey)}
        accessibilityLabel={t('diary.growth.graphLabel', {
          measure: t(`diary.measures.${measure}`),
        })}
        onOpenRecord={onOpenEntry}
      />
      {bands.length > 0 && (
        <>
          <LegendItem
            symbol="band"
            label={t(`diary.growth.legend.${child.sex ?? 'both'}`)}
          />
          {median.length > 0 && (
            <LegendItem
              symbol="dashedLine"
              label={t('diary.growth.legend.median')}
            />
          )}
          <AppText variant="caption" color="textSecondary">
            {t('diary.growth.note')}
          </AppText>
        </>
      )}
      {points.some(point => point.x > MAX_GRAPH_AGE_MONTHS) && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('diary.growth.beyondGraph')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
