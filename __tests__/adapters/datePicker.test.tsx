import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createDatePicker } from '../../src/adapters/datePicker';
import type { DatePickerProps } from '../../src/ports/nativeViews';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// In any zone at least an hour from UTC, one of these has another UTC date.
const LOCAL_TIMES = ['2027-01-09T00:30', '2027-01-09T23:30'];
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const onChange = jest.fn();
const onDismiss = jest.fn();

function createPickerElement(
  overrides: Partial<DatePickerProps> = {},
): ReactElement {
  const { Component } = createDatePicker();
  return (
    <Component
      value="2027-01-01"
      language="en"
      colorScheme="light"
      accentColor="#BE2F66"
      accessibilityLabel="Birth date"
      onChange={onChange}
      onDismiss={onDismiss}
      {...overrides}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => setPlatform('android'));

  test.each(LOCAL_TIMES)('a date picked at %s does not shift', localTime => {
    render(createPickerElement());

    openDialog.mock.lastCall?.[0].onValueChange?.(
      changeEvent,
      new Date(localTime),
    );

    expect(onChange).toHaveBeenCalledWith('2027-01-09');
  });

  test('cancelling the dialog calls onDismiss', () => {
    render(createPickerElement());

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a new callback does not reopen the dialog', () => {
    render(createPickerElement());

    screen.rerender(createPickerElement({ onChange: jest.fn() }));

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(createPickerElement());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each(LOCAL_TIMES)('a date picked at %s does not shift', localTime => {
    render(createPickerElement());

    fireEvent(
      screen.getByLabelText('Birth date'),
      'valueChange',
      changeEvent,
      new Date(localTime),
    );

    expect(onChange).toHaveBeenCalledWith('2027-01-09');
  });

  test('limits on the selected date enclose the value', () => {
    render(
      createPickerElement({
        minimumDate: '2027-01-01',
        maximumDate: '2027-01-01',
      }),
    );

    expect(screen.getByLabelText('Birth date').props).toMatchObject({
      minimumDate: new Date('2027-01-01T00:00'),
      value: new Date('2027-01-01T12:00'),
      maximumDate: new Date('2027-01-01T23:00'),
    });
  });
});
