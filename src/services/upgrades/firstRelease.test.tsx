import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { smartBalanceOf } from '../../../core/balance/smartBalance';
import { SNAPSHOT_FORMAT } from '../../../core/snapshot';
import device from '../../../server/testing/version1/device.json';
import replies from '../../../server/testing/version1/replies.json';
import { openApp, openTab, startServer } from '../../testing/phone';
import { tokenVault } from '../tokenVault';
import { inCurrentFormat } from './snapshot';

const dataDir = mkdtempSync(join(tmpdir(), 'mindful-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

test('a snapshot of the first format gives the number that it gave then', () => {
  const snapshot = inCurrentFormat(replies.snapshot as never);
  expect(smartBalanceOf(snapshot, snapshot.today)?.balance).toMatchObject(replies.snapshot.smartBalance);
});

test('a device that the first release wrote opens offline, and then sends its unsent changes', async () => {
  copyFileSync('server/testing/version1/mindful.db', join(dataDir, 'mindful.db'));
  const settings = { dataDir, databaseUrl: undefined, encryptionKey: replies.key, logLevel: 'silent' } as const;
  const server = await startServer({ settings, now: replies.now });
  const me = server.memberWith(replies.tokens.member);
  const { 'mindful/v1/device/token': token, ...entries } = device;
  await tokenVault.write(token);
  await AsyncStorage.multiSet(Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]));
  const reconnect = server.faults.cutOff();

  await openApp();
  await screen.findByLabelText(/minus \$261\.90|−\$261\.90/);
  await screen.findByText(/3 changes will be sent/);
  await openTab(`Inbox, ${replies.snapshot.inbox.toReviewCount - 1} to review`);
  await screen.findAllByText('Fern Cinema');

  reconnect();
  await waitFor(async () => {
    const [books] = (await me.call('GET', '/transactions?q=Birch')).items;
    expect(books).toMatchObject({ note: 'A present for Jo', state: 'reviewed' });
  });
  const { reminders } = await me.snapshot();
  expect(reminders.map(({ fromWhom, remainingCents }) => [fromWhom, remainingCents])).toEqual([
    ['Jo', 58_00],
    ['Sam', 56_00],
  ]);
});

test('an app that is too old for its server says so, and shows no number from it', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember();
  server.faults.answerWith('GET /snapshot', { ...(await me.snapshot()), format: SNAPSHOT_FORMAT + 1 });
  await openApp(me);
  await screen.findAllByText(/This app needs an update/);
  expect(screen.queryByText(/900/)).toBeNull();
});
