import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AmountField } from './AmountField';
import { DayField, TimeField } from './PickerFields';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function TypedAmount() {
  const [text, setText] = useState('');
  return <AmountField label="Amount" value={text} onChangeText={setText} />;
}

test.each([
  ['1200.5', '$1,200.50'],
  ['12,5', '$12.50'],
  ['1.2.3', '1.2.3'],
  ['', ''],
])('leaving an amount typed as "%s" shows "%s"', async (typed, shown) => {
  render(<TypedAmount />);
  const field = await screen.findByLabelText('Amount');
  fireEvent.changeText(field, typed);
  fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue(shown);
});

const pick = (at: Date) => act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, at));

test.each([0, 23])('a day picked at hour %i stays that day', async (hour) => {
  const onChange = jest.fn();
  render(<DayField label="Date" value="2027-03-10" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date, Wednesday, March 10, 2027' }));
  await pick(new Date(2027, 2, 17, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-17');
});

test('a time is shown in words and given back on the 24-hour clock', async () => {
  const onChange = jest.fn();
  render(<TimeField label="From" value="22:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'From, 10:00 PM' }));
  await pick(new Date(2000, 0, 1, 21, 5));
  expect(onChange).toHaveBeenCalledWith('21:05');
});
