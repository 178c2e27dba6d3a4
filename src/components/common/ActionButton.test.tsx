import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActionButton } from './ActionButton';

test('a button ignores taps until its work has finished', async () => {
  let finish = () => {};
  const save = jest.fn(() => new Promise<void>((resolve) => (finish = resolve)));
  render(<ActionButton label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => finish());
  expect(button).not.toBeBusy();
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(2);
});
