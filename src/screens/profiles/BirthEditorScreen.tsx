import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { zSex } from '../../api/generated/zod.gen';
import { AppText } from '../../components/AppText';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { ListGroup } from '../../components/ListRow';
import { MascotScene } from '../../components/MascotScene';
import { OptionRow } from '../../components/OptionRow';
import { getBirthDateRange } from '../../domain/profiles';
import { useEditor } from '../../hooks/useEditor';
import { useStateSnapshot } from '../../hooks/useStateSnapshot';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPregnancy } from '../../store/selectors/profileSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import { convertPregnancy } from '../../store/thunks/profileThunks';
import { SPACING } from '../../theme/metrics';
import { buildOptionalSchema } from '../common/fieldSchemas';
import { SexField } from './SexField';
import { useProfileFieldSchemas } from './useProfileFieldSchemas';

/** Converts the pregnancy to a child profile. */
export function BirthEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pregnancy = useStateSnapshot(selectPregnancy);
  const birthDateRange = getBirthDateRange(useAppSelector(selectToday));
  const fieldSchemas = useProfileFieldSchemas(pregnancy);
  const [hasTwin, setHasTwin] = useState(false);

  const editor = useEditor({
    schema: z.object({
      birthDate: fieldSchemas.birthDate,
      baby: z.object({
        name: fieldSchemas.name,
        sex: buildOptionalSchema(zSex),
      }),
      twin: z.object({
        name: hasTwin ? fieldSchemas.name : z.string(),
        sex: buildOptionalSchema(zSex),
      }),
    }),
    defaultValues: {
      birthDate: '',
      baby: { name: pregnancy?.name ?? '', sex: pregnancy?.sex ?? null },
      twin: { name: '', sex: null },
    },
    onSave: ({ birthDate, baby, twin }) =>
      dispatch(convertPregnancy(birthDate, baby, hasTwin ? twin : undefined)),
  });
  const { control } = editor.form;

  function toggleTwin(): void {
    editor.form.clearErrors('twin');
    setHasTwin(!hasTwin);
  }

  return (
    <EditorScreen title={t('profiles.birth.title')} editor={editor}>
      <View style={styles.intro}>
        <MascotScene size={128} illustration="babyBottle" />
        <AppText color="textSecondary" style={styles.message}>
          {t('profiles.birth.message')}
        </AppText>
      </View>
      <TextField
        control={control}
        name="baby.name"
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
      <SexField control={control} name="baby.sex" label={t('profiles.sex')} />
      <ListGroup>
        <OptionRow
          role="checkbox"
          label={t('profiles.birth.hasTwin')}
          isChecked={hasTwin}
          onPress={toggleTwin}
        />
      </ListGroup>
      {hasTwin && (
        <>
          <TextField
            control={control}
            name="twin.name"
            label={t('profiles.birth.twinName')}
            autoCapitalize="words"
          />
          <SexField
            control={control}
            name="twin.sex"
            label={t('profiles.birth.twinSex')}
          />
        </>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.md },
  message: { textAlign: 'center' },
});
