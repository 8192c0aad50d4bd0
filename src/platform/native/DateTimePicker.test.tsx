import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date('2027-03-01T09:30:00Z');

function renderPicker(system: 'ios' | 'android') {
  setOperatingSystem(system);
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode="time"
      value={value}
      timeZone="Asia/Seoul"
      colorScheme="light"
      label="Start time"
      onChange={onChange}
    />,
  );
  return onChange;
}

test('Android shows the value in the given time zone', () => {
  renderPicker('android');
  expect(screen.getByText('18:30')).toBeOnTheScreen();
});

test('Android opens its dialog in the given time zone', () => {
  renderPicker('android');
  fireEvent.press(screen.getByRole('button', { name: 'Start time' }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: 'time',
      value,
      timeZoneName: 'Asia/Seoul',
    }),
  );
});

test('iOS reports the chosen instant', () => {
  const onChange = renderPicker('ios');
  const chosenDate = new Date('2027-03-01T10:00:00Z');
  fireEvent(
    screen.UNSAFE_getByType(SystemPicker),
    'valueChange',
    {},
    chosenDate,
  );
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
