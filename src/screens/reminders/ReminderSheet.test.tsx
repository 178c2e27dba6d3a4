import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap } from '../../testing/phone';
import { afterDinner, type } from './testing/dinner';

const pick = (at: string) =>
  act(async () => fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(at)));

test('saved as it opens, it rings next week for the whole charge and follows a tip', async () => {
  const { server, pine, charge, openSheet, expectSaved } = await afterDinner({ cents: -50_00, pending: true });
  await openSheet();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$50.00');
  await tap('Half');
  await tap('All of $50.00');
  type('Amount', '500');
  await screen.findByText(/^That’s \$450\.00 more than the \$50\.00 charge/);
  type('Amount', '');
  await tap('Set reminder');
  await expectSaved({ dueDate: '2027-03-17', amountCents: 50_00, fromWhom: null });

  pine.post(charge, { amountCents: -60_00 });
  await server.sync(pine);
  await expectSaved({ amountCents: 60_00, followsTransaction: true });
});

test('half and a name used before are one tap each', async () => {
  const { server, me, pine, remind, openSheet, expectSaved } = await afterDinner({ cents: -42_11 });
  pine.add('card', -240_00, 'Harbor Inn');
  await server.sync(pine);
  await remind({ fromWhom: 'Priya' }, (await me.snapshot()).inbox.items[0].id);
  await openSheet();

  await tap('Half');
  await tap('Priya');
  await tap('Set reminder');
  await expectSaved({ amountCents: 21_05, half: true, fromWhom: 'Priya' });
});

test('a past date, a zero amount and a long name are refused in place, and nothing typed is lost', async () => {
  const { me, openSheet } = await afterDinner();
  await openSheet();
  await tap('Pick a date', 'radio');
  await pick('2027-03-09T20:00:00Z');
  type('Amount', '0');
  type('From whom', 'S'.repeat(61));
  await tap('Set reminder');

  await screen.findByText('Choose today or a later day.');
  expect(screen.getByText('Enter an amount above $0.00.')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 60 characters.')).toBeOnTheScreen();

  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0');
  expect(screen.getByLabelText('From whom')).toHaveDisplayValue('S'.repeat(61));
  await tap('Close');
  await tap('Leave');
  expect(screen.queryByText('Get paid back')).toBeNull();
  expect((await me.snapshot()).reminders).toEqual([]);
});

test('a charge of $0.00 needs a typed amount', async () => {
  const { openSheet, expectSaved } = await afterDinner({ cents: 0 });
  await openSheet();
  await tap('Set reminder');
  await screen.findByText('Enter the amount you’re owed.');

  await act(async () => type('Amount', '12,50'));
  await tap('Set reminder');
  await expectSaved({ amountCents: 12_50 });
});

test('a day picked at 11 pm in Los Angeles stays that day', async () => {
  const { openSheet, expectSaved } = await afterDinner({ now: '2027-03-11T07:00:00Z' });
  expect(new Date().getHours()).toBe(23);
  await openSheet();
  expect(screen.getByText('Wednesday, March 17 at 9:00 AM')).toBeOnTheScreen();

  await tap('Pick a date', 'radio');
  await pick('2027-03-12T23:00:00-08:00');
  expect(screen.getByText('Friday, March 12 at 9:00 AM')).toBeOnTheScreen();
  await tap('Set reminder');
  await expectSaved({ dueDate: '2027-03-12' });
});

test('an overdue reminder can be edited, and snoozed and unsnoozed, and keeps its date', async () => {
  const { server, remind, openReminders, expectSaved } = await afterDinner();
  await remind({ dueDate: '2027-03-11' });
  server.moveClock('2027-03-20T18:00:00Z');
  await expectSaved({ notifiedAt: expect.any(String) });
  await openReminders();

  await tap('Edit');
  type('From whom', ' Sam  Lee ');
  await tap('Save reminder');
  await expectSaved({ dueDate: '2027-03-11', fromWhom: 'Sam Lee', followsTransaction: true });

  await tap('Snooze');
  await expectSaved({ dueDate: '2027-03-27', notifiedAt: null });
  await tap('Undo');
  await expectSaved({ dueDate: '2027-03-11', notifiedAt: expect.any(String) });
  expect(screen.getByText('Waiting since Mar 11')).toBeOnTheScreen();
});

test('a split takes typed names and amounts, and says what is missing or repeated', async () => {
  const { openSheet, expectSaved } = await afterDinner({ cents: -90_00 });
  await openSheet();
  await tap('Split', 'radio');
  await tap('Set reminder');
  await screen.findByText('Add someone to split it with.');

  await act(async () => type('Add a name', 'Sam, Jo , sam'));
  await tap('Add');
  await screen.findByText(/^Give each person a name of their own/);
  await act(async () => type('Add a name', ''));
  await tap('Type amounts');
  expect(screen.getByLabelText('Jo’s share')).toHaveDisplayValue('$30.00');
  await act(async () => type('Jo’s share', '12,50'));
  await act(async () => type('Add a name', 'Priya'));
  await tap('Remind me about $42.50');
  await screen.findByText('Enter the amount you’re owed.');

  await tap('Remove Sam');
  await act(async () => type('Priya’s share', '20'));
  await tap('Remind me about $32.50');
  const shares = [
    { fromWhom: 'Jo', amountCents: 12_50 },
    { fromWhom: 'Priya', amountCents: 20_00 },
  ];
  await expectSaved({ followsTransaction: false, shares: shares as never });
});

test('an edit sends only what changed, and leaves done a reminder that another device has closed', async () => {
  const { me, remind, openReminders } = await afterDinner();
  const { id } = await remind();
  await openReminders();
  await tap('Edit');
  type('From whom', 'Jo');
  await me.call('PATCH', `/reminders/${id}`, { state: 'done', amountCents: 10_00 });
  await screen.findByText('No reminders.', { includeHiddenElements: true });

  await tap('Save reminder');
  await waitFor(async () =>
    expect(await me.snapshot()).toMatchObject({
      reminders: [],
      doneReminders: [{ fromWhom: 'Jo', amountCents: 10_00 }],
    }),
  );
});
