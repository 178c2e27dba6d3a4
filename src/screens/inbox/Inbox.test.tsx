import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  findRow,
  memberWithShops,
  openInbox,
  press,
  review,
  rowName,
  search,
  seeNoRow,
  serverHasReviewed,
  onServer,
  swipe,
} from './testing/inbox';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

test('a swipe right reviews with a haptic and can be undone, a short or broken one does nothing, and left reminds', async () => {
  const { me } = await memberWithShops(3);
  await openInbox(me);
  await screen.findByText(/^Swipe right to review/);
  await swipe('Shop 3', 30);
  await swipe('Shop 3', 200, State.CANCELLED);
  expect(impactAsync).not.toHaveBeenCalled();

  await review('Shop 2');
  expect(screen.getByText('2 to review')).toBeOnTheScreen();
  expect(screen.queryByText(/^Swipe right to review/)).toBeNull();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('2 to review', { queue: true });
  await serverHasReviewed(me, 'Shop 2');

  await press('Undo');
  await screen.findByText('3 to review');
  await serverHasReviewed(me);

  await swipe('Shop 1', -200);
  await press('Set reminder');
  await screen.findByLabelText(/^Shop 1, .*Has a reminder/);
  expect(screen.getByText('3 to review')).toBeOnTheScreen();
});

test('screen-reader actions review and move back, but a released item stays where it is', async () => {
  const { server, me, pine } = await memberWithShops(1);
  const hold = pine.add('card', -1_00, 'Fuel Stop', { pending: true });
  await server.sync(pine);
  pine.remove(hold);
  await server.sync(pine);
  const perform = async (merchant: string, label: string) => {
    const row = await findRow(merchant);
    const { name } = row.props.accessibilityActions.find((action) => action.label === label);
    await act(async () => void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }));
  };

  await openInbox(me);
  await perform('Shop 1', 'Mark reviewed');
  await screen.findByText('All caught up.');
  await press('Reviewed');
  const released = await screen.findByLabelText('Fuel Stop, $1.00 out, Maple Card, Today, Released');
  expect(released.props.accessibilityActions.map(({ name }) => name)).toEqual(['remind']);
  await perform('Shop 1', 'Move back to review');
  await swipe('Fuel Stop');
  await screen.findByText('1 to review');
  await serverHasReviewed(me, 'Fuel Stop');
});

test('several are selected, reviewed as one change and undone', async () => {
  const { server, me } = await memberWithShops(4);
  await openInbox(me);
  fireEvent(await findRow('Shop 4'), 'longPress');
  await press(rowName('Shop 2'));
  await press('Mark 2 reviewed');
  await screen.findByText('2 to review');
  await serverHasReviewed(me, 'Shop 4', 'Shop 2');
  expect(server.faults.requests.filter((request) => request === 'POST /transactions/review')).toHaveLength(1);

  await press('Undo');
  await screen.findByText('4 to review');
  await serverHasReviewed(me);
});

test('"Review all" clears 10,000 but not a later arrival, and is undone whole', async () => {
  const { server, me, pine, goOffline } = await memberWithShops(10_000);
  const serverCounts = (count: number) =>
    waitFor(async () => expect((await me.snapshot()).inbox.toReviewCount).toBe(count));
  await openInbox(me);
  await screen.findByText('10,000 to review');
  const sending = server.faults.holdRequest('PUT /review-batches');
  await press('Review all');
  await screen.findByText('All caught up.');

  pine.add('card', -3_00, 'Latecomer');
  await server.sync(pine);
  await press('Undo');
  const undoing = server.faults.holdRequest('DELETE /review-batches');
  sending.release();
  await serverCounts(1);
  await findRow('Shop 10000');
  undoing.release();
  await serverCounts(10_001);
  await screen.findByText('10,001 to review');

  await goOffline();
  await press('Review all');
  await screen.findByText('All caught up.');
  await press('Undo');
  await screen.findByText('10,001 to review');
  await findRow('Latecomer');
});

test('search covers both states with a count and a total, and offline says how little it looked through', async () => {
  const { me, goOffline } = await memberWithShops(160);
  for (const { id } of await onServer(me, 'q=Shop 2&cursor=2027-03-10_13')) {
    await me.call('PATCH', `/transactions/${id}`, { note: 'Café with Zoë', state: 'reviewed' });
  }
  await openInbox(me);
  await findRow('Shop 160');
  await search(' zoe CAFE ');
  await screen.findByText('2 found · $10.00 out');
  await findRow('Shop 12');
  await seeNoRow('Shop 160');
  await search('nowhere');
  await screen.findByText('No matches.');

  await goOffline();
  await search('159 shop');
  await findRow('Shop 159');
  expect(screen.getByText(/search covers only what’s on this device/)).toBeOnTheScreen();
  await search('elsewhere');
  await screen.findByText('Nothing on this device has that.');
});

test('"Select all" takes all 230, and a selection outlasts a change of search', async () => {
  const { me } = await memberWithShops(230);
  await openInbox(me);
  await press('Select');
  await press('Select all');
  await screen.findByText('230 selected');
  await press('Select none');

  await press(rowName('Shop 230'));
  await search('shop 22');
  await screen.findByText(/^12 found/);
  await press('Select all');
  await search('nowhere');
  await screen.findByText('13 selected');
  await press('Mark 13 reviewed');
  await screen.findByText('217 to review');
  await waitFor(async () => expect((await me.snapshot()).inbox.toReviewCount).toBe(217));
});

test('offline, clearing all that is loaded says how many more wait, and they load on reconnecting', async () => {
  const { server, me, goOffline } = await memberWithShops(53);
  const allowPages = server.faults.cutOff('GET /transactions');
  await openInbox(me);
  await findRow('Shop 53');
  const reconnect = await goOffline();
  await press('Select');
  await press('Select all');
  await press('Mark 50 reviewed');
  await screen.findByText('3 more will load when you’re back online.');
  expect(screen.queryByText('All caught up.')).toBeNull();

  allowPages();
  reconnect();
  await findRow('Shop 1');
  expect(screen.getByText('3 to review')).toBeOnTheScreen();
});
