import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type {
  DatePickerProps,
  LinearGradientProps,
} from '../../src/ports/nativeViews';

export function FakeLinearGradient({
  style,
  children,
}: LinearGradientProps): ReactElement {
  return <View style={style}>{children}</View>;
}

/** A test picks a date by setting the input's text to `YYYY-MM-DD`. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
