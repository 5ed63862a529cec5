import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type {
  DatePickerProps,
  LinearGradientProps,
} from '../../src/ports/nativeViews';
import { FONTS } from '../../src/theme/typography';

export function BrowserLinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: LinearGradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (color, index) =>
      `${color} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate ?? '9999-12-31'}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        margin: '12px 0',
        padding: 16,
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        font: `20px ${FONTS.medium}`,
      }}
    />
  );
}
