import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Editor } from '../../../hooks/useEditor';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { useAppDispatch } from '../../../store/hooks';
import { deleteRecords } from '../../../store/thunks/recordThunks';
import type { TaggedRecord } from '../../../types/records';

interface DeleteRecordButtonProps {
  title: string;
  tagged: TaggedRecord<'vaccinationRecord' | 'checkupRecord'>;
  editor: Pick<Editor<FieldValues, unknown>, 'confirmDeletion'>;
}

export function DeleteRecordButton({
  title,
  tagged,
  editor,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const confirmation = {
    title: t('vaccines.editor.remove.title'),
    message: t('vaccines.editor.remove.message', {
      title,
      date: formatDate(tagged.record.date, 'full'),
    }),
    confirmLabel: t('common.delete'),
  };
  return (
    <Button
      variant="destructive"
      label={t('vaccines.editor.remove.action')}
      onPress={() =>
        editor.confirmDeletion(confirmation, () =>
          dispatch(deleteRecords([tagged])),
        )
      }
    />
  );
}
