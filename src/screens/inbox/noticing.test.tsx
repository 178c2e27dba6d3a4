import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { findRow, memberWithShops, onServer, openInbox, press, review, rowName, seeNoRow } from './testing/inbox';

test('what is worth a look gives its reason and next step, and outlasts "Review the other 2", also offline', async () => {
  const { server, me, pine, goOffline } = await memberWithShops(1);
  pine.add('checking', -12_00, 'MONTHLY SERVICE FEE');
  for (let charge = 0; charge < 2; charge++) pine.add('card', -64_20, 'Harbor Hardware');
  await server.sync(pine);
  await openInbox(me);
  await screen.findByText('Worth a look');
  const reconnect = await goOffline();
  await press('Review the other 2');
  await seeNoRow('Shop 1');
  await screen.findByLabelText(/^Harbor Hardware, .*Charged twice/);
  expect(screen.queryByLabelText(/^Review /)).toBeNull();

  await press('That’s fine: MONTHLY SERVICE FEE');
  await screen.findByText('1 to review');
  await press('Wait for a refund: Harbor Hardware');
  await press('Set reminder');
  reconnect();
  await waitFor(async () => expect((await me.snapshot()).reminders).toMatchObject([{ refund: true }]));
  expect(await onServer(me, 'state=toReview')).toMatchObject([{ flag: 'duplicate' }]);
});

test('a transfer is one row and one swipe, shows both notes, and can be parted', async () => {
  const { server, me, pine } = await memberWithShops(0);
  pine.add('checking', -250_00, 'Maple Card Payment');
  pine.add('card', 250_00, 'Payment Received');
  await server.sync(pine);
  const [, outflow] = await onServer(me, '');
  await me.call('PATCH', `/transactions/${outflow.id}`, { note: 'For February' });
  await openInbox(me);
  await screen.findByLabelText('Card payment, $250.00, Everyday Checking to Maple Card, Today, Has a note');
  expect(screen.getByText('1 to review')).toBeOnTheScreen();
  await review('Card payment');
  await screen.findByText('All caught up.');

  await press('Undo');
  await press(rowName('Card payment'));
  await screen.findByDisplayValue('For February');
  await press(/^This isn’t a transfer/);
  await screen.findByText('They’re two transactions now');
  await press('Back');
  await screen.findByText('2 to review');
  await findRow('Payment Received');
});

test('a page leads to the month’s visits, an account to its activity, and an empty inbox shows the week', async () => {
  const { server, me, pine } = await memberWithShops(0);
  pine.add('card', -4_20, 'Juniper Cafe', { date: '2027-03-03' });
  pine.add('checking', -7_00, 'Juniper Cafe', { bankText: 'TST* JUNIPER 0042' });
  pine.add('checking', 900_00, 'Alder Payroll');
  await server.sync(pine);
  await openInbox(me);
  await press(/^Juniper Cafe, \$7/);
  await screen.findByText('TST* JUNIPER 0042');
  await press('2 visits this month, $11.20');
  await screen.findByLabelText(/^Juniper Cafe, \$4\.20 out, .*To.review/);

  const [{ accountId }] = await onServer(me, '');
  act(() => navigationRef.navigate('AccountActivity', { accountId }));
  await screen.findByLabelText(/^Alder Payroll, .*To.review/);
  expect(screen.queryByLabelText(/^Juniper Cafe, \$4\.20/)).toBeNull();

  act(() => navigationRef.navigate('Tabs', undefined, { pop: true }));
  await press('Review all');
  await screen.findByText('The last seven days');
  for (const text of ['+$900.00', '−$7.00', 'Eating out']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a reviewed charge that posts with a tip, or is released, is current in Reviewed and on its page', async () => {
  const { server, me, pine } = await memberWithShops(0);
  const [dinner, hotel] = ['Lantern Noodles', 'Harbor Inn'].map((name) =>
    pine.add('card', -50_00, name, { pending: true }),
  );
  await server.sync(pine);
  await openInbox(me);
  await press('Review all');
  await waitFor(async () => expect(await onServer(me, 'state=toReview')).toEqual([]));
  await press('Reviewed');
  await findRow('Harbor Inn');
  pine.remove(hotel);
  await server.sync(pine);
  await screen.findByLabelText(/^Harbor Inn, .*Released/);

  await press(rowName('Lantern Noodles'));
  pine.post(dinner, { amountCents: -60_00 });
  await server.sync(pine);
  await screen.findByText('Was $50.00 while pending');
});
