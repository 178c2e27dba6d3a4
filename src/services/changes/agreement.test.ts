import fc from 'fast-check';
import type { Transaction } from '../../../core/inbox/api';
import type { Reminder } from '../../../core/reminders/api';
import { claimedCents } from '../../../core/reminders/repayments';
import type { Snapshot } from '../../../core/snapshot';
import { SEEDED } from '../../../core/testing/seeded';
import { compareText } from '../../../core/text';
import { startServer } from '../../testing/phone';
import type { Change } from '../../types/changes';
import { failedWith } from '../../utils/requestFailure';
import { createHttp } from '../http';
import { withReminderId } from './reminderEdits';
import { sendChange } from './sendChange';
import { aStep, OfflineDevice } from './testing/offlineDevice';

const someSteps = fc.array(aStep, { minLength: 4, maxLength: 12 });
const sample = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) => fc.sample(arbitrary, { ...SEEDED, numRuns });

/** Four charges and three deposits. Each round starts from what the last one left on the server. */
async function household() {
  const server = await startServer();
  const { me, pine } = await server.linkedMember();
  const charges = { 'Lantern Noodles': 90_00, 'Harbor Inn': 60_00, 'Birch Books': 20_00, 'Wren Shoes': 45_00 };
  for (const [merchant, cents] of Object.entries(charges)) pine.add('card', -cents, merchant);
  const deposits = [
    pine.add('checking', 50_00, 'Zelle from Sam'),
    pine.add('checking', 30_00, 'Venmo'),
    pine.add('card', 20_00, 'Wren Shoes'),
  ];
  await server.sync(pine);
  const transactions = async (): Promise<Transaction[]> => (await me.call('GET', '/transactions')).items;
  const dinner = (await transactions()).find(({ merchant }) => merchant === 'Lantern Noodles')!;
  await me.call('POST', `/transactions/${dinner.id}/reminder`, { dueDate: '2027-03-20' });
  const http = createHttp({ token: me.token, signal: new AbortController().signal, onUnauthorized() {} });

  return {
    me,
    transactions,
    goOffline: async () => new OfflineDevice(await me.snapshot(), await transactions()),
    async postFor(index: number, amountCents: number) {
      deposits[index] = pine.correct(deposits[index], { amountCents });
      await server.sync(pine);
    },
    /** As the queue does: a refused change is dropped, and the rest take on the server's id for a reminder. */
    async sendFirst(queue: Change[]) {
      const change = queue.shift()!;
      const id = await sendChange(http, change).catch((error) => {
        if (!failedWith(error, 400, 404, 409)) throw error;
      });
      if (id && 'reminder' in change)
        queue.splice(0, Infinity, ...queue.map((later) => withReminderId(later, change.reminder.id, id)));
    },
  };
}

/** Names used before are the server's alone to list, and the device keeps done reminders until the next reply. */
function comparable({ knownPayers, doneReminders, inbox, ...rest }: Snapshot, onServer: Snapshot) {
  const listed = doneReminders.filter(({ id }) => onServer.doneReminders.some((done) => done.id === id));
  const { items, toReviewCount } = inbox;
  return { ...rest, items, toReviewCount, doneReminders: listed.sort((one, other) => compareText(one.id, other.id)) };
}

test('unsent changes laid over a snapshot equal the server’s snapshot once they are sent', async () => {
  const { me, goOffline, postFor, sendFirst } = await household();
  const kinds = new Set<string>();
  for (const [round, steps] of sample(someSteps, 40).entries()) {
    if (round % 8 === 7) await postFor(0, round % 16 === 7 ? 25_00 : 50_00);
    const device = (await goOffline()).take(steps);
    for (const { kind } of device.unsent) kinds.add(kind);
    for (const queue = [...device.unsent]; queue.length;) await sendFirst(queue);
    const onServer = await me.snapshot();
    expect(comparable(device.shown(), onServer)).toEqual(comparable(onServer, onServer));
  }
  expect(kinds.size).toBe(11);
});

test('no deposit repays more than itself, in any order of two devices’ offline changes', async () => {
  const { me, transactions, goOffline, postFor, sendFirst } = await household();
  const turns = fc.array(fc.nat(1), { minLength: 24, maxLength: 24 });
  const posting = fc.tuple(fc.nat(2), fc.constantFrom(15_00, 30_00, 50_00, 70_00));
  let usedUp = 0;
  for (const [first, second, order, [index, cents]] of sample(fc.tuple(someSteps, someSteps, turns, posting), 20)) {
    const queues = [(await goOffline()).take(first).unsent, (await goOffline()).take(second).unsent];
    for (const [turn, device] of order.entries()) {
      if (turn === 4) await postFor(index, cents);
      const queue = queues[device].length ? queues[device] : queues[1 - device];
      if (queue.length) await sendFirst(queue);
    }
    for (const { id, amountCents } of (await transactions()).filter(({ amountCents }) => amountCents > 0)) {
      const repaid: Reminder[] = (await me.call('GET', `/deposits/${id}/reminders`)).items;
      expect(claimedCents(repaid, id)).toBeLessThanOrEqual(amountCents);
      usedUp += Number(claimedCents(repaid, id) === amountCents);
    }
  }
  expect(usedUp).toBeGreaterThan(10);
});
