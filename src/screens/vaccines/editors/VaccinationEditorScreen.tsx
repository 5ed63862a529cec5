import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useToast } from '../../../components/feedback/ToastProvider';
import { TextField } from '../../../components/form/TextField';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { useEditor } from '../../../hooks/useEditor';
import { useStateSnapshot } from '../../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRecordById } from '../../../store/selectors/recordSelectors';
import { selectToday } from '../../../store/slices/clockSlice';
import { saveVaccinations } from '../../../store/thunks/vaccineThunks';
import type { ScreenProps } from '../../../types/navigation';
import { buildMaxLengthSchema } from '../../common/fieldSchemas';
import {
  RecordDateField,
  useRecordDateSchema,
} from '../../common/RecordDateField';
import { useDoseTexts } from '../useDoseTexts';
import { useScheduleSnapshot } from '../useScheduleSnapshot';
import { DeleteRecordButton } from './DeleteRecordButton';
import { RecordSubject } from './RecordSubject';
import { useEarlyDoseConfirmation } from './useEarlyDoseConfirmation';

const MAX_VACCINE_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 200;

/** Records or edits one dose of the schedule, or another vaccination by name. */
export function VaccinationEditorScreen({
  route,
}: ScreenProps<'VaccinationEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const { formatDoseTitle } = useDoseTexts();
  const { childId, recordId } = route.params;
  const { child, vaccines } = useScheduleSnapshot(childId);
  const record = useStateSnapshot(state =>
    selectRecordById(state, 'vaccinationRecord', recordId),
  );
  const getEarlyDoseConfirmation = useEarlyDoseConfirmation(child);

  const { vaccineId, doseIndex } = record ?? route.params;
  // Absent for a vaccination entered by name, and for a dose that left the feed.
  const scheduledDose = vaccines
    .find(({ vaccine }) => vaccine.id === vaccineId)
    ?.doses.find(({ dose }) => dose.index === doseIndex);
  const vaccineName = scheduledDose?.vaccine.name ?? record?.vaccineName ?? '';
  const title = formatDoseTitle({ vaccineId, doseIndex, vaccineName });
  const hasNameField = vaccineId === undefined;
  const nameSchema = buildMaxLengthSchema(t, MAX_VACCINE_NAME_LENGTH).min(
    1,
    t('vaccines.editor.nameMissing'),
  );

  const editor = useEditor({
    schema: z.object({
      vaccineName: hasNameField ? nameSchema : z.string(),
      date: useRecordDateSchema(child, record?.date),
      note: buildMaxLengthSchema(t, MAX_NOTE_LENGTH).transform(
        note => note || undefined,
      ),
    }),
    defaultValues: {
      vaccineName,
      date: record?.date ?? today,
      note: record?.note ?? '',
    },
    getSaveConfirmation: ({ date }) =>
      scheduledDose && date !== record?.date
        ? getEarlyDoseConfirmation([scheduledDose], date)
        : undefined,
    async onSave(values) {
      await dispatch(
        saveVaccinations([
          { ...values, id: recordId, childId, vaccineId, doseIndex },
        ]),
      );
      showToast({ tone: 'success', message: t('vaccines.editor.saved') });
    },
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      title={t(record ? 'vaccines.editor.editTitle' : 'vaccines.editor.title')}
      editor={editor}
    >
      <RecordSubject
        child={child}
        title={hasNameField ? t('vaccines.other.title') : title}
      />
      {hasNameField && (
        <TextField
          control={control}
          name="vaccineName"
          label={t('vaccines.editor.name')}
          placeholder={t('vaccines.editor.namePlaceholder')}
        />
      )}
      <RecordDateField
        control={control}
        name="date"
        label={t('vaccines.editor.date')}
        child={child}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('common.optionalLabel', { label: t('vaccines.editor.note') })}
        placeholder={t('vaccines.editor.notePlaceholder')}
      />
      {record && (
        <DeleteRecordButton
          title={title}
          tagged={{ kind: 'vaccinationRecord', record }}
          editor={editor}
        />
      )}
    </EditorScreen>
  );
}
