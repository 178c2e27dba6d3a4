// The one writer of reminders: it stores the difference between what was read and what `core` made of it.
import { isDeepStrictEqual } from 'node:util';
import type { Reminder, Repayment } from '../../core/reminders/api';
import { termsOf } from '../../core/reminders/reminders';
import { toFlag } from '../db/columns';
import { insertMany } from '../db/insertMany';
import { isAnyOf } from '../db/portable';
import type { Row } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import { RING_JOB, ringTime } from './ringing';

type Columns = Omit<Row<'reminders'>, 'member_id' | 'id' | 'ring_at' | 'done_at' | 'last_set' | 'updated_at'>;

function columnsOf(reminder: Reminder): Columns {
  const { dueDate, amountCents, fromWhom, half, refund, split } = termsOf(reminder);
  return {
    transaction_id: reminder.transactionId,
    due_date: dueDate,
    amount_cents: amountCents,
    from_whom: fromWhom,
    half: toFlag(half),
    refund: toFlag(refund),
    split: split && JSON.stringify(split),
    state: reminder.state,
    fell_short: toFlag(reminder.fellShort ?? false),
    notified_at: reminder.notifiedAt === null ? null : Date.parse(reminder.notifiedAt),
  };
}

async function saveRow(change: MemberChange, before: Reminder | undefined, after: Reminder): Promise<void> {
  const { tx, member, afterCommit } = change;
  const chosen = columnsOf(after);
  if (before && isDeepStrictEqual(columnsOf(before), chosen)) return;
  const now = Date.now();
  const isOpen = after.state === 'open';
  const columns = {
    ...chosen,
    ring_at: isOpen && after.notifiedAt === null ? ringTime(after.dueDate, member.time_zone) : null,
    updated_at: now,
    ...(before?.state !== after.state && { done_at: isOpen ? null : now }),
  };
  await tx
    .insertInto('reminders')
    .values({ member_id: member.id, id: after.id, ...columns })
    .onConflict((existing) => existing.columns(['member_id', 'id']).doUpdateSet(columns))
    .execute();
  if (columns.ring_at !== null && columns.ring_at <= now) afterCommit(({ jobs }) => jobs.wake(RING_JOB));
}

async function saveRepayments({ tx, member }: MemberChange, before: Repayment[], after: Reminder): Promise<void> {
  const notIn = (others: Repayment[]) => (paid: Repayment) => !others.some((other) => isDeepStrictEqual(other, paid));
  const outdated = before.filter(notIn(after.repayments)).map(({ id }) => id);
  if (outdated.length) {
    const theirs = tx.deleteFrom('repayments').where('member_id', '=', member.id).where('reminder_id', '=', after.id);
    await theirs.where(isAnyOf(tx, 'id', outdated)).execute();
  }
  const rows = after.repayments.filter(notIn(before)).map(({ amountCents, askedCents = amountCents, ...paid }) => ({
    member_id: member.id,
    reminder_id: after.id,
    id: paid.id,
    share_id: paid.shareId ?? null,
    amount_cents: askedCents,
    short_cents: askedCents - amountCents,
    released: toFlag(paid.released ?? false),
    transaction_id: paid.transactionId,
    date: paid.date,
  }));
  await insertMany(tx, 'repayments', rows);
}

async function saveDeclines({ tx, member }: MemberChange, { id, declined = [] }: Reminder): Promise<void> {
  const rows = declined.map(({ depositId, about = '' }) => ({
    member_id: member.id,
    reminder_id: id,
    transaction_id: depositId,
    about,
  }));
  if (rows.length)
    await tx
      .insertInto('declines')
      .values(rows)
      .onConflict((known) => known.doNothing())
      .execute();
}

/** `after` may hold new reminders, and leaves out any that stay as they were. */
export async function saveReminders(
  change: MemberChange,
  before: readonly Reminder[],
  after: readonly Reminder[],
): Promise<void> {
  const earlier = new Map(before.map((reminder) => [reminder.id, reminder]));
  for (const reminder of after) {
    const was = earlier.get(reminder.id);
    if (was === reminder) continue;
    await saveRow(change, was, reminder);
    await saveRepayments(change, was?.repayments ?? [], reminder);
    if (!isDeepStrictEqual(was?.declined, reminder.declined)) await saveDeclines(change, reminder);
  }
}
