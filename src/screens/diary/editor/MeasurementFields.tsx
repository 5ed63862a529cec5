import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { findPreviousMeasurement, MEASURES } from '../../../domain/growth';
import { useStateSnapshot } from '../../../hooks/useStateSnapshot';
import { selectChildMeasurements } from '../../../store/selectors/diarySelectors';
import { SPACING } from '../../../theme/metrics';
import type { Measure } from '../../../types/feed';
import { UNITS } from '../measurementText';
import type { EntryControl } from './useEntrySchema';
import { useMeasurementHint } from './useMeasurementHint';

const FIELD_NAMES = { height: 'heightCm', weight: 'weightKg' } as const;

/** Scales with the text size, so large text stacks the two fields. */
const MIN_FIELD_WIDTH = 120;

interface MeasurementFieldsProps {
  control: EntryControl;
  childId: string;
  entryId: string | undefined;
}

function MeasurementField({
  control,
  childId,
  entryId,
  measure,
}: MeasurementFieldsProps & { measure: Measure }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const date = useWatch({ control, name: 'date' });
  const measurements = useStateSnapshot(
    state => selectChildMeasurements(state, childId)[measure],
  );
  const hint = useMeasurementHint(
    findPreviousMeasurement(measurements, date, entryId),
    measure,
  );
  return (
    <View style={[styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <TextField
        control={control}
        name={FIELD_NAMES[measure]}
        label={t(`diary.measures.${measure}`)}
        hint={hint}
        inputMode="decimal"
        suffix={UNITS[measure]}
      />
    </View>
  );
}

export function MeasurementFields(props: MeasurementFieldsProps): ReactElement {
  return (
    <View style={styles.row}>
      {MEASURES.map(measure => (
        <MeasurementField key={measure} measure={measure} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
