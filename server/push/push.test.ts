import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import type { MessagePage, PushMessage } from '../../core/alerts/api';
import { MOST_MESSAGES_KEPT } from '../../core/alerts/limits';
import { createLocalChannel } from '../../core/alerts/pushChannel';
import { LIMITS_OF_USE } from '../../core/limits';
import { resetPassword } from '../commands/members';
import { changeMember } from '../members/changeMember';
import { clientOf, signIn, signUp } from '../testing/client';
import { everyday } from '../testing/seed';
import { sharedDatabase } from '../testing/sharedDatabase';
import { serverFor, type TestServer } from '../testing/testServer';
import { eventually, travel } from '../testing/time';
import { enqueueMessages } from './outbox';

const WAITING = '/push/messages?after=0&wait=25';
const { waitingPollsPerMember } = LIMITS_OF_USE;

const numbered = (count: number) => Array.from({ length: count }, (_, n) => String(n));
const bodies = (messages: PushMessage[]) => messages.map(({ body }) => body);
const drafts = (texts: string[]) => texts.map((body) => ({ kind: 'test' as const, body, transactionId: null }));
const send = ({ context }: TestServer, memberId: string, texts: string[]) =>
  changeMember(context, memberId, (change) => enqueueMessages(change, drafts(texts)));

/** Opens one poll too many. Its refusal shows that the others are all waiting. */
async function fillWithPolls(device: ReturnType<typeof clientOf>, path = WAITING) {
  const polls = numbered(waitingPollsPerMember + 1).map(() => device.attempt('GET', path));
  assert.equal((await Promise.race(polls)).status, 429);
  return { replies: Promise.all(polls).then((all) => all.filter(({ status }) => status !== 429)) };
}

test('messages come in order and in pages, and any cursor resumes cleanly', async (t) => {
  const moveTo = travel(t, '2027-03-01T00:00:00Z');
  const server = await serverFor(t);
  const me = await signUp(server);
  const after = (cursor: string) => me.call<MessagePage>('GET', `/push/messages?after=${cursor}`);
  await send(server, me.id, numbered(600));
  const first = await after('');
  const second = await after(first.cursor);
  assert.deepEqual(bodies([...first.messages, ...second.messages]), numbered(600));
  assert.deepEqual(bodies((await me.call('GET', '/push/recent')).items), numbered(600).slice(-50).reverse());
  for (const cursor of ['now', '99999']) assert.deepEqual(await after(cursor), { ...second, messages: [] });
  await me.refused(400, 'GET', '/push/messages?after=nonsense');

  moveTo('2027-03-20T00:00:00Z');
  await me.call('POST', '/push/test');
  moveTo('2027-04-01T00:00:00Z');
  await eventually(async () =>
    assert.deepEqual(bodies((await after('3')).messages), ['$42.10 left Everyday Checking · Corner Grocer']),
  );
});

test('a change that fails sends nothing, and one that the channel missed is handed over again', async (t) => {
  const moveTo = travel(t, '2027-03-01T00:00:00Z');
  const local = createLocalChannel();
  let down = true;
  const push = {
    send: (...args: Parameters<typeof local.send>) => (down ? Promise.reject(new Error('down')) : local.send(...args)),
  };
  const server = await serverFor(t, { push, env: { LOG_LEVEL: 'silent' } });
  const me = await signUp(server);
  const failing = changeMember(server.context, me.id, async (change) => {
    await enqueueMessages(change, drafts(['never']));
    throw new Error('undone');
  });
  await assert.rejects(failing, /undone/);
  await send(server, me.id, numbered(3));
  await me.snapshot();
  down = false;
  moveTo('2027-03-01T00:01:00Z');
  await eventually(() => assert.deepEqual(bodies(local.sent), numbered(3)));
  const unsent = server.context.db.selectFrom('outbox').selectAll().where('send_at', 'is not', null);
  await eventually(async () => assert.deepEqual(await unsent.execute(), []));
});

test('waiting devices hear a message from another process, even after the database drops its listeners', async (t) => {
  const shared = await sharedDatabase(t);
  const [one, two] = [await shared.start(), await shared.start()];
  const me = await signUp(one);
  const { replies } = await fillWithPolls(me);
  if (shared.location.databaseUrl) {
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(two.context.db);
  }
  await send(two, me.id, ['hello']);
  assert.deepEqual(
    (await replies).map(({ body }) => bodies(body.messages)),
    Array(waitingPollsPerMember).fill(['hello']),
  );
});

test('a poll ends when its sign-in does, here or by an operator’s command', async (t) => {
  const shared = await sharedDatabase(t);
  const [one, two] = [await shared.start(), await shared.start()];
  const phone = await signUp(one);
  const tablet = await signIn(one, phone.email);
  for (const [device, end] of [
    [phone, () => phone.call('POST', '/auth/logout')],
    [tablet, () => resetPassword(two.context.db, phone.email)],
  ] as const) {
    const { replies } = await fillWithPolls(device);
    await end();
    assert.deepEqual(new Set((await replies).map(({ status }) => status)), new Set([401]));
  }
});

test('a device that hangs up frees its place, and stopping the server releases the rest', async (t) => {
  const server = await serverFor(t);
  const me = await signUp(server);
  const hangUp = new AbortController();
  const options = { headers: { authorization: `Bearer ${me.token}` }, signal: hangUp.signal };
  const polls = numbered(waitingPollsPerMember + 1).map(() => fetch(server.url + WAITING, options));
  assert.equal((await Promise.race(polls)).status, 429);
  hangUp.abort();
  await Promise.allSettled(polls);
  await eventually(() => me.call('GET', '/push/messages?wait=0.01'), 10);

  const { replies } = await fillWithPolls(await signUp(server));
  await server.stop();
  assert.deepEqual(
    (await replies).map(({ body }) => [body.messages, body.cursor]),
    Array(waitingPollsPerMember).fill([[], '0']),
  );
});

test('any write, on any process, ends a wait that names a revision, and no other', async (t) => {
  const shared = await sharedDatabase(t);
  const [one, two] = [await shared.start(), await shared.start()];
  const me = await signUp(one);
  const write = ({ context }: TestServer) => changeMember(context, me.id, async () => {});
  let { revision } = await me.call<MessagePage>('GET', '/push/messages');
  for (const server of [one, two]) {
    const { replies } = await fillWithPolls(me, `${WAITING}&revision=${revision++}`);
    await write(server);
    assert.deepEqual(
      (await replies).map(({ body }) => body),
      Array(waitingPollsPerMember).fill({ messages: [], cursor: '0', revision }),
    );
  }
  for (const other of [0, revision + 1]) {
    assert.equal((await me.call('GET', `${WAITING}&revision=${other}`)).revision, revision);
  }

  const { replies } = await fillWithPolls(me);
  await write(one);
  await send(one, me.id, ['hello']);
  assert.deepEqual(new Set((await replies).flatMap(({ body }) => bodies(body.messages)[0])), new Set(['hello']));
});

test('the outbox drops its oldest messages once it is full', async (t) => {
  const server = await serverFor(t);
  const me = await signUp(server);
  await send(server, me.id, ['dropped', 'kept']);
  await server.context.db.updateTable('members').set({ last_message: MOST_MESSAGES_KEPT }).execute();
  await send(server, me.id, ['newest']);
  assert.deepEqual(bodies((await me.call('GET', '/push/messages')).messages), ['kept', 'newest']);
});

test('a reminder’s message is held back while the reminder is done, and holds up no other', async (t) => {
  const { me, bank } = await everyday(t);
  const read = () => me.call<MessagePage>('GET', '/push/messages');
  const kinds = async () => (await read()).messages.map(({ kind }) => kind).filter((kind) => kind !== 'moneyOut');
  await bank.addOne('Lantern Noodles', -6000);
  const { today, inbox } = await me.snapshot();
  await me.call('POST', `/transactions/${inbox.items[0]!.id}/reminder`, { id: 'with_sam', dueDate: today });
  await eventually(async () => assert.deepEqual(await kinds(), ['reminder']));
  const { cursor } = await read();

  await me.call('PATCH', '/reminders/with_sam', { state: 'done' });
  assert.deepEqual([await kinds(), (await read()).cursor], [[], cursor]);
  await me.call('POST', '/push/test');
  assert.deepEqual(await kinds(), ['test']);
  await me.call('PATCH', '/reminders/with_sam', { state: 'open' });
  assert.deepEqual(await kinds(), ['reminder', 'test']);
});

test('a poll from now hears the first message after it began, and one from behind is answered at once', async (t) => {
  const server = await serverFor(t);
  const me = await signUp(server);
  await send(server, me.id, ['before']);
  assert.deepEqual(bodies((await me.call<MessagePage>('GET', WAITING)).messages), ['before']);
  const { replies } = await fillWithPolls(me, '/push/messages?after=now&wait=25');
  await send(server, me.id, ['after']);
  assert.deepEqual(
    (await replies).map(({ body }) => bodies(body.messages)),
    Array(waitingPollsPerMember).fill(['after']),
  );
});

test('waiting keeps a sign-in alive, and is refused once it has lapsed', async (t) => {
  const moveTo = travel(t, '2027-03-01T00:00:00Z');
  const server = await serverFor(t);
  const phone = await signUp(server);
  const tablet = await signIn(server, phone.email);
  moveTo('2027-03-25T00:00:00Z');
  const { replies } = await fillWithPolls(phone);
  moveTo('2027-04-05T00:00:00Z');
  await tablet.refused(401, 'GET', WAITING);
  await clientOf(server).refused(401, 'GET', WAITING);
  await phone.call('POST', '/push/test');
  assert.deepEqual(new Set((await replies).map(({ status }) => status)), new Set([200]));
});

test('a test alert that is asked for twice under one id is sent once', async (t) => {
  const me = await signUp(await serverFor(t));
  for (const id of ['first', 'first', 'second']) await me.call('POST', '/push/test', { id });
  assert.equal((await me.call('GET', '/push/recent')).items.length, 2);
});
