import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { getAge } from '../../../domain/age';
import { MEASURES, type Measurement } from '../../../domain/growth';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedStatus } from '../../../hooks/useFeedStatus';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { useAppSelector } from '../../../store/hooks';
import { selectChildMeasurements } from '../../../store/selectors/diarySelectors';
import type { Measure } from '../../../types/feed';
import type { Child } from '../../../types/records';
import { AddButton } from '../AddButton';
import { formatChange, formatValue, UNITS } from '../measurementText';
import { GrowthGraphCard } from './GrowthGraphCard';
import { MeasurementList } from './MeasurementList';
import { StatTile, StatTileRow } from './StatTile';

interface MeasureTileProps {
  measure: Measure;
  measurements: Measurement[];
  isSelected: boolean;
  onSelect: () => void;
}

function MeasureTile({
  measure,
  measurements: [latest, previous],
  ...selectionProps
}: MeasureTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatCaption(): string {
    if (!latest) {
      return t('diary.graph.noValue');
    }
    if (!previous) {
      return formatDate(latest.date, 'short');
    }
    return t('diary.graph.change', {
      change: formatChange(latest.value - previous.value),
    });
  }

  return (
    <StatTile
      {...selectionProps}
      label={t(`diary.measures.${measure}`)}
      value={latest ? formatValue(latest.value) : '–'}
      unit={UNITS[measure]}
      caption={formatCaption()}
    />
  );
}

export function GrowthSection({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAge } = useFormatters();
  const navigation = useAppNavigation();
  const feedStatus = useFeedStatus(['growth-percentiles']);
  const measurementsByMeasure = useAppSelector(state =>
    selectChildMeasurements(state, child.id),
  );
  const [selectedMeasure, setSelectedMeasure] = useState<Measure>();
  const firstRecordedMeasure = MEASURES.find(
    measure => measurementsByMeasure[measure].length > 0,
  );

  function openEntry(entryId?: string): void {
    navigation.navigate('DiaryEntryEditor', {
      childId: child.id,
      entryId,
      isMeasurementFirst: true,
    });
  }

  const addEntryAction: Action = {
    label: t('diary.addMeasurements'),
    icon: 'plus',
    onPress: () => openEntry(),
  };
  const emptyState = (
    <EmptyState
      illustration="straightRuler"
      title={t('diary.growth.empty.title')}
      message={t('diary.growth.empty.message')}
      action={addEntryAction}
    />
  );
  if (!firstRecordedMeasure) {
    return <ScrollContent>{emptyState}</ScrollContent>;
  }

  const measure = selectedMeasure ?? firstRecordedMeasure;
  const measurements = measurementsByMeasure[measure];

  return (
    <>
      <MeasurementList
        title={t('diary.growth.listTitle')}
        measurements={measurements}
        measure={measure}
        formatStage={date => formatShortAge(getAge(child.birthDate, date))}
        onOpenRecord={openEntry}
        feedStatus={feedStatus}
      >
        <StatTileRow>
          {MEASURES.map(tileMeasure => (
            <MeasureTile
              key={tileMeasure}
              measure={tileMeasure}
              measurements={measurementsByMeasure[tileMeasure]}
              isSelected={tileMeasure === measure}
              onSelect={() => setSelectedMeasure(tileMeasure)}
            />
          ))}
        </StatTileRow>
        {measurements.length > 0 ? (
          <GrowthGraphCard
            child={child}
            measure={measure}
            measurements={measurements}
            feedStatus={feedStatus}
            onOpenEntry={openEntry}
          />
        ) : (
          emptyState
        )}
      </MeasurementList>
      {measurements.length > 0 && <AddButton {...addEntryAction} />}
    </>
  );
}
