import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { getGestation } from '../../../domain/gestation';
import { findPreviousMeasurement } from '../../../domain/growth';
import {
  getWeightDateRange,
  hasDueDate,
} from '../../../domain/pregnancyWeight';
import { useEditor } from '../../../hooks/useEditor';
import { useStateSnapshot } from '../../../hooks/useStateSnapshot';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPregnancyWeights } from '../../../store/selectors/diarySelectors';
import { selectRecordById } from '../../../store/selectors/recordSelectors';
import { selectToday } from '../../../store/slices/clockSlice';
import { savePregWeight } from '../../../store/thunks/diaryThunks';
import { deleteRecords } from '../../../store/thunks/recordThunks';
import type { ScreenProps } from '../../../types/navigation';
import type { PregWeight } from '../../../types/records';
import {
  buildMeasurementSchema,
  useDateRangeSchema,
} from '../../common/fieldSchemas';
import { UNITS } from '../measurementText';
import { useMeasurementHint } from './useMeasurementHint';

export function PregWeightEditorScreen({
  route,
}: ScreenProps<'PregWeightEditor'>): ReactElement {
  const { profileId, weightId } = route.params;
  const { t } = useTranslation();
  const { formatGestation } = useFormatters();
  const dispatch = useAppDispatch();
  const weights = useStateSnapshot(state =>
    selectPregnancyWeights(state, profileId),
  );
  const savedWeight = useStateSnapshot(state =>
    selectRecordById(state, 'pregWeight', weightId),
  );
  const profile = useStateSnapshot(state =>
    selectRecordById(state, 'profile', profileId),
  );
  if (!profile || !hasDueDate(profile)) {
    throw new Error(`profileId ${profileId} has no profile with a dueDate`);
  }
  const dateRange = getWeightDateRange(profile, useAppSelector(selectToday));

  const editor = useEditor({
    schema: z.object({
      date: useDateRangeSchema(dateRange, savedWeight?.date),
      weightKg: buildMeasurementSchema(t, 'motherWeightKg').pipe(
        z.number(t('diary.errors.weightMissing')),
      ),
    }),
    defaultValues: {
      date: savedWeight?.date ?? dateRange.to,
      weightKg: savedWeight?.weightKg.toString() ?? '',
    },
    onSave: fields =>
      dispatch(savePregWeight({ ...fields, profileId }, weightId)),
  });
  const { control } = editor.form;
  const date = useWatch({ control, name: 'date' });
  const hint = useMeasurementHint(
    findPreviousMeasurement(weights, date, weightId),
    'weight',
  );

  function requestDeletion(record: PregWeight): void {
    editor.confirmDeletion(
      {
        title: t('diary.pregnancy.delete.title'),
        message: t('diary.editor.delete.message'),
        confirmLabel: t('common.delete'),
      },
      () => dispatch(deleteRecords([{ kind: 'pregWeight', record }])),
    );
  }

  return (
    <EditorScreen
      title={t(
        savedWeight
          ? 'diary.pregnancy.editWeight'
          : 'diary.pregnancy.addWeight',
      )}
      editor={editor}
    >
      <DateField
        control={control}
        name="date"
        label={t('diary.date')}
        minimumDate={dateRange.from}
        maximumDate={dateRange.to}
        suffix={formatGestation(getGestation(profile.dueDate, date))}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('diary.measures.weight')}
        hint={hint}
        autoFocus={!savedWeight}
        inputMode="decimal"
        suffix={UNITS.weight}
      />
      {savedWeight && (
        <Button
          variant="destructive"
          label={t('diary.pregnancy.delete.action')}
          onPress={() => requestDeletion(savedWeight)}
        />
      )}
    </EditorScreen>
  );
}
