import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getGenericPassword } from 'react-native-keychain';
import { openApp, openTab, startServer, tap } from '../../testing/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const inKeychain = () => getGenericPassword({ service: 'mindful-budgeting.session' });
const inPlainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('the token lives in the keychain alone, from sign-up through a restart to signing out', async () => {
  await startServer();
  await openApp();
  await tap('Create an account');
  await type('Email', 'robin@example.com');
  await type('Password', 'a long and quiet password');
  await tap('Create account');
  await tap('Skip for now');

  const { password: token } = (await inKeychain()) as { password: string };
  expect(token.length).toBeGreaterThan(20);
  expect(await inPlainStorage()).not.toContain(token);

  await openApp();
  await openTab('Settings');
  await tap('Sign out');
  await screen.findByLabelText('Password');
  expect(await inKeychain()).toBe(false);
  expect(await inPlainStorage()).not.toContain('robin@example.com');
});

test('a refused message is kept, and a double tap sends it once', async () => {
  const server = await startServer();
  const me = await server.newMember();
  await openApp(me);
  await openTab('Accounts');
  await tap('Can’t find my bank');
  await type('Message', 'Small Town CU');
  const recover = server.faults.refuse('POST /support', 409, { code: 'limit', message: 'Not just now.' });
  await tap('Send');
  await screen.findByText('Not just now.');
  recover();

  const send = screen.getByRole('button', { name: 'Send' });
  await act(async () => {
    fireEvent.press(send);
    fireEvent.press(send);
  });
  await screen.findByText(/^Sent\./);
  const { items } = await me.call('GET', '/support/threads');
  expect(items).toMatchObject([{ category: 'missingInstitution', messages: [{ text: 'Small Town CU' }] }]);
  expect(server.faults.requests.filter((request) => request.startsWith('POST /support'))).toHaveLength(2);
});

test('the export is shared as a file, which stays for the chosen app to read until signing out', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember({ history: (pine) => pine.add('checking', -42_10, 'Corner Grocer') });
  let shared: { uri: string; text: string };
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (shared = { uri, text: await new File(uri).text() }));
  await openApp(me);
  await openTab('Settings');
  await tap(/^Export my transactions/);

  await waitFor(() => expect(shared.text).toContain('"Corner Grocer",-42.10'));
  await screen.findByText('A CSV file, with your notes');
  expect(new File(shared.uri).exists).toBe(true);

  await tap('Sign out');
  await screen.findByLabelText('Password');
  expect(new File(shared.uri).exists).toBe(false);
});

test('signing out asks first while a change is unsent', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember({ history: (pine) => pine.add('checking', -42_10, 'Corner Grocer') });
  server.faults.fail('POST /transactions');
  server.faults.fail('PATCH /transactions');
  await openApp(me);
  await tap(/Corner Grocer/);
  await tap('Mark reviewed');
  await openTab('Settings');
  await tap('Sign out');
  await screen.findByText('1 change on this device hasn’t been sent yet and would be lost.');
  await tap('Stay signed in');
  expect(await inKeychain()).toMatchObject({ password: me.token });
});

test('a deletion that is slow to be answered does not pass for an expired sign-in', async () => {
  const server = await startServer();
  await openApp(await server.newMember());
  await openTab('Settings');
  const deletion = server.faults.holdReply('DELETE /me');
  await tap('Delete account');
  await tap('Delete everything');
  await deletion.reached;
  act(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
  await screen.findByText('Still trying to update');
  deletion.release();

  await screen.findByText(/Your account has been deleted/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('a deletion whose reply is lost is reported as done, and one that never arrived as not', async () => {
  const server = await startServer();
  await openApp(await server.newMember());
  await openTab('Settings');
  const reconnect = server.faults.cutOff('DELETE /me');
  await tap('Delete account');
  await tap('Delete everything');
  await screen.findByText(/We couldn’t reach the server/);
  reconnect();

  server.faults.loseReply('DELETE /me');
  await tap('Delete account');
  await tap('Delete everything');
  await screen.findByText(/Your account has been deleted/);
});

test('a sign-up whose reply is lost goes on when it is tried again, with the invite code that the server asks for', async () => {
  const server = await startServer({ env: { SIGNUPS: 'invite' } });
  const code = await server.inviteCode('robin@example.com');
  await openApp();
  await tap('Create an account');
  await type('Email', 'robin@example.com');
  await type('Password', 'a long and quiet password');
  await type('Invite code', code);
  const recover = server.faults.loseReply('POST /auth/signup');
  await tap('Create account');
  await screen.findByText(/We couldn’t reach the server/);
  recover();
  await tap('Create account');
  await screen.findByText('Skip for now');
});

test('a Wi-Fi sign-in page that answers for the server takes no change away', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember({ history: (pine) => pine.add('checking', -42_10, 'Corner Grocer') });
  await openApp(me);
  await tap(/Corner Grocer/);
  const signInToWiFi = server.faults.answerWithPage('');
  await tap('Mark reviewed');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  signInToWiFi();
  await waitFor(async () => expect((await me.snapshot()).inbox.toReviewCount).toBe(0));
});
