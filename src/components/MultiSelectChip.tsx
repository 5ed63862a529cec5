import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleValue } from '../domain/collections';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { OptionRow, type Option } from './OptionRow';

interface MultiSelectChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A filter chip that summarizes `values` and opens a sheet to change them. */
export function MultiSelectChip<Value extends string>({
  title,
  options,
  values,
  onChange,
}: MultiSelectChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasSelection = values.length > 0;
  const firstLabel =
    options.find(option => values.includes(option.value))?.label ?? title;
  const label =
    values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel;

  return (
    <>
      <Chip
        role="button"
        hasChevron
        label={label}
        accessibilityLabel={hasSelection ? `${title}: ${label}` : title}
        isSelected={hasSelection}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <Button
                label={t('common.done')}
                onPress={() => setIsOpen(false)}
              />
              <Button
                variant="text"
                isCompact
                isDisabled={!hasSelection}
                label={t('common.clear')}
                onPress={() => onChange([])}
              />
            </>
          }
        >
          {options.map(option => (
            <OptionRow
              key={option.value}
              role="checkbox"
              label={option.label}
              isChecked={values.includes(option.value)}
              onPress={() => onChange(toggleValue(values, option.value))}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
