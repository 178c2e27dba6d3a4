import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createLocalChannel } from '../../../core/alerts/pushChannel';
import { navigationRef } from '../../navigation/navigationRef';
import {
  alertToasts,
  caughtUp,
  launchApp,
  listening,
  openListening,
  quitApp,
  rungWords,
  seeToasts,
  shops,
  signInAs,
  storedCursor,
} from '../../testing/alerts';
import { moveAppTo } from '../../testing/appState';
import { runBackgroundTasks } from '../../testing/backgroundTasks';
import { openApp, openTab, startServer, tap } from '../../testing/phone';
import { notificationCentre as centre } from '../../testing/systemNotifications';

const GROCER = '$1.00 left Everyday Checking · Corner Grocer';
const routeNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

test('checks 5 and 6: an outflow is one push and one item, and posting it sends no second push', async () => {
  const channel = createLocalChannel();
  const server = await startServer({ push: channel });
  const { me, pine } = await server.linkedMember();
  await openApp(me, { pushReceiver: channel });
  await waitFor(async () => expect((await me.snapshot()).settings.pushToken).toBe(await channel.register()));
  await openTab('Inbox');

  const hold = pine.add('checking', -25_00, 'Corner Grocer', { pending: true });
  await server.sync(pine);
  await seeToasts('$25.00 left Everyday Checking · Corner Grocer');
  await tap('Dismiss');
  await screen.findByText('1 to review');
  await screen.findByText(/Pending/);

  pine.post(hold, { amountCents: -29_00, id: 'same' });
  await server.sync(pine);
  await moveAppTo('active');
  await openApp(undefined, { pushReceiver: channel });
  await openTab('Inbox');
  await screen.findByText('−$29.00');
  expect(screen.getByText('1 to review')).toBeTruthy();
  expect(screen.queryByText(/Pending/)).toBeNull();
  expect([channel.sent.length, alertToasts(), rungWords()]).toEqual([1, [], []]);
});

describe('while the app is away', () => {
  test('a device back after 40 movements shows one summary', async () => {
    const { me, spend } = await openListening();
    await quitApp();
    await spend(...shops(40));
    await launchApp();
    await caughtUp(me);
    expect([rungWords(), alertToasts()]).toEqual([['40 new transactions, whenever you’re ready.'], []]);
  });

  test('a message fetched by both the foreground and the background task shows once', async () => {
    const { server, me, spend } = await openListening();
    await quitApp();
    await spend('Corner Grocer');
    const { faults } = server;
    const { release } = faults.holdReply('GET /push/messages?after=0');
    faults.requests.length = 0;
    const task = runBackgroundTasks();
    await waitFor(() => expect(faults.requests).toContain('GET /push/messages?after=0&wait=0'));
    await launchApp();
    await waitFor(() => expect(faults.requests.filter((each) => each.endsWith('after=0&wait=0'))).toHaveLength(2));
    release();
    expect(await task).toEqual([1]);
    await caughtUp(me);
    await listening(server);
    expect([rungWords(), alertToasts()]).toEqual([[GROCER], []]);
  });

  test('the background task follows quiet hours, hidden details and the count', async () => {
    const { server, me, spend } = await openListening();
    await quitApp();
    await spend('Corner Grocer');
    await me.call('PUT', '/settings', { hideAlertDetails: true, quietHours: { start: '22:00', end: '11:00' } });
    await runBackgroundTasks();
    server.moveClock('2027-03-10T19:00:00Z');
    await spend('After quiet hours');
    await runBackgroundTasks();
    const body = 'Money left one of your accounts.';
    expect(centre.rung).toMatchObject([
      { body, sound: false },
      { body, sound: true },
    ]);
    expect(centre.badge).toBe(2);
  });

  test('an app that is still listening follows quiet hours set on another device', async () => {
    const { me, spend } = await openListening();
    await spend('Corner Grocer');
    await waitFor(() => expect(centre.badge).toBe(1));
    await moveAppTo('background');
    await me.call('PUT', '/settings', { quietHours: { start: '22:00', end: '11:00' } });
    await spend('Lantern Noodles');
    await waitFor(() => expect(centre.rung).toMatchObject([{ sound: false }]));
  });

  test('the background task finishes even when the snapshot cannot be fetched', async () => {
    const { server, spend } = await openListening();
    await moveAppTo('background');
    server.faults.fail('GET /snapshot');
    await spend('Corner Grocer');
    expect(await runBackgroundTasks()).toEqual([1]);
    expect(rungWords()).toEqual([GROCER]);
  });

  test('with permission denied, what was missed waits and is a toast', async () => {
    const { me, spend } = await openListening();
    centre.permission = 'denied';
    await quitApp();
    await spend('Corner Grocer');
    await runBackgroundTasks();
    expect(await storedCursor(me)).toBe('0');
    await launchApp();
    await seeToasts(GROCER);
    await tap('Dismiss');

    await moveAppTo('background');
    await spend('Later');
    await moveAppTo('active');
    await seeToasts('$1.00 left Everyday Checking · Later');
    await openTab('Inbox');
    await screen.findByText('2 to review');
  });
});

describe('a tap on a notification', () => {
  test('opens its transaction from a cold start, once', async () => {
    const { me, spend } = await openListening();
    await moveAppTo('background');
    await spend('Corner Grocer');
    await caughtUp(me);
    await quitApp();

    const reportAgain = centre.tap(centre.rung[0]!.id);
    await launchApp();
    await screen.findByRole('button', { name: 'Mark reviewed' });
    expect(routeNames()).toEqual(['Tabs', 'TransactionDetail']);

    await quitApp();
    reportAgain();
    await launchApp();
    await spend('Next');
    await caughtUp(me);
    expect(routeNames()).toEqual(['Tabs']);
  });

  test('opens the bill that a heads-up is about', async () => {
    const { server, me, spend } = await openListening();
    await moveAppTo('background');
    const { id } = await me.call('POST', '/bills', { name: 'Rent', amountCents: 1300_00, dueDay: 12 });
    await spend('Corner Grocer');
    await caughtUp(me);
    server.moveClock('2027-03-11T17:00:00Z');
    await waitFor(() =>
      expect(centre.rung.map(({ body }) => body)).toEqual([
        `${GROCER}\nYour smart balance is now −\u2060$401.00.`,
        'Rent, $1,300.00, is due tomorrow. Everyday Checking has $1,199.00.',
      ]),
    );
    await moveAppTo('active');
    await act(async () => centre.tap(centre.rung[1]!.id));
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'BillPage', params: { billId: id } }),
    );
  });

  test('says so when the transaction is gone', async () => {
    const { me, spend } = await openListening();
    await moveAppTo('background');
    await spend('Corner Grocer');
    await caughtUp(me);
    await me.call('DELETE', `/institutions/${(await me.snapshot()).institutions[0]!.id}`);
    await moveAppTo('active');
    await act(async () => centre.tap(centre.rung[0]!.id));
    await screen.findByText('This one is no longer here.');
  });
});

describe('when a sign-in ends', () => {
  async function withAlertsOnTheDevice() {
    const world = await openListening();
    const { me, spend } = world;
    await moveAppTo('background');
    await spend('Corner Grocer', 'Lantern Noodles');
    await caughtUp(me);
    const [transaction] = (await me.snapshot()).inbox.items;
    await me.call('POST', `/transactions/${transaction!.id}/reminder`, { dueDate: '2027-03-17' });
    await runBackgroundTasks();
    expect([centre.shown.size, centre.pending.size, centre.badge]).toEqual([2, 1, 2]);
    return world;
  }

  async function expectNothingLeft(memberId: string) {
    expect([centre.shown.size, centre.pending.size, centre.badge]).toEqual([0, 0, 0]);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(memberId))).toEqual([]);
  }

  test.each(['online', 'offline'])('after signing out %s, the next member sees nothing of the last', async (state) => {
    const { server, me, spend } = await withAlertsOnTheDevice();
    const lateTap = centre.shown.get(centre.rung[0]!.id);
    await moveAppTo('active');
    const reconnect = state === 'offline' ? server.faults.cutOff() : undefined;
    await openTab('Settings');
    await tap(/^Sign out/);
    await screen.findByLabelText('Password');
    await expectNothingLeft(me.id);

    reconnect?.();
    await spend('After signing out');
    centre.shown.set('late', lateTap);
    centre.tap('late');
    const next = await server.newMember();
    await signInAs(next.email);
    await listening(server);
    await runBackgroundTasks();
    expect([routeNames(), alertToasts(), centre.rung.length]).toEqual([['Tabs'], [], 2]);
    await expectNothingLeft(me.id);
  });

  test('a 401 met by the background task clears the device', async () => {
    const { me } = await withAlertsOnTheDevice();
    await quitApp();
    await me.call('DELETE', '/me');
    await runBackgroundTasks();
    await expectNothingLeft(me.id);
    await launchApp();
    await screen.findByLabelText('Password');
  });
});

test('a device starts from the moment of signing in, even if its first request fails', async () => {
  const server = await startServer();
  const { me, pine } = await server.linkedMember();
  pine.add('checking', -5_00, 'Before');
  await server.sync(pine);
  const mend = server.faults.fail('GET /push/messages');
  await openApp();
  await signInAs(me.email);
  pine.add('checking', -1_00, 'Corner Grocer');
  await server.sync(pine);
  mend();
  await seeToasts(GROCER);
});
