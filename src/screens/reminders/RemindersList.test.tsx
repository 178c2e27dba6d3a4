import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { tap } from '../../testing/phone';
import { afterDinner, type } from './testing/dinner';

test('a repayment beyond its deposit is refused in place, and one within it is tied', async () => {
  const { server, pine, remind, openReminders, expectSaved } = await afterDinner();
  await remind();
  pine.add('checking', 20_00, 'Venmo cashout');
  await server.sync(pine);
  await openReminders();

  await tap('Got some back');
  await tap('Count it');
  await screen.findByText('Enter an amount.');
  await act(async () => type('Amount', '25'));
  await tap(/^Venmo cashout/, 'radio');
  await tap('Count it');
  await screen.findByText('That deposit has $20.00 left to count.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');

  await act(async () => type('Amount', '15'));
  await tap('Count it');
  await screen.findByText('$15.00 back');
  await expectSaved({
    remainingCents: 45_00,
    repayments: [expect.objectContaining({ transactionId: expect.any(String) })],
  });
});

test('Share hands the system a friendly message with what is still owed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { me, remind, openReminders } = await afterDinner();
  const { id } = await remind();
  await me.call('PUT', `/reminders/${id}/repayments/cash`, { amountCents: 25_00 });
  await openReminders();

  await tap('Share');
  expect(share.mock.calls).toEqual([[{ message: expect.stringMatching(/^Hi Sam, .*Lantern Noodles.*\$35\.00 left/) }]]);
  expect(screen.queryByText(/copied/)).toBeNull();
});

test('a reminder on a released hold says so', async () => {
  const { server, pine, charge, remind, openReminders } = await afterDinner({ pending: true });
  await remind();
  pine.remove(charge);
  await server.sync(pine);
  await openReminders();

  expect(await screen.findByText(/^The bank released this hold/)).toBeOnTheScreen();
});

test('a repayment whose deposit the bank took back is owed again, and says why', async () => {
  const { server, me, pine, remind, openReminders } = await afterDinner();
  const { id } = await remind();
  const deposit = pine.add('checking', 20_00, 'Zelle', { pending: true });
  await server.sync(pine);
  const [{ id: transactionId }] = (await me.call('GET', '/deposits')).items;
  await me.call('PUT', `/reminders/${id}/repayments/first`, { amountCents: 20_00, transactionId });
  pine.remove(deposit);
  await server.sync(pine);
  await openReminders();

  await tap('$0.00 back of $60.00, repayments');
  await screen.findByText('The bank took this deposit back, so it isn’t counted');
});

test('the picker lists likely repayments first, and keeps pay and earlier deposits behind a link', async () => {
  const { server, pine, remind, openReminders } = await afterDinner();
  await remind();
  pine.add('checking', 20_00, 'Zelle from Sam');
  pine.add('checking', 15_00, 'Venmo cashout');
  pine.add('checking', 1900_00, 'Alder Payroll');
  pine.add('checking', 9_00, 'Zelle from Lee', { date: '2027-03-08' });
  await server.sync(pine);
  await openReminders();
  const listed = () => screen.getAllByText(/^(Zelle from|Venmo|Alder)/).map(({ props }) => props.children);

  await tap('Got some back');
  await screen.findByText('Show more deposits');
  expect(listed()).toEqual(['Zelle from Sam', 'Venmo cashout']);
  await tap('Show more deposits');
  await screen.findByText('Alder Payroll');
  expect(listed().slice(2)).toEqual(['Alder Payroll', 'Zelle from Lee']);
});
