import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler, Platform } from 'react-native';
import { openApp, openTab, startServer, tap } from '../../testing/phone';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({})),
  dismissAuthSession: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

const webView = () => waitFor(() => screen.UNSAFE_getByType('WebView' as never));

test('a bank is linked in the web view, through a lost connection, and its types are confirmed', async () => {
  const server = await startServer();
  const pine = server.bank('Pine Bank');
  const me = await server.newMember();
  await openApp(me);
  await openTab('Accounts');
  await tap('Link account');
  fireEvent.changeText(await screen.findByLabelText('Find your bank'), 'pine');
  const reconnect = server.faults.cutOff('GET /links');
  await tap('Pine Bank');

  const { uri } = (await webView()).props.source;
  await tap('Open in your browser');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(uri, 'mindfulbudgeting://linked', expect.anything());
  await act(() => server.finishLink([pine], uri));
  reconnect();

  await screen.findByText('2 accounts linked');
  expect(screen.getByText('What you owe on it is taken off your smart balance.')).toBeOnTheScreen();
  await tap('Done');
  expect(await screen.findByText('2 accounts at 1 bank')).toBeOnTheScreen();
});

test('a bank that refuses a web view opens in the browser sheet, once, though the first reply was lost', async () => {
  const server = await startServer();
  const bank = Object.assign(server.bank('Big Bank'), { oauth: true });
  const opened = jest.spyOn(server.provider, 'startLink');
  await openApp(await server.newMember());
  await openTab('Accounts');
  await tap('Link account');
  fireEvent.changeText(await screen.findByLabelText('Find your bank'), 'big');
  const hearAgain = server.faults.loseReply('POST /links');
  await tap('Big Bank');
  await screen.findByText('That didn’t open.');
  hearAgain();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());
  await tap('Retry');

  await screen.findByText('Carry on in the bank’s page');
  expect([opened.mock.calls.length, jest.mocked(openAuthSessionAsync).mock.calls.length]).toEqual([1, 1]);
  await act(() => server.finishLink([bank]));
  await screen.findByText('2 accounts linked');
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a member can go on without finding their bank, and try again when the provider is away', async () => {
  const server = await startServer();
  await openApp(await server.newMember());
  await openTab('Accounts');
  await tap('Link account');
  await screen.findByText('Go on without choosing');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  server.provider.down = true;
  await tap('Go on without choosing');
  await screen.findByText('Institution unavailable');

  server.provider.down = false;
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('Retry');
  await webView();
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall?.[1]());
  else await tap('Close');
  expect(await screen.findByLabelText('Find your bank')).toBeOnTheScreen();
});

test('linking and sending are off while offline, and say why', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember();
  await openApp(me);
  await openTab('Accounts');
  await screen.findByText('2 accounts at 1 bank');
  const reconnect = server.faults.cutOff();
  await openApp();
  await openTab('Accounts');

  await screen.findByText('Linking needs a connection.');
  expect(screen.getByRole('button', { name: 'Link account' })).toBeDisabled();
  await tap('Can’t find my bank');
  await screen.findByText('Sending needs a connection.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  reconnect();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
});
