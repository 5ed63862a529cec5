import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '../../../components/AppText';
import type { Action } from '../../../components/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { Field } from '../../../components/form/Field';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { ListGroup } from '../../../components/ListRow';
import {
  toggleVisitDose,
  includesDose,
  type DoseReference,
} from '../../../domain/vaccines/doseReference';
import { suggestVisitDate } from '../../../domain/vaccines/pastVisits';
import type { ScheduledDose } from '../../../domain/vaccines/schedule';
import { useEditor } from '../../../hooks/useEditor';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/slices/clockSlice';
import { saveVaccinations } from '../../../store/thunks/vaccineThunks';
import type { ScreenProps } from '../../../types/navigation';
import {
  RecordDateField,
  useRecordDateSchema,
} from '../../common/RecordDateField';
import { useScheduleSnapshot } from '../useScheduleSnapshot';
import { useEarlyDoseConfirmation } from './useEarlyDoseConfirmation';
import { VisitDoseRow } from './VisitDoseRow';

/** Records all doses of one day in one write. */
export function VisitEditorScreen({
  navigation,
  route,
}: ScreenProps<'VisitEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const { childId, afterDate } = route.params;
  const { child, vaccines: schedule } = useScheduleSnapshot(childId);
  const getEarlyDoseConfirmation = useEarlyDoseConfirmation(child);
  const scheduledDoses = schedule.flatMap(({ doses }) => doses);

  const editor = useEditor({
    schema: z.object({
      date: useRecordDateSchema(child),
      doses: z
        .array(z.custom<DoseReference>())
        .min(1, t('vaccines.visit.noDose')),
    }),
    defaultValues: { date: afterDate ? '' : today, doses: [] },
    getSaveConfirmation: ({ date, doses }) =>
      getEarlyDoseConfirmation(
        scheduledDoses.filter(dose => includesDose(doses, dose)),
        date,
      ),
    async onSave({ date, doses }) {
      await dispatch(
        saveVaccinations(doses.map(dose => ({ ...dose, childId, date }))),
      );
      showToast({
        tone: 'success',
        message: t('vaccines.visit.saved', { count: doses.length }),
      });
    },
  });
  const { control } = editor.form;
  const { field, fieldState } = useController({ control, name: 'doses' });
  const count = field.value.length;
  // The list is longer than the screen, so its error shows beside Save.
  const failureMessage = fieldState.error?.message ?? editor.failureMessage;
  const visitDate = useWatch({ control, name: 'date' });
  const nextVisitAction: Action = {
    label: t('vaccines.visit.saveAndAddNext'),
    icon: 'plus',
    onPress: () =>
      editor.saveAndLeave(() =>
        navigation.replace('VisitEditor', { childId, afterDate: visitDate }),
      ),
  };

  function toggleDose(dose: ScheduledDose): void {
    const vaccines = schedule.map(({ vaccine }) => vaccine);
    field.onChange(toggleVisitDose(field.value, dose, vaccines));
  }

  return (
    <EditorScreen
      title={t('vaccines.visit.editorTitle', { name: child.name })}
      editor={{ ...editor, failureMessage }}
      saveLabel={count > 0 ? t('vaccines.visit.save', { count }) : undefined}
      secondaryAction={visitDate === today ? undefined : nextVisitAction}
    >
      <RecordDateField
        control={control}
        name="date"
        label={t('vaccines.editor.date')}
        child={child}
        suggestedDate={
          afterDate && suggestVisitDate(schedule, afterDate, today)
        }
      />
      <Field label={t('vaccines.visit.doses')}>
        <AppText variant="caption" color="textSecondary">
          {t('vaccines.visit.hint')}
        </AppText>
        <ListGroup>
          {schedule
            .filter(({ exemption }) => !exemption)
            .map(scheduled => (
              <VisitDoseRow
                key={scheduled.vaccine.id}
                scheduled={scheduled}
                selection={field.value}
                onToggle={toggleDose}
              />
            ))}
        </ListGroup>
      </Field>
    </EditorScreen>
  );
}
