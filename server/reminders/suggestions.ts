import { sql } from 'kysely';
import { type Day, earlierDay, shiftDay } from '../../core/days';
import { PAGE_SIZE } from '../../core/limits';
import type { Deposit, Reminder } from '../../core/reminders/api';
import { likelyRepayments } from '../../core/reminders/repayments';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';
import type { PlainReminder } from './reading';

/** Only the newest are asked about, so that a long history costs no more than a short one. */
const DEPOSITS_LOOKED_AT = 500;
const RECENT_DAYS = 90;

export async function withLikelyRepayments(view: MemberView, reminders: PlainReminder[]): Promise<Reminder[]> {
  if (!reminders.length) return [];
  const { tx, member } = view;
  const claims = await readClaims(tx, member.id);
  const declined = await tx
    .selectFrom('declined_deposits')
    .select(['reminder_id', 'transaction_id'])
    .where('member_id', '=', member.id)
    .where(
      isAnyOf(
        tx,
        'reminder_id',
        reminders.map(({ id }) => id),
      ),
    )
    .execute();

  const deposits = await readDeposits(
    view,
    reminders.map(({ transaction }) => transaction.date).reduce(earlierDay),
    claims,
  );
  return reminders.map((reminder) => {
    const noTo = new Set(declined.filter((row) => row.reminder_id === reminder.id).map((row) => row.transaction_id));
    return {
      ...reminder,
      likelyRepayments: likelyRepayments(
        reminder,
        deposits.filter(({ id }) => !noTo.has(id)),
      ),
    };
  });
}

/** The latest deposits that a repayment could still be tied to, newest first. */
export async function readRecentDeposits(view: MemberView): Promise<Deposit[]> {
  const claims = await readClaims(view.tx, view.member.id);
  const deposits = await readDeposits(view, shiftDay(view.today, -RECENT_DAYS), claims);
  return deposits.filter(({ unclaimedCents }) => unclaimedCents > 0).slice(0, PAGE_SIZE);
}

/** How much of each deposit is already counted as a repayment. */
export async function readClaims(db: Db, memberId: string): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('repayments')
    .select(({ fn }) => ['transaction_id', fn.sum<number>('amount_cents').as('cents')])
    .where('member_id', '=', memberId)
    .groupBy('transaction_id')
    .execute();
  return new Map(rows.map((row) => [row.transaction_id, row.cents]));
}

async function readDeposits(view: MemberView, since: Day, claims: Map<string | null, number>): Promise<Deposit[]> {
  const liveIds = new Set(view.liveAccounts.map(({ id }) => id));
  const rows = await view.tx
    .selectFrom('transactions')
    .select(MOVEMENT_COLUMNS)
    .where('member_id', '=', view.member.id)
    .where('amount_cents', '>', sql.lit(0))
    .where('date', '>=', since)
    .where('released_from', 'is', null)
    .where(sql`coalesce(category, '')`, '!=', 'cardPayment')
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(DEPOSITS_LOOKED_AT))
    .execute();
  return rows
    .filter((row) => liveIds.has(row.account_id))
    .map((row) => ({ ...movementOf(row), unclaimedCents: row.amount_cents - (claims.get(row.id) ?? 0) }));
}
