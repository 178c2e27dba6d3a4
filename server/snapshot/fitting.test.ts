import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { smartBalanceOf } from '../../core/balance/smartBalance';
import { newRecord } from '../../core/bills/editing';
import { newTie } from '../../core/bills/records';
import { shiftDay } from '../../core/days';
import { LIMITS_OF_USE } from '../../core/limits';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { openRecords } from '../bills/recordStore';
import { changeMember } from '../members/changeMember';
import { setReminder } from '../reminders/editing';
import { addRepayment } from '../reminders/repayments';
import { signUp } from '../testing/client';
import { startScriptedServer } from '../testing/scriptedServer';
import { readTransactions } from '../transactions/transactionRows';
import { MOST_SNAPSHOT_BYTES } from './fitting';

const { billsPerMember, openRemindersPerMember, nameLength, noteLength } = LIMITS_OF_USE;
const { peoplePerSplit, peopleInSplits, repayments } = REMINDER_LIMITS;

const times = <Item>(length: number, make: (index: number) => Item) => Array.from({ length }, (_, n) => make(n));
/** Of letters that take four bytes each. */
const wide = (length: number, index = 0) => String.fromCodePoint(0x20000 + index).repeat(length);
const bankWords = (index: number) => String.fromCodePoint(0x4e00 + index).repeat(200);
const longId = (kind: string, index: number) => `${kind}${index}`.padEnd(64, '-');

test('with every limit filled in the widest letters, the snapshot is under 1 MB and the number is the same', async (t) => {
  const server = await startScriptedServer();
  t.after(server.stop);
  const me = await signUp(server);
  const accounts = times(ACCOUNT_LIMITS.accounts, (n) => [
    n,
    { name: bankWords(n), type: 'checking', balanceCents: 9_999_999_00, mask: String(1000 + n) },
  ]);
  const bank = server.bank(bankWords(0), Object.fromEntries(accounts));
  times(1500, (n) => bank.add('0', n % 5 ? -9000_00 - n : 1_00, bankWords(n), { bankText: bankWords(n + 1) }));
  await server.link(me, bank);

  await changeMember(server.context, me.id, async (change) => {
    const { tx, today } = change;
    const noted = tx.updateTable('transactions').set({ note: wide(noteLength) });
    const ids = (await noted.returning('id').execute()).map(({ id }) => id);
    const charges = (await readTransactions(tx, ids)).filter(({ amountCents }) => amountCents < 0);

    const split = { people: times(peoplePerSplit, (n) => wide(nameLength, n)) };
    for (const [n, { id }] of charges.slice(0, openRemindersPerMember).entries()) {
      const terms = n < peopleInSplits / peoplePerSplit ? { split } : { fromWhom: wide(nameLength, n) };
      await setReminder(change, id, { id: longId('reminder', n), dueDate: today, ...terms });
    }
    for (let n = 0; n < repayments; n++) {
      await addRepayment(change, longId('reminder', n), longId('repayment', n), { amountCents: 1 });
    }

    const from = shiftDay(today, -7);
    const bills = times(billsPerMember, (n) => {
      const fields = { id: longId('bill', n), name: wide(nameLength, n), amountCents: 90_000_00 };
      const record = newRecord({ ...fields, schedule: { every: 'week', from } }, { today: from, arrival: 0 });
      const ties = times(6, (part) =>
        newTie(charges[6 * n + part], {
          dueDate: part % 2 ? from : today,
          basis: 'member',
          dueCents: 90_000_00,
          part: true,
        }),
      );
      return {
        ...record,
        ties,
        marks: new Map(times(20, (week) => [shiftDay(today, 70 + 7 * week), 'skipped' as const])),
      };
    });
    await (await openRecords(tx, me.id)).save(tx, bills);
  });

  const snapshot = await me.snapshot();
  const bytes = Buffer.byteLength(JSON.stringify(snapshot));
  assert.ok(bytes < MOST_SNAPSHOT_BYTES, `it is ${bytes} bytes`);
  assert.deepEqual(
    [snapshot.accounts.length, snapshot.bills.length, snapshot.reminders.length],
    [ACCOUNT_LIMITS.accounts, billsPerMember, openRemindersPerMember],
  );
  assert.deepEqual(smartBalanceOf(snapshot, snapshot.today)?.balance, snapshot.smartBalance);

  const { items, nextCursor } = snapshot.inbox;
  const rest = await me.call('GET', `/transactions?state=toReview&cursor=${nextCursor}`);
  const whole = await me.call('GET', '/transactions?state=toReview');
  const idsOf = (page: { id: string }[]) => page.slice(0, 50).map(({ id }) => id);
  assert.deepEqual(idsOf([...items, ...rest.items]), idsOf(whole.items));
  assert.equal(items[0].note, wide(noteLength));
  const note = wide(noteLength, 1);
  assert.equal((await me.call('PATCH', `/transactions/${items[0].id}`, { note })).note, note);
});
