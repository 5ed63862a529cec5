import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { OptionRow, type Option } from './OptionRow';

interface SelectSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes the sheet. Open while mounted. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
