import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '../domain/calendarDate';
import type { DatePicker, DatePickerProps } from '../ports/nativeViews';

interface NativeDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The pickers compare instants, so the limits lie either side of the value's noon. */
function toNativeDates(props: DatePickerProps): NativeDates {
  const { value, minimumDate, maximumDate } = props;
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate, 0) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, 23) : undefined,
  };
}

function DialogDatePicker(props: DatePickerProps): null {
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const getDates = useEffectEvent(() => toNativeDates(props));

  // The library's component would reopen the dialog whenever a callback changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getDates(),
      onValueChange: (_event, date) => handleChange(toCalendarDate(date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      {...toNativeDates(props)}
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Component: DialogDatePicker }
    : { presentation: 'inline', Component: InlineDatePicker };
}
