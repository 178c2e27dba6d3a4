import Bugsnag from '@bugsnag/expo';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { openApp, openTab, startServer, tap } from '../testing/phone';
import * as accountWords from '../utils/accountWords';
import { startCrashReports } from './crashReports';

const PRIVATE = /42\.10|Corner|Grocer|example\.com/;

const reports: string[] = [];
const collector = createServer(async (request, response) => {
  reports.push(await text(request));
  response.end();
});
let startedWithoutKey: boolean;

beforeAll(async () => {
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_BUGSNAG_URL = `http://127.0.0.1:${(collector.address() as AddressInfo).port}`;
  // Under jest, a phone's fetch has no native half to send with.
  globalThis.fetch = (async (url, { body, headers }) => {
    await axios.post(url, body, { headers });
    return { ok: true, text: async () => '' };
  }) as never;

  delete process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  startCrashReports();
  startedWithoutKey = Bugsnag.isStarted();
  process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
  startCrashReports();
});
afterAll(() => collector.close().closeAllConnections());
afterEach(() => jest.restoreAllMocks());

async function nextReport() {
  await waitFor(() => expect(reports).not.toHaveLength(0));
  const [body] = reports.splice(0);
  expect(body).not.toMatch(PRIVATE);
  return JSON.parse(body).events[0];
}

test('without a key, Bugsnag stays off', () => {
  expect(startedWithoutKey).toBe(false);
});

test('a crash is reported with the member’s id and no amount or merchant, and there is a way back', async () => {
  const server = await startServer();
  const { me } = await server.linkedMember();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const drawing = jest.spyOn(accountWords, 'balanceWords').mockImplementation(() => {
    throw new TypeError(`Cannot read property 'Corner Grocer' of $42.10 for ${me.email}`);
  });
  await openApp(me);
  await openTab('Accounts');
  await screen.findByText('Something went wrong on our side');

  const { user, exceptions, breadcrumbs, session, request, device } = await nextReport();
  expect(user).toEqual({ id: me.id });
  expect(exceptions).toMatchObject([{ errorClass: 'TypeError', message: 'Cannot read property' }]);
  expect(exceptions[0].stacktrace.some(({ file }) => file.includes('AccountRow'))).toBe(true);
  expect([breadcrumbs, session, request, device.id]).toEqual([[], undefined, {}, undefined]);

  drawing.mockRestore();
  await tap('Back to the start');
  await openTab('Accounts');
  expect(await screen.findByText('Everyday Checking')).toBeOnTheScreen();
});

test.each([
  ['a message that looks like a stack', new Error('Could not save $42.10\n    at Corner Grocer (lane:42:10)')],
  ['a name', Object.assign(new Error('failed'), { name: 'Corner Grocer' })],
  ['a cause', new Error('failed', { cause: { merchant: 'Corner Grocer', amount: '42.10' } })],
  ['a thrown object', { 'Corner Grocer': '$42.10' }],
  ['thrown text', '$42.10 left Everyday Checking · Corner Grocer'],
])('nothing private leaves in %s', async (_where, thrown) => {
  Bugsnag.leaveBreadcrumb('$42.10 at Corner Grocer');
  Bugsnag.notify(thrown as Error);
  expect((await nextReport()).exceptions[0]).toMatchObject({ errorClass: 'Error', message: 'Message withheld' });
});
