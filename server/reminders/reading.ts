import { type Expression, sql, type SqlBool } from 'kysely';
import type { Reminder, Repayment } from '../../core/reminders/api';
import { remainingCents } from '../../core/reminders/repayments';
import { foldText } from '../../core/text';
import { toInstant } from '../db/columns';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

const PAYERS_OFFERED = 20;
const PAYERS_LOOKED_AT = 200;

/** Written out, as SQLite uses the index of open reminders only for a literal. */
export const IS_OPEN = sql<SqlBool>`reminders.state = 'open'`;

const isRepaidBy = (depositId: string): Expression<SqlBool> =>
  sql`(reminders.member_id, reminders.id) in (select member_id, reminder_id from repayments where transaction_id = ${depositId})`;

/** Each that is named must hold. */
interface WhichReminders {
  open?: true;
  ids?: string[];
  repaidBy?: string;
}

export type PlainReminder = Omit<Reminder, 'likelyRepayments'>;

const readReminderRows = prepared((db, { memberId, open, ids, repaidBy }: OfMember & WhichReminders) => {
  let query = db
    .selectFrom('reminders')
    .innerJoin('transactions', 'transactions.id', 'transaction_id')
    .select(TRANSACTION_COLUMNS.map((column) => `transactions.${column}` as const))
    .select([
      'reminders.id as reminder_id',
      'reminders.state as reminder_state',
      'reminders.amount_cents as typed_cents',
    ])
    .select(['due_date', 'from_whom', 'notified_at'])
    .where('reminders.member_id', '=', memberId)
    .orderBy('due_date')
    .orderBy('arrival');
  if (open) query = query.where(IS_OPEN);
  if (ids) query = query.where(isAnyOf(db, 'reminders.id', ids));
  return repaidBy ? query.where(isRepaidBy(repaidBy)) : query;
});

/** Soonest first. */
export async function readReminders(db: Db, memberId: string, which: WhichReminders): Promise<PlainReminder[]> {
  const rows = await readReminderRows(db, { memberId, ...which });
  if (!rows.length) return [];
  const repaymentsOf = await readRepayments(
    db,
    memberId,
    rows.map((row) => row.reminder_id),
  );
  return rows.map((row) => {
    const amountCents = row.typed_cents ?? Math.abs(row.amount_cents);
    const repayments = repaymentsOf.get(row.reminder_id) ?? [];
    return {
      id: row.reminder_id,
      transactionId: row.id,
      dueDate: row.due_date,
      amountCents,
      followsTransaction: row.typed_cents === null,
      remainingCents: remainingCents(amountCents, repayments),
      fromWhom: row.from_whom,
      state: row.reminder_state,
      notifiedAt: row.notified_at === null ? null : toInstant(row.notified_at),
      transaction: transactionOf(row),
      repayments,
    };
  });
}

const readRepaymentRows = prepared((db, { memberId, reminderIds }: OfMember & { reminderIds: string[] }) =>
  db
    .selectFrom('repayments as paid')
    .leftJoin('transactions as deposit', 'deposit.id', 'transaction_id')
    .select(['paid.id', 'paid.amount_cents as amountCents', 'transaction_id as transactionId', 'paid.date'])
    .select(['reminder_id', 'deposit.released_from'])
    .where('paid.member_id', '=', memberId)
    .where(isAnyOf(db, 'reminder_id', reminderIds))
    .orderBy('paid.date')
    .orderBy('paid.id'),
);

async function readRepayments(db: Db, memberId: string, reminderIds: string[]): Promise<Map<string, Repayment[]>> {
  const rows = await readRepaymentRows(db, { memberId, reminderIds });
  const byReminder = new Map(reminderIds.map((id): [string, Repayment[]] => [id, []]));
  for (const { reminder_id, released_from, ...repayment } of rows) {
    byReminder.get(reminder_id)?.push(released_from ? { ...repayment, released: true } : repayment);
  }
  return byReminder;
}

const readPayers = prepared((db, { memberId }: OfMember) =>
  db
    .selectFrom('reminders')
    .select('from_whom as name')
    .where('member_id', '=', memberId)
    .where('from_whom', 'is not', null)
    .$narrowType<{ name: string }>()
    .orderBy('updated_at', 'desc')
    .limit(sql.lit(PAYERS_LOOKED_AT)),
);

/** Names used before, latest first, each in the spelling last used. */
export async function readKnownPayers(db: Db, memberId: string): Promise<string[]> {
  const rows = await readPayers(db, { memberId });
  const names = new Map<string, string>();
  for (const { name } of rows) if (!names.has(foldText(name))) names.set(foldText(name), name);
  return [...names.values()].slice(0, PAYERS_OFFERED);
}
