import SystemPicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { android } from '../../test/phone/fakes/fake';
import { Themed } from '../../test/phone/Themed';
import type { DatePickerProps } from '../types/device';
import { DatePicker } from './DatePicker';

const onPick = jest.fn();
const onDismiss = jest.fn();
const labels = { title: 'Start', confirm: 'Done', cancel: 'Cancel' };

jest.useFakeTimers();

const picker = (props: Partial<DatePickerProps>) => (
  <DatePicker
    {...{ mode: 'date', value: '2027-02-01', dark: true, labels, ...props }}
    onPick={value => onPick(value)}
    onDismiss={() => onDismiss()}
  />
);

/** Opens the picker, turns it to `date` if one is given, and taps a button. */
async function answer(
  props: Partial<DatePickerProps>,
  button: string,
  date?: Date,
) {
  const dialog =
    NativeModules[props.mode === 'time' ? 'RNCTimePicker' : 'RNCDatePicker'];
  dialog.open.mockImplementationOnce(async ({ value }) => ({
    action: button === 'Done' ? 'dateSetAction' : 'dismissedAction',
    timestamp: date?.getTime() ?? value,
  }));
  render(picker(props), { wrapper: Themed });
  if (!android) {
    if (date) {
      fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, date);
    }
    fireEvent.press(screen.getByText(button));
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each([0, 23])(
  'a date picked at %i:30 on the phone is that date',
  async hour => {
    await answer({}, 'Done', new Date(2027, 1, 7, hour, 30));
    expect(onPick.mock.calls).toEqual([['2027-02-07']]);
  },
);

test('a time comes back as it was shown', async () => {
  await answer(
    { mode: 'time', value: '17:00' },
    'Done',
    new Date(2001, 0, 10, 8, 5),
  );
  expect(onPick.mock.calls).toEqual([['08:05']]);
});

test('confirming at once gives the nearest allowed date', async () => {
  await answer({ minimumDate: '2027-03-18' }, 'Done');
  expect(onPick.mock.calls).toEqual([['2027-03-18']]);
});

test('cancelling picks nothing', async () => {
  await answer({}, 'Cancel', new Date(2027, 1, 7));
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test('a redraw of the form does not reopen the dialog', () => {
  render(picker({}), { wrapper: Themed }).rerender(picker({}));
  expect(NativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(
    android ? 1 : 0,
  );
});
