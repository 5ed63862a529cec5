import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { zSex } from '../../api/generated/zod.gen';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { getAvailableAvatars, getDueDateRange } from '../../domain/profiles';
import { useEditor } from '../../hooks/useEditor';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { useStateSnapshot } from '../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectChildren,
  selectPregnancy,
} from '../../store/selectors/profileSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { saveProfiles } from '../../store/thunks/profileThunks';
import {
  buildMeasurementSchema,
  buildOptionalSchema,
} from '../common/fieldSchemas';
import { BirthRow } from './BirthRow';
import { ProfilePhotoField } from './ProfilePhotoField';
import { RemoveProfileButton } from './RemoveProfileButton';
import { SexField } from './SexField';
import { useProfileFieldSchemas } from './useProfileFieldSchemas';
import { WardField } from './WardField';

export function PregnancyEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pregnancy = useStateSnapshot(selectPregnancy);
  const [avatar] = getAvailableAvatars(useAppSelector(selectChildren));
  const today = useAppSelector(selectToday);
  const dueDateRange = getDueDateRange(today);
  const fieldSchemas = useProfileFieldSchemas(pregnancy);
  const photoImport = usePhotoImport();

  const editor = useEditor({
    schema: z.object({
      name: fieldSchemas.name,
      dueDate: fieldSchemas.dueDate,
      prePregWeightKg: buildMeasurementSchema(t, 'motherWeightKg'),
      motherHeightCm: buildMeasurementSchema(t, 'motherHeightCm'),
      sex: buildOptionalSchema(zSex),
      ward: buildOptionalSchema(z.string()),
      photoUri: buildOptionalSchema(z.string()),
    }),
    defaultValues: {
      name: pregnancy?.name ?? t('profiles.defaultPregnancyName'),
      dueDate: pregnancy?.dueDate ?? '',
      prePregWeightKg: pregnancy?.prePregWeightKg?.toString() ?? '',
      motherHeightCm: pregnancy?.motherHeightCm?.toString() ?? '',
      sex: pregnancy?.sex ?? null,
      ward: pregnancy?.ward ?? null,
      photoUri: pregnancy?.photoUri ?? null,
    },
    onSave: values =>
      dispatch(
        saveProfiles([{ ...pregnancy, ...values, avatar, kind: 'pregnancy' }]),
      ),
  });
  const { control } = editor.form;
  const photoField = useController({ control, name: 'photoUri' }).field;

  return (
    <EditorScreen
      title={t(pregnancy ? 'profiles.edit' : 'profiles.add.pregnancy')}
      editor={editor}
      isImportingPhotos={photoImport.isImporting}
    >
      <ProfilePhotoField
        kind="pregnancy"
        avatar={avatar}
        photoImport={photoImport}
        fileName={photoField.value}
        onChange={photoField.onChange}
      />
      {pregnancy && <BirthRow />}
      <TextField
        control={control}
        name="name"
        label={t('profiles.name')}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('profiles.dueDate')}
        minimumDate={dueDateRange.from}
        maximumDate={dueDateRange.to}
        suggestedDate={today}
      />
      <TextField
        control={control}
        name="prePregWeightKg"
        label={t('common.optionalLabel', {
          label: t('profiles.prePregWeight'),
        })}
        inputMode="decimal"
        suffix="kg"
      />
      <TextField
        control={control}
        name="motherHeightCm"
        label={t('common.optionalLabel', { label: t('profiles.motherHeight') })}
        hint={t('profiles.motherHeightHint')}
        inputMode="decimal"
        suffix="cm"
      />
      <SexField control={control} name="sex" label={t('profiles.sex')} />
      <WardField control={control} name="ward" />
      {pregnancy && <RemoveProfileButton profile={pregnancy} editor={editor} />}
    </EditorScreen>
  );
}
