import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { Point } from '../../../domain/chart';
import type { Measurement } from '../../../domain/growth';
import {
  buildWeekAxis,
  getGainGuideline,
  getGraphWeek,
  type ProfileWithDueDate,
} from '../../../domain/pregnancyWeight';
import { UNITS } from '../measurementText';
import { Chart } from './Chart';
import { LegendItem } from './LegendItem';

function formatGain(gainKg: number | undefined): string {
  return gainKg === undefined ? '' : `+${gainKg} ${UNITS.weight}`;
}

interface PregnancyGraphCardProps {
  profile: ProfileWithDueDate;
  weights: Measurement[];
  onOpenWeight: (weightId: string) => void;
}

export function PregnancyGraphCard({
  profile,
  weights,
  onOpenWeight,
}: PregnancyGraphCardProps): ReactElement {
  const { t } = useTranslation();
  const { dueDate, prePregWeightKg } = profile;
  const guideline = getGainGuideline(profile);
  const points = weights.map(weight => ({
    ...weight,
    x: getGraphWeek(dueDate, weight.date),
    y: weight.value,
  }));
  const xAxis = buildWeekAxis(points.map(point => point.x));

  // Horizontal, because the guideline gives a total and no figure per week.
  function buildGainLine(gainKg: number): Point[] {
    return prePregWeightKg === undefined
      ? []
      : [xAxis.min, xAxis.max].map(x => ({ x, y: prePregWeightKg + gainKg }));
  }
  const guidelineBand = guideline && {
    lower: buildGainLine(guideline.minKg ?? 0),
    upper: buildGainLine(guideline.maxKg),
  };

  return (
    <Card>
      <Chart
        data={{
          xAxis,
          points,
          bands: guidelineBand ? [guidelineBand] : [],
          bandLabels: guideline && {
            anchor: 'start',
            lower: formatGain(guideline.minKg),
            upper: formatGain(guideline.maxKg),
          },
          referenceLine: buildGainLine(0),
          formatXTick: String,
        }}
        measure="weight"
        xAxisTitle={t('diary.pregnancy.week')}
        accessibilityLabel={t('diary.pregnancy.graphLabel')}
        onOpenRecord={onOpenWeight}
      />
      {guideline && (
        <LegendItem
          symbol="band"
          label={t('diary.pregnancy.legend.guideline')}
        />
      )}
      {prePregWeightKg !== undefined && (
        <LegendItem
          symbol="dashedLine"
          label={t('diary.pregnancy.legend.baseline')}
        />
      )}
    </Card>
  );
}
