import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS_OF_USE } from '../../core/limits';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { newId } from '../db/ids';
import { changeMember } from '../members/changeMember';
import { setReminder } from './editing';
import { addRepayment } from './repayments';
import { dinner } from './testing/dinner';

const { openRemindersPerMember, nameLength, noteLength } = LIMITS_OF_USE;
const { peoplePerSplit, peopleInSplits, repayments } = REMINDER_LIMITS;

test('a member at every limit is refused calmly, and their part of the snapshot stays bounded', async (t) => {
  const { server, me, bank, meal } = await dinner(t);
  const many = (length: number, merchant: string, amountCents: number) =>
    bank.add(...Array.from({ length }, () => ({ merchant, amountCents })));
  const charges = [meal, ...(await many(openRemindersPerMember - 1, 'Harbor Hardware and Garden', -9000_00))];
  await many(300, 'Zelle from Sam', 1_00);
  const nameOf = (index: number) => `Sam ${index}`.padEnd(nameLength, '.');
  const split = { people: Array.from({ length: peoplePerSplit }, (_, index) => nameOf(index)) };
  const ids = await changeMember(server.context, me.id, async (change) => {
    await change.tx
      .updateTable('transactions')
      .set({ note: 'n'.repeat(noteLength) })
      .execute();
    const made: string[] = [];
    for (const [index, charge] of charges.entries()) {
      const terms = index < peopleInSplits / peoplePerSplit ? { split } : { fromWhom: nameOf(index) };
      made.push(await setReminder(change, charge, { id: newId(), dueDate: '2027-03-14', ...terms }));
    }
    for (let n = 0; n < repayments; n++) await addRepayment(change, made[n % made.length], newId(), { amountCents: 1 });
    return made;
  });

  await me.refused(409, 'POST', `/transactions/${await bank.addOne('Shop', -100)}/reminder`, { dueDate: '2027-03-14' });
  const last = `/reminders/${ids.at(-1)}`;
  assert.match(
    (await me.refused(409, 'PATCH', last, { split: { people: ['Jo'] } })).message,
    /people in your open splits/,
  );
  assert.match((await me.refused(409, 'PUT', `${last}/repayments/more`, { amountCents: 1 })).message, /repayments/);
  const { reminders, doneReminders, reminderDeposits, knownPayers } = await me.snapshot();
  assert.ok(reminders.every(({ transaction, noteLeftOut }) => Boolean(transaction.note) !== Boolean(noteLeftOut)));
  assert.ok(JSON.stringify([reminders, doneReminders, reminderDeposits, knownPayers]).length < 560_000);
});

test('done reminders cannot pile up on one transaction', async (t) => {
  const { me, meal } = await dinner(t);
  const remind = ['POST', `/transactions/${meal}/reminder`, { dueDate: '2027-03-14' }] as const;
  for (let n = 0; n < REMINDER_LIMITS.perTransaction; n++) {
    await me.call('PATCH', `/reminders/${(await me.call(...remind)).id}`, { state: 'done' });
  }
  assert.match((await me.refused(409, ...remind)).message, /Reopen an earlier one/);
});
