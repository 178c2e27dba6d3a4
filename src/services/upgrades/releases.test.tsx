import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { smartBalanceOf } from '../../../core/balance/smartBalance';
import { SNAPSHOT_FORMAT } from '../../../core/snapshot';
import firstDevice from '../../../server/testing/version1/device.json';
import first from '../../../server/testing/version1/replies.json';
import secondDevice from '../../../server/testing/version2/device.json';
import second from '../../../server/testing/version2/replies.json';
import { alertToasts, listening, rungWords } from '../../testing/alerts';
import { openApp, openTab, startServer } from '../../testing/phone';
import { tokenVault } from '../tokenVault';
import { inCurrentFormat } from './snapshot';

const folder = mkdtempSync(join(tmpdir(), 'mindful-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Opens the app offline on what a release left on the device, beside a server on what it left there. */
async function openAsLeft(version: string, { key, now, tokens }: typeof first | typeof second, entries: object) {
  const dataDir = mkdtempSync(join(folder, version));
  copyFileSync(`server/testing/${version}/mindful.db`, join(dataDir, 'mindful.db'));
  const settings = { dataDir, databaseUrl: undefined, encryptionKey: key, logLevel: 'silent' } as const;
  const server = await startServer({ settings, now });
  await tokenVault.write(tokens.member);
  await AsyncStorage.multiSet(Object.entries(entries).map(([name, value]) => [name, JSON.stringify(value)]));
  const reconnect = server.faults.cutOff();
  await openApp();
  return { server, me: server.memberWith(tokens.member), reconnect };
}

test.each([
  ['first', first.snapshot],
  ['second', second.snapshot],
])('a snapshot of the %s format gives the number that it gave then', (_format, stored) => {
  const snapshot = inCurrentFormat(stored as never);
  expect(smartBalanceOf(snapshot, snapshot.today)?.balance).toMatchObject(stored.smartBalance);
});

test('a device that the first release wrote opens offline, and then sends its unsent changes', async () => {
  const { me, reconnect } = await openAsLeft('version1', first, firstDevice);
  await screen.findByLabelText(/minus \$261\.90|−\$261\.90/);
  await screen.findByText(/3 changes will be sent/);
  await openTab(`Inbox, ${first.snapshot.inbox.toReviewCount - 1} to review`);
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

test('a device that the second release wrote opens offline, sends its split, and repeats no alert', async () => {
  const { server, me, reconnect } = await openAsLeft('version2', second, secondDevice);
  expect(await screen.findByTestId('smart-balance')).toHaveTextContent('−$507.00');
  await screen.findByText(/3 changes will be sent/);
  await openTab(`Inbox, ${second.snapshot.inbox.toReviewCount - 1} to review`);

  reconnect();
  await waitFor(async () => {
    const [books] = (await me.call('GET', '/transactions?q=Birch')).items;
    expect(books).toMatchObject({ note: 'A present for Jo', state: 'reviewed' });
  });
  const shares = (await me.snapshot()).reminders.flatMap(({ shares }) => shares);
  expect(Object.fromEntries(shares.map(({ fromWhom, remainingCents }) => [fromWhom, remainingCents]))).toEqual({
    Sam: 0,
    Priya: 30_00,
    Jo: 29_00,
  });
  await listening(server);
  expect([alertToasts(), rungWords()]).toEqual([[], []]);
});

test('an app that is too old for its server says so, and shows no number from it', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember();
  server.faults.answerWith('GET /snapshot', { ...(await me.snapshot()), format: SNAPSHOT_FORMAT + 1 });
  await openApp(me);
  await screen.findAllByText(/This app needs an update/);
  expect(screen.queryByText(/900/)).toBeNull();
});
