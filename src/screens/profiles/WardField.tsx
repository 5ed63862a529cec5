import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/form/PickerField';
import { useWards } from '../../hooks/useWards';
import { useAppSelector } from '../../store/hooks';
import { selectHomeWard } from '../../store/slices/settingsSlice';
import { WardSheet } from '../common/WardSheet';

interface WardFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

export function WardField<Values extends FieldValues, Output>({
  control,
  name,
}: WardFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { getWardName } = useWards();
  const homeWardId = useAppSelector(selectHomeWard);
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="map-marker-outline"
        label={t('common.optionalLabel', { label: t('common.ward') })}
        valueText={field.value ? getWardName(field.value) : undefined}
        placeholder={
          homeWardId
            ? t('profiles.homeWard', { ward: getWardName(homeWardId) })
            : t('common.notSet')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WardSheet
          wardId={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
