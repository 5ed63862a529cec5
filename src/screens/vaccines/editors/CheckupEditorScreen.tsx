import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useConfirmation } from '../../../components/feedback/ConfirmationProvider';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { TextSection } from '../../../components/TextSection';
import { getCheckupStatus } from '../../../domain/dueNotices';
import { useEditor } from '../../../hooks/useEditor';
import { useStateSnapshot } from '../../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCheckupRecords } from '../../../store/selectors/vaccineSelectors';
import { selectToday } from '../../../store/slices/clockSlice';
import { saveCheckup } from '../../../store/thunks/vaccineThunks';
import type { CalendarDate } from '../../../types/common';
import type { ScreenProps } from '../../../types/navigation';
import {
  RecordDateField,
  useRecordDateSchema,
} from '../../common/RecordDateField';
import { useScheduleSnapshot } from '../useScheduleSnapshot';
import { DeleteRecordButton } from './DeleteRecordButton';
import { RecordSubject } from './RecordSubject';

export function CheckupEditorScreen({
  navigation,
  route,
}: ScreenProps<'CheckupEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const today = useAppSelector(selectToday);
  const { childId, checkupId } = route.params;
  const { child, checkups } = useScheduleSnapshot(childId);
  // Read from the records, because the checkup may have left the feed.
  const record = useStateSnapshot(state =>
    selectCheckupRecords(state, child).find(
      other => other.checkupId === checkupId,
    ),
  );
  const scheduled = checkups.find(({ checkup }) => checkup.id === checkupId);
  const checkupName = scheduled?.checkup.name ?? record?.checkupName ?? '';
  const isLongPast =
    scheduled && getCheckupStatus(scheduled, today) === 'unrecorded';

  async function offerMeasurements(date: CalendarDate): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('vaccines.checkups.measurements.title'),
      message: t('vaccines.checkups.measurements.message', {
        name: child.name,
      }),
      confirmLabel: t('diary.addMeasurements'),
      cancelLabel: t('vaccines.checkups.measurements.cancel'),
    });
    if (isAccepted) {
      navigation.navigate('DiaryEntryEditor', {
        childId,
        date,
        text: checkupName,
        isMeasurementFirst: true,
      });
    }
  }

  const editor = useEditor({
    schema: z.object({ date: useRecordDateSchema(child, record?.date) }),
    defaultValues: { date: record?.date ?? (isLongPast ? '' : today) },
    async onSave({ date }) {
      await dispatch(saveCheckup({ childId, checkupId, checkupName, date }));
      if (!record) {
        // Not awaited: the editor closes behind the dialog.
        offerMeasurements(date);
      }
    },
  });

  return (
    <EditorScreen
      title={t(
        record ? 'vaccines.editor.editTitle' : 'vaccines.checkups.editorTitle',
      )}
      editor={editor}
    >
      <RecordSubject child={child} title={checkupName} />
      <RecordDateField
        control={editor.form.control}
        name="date"
        label={t('vaccines.editor.date')}
        child={child}
        suggestedDate={scheduled?.targetDate}
      />
      <TextSection
        title={t('vaccines.checkups.about')}
        text={scheduled?.checkup.description ?? ''}
      />
      {record && (
        <DeleteRecordButton
          title={checkupName}
          tagged={{ kind: 'checkupRecord', record }}
          editor={editor}
        />
      )}
    </EditorScreen>
  );
}
