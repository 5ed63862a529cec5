import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/form/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Sex } from '../../types/feed';

interface SexFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Sex | null>;
  label: string;
  hint?: string;
}

export function SexField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: SexFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={t('common.optionalLabel', { label })} hint={hint}>
      <SegmentedControl<Sex | null>
        role="radio"
        options={[
          { value: 'female', label: t('profiles.sexes.female') },
          { value: 'male', label: t('profiles.sexes.male') },
          { value: null, label: t('common.notSet') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
