import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { zSex } from '../../api/generated/zod.gen';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { getAvailableAvatars, getBirthDateRange } from '../../domain/profiles';
import { useEditor } from '../../hooks/useEditor';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { useStateSnapshot } from '../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectChildren,
  selectIsBirthPossible,
} from '../../store/selectors/profileSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { saveProfiles } from '../../store/thunks/profileThunks';
import type { ScreenProps } from '../../types/navigation';
import { AVATARS } from '../../types/records';
import { buildOptionalSchema } from '../common/fieldSchemas';
import { AvatarField } from './AvatarField';
import { BirthRow } from './BirthRow';
import { ProfilePhotoField } from './ProfilePhotoField';
import { RemoveProfileButton } from './RemoveProfileButton';
import { SexField } from './SexField';
import { useProfileFieldSchemas } from './useProfileFieldSchemas';
import { WardField } from './WardField';

export function ChildEditorScreen({
  route,
}: ScreenProps<'ChildEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const children = useStateSnapshot(selectChildren);
  const child = children.find(({ id }) => id === route.params?.profileId);
  const avatars = getAvailableAvatars(
    children.filter(sibling => sibling !== child),
  );
  const birthDateRange = getBirthDateRange(useAppSelector(selectToday));
  const fieldSchemas = useProfileFieldSchemas(child);
  const isBirthPossible = useAppSelector(selectIsBirthPossible);
  const photoImport = usePhotoImport();

  const editor = useEditor({
    schema: z.object({
      name: fieldSchemas.name,
      birthDate: fieldSchemas.birthDate,
      sex: buildOptionalSchema(zSex),
      ward: buildOptionalSchema(z.string()),
      photoUri: buildOptionalSchema(z.string()),
      avatar: z.enum(AVATARS),
    }),
    defaultValues: {
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      sex: child?.sex ?? null,
      ward: child?.ward ?? null,
      photoUri: child?.photoUri ?? null,
      avatar: child?.avatar ?? avatars[0],
    },
    onSave: values =>
      dispatch(saveProfiles([{ ...child, ...values, kind: 'child' }])),
  });
  const { control } = editor.form;
  const photoField = useController({ control, name: 'photoUri' }).field;
  const avatarField = useController({ control, name: 'avatar' }).field;

  return (
    <EditorScreen
      title={t(child ? 'profiles.edit' : 'profiles.add.child')}
      editor={editor}
      isImportingPhotos={photoImport.isImporting}
    >
      {/* Adding the newborn here would leave the pregnancy running. */}
      {!child && isBirthPossible && <BirthRow />}
      <ProfilePhotoField
        kind="child"
        avatar={avatarField.value}
        photoImport={photoImport}
        fileName={photoField.value}
        onChange={photoField.onChange}
      />
      <TextField
        control={control}
        name="name"
        label={t('profiles.name')}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('profiles.birthDate')}
        minimumDate={birthDateRange.from}
        maximumDate={birthDateRange.to}
      />
      <SexField
        control={control}
        name="sex"
        label={t('profiles.sex')}
        hint={t('profiles.sexHint')}
      />
      <WardField control={control} name="ward" />
      <AvatarField
        avatars={avatars}
        value={avatarField.value}
        onChange={avatarField.onChange}
      />
      {child && <RemoveProfileButton profile={child} editor={editor} />}
    </EditorScreen>
  );
}
