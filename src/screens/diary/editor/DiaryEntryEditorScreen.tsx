import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Illustration } from '../../../components/Illustration';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getAgeInMonths } from '../../../domain/age';
import { MAX_ENTRY_TEXT_LENGTH } from '../../../domain/diary';
import { countCharacters } from '../../../domain/text';
import { useEditor } from '../../../hooks/useEditor';
import { usePhotoImport } from '../../../hooks/usePhotoImport';
import { useStateSnapshot } from '../../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRecordById } from '../../../store/selectors/recordSelectors';
import { selectToday } from '../../../store/slices/clockSlice';
import { saveDiaryEntry } from '../../../store/thunks/diaryThunks';
import { deleteRecords } from '../../../store/thunks/recordThunks';
import type { ScreenProps } from '../../../types/navigation';
import { DIARY_ENTRY_TYPES, type DiaryEntry } from '../../../types/records';
import { RecordDateField } from '../../common/RecordDateField';
import { ENTRY_TYPE_STYLES } from '../entryTypeStyles';
import { useChildSnapshot } from '../useChildSnapshot';
import { EntryPhotosField } from './EntryPhotosField';
import { MeasurementFields } from './MeasurementFields';
import { MilestoneSuggestions } from './MilestoneSuggestions';
import { useEntrySchema } from './useEntrySchema';

export function DiaryEntryEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'DiaryEntryEditor'>): ReactElement {
  const { childId, entryId, isMeasurementFirst } = params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const photoImport = usePhotoImport();
  const entry = useStateSnapshot(state =>
    selectRecordById(state, 'diaryEntry', entryId),
  );
  const child = useChildSnapshot(childId);

  const editor = useEditor({
    schema: useEntrySchema(child, entry?.date),
    defaultValues: {
      type: entry?.type ?? 'note',
      date: entry?.date ?? params.date ?? today,
      text: entry?.text ?? params.text ?? '',
      photoUris: entry?.photoUris ?? [],
      heightCm: entry?.heightCm?.toString() ?? '',
      weightKg: entry?.weightKg?.toString() ?? '',
    },
    onSave: fields => dispatch(saveDiaryEntry({ ...fields, childId }, entryId)),
  });
  const { control, getFieldState, setValue, trigger } = editor.form;
  const typeField = useController({ control, name: 'type' }).field;
  const [date, text, photoUris, heightCm, weightKg] = useWatch({
    control,
    name: ['date', 'text', 'photoUris', 'heightCm', 'weightKg'],
  });

  // The error for an empty entry is shown at the text, but any content resolves it.
  useEffect(() => {
    if (getFieldState('text').invalid) {
      trigger('text');
    }
  }, [getFieldState, trigger, photoUris.length, heightCm, weightKg]);

  function requestDeletion(record: DiaryEntry): void {
    const count = record.photoUris.length;
    editor.confirmDeletion(
      {
        title: t('diary.editor.delete.title'),
        message:
          count > 0
            ? t('diary.editor.delete.messageWithPhotos', { count })
            : t('diary.editor.delete.message'),
        confirmLabel: t('common.delete'),
      },
      () => dispatch(deleteRecords([{ kind: 'diaryEntry', record }])),
    );
  }

  const measurementFields = (
    <MeasurementFields control={control} childId={childId} entryId={entryId} />
  );

  return (
    <EditorScreen
      title={
        entry
          ? t('diary.editor.editTitle')
          : t('diary.editor.newTitle', { name: child.name })
      }
      editor={editor}
      isImportingPhotos={photoImport.isImporting}
    >
      <SegmentedControl
        role="radio"
        options={DIARY_ENTRY_TYPES.map(type => ({
          value: type,
          label: t(`diary.types.${type}`),
          icon: ENTRY_TYPE_STYLES[type].icon,
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'illness' && (
        <ListGroup>
          <ListRow
            leading={<Illustration name="ambulance" size={32} />}
            title={t('urgentHelp.title')}
            subtitle={t('diary.editor.urgentHelpHint')}
            onPress={() => navigation.navigate('UrgentHelp')}
          />
        </ListGroup>
      )}
      <RecordDateField
        control={control}
        name="date"
        label={t('diary.date')}
        child={child}
      />
      {isMeasurementFirst && measurementFields}
      {typeField.value === 'milestone' && (
        <MilestoneSuggestions
          ageMonths={getAgeInMonths(child.birthDate, date)}
          text={text}
          onChangeText={value =>
            setValue('text', value, {
              shouldDirty: true,
              shouldValidate: getFieldState('text').invalid,
            })
          }
        />
      )}
      <TextField
        control={control}
        name="text"
        label={t('diary.editor.text')}
        placeholder={t(`diary.editor.placeholders.${typeField.value}`)}
        multiline
        suffix={`${countCharacters(text)} / ${MAX_ENTRY_TEXT_LENGTH}`}
      />
      <EntryPhotosField control={control} photoImport={photoImport} />
      {!isMeasurementFirst && measurementFields}
      {entry && (
        <Button
          variant="destructive"
          label={t('diary.editor.delete.action')}
          onPress={() => requestDeletion(entry)}
        />
      )}
    </EditorScreen>
  );
}
