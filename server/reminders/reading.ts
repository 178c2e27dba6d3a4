import { type Expression, sql, type SqlBool } from 'kysely';
import { groupBy } from '../../core/groupBy';
import type { Reminder, Repayment, Split } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { payersLike } from '../../core/reminders/names';
import { reminderFrom } from '../../core/reminders/reminders';
import { toInstant } from '../db/columns';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

const PAYERS_OFFERED = 20;
const PAYERS_LOOKED_AT = 200;

/** Written out, as SQLite uses the index of open or of done reminders only for a literal. */
export const IS_OPEN = sql<SqlBool>`reminders.state = 'open'`;
const IS_DONE = sql<SqlBool>`reminders.state = 'done'`;

const isRepaidBy = (db: Db, depositIds: readonly string[]): Expression<SqlBool> =>
  sql`(reminders.member_id, reminders.id) in
    (select member_id, reminder_id from repayments where ${isAnyOf(db, 'repayments.transaction_id', depositIds)})`;

/** Each that is named must hold. */
interface WhichReminders {
  open?: true;
  latestDone?: true;
  ids?: readonly string[];
  /** Transactions' ids, as is the next. */
  on?: readonly string[];
  repaidBy?: readonly string[];
}

const readReminderRows = prepared(
  (db, { memberId, open, latestDone, ids, on, repaidBy }: OfMember & WhichReminders) => {
    let query = db
      .selectFrom('reminders')
      .innerJoin('transactions', 'transactions.id', 'reminders.transaction_id')
      .leftJoin('earliest_dates', 'earliest_dates.transaction_id', 'transactions.id')
      .select(TRANSACTION_COLUMNS.map((column) => `transactions.${column}` as const))
      .select(['reminders.id as reminder_id', 'reminders.state as reminder_state', 'earliest_dates.date as earliest'])
      .select(['reminders.amount_cents as typed_cents', 'due_date', 'from_whom', 'notified_at'])
      .select(['half', 'refund', 'split', 'fell_short'])
      .where('reminders.member_id', '=', memberId);
    if (open) query = query.where(IS_OPEN);
    if (ids) query = query.where(isAnyOf(db, 'reminders.id', ids));
    if (on) query = query.where(isAnyOf(db, 'reminders.transaction_id', on));
    if (repaidBy) query = query.where(isRepaidBy(db, repaidBy));
    if (!latestDone) return query.orderBy('due_date').orderBy('arrival');
    return query
      .where(IS_DONE)
      .orderBy('fell_short', 'desc')
      .orderBy('done_at', 'desc')
      .limit(sql.lit(REMINDER_LIMITS.doneListed));
  },
);

type OfReminders = OfMember & { ids: string[] };

const readRepaymentRows = prepared((db, { memberId, ids }: OfReminders) =>
  db
    .selectFrom('repayments')
    .selectAll()
    .where('member_id', '=', memberId)
    .where(isAnyOf(db, 'reminder_id', ids)),
);

const readDeclineRows = prepared((db, { memberId, ids }: OfReminders) =>
  db
    .selectFrom('declines')
    .selectAll()
    .where('member_id', '=', memberId)
    .where(isAnyOf(db, 'reminder_id', ids)),
);

function repaymentOf(row: Row<'repayments'>): Repayment {
  const { id, date, amount_cents: askedCents } = row;
  const repayment: Repayment = {
    id,
    amountCents: askedCents - row.short_cents,
    transactionId: row.transaction_id,
    date,
  };
  if (row.share_id) repayment.shareId = row.share_id;
  if (row.short_cents) repayment.askedCents = askedCents;
  if (row.released) repayment.released = true;
  return repayment;
}

export const splitOf = ({ split }: Pick<Row<'reminders'>, 'split'>): Split | null =>
  split === null ? null : (JSON.parse(split) as Split);

/** Soonest first, and with no likely repayments yet. */
export async function readReminders(db: Db, memberId: string, which: WhichReminders): Promise<Reminder[]> {
  const rows = await readReminderRows(db, { memberId, ...which });
  if (!rows.length) return [];
  const theirs = { memberId, ids: rows.map((row) => row.reminder_id) };
  const repayments = groupBy(await readRepaymentRows(db, theirs), (row) => row.reminder_id);
  const declines = groupBy(await readDeclineRows(db, theirs), (row) => row.reminder_id);
  return rows.map((row) =>
    reminderFrom({
      id: row.reminder_id,
      transaction: transactionOf(row),
      earliestDate: row.earliest ?? undefined,
      state: row.reminder_state,
      fellShort: row.fell_short === 1,
      notifiedAt: row.notified_at === null ? null : toInstant(row.notified_at),
      terms: {
        dueDate: row.due_date,
        amountCents: row.typed_cents,
        fromWhom: row.from_whom,
        half: row.half === 1,
        refund: row.refund === 1,
        split: splitOf(row),
      },
      repayments: repayments.get(row.reminder_id)?.map(repaymentOf) ?? [],
      declined: declines
        .get(row.reminder_id)
        ?.map(({ transaction_id: depositId, about }) => (about ? { depositId, about } : { depositId })),
    }),
  );
}

export async function ownReminder({ tx, member }: Pick<MemberChange, 'tx' | 'member'>, id: string): Promise<Reminder> {
  const [reminder] = await readReminders(tx, member.id, { ids: [id] });
  if (!reminder) throw notFound('reminder');
  return reminder;
}

const readPayers = prepared((db, { memberId }: OfMember) =>
  db
    .selectFrom('reminders')
    .select(['from_whom', 'split'])
    .where('member_id', '=', memberId)
    .where(sql<SqlBool>`(from_whom is not null or split is not null)`)
    .orderBy('updated_at', 'desc')
    .limit(sql.lit(PAYERS_LOOKED_AT)),
);

/** Names used before, latest first, each in the spelling last used. */
export async function readKnownPayers(db: Db, memberId: string): Promise<string[]> {
  const names = (await readPayers(db, { memberId })).flatMap((row) => splitOf(row)?.people ?? row.from_whom);
  return payersLike('', names).slice(0, PAYERS_OFFERED);
}
