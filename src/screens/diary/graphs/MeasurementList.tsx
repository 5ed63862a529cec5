import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../../components/layout/CardList';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/Section';
import type { Measurement } from '../../../domain/growth';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { CalendarDate } from '../../../types/common';
import type { Measure } from '../../../types/feed';
import type { FeedStatus } from '../../../types/feedStatus';
import { AddButtonSpacer } from '../AddButton';
import { formatChange, formatMeasurement } from '../measurementText';

interface MeasurementListProps {
  title: string;
  /** Newest first. */
  measurements: Measurement[];
  measure: Measure;
  /** Returns the child's age, or the week of pregnancy, on `date`. */
  formatStage: (date: CalendarDate) => string;
  onOpenRecord: (recordId: string) => void;
  feedStatus?: FeedStatus;
  /** The graph, which scrolls above the rows. */
  children: ReactNode;
}

/** A graph's values as rows, each with its change from the one before. */
export function MeasurementList({
  title,
  measurements,
  measure,
  formatStage,
  onOpenRecord,
  feedStatus,
  children,
}: MeasurementListProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, joinParts } = useFormatters();

  function renderRow(
    { recordId, date, value }: Measurement,
    index: number,
  ): ReactElement {
    const previous = measurements[index + 1];
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: colors.surface },
          index === 0 && styles.firstRow,
          !previous && styles.lastRow,
        ]}
      >
        <ListRow
          title={formatMeasurement(value, measure)}
          subtitle={joinParts([formatDate(date, 'short'), formatStage(date)])}
          value={previous && formatChange(value - previous.value)}
          onPress={() => onOpenRecord(recordId)}
        />
        {previous && (
          <View style={[styles.divider, { backgroundColor: colors.divider }]} />
        )}
      </View>
    );
  }

  return (
    <CardList
      data={measurements}
      keyExtractor={measurement => measurement.recordId}
      renderItem={({ item, index }) => renderRow(item, index)}
      feedStatus={feedStatus}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {measurements.length > 0 && <SectionHeader title={title} />}
        </View>
      }
      ListFooterComponent={AddButtonSpacer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: 10 },
  row: { paddingHorizontal: SPACING.lg },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1 },
});
