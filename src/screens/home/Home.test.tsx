import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { listening } from '../../testing/alerts';
import { openApp, startServer, tap } from '../../testing/phone';
import * as homeWords from './homeWords';

const numberIs = (amount: string) =>
  waitFor(() => expect(screen.getByTestId('smart-balance')).toHaveTextContent(amount));

async function homeWithPhoneBill() {
  const server = await startServer();
  const { me, pine } = await server.linkedMember({
    history: (bank) => bank.add('card', -9_00, 'Juniper Cafe', { past: true }),
  });
  await me.call('POST', '/bills', { name: 'Phone', amountCents: 100_00, dueDay: 20 });
  await openApp(me);
  await numberIs('$800.00');
  return { server, me, pine };
}

test('pulling down asks the bank, and the new number is announced', async () => {
  const { pine } = await homeWithPhoneBill();
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  pine.add('checking', -25_00, 'Corner Grocer');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await numberIs('$775.00');
  expect(spoken).toHaveBeenCalledWith('Your smart balance is now $775.00', { queue: true });
});

test('a bill that may have been paid is asked about under the number, and a yes stops it counting twice', async () => {
  const { pine } = await homeWithPhoneBill();
  pine.add('checking', -104_00, 'Wren Phone');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await numberIs('$696.00');
  await tap('Yes, it’s paid');
  await numberIs('$796.00');
  expect(screen.queryByText('Was this Phone?')).toBeNull();
});

test('reviewing a transaction does not redraw the number', async () => {
  const { server, me, pine } = await homeWithPhoneBill();
  // Storing the push token changes the settings, so the app must have seen that first.
  await waitFor(async () => expect((await me.snapshot()).settings.pushToken).not.toBeNull());
  await listening(server);
  pine.add('checking', -25_00, 'Corner Grocer');
  await server.sync(pine);
  await numberIs('$775.00');

  const drawn = jest.spyOn(homeWords, 'gentleLine');
  await tap(/^Juniper Cafe/);
  await tap('Mark reviewed');
  await screen.findByText('1 of 1');
  await waitFor(async () => expect((await me.snapshot()).inbox.toReviewCount).toBe(1));
  expect(drawn).not.toHaveBeenCalled();
});

test('Formula previews each choice, takes a payday from the picker and saves them together', async () => {
  const { me } = await homeWithPhoneBill();
  await tap('Adjust the formula');
  await tap(/^Maple Card/, 'switch');
  expect(screen.getByTestId('preview-balance')).toHaveTextContent('$1,100.00');

  await tap('Until payday', 'radio');
  await tap('Payday, Choose a date');
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date('2027-03-19T12:00:00')),
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Cushion'), '12,50'));
  expect(screen.getByTestId('preview-balance')).toHaveTextContent('$1,187.50');

  await tap('Save');
  await numberIs('$1,187.50');
  expect((await me.snapshot()).settings.payday).toEqual({ date: '2027-03-19', every: 'twoWeeks' });
});

test('paying a card down is set up in Formula, and the reasons tell that change from spending', async () => {
  const { server, pine } = await homeWithPhoneBill();
  await tap('Adjust the formula');
  await tap('I’m paying it down', 'radio');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Monthly payment'), '40'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Due day'), '25th'));
  await tap('Save');
  await numberIs('$1,060.00');
  pine.add('card', -25_00, 'Birch Books');
  await server.sync(pine);
  await numberIs('$1,035.00');

  await tap(/^Up \$235.00 since earlier today/);
  await screen.findByText('You changed the formula');
  expect(screen.getByLabelText('Up $260.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down $25.00')).toBeOnTheScreen();
});

test('a bill that was paid as planned is told as moving nothing', async () => {
  const { server, pine } = await homeWithPhoneBill();
  pine.add('checking', -100_00, 'Wren Phone');
  await server.sync(pine);
  await tap(/^No change since earlier today/);
  await screen.findByText('Phone was paid');
  expect(screen.getByText('Already set aside')).toBeOnTheScreen();
});

test('touching the chart names the nearest step', async () => {
  await homeWithPhoneBill();
  const chart = screen.getByRole('img', { name: /^From \$900.00 now/ });
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  await act(async () => fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 100, locationY: 30 } }));
  expect(screen.getByText(/^Mar 20: Phone, .*\$800.00 left.$/)).toBeOnTheScreen();
});
