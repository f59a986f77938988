import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2026, 2, 9, 23, 30);

function createPicker(props = {}) {
  return (
    <NativeDatePicker
      value="2026-03-05"
      onSelect={jest.fn()}
      onClose={jest.fn()}
      renderInSheet={(calendar, onConfirm) => (
        <>
          {calendar}
          <Button title="OK" onPress={onConfirm} />
        </>
      )}
      {...props}
    />
  );
}

afterEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  it('selects the day that the dialog returns', () => {
    const onSelect = jest.fn();
    render(createPicker({ onSelect }));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);

    expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  });

  it('closes when the dialog is dismissed', () => {
    const onClose = jest.fn();
    render(createPicker({ onClose }));

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('leaves the open dialog alone when its parent renders', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  it('selects the calendar’s day once it is confirmed', async () => {
    const onSelect = jest.fn();
    render(createPicker({ onSelect }));
    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));

    fireEvent.press(screen.getByText('OK'));

    expect(onSelect.mock.calls).toEqual([['2026-03-09']]);
  });
}
