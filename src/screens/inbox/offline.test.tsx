import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../server/testing/client';
import { cachedEntries } from '../../services/deviceStorage';
import { closeApp, openTab, tap } from '../../testing/phone';
import {
  findRow,
  memberWithShops,
  onServer,
  openInbox,
  press,
  pullToRefresh,
  review,
  rowName,
  serverHasReviewed,
  untilGone,
} from './testing/inbox';

async function signInAs(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
}

test('marks made offline survive two restarts, and one whose transaction is gone blocks no other', async () => {
  const { server, me, goOffline } = await memberWithShops(5);
  await openInbox(me);
  await findRow('Shop 5');
  const reconnect = await goOffline();
  await review('Shop 5', 'Shop 4', 'Shop 3');
  await openInbox();
  await screen.findByText(/^3 changes will be sent/);
  expect(screen.getByText('2 to review')).toBeOnTheScreen();

  await server.context.db.deleteFrom('transactions').where('merchant', '=', 'Shop 4').execute();
  const sending = server.faults.holdReply('POST /transactions/review');
  reconnect();
  await act(() => sending.reached);
  await openInbox();
  expect(await screen.findByText('2 to review')).toBeOnTheScreen();
  sending.release();
  await serverHasReviewed(me, 'Shop 5', 'Shop 3');
  expect(screen.getByText('2 to review')).toBeOnTheScreen();
});

test('a slow refresh says when it last updated, and its old reply brings no row back', async () => {
  const { server, me, pine } = await memberWithShops(5);
  await me.call('PUT', '/settings', { notifyOut: false });
  await openInbox(me);
  await findRow('Shop 5');
  pine.add('card', -3_00, 'Latecomer');
  await server.sync(pine);
  const oldReply = server.faults.holdReply('GET /snapshot');
  await pullToRefresh();
  await act(() => oldReply.reached);
  await screen.findByText(/Last updated/);

  const sending = server.faults.holdRequest('POST /transactions/review');
  await review('Shop 5', 'Shop 4', 'Shop 3');
  oldReply.release();
  await findRow('Latecomer');
  expect(screen.getByText('3 to review')).toBeOnTheScreen();
  expect(screen.queryByLabelText(rowName('Shop [345]'))).toBeNull();
  sending.release();
  await serverHasReviewed(me, 'Shop 5', 'Shop 4', 'Shop 3');
});

test('a pending item reviewed offline is reviewed once it has posted, and is sent with no network event', async () => {
  const { server, me, pine, goOffline } = await memberWithShops(0);
  const hold = pine.add('card', -50_00, 'Lantern Noodles', { pending: true });
  await server.sync(pine);
  await openInbox(me);
  await screen.findByLabelText(/^Lantern Noodles, .*Pending/);
  const allowMarks = server.faults.cutOff('POST /transactions');
  const reconnect = await goOffline();
  await review('Lantern Noodles');
  await screen.findByText('You’re offline');

  reconnect();
  pine.post(hold, { amountCents: -60_00 });
  await act(() => server.sync(pine));
  allowMarks();
  await serverHasReviewed(me, 'Lantern Noodles');
  expect(await onServer(me, '')).toMatchObject([{ amountCents: -60_00, pending: false }]);
  await untilGone(() => screen.queryByText('You’re offline'));
  expect(screen.getByText('All caught up.')).toBeOnTheScreen();
});

test('behind a Wi-Fi sign-in page the banner shows, and the queue is sent once the server answers', async () => {
  const { server, me } = await memberWithShops(2);
  await openInbox(me);
  await findRow('Shop 2');
  const recover = server.faults.answerWithPage('');
  await review('Shop 2');
  await screen.findByText(/^1 change will be sent when you’re back online/);
  recover();
  await serverHasReviewed(me, 'Shop 2');
  await untilGone(() => screen.queryByText('You’re offline'));
});

test('a 500 signs nobody out, and a 401 does but keeps the queue for that member', async () => {
  const { server, me } = await memberWithShops(2);
  await openInbox(me);
  await findRow('Shop 2');
  const recover = server.faults.fail('POST /transactions');
  await review('Shop 2');
  await waitFor(() =>
    expect(server.faults.requests.filter((one) => one.startsWith('POST /trans')).length).toBeGreaterThan(1),
  );
  expect(screen.getByText('1 to review')).toBeOnTheScreen();

  const allow = server.faults.refuse('GET /snapshot', 401, { code: 'unauthorized', message: 'Sign in again.' });
  await pullToRefresh();
  await screen.findByLabelText('Password');
  expect(await cachedEntries(me.id).readAll()).toEqual([]);
  allow();
  recover();
  await signInAs(me.email);
  await serverHasReviewed(me, 'Shop 2');
});

test('a note that is being typed when the sign-in ends is sent after the next one', async () => {
  const { server, me } = await memberWithShops(1);
  await openInbox(me);
  await findRow('Shop 1');
  const allow = server.faults.refuse('GET /transactions/', 401, { code: 'unauthorized', message: 'Sign in again.' });
  fireEvent.press(await findRow('Shop 1'));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Half a thou');
  await screen.findByLabelText('Password');
  allow();
  await signInAs(me.email);
  await waitFor(async () => expect(await onServer(me, '')).toMatchObject([{ note: 'Half a thou' }]));
});

test('after signing out with requests in flight, the next member sees and sends nothing of the first', async () => {
  const { server, me } = await memberWithShops(3);
  const { me: next } = await server.linkedMember({ history: (bank) => bank.add('card', -1_00, 'Own Shop') });
  await openInbox(me);
  await findRow('Shop 3');
  const sending = server.faults.holdReply('POST /transactions/review');
  await review('Shop 3', 'Shop 2');
  const oldReply = server.faults.holdReply('GET /transactions');
  await press('Reviewed');
  await act(() => oldReply.reached);

  await openTab('Settings');
  await press(/^Sign out/);
  await screen.findByText(/2 changes/);
  await act(async () => void fireEvent.press(screen.getAllByLabelText(/^Sign out/).at(-1)));
  await tap(/sign in/i);
  await signInAs(next.email);
  await openTab('Inbox');
  sending.release();
  oldReply.release();
  await findRow('Own Shop');
  await press('Reviewed');
  await screen.findByText('Nothing reviewed yet.');

  expect(server.faults.requests.filter((request) => request === 'POST /transactions/review')).toHaveLength(1);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(me.id))).toEqual([]);
});

test('restarted offline after three days it shows its age, and a damaged snapshot leaves the queue whole', async () => {
  const { server, me, goOffline } = await memberWithShops(2);
  await openInbox(me);
  await findRow('Shop 2');
  const reconnect = await goOffline();
  await review('Shop 2');
  await closeApp();
  server.moveClock('2027-03-13T18:00:00Z');
  await openInbox();
  await findRow('Shop 1');
  await screen.findByText(/Last updated Mar 10 at/);

  await closeApp();
  const stored = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith('/snapshot'));
  await AsyncStorage.setItem(stored, (await AsyncStorage.getItem(stored)).slice(0, 500));
  await openInbox();
  await screen.findByText('Nothing on this device yet.');
  expect(screen.getByText(/^1 change will be sent/)).toBeOnTheScreen();

  reconnect();
  await serverHasReviewed(me, 'Shop 2');
  await findRow('Shop 1');
});
