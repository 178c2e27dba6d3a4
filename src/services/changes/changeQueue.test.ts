import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { aReminder } from '../../../core/reminders/testing/builders';
import type { Change } from '../../types/changes';
import { RequestFailure } from '../../utils/requestFailure';
import { unsentEntries } from '../deviceStorage';
import { ChangeQueue } from './changeQueue';

const note = (transactionId: string, text = 'A gift'): Change => ({
  kind: 'note',
  transactionId,
  merchant: 'Birch Books',
  note: text,
});
const offline = () => Promise.reject(new RequestFailure(null));
let endings: AbortController[] = [];

async function startQueue(
  send: (change: Change) => Promise<string | void>,
  memberId = 'robin',
  onAccepted = async () => {},
) {
  const ending = new AbortController();
  endings.push(ending);
  const queue = new ChangeQueue({
    storage: unsentEntries(memberId),
    signal: ending.signal,
    send,
    onAccepted,
    onSettled() {},
  });
  await queue.load();
  return queue;
}

afterEach(async () => {
  for (const ending of endings) ending.abort();
  endings = [];
  await AsyncStorage.clear();
});

test('changes survive a restart, are sent in order, and belong to one member', async () => {
  const before = await startQueue(offline);
  await Promise.all(['a', 'b', 'c'].map((id) => before.add(note(id))));
  expect((await startQueue(offline, 'sam')).state.get().waiting).toEqual([]);

  const send = jest.fn(async (_change: Change) => {});
  await (await startQueue(send)).flush();
  expect(send.mock.calls.flat()).toEqual(['a', 'b', 'c'].map((id) => note(id)));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([400, 404, 409])(
  'a %i drops that change alone, and its text is kept until it is dismissed',
  async (status) => {
    const refusal = new RequestFailure(status, { code: 'refused', message: 'That is gone.' });
    const queue = await startQueue(jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue(undefined));
    await Promise.all([queue.add(note('a')), queue.add(note('b'))]);
    await waitFor(() => expect(queue.state.get().accepted).toEqual([note('b')]));

    const restarted = await startQueue(offline);
    const [refused] = restarted.state.get().refused;
    expect(refused).toMatchObject({ change: note('a'), reason: 'That is gone.' });
    await restarted.dismiss(refused.key);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  },
);

test.each([null, 404, 429, 500])(
  'a failure (%s) that is not the server’s refusal is retried by itself',
  async (status) => {
    const queue = await startQueue(
      jest.fn().mockRejectedValueOnce(new RequestFailure(status)).mockResolvedValue(undefined),
    );
    await queue.add(note('a'));
    await waitFor(() => expect(queue.state.get()).toEqual({ accepted: [note('a')], waiting: [], refused: [] }));
  },
);

test('a note typed in several goes is one change', async () => {
  const queue = await startQueue(offline);
  for (const text of ['A', 'A gi', 'A gift']) await queue.add(note('a', text));
  expect((await startQueue(offline)).state.get().waiting.map(({ change }) => change)).toEqual([note('a')]);
});

test('later edits follow a reminder to the id that another device gave it', async () => {
  const reminder = aReminder({ id: 'mine' });
  const queue = await startQueue(offline);
  await queue.add({
    kind: 'setReminder',
    reminder,
    terms: { dueDate: '2027-03-17', amountCents: null, fromWhom: null },
  });
  await queue.add({ kind: 'changeReminder', reminder, fields: { state: 'done' } });

  const send = jest.fn().mockResolvedValueOnce('theirs').mockResolvedValue(undefined);
  await (await startQueue(send)).flush();
  expect(send.mock.calls.map(([change]) => change.reminder.id)).toEqual(['mine', 'theirs']);
});

test('a change that cannot be stored is not shown', async () => {
  const queue = await startQueue(offline);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  await expect(queue.add(note('a'))).rejects.toThrow('disk');
  expect(queue.state.get().waiting).toEqual([]);
});

test('on a full device, a change that the server took is never sent again after a newer one', async () => {
  const sent: Change[] = [];
  const send = async (change: Change) => void sent.push(change);
  const queue = await startQueue(send, 'robin', () => Promise.reject(new Error('The disk is full')));
  jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('The disk is full'));
  await queue.add(note('a', 'Old'));
  await waitFor(() => expect(sent).toHaveLength(1));
  await queue.add(note('a', 'New'));
  await waitFor(async () => expect([sent.length, await AsyncStorage.getAllKeys()]).toEqual([2, []]));
  await (await startQueue(send)).flush();
  expect(sent).toEqual([note('a', 'Old'), note('a', 'New')]);
});

test('what is saved as a sign-in ends waits for the next one, unless the member has left for good', async () => {
  const send = jest.fn();
  const queue = await startQueue(send);
  endings[0].abort();
  await queue.add(note('a'));
  queue.storeNoMore();
  await queue.add(note('b'));
  expect(send).not.toHaveBeenCalled();
  expect((await startQueue(offline)).state.get().waiting.map(({ change }) => change)).toEqual([note('a')]);
});
