import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PASSWORD, type TestMember } from '../../server/testing/client';
import type { StandIn, StandInOptions } from '../../server/testing/standIn';
import { cachedEntries } from '../services/deviceStorage';
import { moveAppTo } from './appState';
import { closeApp, openApp, startServer, tap } from './phone';
import { notificationCentre } from './systemNotifications';

const firstLine = (words: string) => words.split('\n')[0]!;

/** The first lines of the alerts that are on screen as toasts. */
export function alertToasts(): string[] {
  const stack = screen.queryByLabelText('New alerts');
  const labels = stack
    ? within(stack)
        .getAllByRole('button')
        .map(({ props }) => props.accessibilityLabel)
    : [];
  return labels.filter((label) => label !== 'Dismiss').map(firstLine);
}

export const seeToasts = (...words: string[]) => waitFor(() => expect(alertToasts()).toEqual(words));

/** The first line of every system notification so far. */
export const rungWords = () => notificationCentre.rung.map(({ body }) => firstLine(body));

export const storedCursor = (me: TestMember) => cachedEntries(me.id).read<string>('messageCursor');

/** Resolves once the device has dealt with every message sent so far. */
export async function caughtUp(me: TestMember) {
  const { cursor } = await me.call('GET', '/push/messages?after=now');
  await waitFor(async () => expect(await storedCursor(me)).toBe(cursor));
}

/** Resolves once the app is waiting for the next message. */
export async function listening({ faults }: Pick<StandIn, 'faults'>) {
  const lastPoll = () => faults.requests.findLast((request) => request.startsWith('GET /push/messages'));
  await waitFor(() => expect(lastPoll()).toMatch(/\?after=\d+&wait=25&revision=\d+$/));
}

/** A linked member whose app is open and listening, with notifications allowed. */
export async function openListening(options?: StandInOptions & Parameters<StandIn['linkedMember']>[0]) {
  const { history, ...serverOptions } = options ?? {};
  const server = await startServer(serverOptions);
  const { me, pine } = await server.linkedMember({ history });
  notificationCentre.permission = 'allowed';
  await openApp(me);
  await listening(server);
  await waitFor(async () => expect((await me.snapshot()).settings.pushToken).not.toBeNull());

  /** Each is $1.00 more than the last, and all come in one sync. */
  async function spend(...merchants: string[]) {
    merchants.forEach((merchant, index) => pine.add('checking', -100 * (index + 1), merchant));
    await server.sync(pine);
  }
  return { server, me, pine, spend };
}

export const shops = (count: number) => Array.from({ length: count }, (_, index) => `Shop ${index + 1}`);

export async function quitApp() {
  await closeApp();
  await moveAppTo('background');
}

export async function launchApp() {
  await moveAppTo('active');
  await openApp();
}

export async function signInAs(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
  await screen.findByRole('tab', { name: /^Home/ });
}
