import { sql } from 'kysely';
import { type Day, shiftDay } from '../../core/days';
import type { Reminder } from '../../core/reminders/api';
import { countedOnce, joined } from '../../core/reminders/merging';
import { revised } from '../../core/reminders/reminders';
import { isAnyOf } from '../db/portable';
import type { MemberChange } from '../members/changeMember';
import type { LedgerFollower } from '../members/following';
import { readReminders } from './reading';
import { readDepositsToRecount, recountDeposits } from './recounting';
import { saveReminders } from './saving';

const DATES_PER_INSERT = 250;
const RECENT_DAYS = 60;

type Merging = ReadonlyMap<string, string>;

/** A repayment can arrive between a charge's hold and its posting, before any reminder is set. */
async function keepEarliestDates({ tx, member }: MemberChange, dates: ReadonlyMap<string, Day>): Promise<void> {
  const rows = [...dates].map(([id, date]) => ({ transaction_id: id, member_id: member.id, date }));
  for (let start = 0; start < rows.length; start += DATES_PER_INSERT) {
    await tx
      .insertInto('earliest_dates')
      .values(rows.slice(start, start + DATES_PER_INSERT))
      .onConflict((known) =>
        known
          .column('transaction_id')
          .doUpdateSet({ date: sql`excluded.date` })
          .whereRef('excluded.date', '<', 'earliest_dates.date'),
      )
      .execute();
  }
}

/** A merger can be a whole history long, so the few rows that matter here are looked up in it. */
async function goneAmong(
  { tx, member }: MemberChange,
  table: 'reminders' | 'repayments' | 'declines',
  merging: Merging,
): Promise<string[]> {
  const rows = await tx
    .selectFrom(table)
    .select('transaction_id')
    .distinct()
    .where('member_id', '=', member.id)
    .execute();
  return rows.flatMap(({ transaction_id: id }) => (id && merging.has(id) ? id : []));
}

async function moveEarliestDates(change: MemberChange, merging: Merging, remindedIds: string[]): Promise<void> {
  const { tx, member, today } = change;
  const recent = await tx
    .selectFrom('transactions')
    .select('id')
    .where('member_id', '=', member.id)
    .where('date', '>=', shiftDay(today, -RECENT_DAYS))
    .where('amount_cents', '<', 0)
    .execute();
  const pairs = [...remindedIds, ...recent.map(({ id }) => id)].flatMap((id): [string, string][] => {
    const keptId = merging.get(id);
    return keptId ? [[id, keptId]] : [];
  });
  const rows = await tx
    .selectFrom('transactions')
    .leftJoin('earliest_dates', 'transaction_id', 'id')
    .select(['id', 'transactions.date', 'earliest_dates.date as earliest'])
    .where(isAnyOf(tx, 'id', pairs.flat()))
    .execute();
  const dateOf = new Map(rows.map(({ id, date, earliest }) => [id, earliest ?? date]));
  const earlier = new Map<string, Day>();
  for (const [goneId, keptId] of pairs) {
    const [gone, kept] = [dateOf.get(goneId), earlier.get(keptId) ?? dateOf.get(keptId)];
    if (gone && kept && gone < kept) earlier.set(keptId, gone);
  }
  await keepEarliestDates(change, earlier);
}

async function moveReminders(change: MemberChange, merging: Merging, remindedIds: string[]): Promise<void> {
  const { tx, member } = change;
  const moving = await readReminders(tx, member.id, { on: remindedIds });
  for (const reminder of moving) {
    const keptId = merging.get(reminder.transactionId) ?? '';
    const [rival] = reminder.state === 'open' ? await readReminders(tx, member.id, { open: true, on: [keptId] }) : [];
    if (rival) {
      await tx.deleteFrom('reminders').where('member_id', '=', member.id).where('id', '=', reminder.id).execute();
      await saveReminders(change, [rival], [joined(rival, reminder)]);
    } else {
      const moved = tx.updateTable('reminders').set({ transaction_id: keptId });
      await moved.where('member_id', '=', member.id).where('id', '=', reminder.id).execute();
    }
  }
}

async function moveDeposits(change: MemberChange, merging: Merging): Promise<void> {
  const { tx, member } = change;
  const declinedIds = await goneAmong(change, 'declines', merging);
  const declines = await tx
    .selectFrom('declines')
    .selectAll()
    .where(isAnyOf(tx, 'transaction_id', declinedIds))
    .execute();
  for (const row of declines) {
    const moved = tx.insertInto('declines').values({ ...row, transaction_id: merging.get(row.transaction_id) ?? '' });
    await moved.onConflict((known) => known.doNothing()).execute();
  }

  const before = await readReminders(tx, member.id, { repaidBy: await goneAmong(change, 'repayments', merging) });
  const retied = (reminder: Reminder): Reminder => {
    const repayments = reminder.repayments.map((paid) => ({
      ...paid,
      transactionId: merging.get(paid.transactionId ?? '') ?? paid.transactionId,
    }));
    return revised(reminder, { repayments: countedOnce(repayments) });
  };
  await saveReminders(change, before, before.map(retied));
  if (before.length) await recountDeposits(change, await readDepositsToRecount(change));
}

export const reminderFollower: LedgerFollower = {
  async beforeMerger(change, { transactions }) {
    if (!transactions.size) return;
    const remindedIds = await goneAmong(change, 'reminders', transactions);
    await moveEarliestDates(change, transactions, remindedIds);
    await moveDeposits(change, transactions);
    await moveReminders(change, transactions, remindedIds);
  },

  async follow(change, { changed, reshaped, upgraded }) {
    const postedLater = changed.filter(({ before, after }) => after.amountCents <= 0 && before.date < after.date);
    await keepEarliestDates(change, new Map(postedLater.map(({ before }) => [before.id, before.date])));

    const depositChanged = changed.some(
      ({ before, after }) =>
        Math.max(before.amountCents, after.amountCents) > 0 &&
        (before.amountCents !== after.amountCents || before.released !== after.released),
    );
    if (depositChanged || reshaped) await recountDeposits(change, await readDepositsToRecount(change), upgraded);
  },
};
