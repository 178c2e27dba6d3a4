// One contract, for the local channel and for the one that reads the outbox.
import { waitFor } from '@testing-library/react-native';
import type { PushMessage } from '../../../core/alerts/api';
import { createLocalChannel, type PushReceiver } from '../../../core/alerts/pushChannel';
import type { TestMember } from '../../../server/testing/client';
import { listening, shops, storedCursor } from '../../testing/alerts';
import { moveAppTo } from '../../testing/appState';
import { startServer } from '../../testing/phone';
import { createHttp } from '../http';
import { createOutboxReceiver, readOutbox, writeCursor } from './outboxReceiver';
import { pause } from './pause';

jest.mock('./pause');

let signIn: AbortController;
beforeEach(() => {
  signIn = new AbortController();
  jest.mocked(pause).mockImplementation(jest.requireActual('./pause').pause);
});
afterEach(() => signIn.abort());

function readerFor(member: TestMember) {
  const { signal } = signIn;
  return { member, signal, http: createHttp({ token: member.token, signal, onUnauthorized() {} }) };
}

function collect(receiver: PushReceiver) {
  const calls: PushMessage[][] = [];
  const stop = receiver.onReceive((messages) => void calls.push(messages));
  return { calls, stop, merchants: () => calls.map((batch) => batch.map(({ body }) => body.split(' · ')[1])) };
}

async function connect(channel = 'outbox') {
  const local = channel === 'local' ? createLocalChannel() : undefined;
  const server = await startServer({ push: local });
  const { me, pine } = await server.linkedMember();
  await writeCursor(me.id, '0');
  const receiver = local ?? createOutboxReceiver(readerFor(me));
  await me.call('PUT', '/settings', { pushToken: await receiver.register() });
  async function spend(...merchants: string[]) {
    for (const merchant of merchants) pine.add('checking', -100, merchant);
    await server.sync(pine);
  }
  return { server, me, receiver, spend };
}

describe.each(['local', 'outbox'])('the %s channel', (channel) => {
  test('registers the same token each time', async () => {
    const { me, receiver } = await connect(channel);
    expect((await me.snapshot()).settings.pushToken).toBe(await receiver.register());
  });

  test('delivers a hundred transactions of one sync as a hundred messages, together and in order', async () => {
    const { receiver, spend } = await connect(channel);
    const { merchants } = collect(receiver);
    await spend(...shops(100));
    await waitFor(() => expect(merchants()).toEqual([shops(100)]));
  });

  test('delivers a message once, even if it is sent again, and to its member alone', async () => {
    const { server, me, receiver, spend } = await connect(channel);
    const { calls, merchants } = collect(receiver);
    await spend('First');
    await waitFor(() => expect(calls).toHaveLength(1));
    await server.context.push.send({ memberId: me.id, pushToken: await receiver.register() }, calls[0]!);
    await (await server.newMember()).call('POST', '/push/test', {});
    await spend('Second');
    await waitFor(() => expect(merchants()).toEqual([['First'], ['Second']]));
  });

  test('stops delivering to a handler that has left', async () => {
    const { receiver, spend } = await connect(channel);
    const left = collect(receiver);
    left.stop();
    const stayed = collect(receiver);
    await spend('Later');
    await waitFor(() => expect(stayed.merchants()).toEqual([['Later']]));
    expect(left.calls).toEqual([]);
  });
});

describe('reading the outbox', () => {
  test('hands over a backlog of several pages in one call', async () => {
    const { me, spend } = await connect();
    await spend(...shops(520));
    const handler = jest.fn();
    await readOutbox(readerFor(me), handler);
    expect(handler.mock.calls.map(([messages, missed]) => [messages.length, missed])).toEqual([[520, true]]);
  });

  test('keeps its cursor until the messages are handled', async () => {
    const { me, spend } = await connect();
    await spend('Corner Grocer');
    await expect(readOutbox(readerFor(me), () => Promise.reject(new Error('not shown')))).rejects.toThrow('not shown');
    expect(await storedCursor(me)).toBe('0');
    await readOutbox(readerFor(me), () => {});
    expect(await storedCursor(me)).toBe('1');
  });

  test('never moves its cursor back behind another reader’s', async () => {
    const { me, spend } = await connect();
    await spend('First');
    await readOutbox(readerFor(me), async () => {
      await spend('Second');
      await readOutbox(readerFor(me), () => {});
    });
    expect(await storedCursor(me)).toBe('2');
  });

  test('resumes cleanly from a cursor older than the outbox', async () => {
    const { server, receiver, spend } = await connect();
    await spend('Expired', 'Also expired');
    await server.context.db.deleteFrom('outbox').execute();
    await spend('Kept');
    const { merchants } = collect(receiver);
    await waitFor(() => expect(merchants()).toEqual([['Kept']]));
    await spend('Next');
    await waitFor(() => expect(merchants()).toEqual([['Kept'], ['Next']]));
  });

  test('waits longer after each failure, and starts over on coming to the front', async () => {
    const { server, receiver, spend } = await connect();
    await spend('Meanwhile');
    const mend = server.faults.fail('GET /push/messages');
    // No pause ends by itself, so only coming to the front can end the last.
    const pauses: { ms: number; end: () => void }[] = [];
    jest.mocked(pause).mockImplementation(
      (ms, signal) =>
        new Promise((end) => {
          pauses.push({ ms, end });
          signal.addEventListener('abort', () => end());
        }),
    );
    const { merchants } = collect(receiver);
    for (const longest of [1000, 2000, 4000]) {
      pauses.shift()?.end();
      await waitFor(() => expect(pauses).toHaveLength(1));
      expect(pauses[0]!.ms).toBeGreaterThanOrEqual(longest / 2);
      expect(pauses[0]!.ms).toBeLessThanOrEqual(longest);
    }

    mend();
    await moveAppTo('active');
    await waitFor(() => expect(merchants()).toEqual([['Meanwhile']]));
  });

  test('hangs up when the sign-in ends', async () => {
    const { server, me, receiver, spend } = await connect();
    const { calls } = collect(receiver);
    await listening(server);
    signIn.abort();
    await spend('Too late');
    await me.snapshot();
    expect([calls, await storedCursor(me)]).toEqual([[], '0']);
  });
});
