import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, startServer, tap } from '../../testing/phone';

const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function onBills(bill?: object) {
  const server = await startServer();
  const { me } = await server.linkedMember();
  if (bill) await me.call('POST', '/bills', bill);
  await openApp(me);
  await tap('Bills');
  return { server, me };
}

test('a weekly bill takes its date from the phone’s picker, and a lost reply makes no second bill', async () => {
  const { server, me } = await onBills();
  await tap('Add a bill');
  await tap(/^More options/);
  type('Name', 'Little Acorns');
  type('Amount', '90');
  await tap('Weekly', 'radio');
  await tap(/^Due date/);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date('2027-03-15T20:00:00Z')),
  );
  server.faults.loseReply('POST /bills');
  await tap('Add bill');
  await screen.findByText(/couldn’t reach the server/);

  server.faults.clear();
  type('Amount', '95');
  await tap('Add bill');
  await screen.findByText('4 times by Apr 9, $380.00 in all');
  expect((await me.snapshot()).bills).toMatchObject([
    { amountCents: 95_00, schedule: { every: 'week', from: '2027-03-15' } },
  ]);
});

test('saving sends only what was changed, so an amount changed elsewhere stays', async () => {
  const { me } = await onBills({ id: 'rent', name: 'Rent', amountCents: 800_00, dueDay: 20 });
  await tap(/^Rent/);
  await tap('Edit bill');
  await me.call('PATCH', '/bills/rent', { amountCents: 850_00 });
  type('Due day', '22');
  await tap('Save');
  await screen.findByText('Monthly, on the 22nd');
  expect((await me.snapshot()).bills).toMatchObject([{ amountCents: 850_00, dueDay: 22 }]);
});
