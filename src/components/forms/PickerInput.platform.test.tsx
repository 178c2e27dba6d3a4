import { DateTimePickerAndroid } from '@react-native-community/datetimepicker/src/DateTimePickerAndroid';
import { act, render } from '@testing-library/react-native';
import { phoneSystem } from '../../testing/phoneSystem';
import { PickerInput } from './PickerInput';

// The library's own Android component, over a stand-in for the system's dialog.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@react-native-community/datetimepicker/src/datetimepicker.android'),
);
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({ validateAndroidProps() {} }));

const opened = jest.mocked(DateTimePickerAndroid.open);
const picker = (onChange: (day: string) => void) => (
  <PickerInput startOpen mode="date" label="Date" value="2027-03-10" min="2027-03-10" onChange={onChange} />
);
const pick = (instant: string) => act(async () => opened.mock.lastCall[0].onValueChange({}, new Date(instant)));

beforeEach(() => opened.mockClear());

test('Android’s dialog keeps what was chosen in it while its form is drawn again', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const { rerender } = render(picker(first));
  rerender(picker(second));
  expect(opened).toHaveBeenCalledTimes(1);
  await pick('2027-03-17T20:00:00Z');
  expect([first.mock.calls, second.mock.calls]).toEqual([[], [['2027-03-17']]]);
});

test('after travel, the dialog and the form agree on the day', async () => {
  phoneSystem.zone = 'Pacific/Auckland';
  const onChange = jest.fn();
  render(picker(onChange));
  const { value, minimumDate } = opened.mock.lastCall[0];
  expect([value, minimumDate]).toEqual([new Date('2027-03-09T23:00:00Z'), new Date('2027-03-09T11:00:00Z')]);
  await pick('2027-03-16T23:00:00Z');
  expect(onChange).toHaveBeenCalledWith('2027-03-17');
});
