import { sql } from 'kysely';
import { type Day, earlierDay, shiftDay } from '../../core/days';
import { PAGE_SIZE } from '../../core/limits';
import type { Deposit, Reminder } from '../../core/reminders/api';
import { chargedOn } from '../../core/reminders/reminders';
import { couldBeRefund, isFromShopIn, PAY_LOOKBACK_DAYS, shopsAmong, sourceFinder } from '../../core/reminders/sources';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

/** Only the newest are read, so that a long history costs no more than a short one. */
const DEPOSITS_LOOKED_AT = 500;
const PURCHASES_LOOKED_AT = 3000;
const RECENT_DAYS = 90;

const readInflowRows = prepared((db, { memberId, since }: OfMember & { since: Day }) =>
  db
    .selectFrom('transactions')
    .select([...MOVEMENT_COLUMNS, 'transfer_id'])
    .where('member_id', '=', memberId)
    .where('amount_cents', '>', sql.lit(0))
    .where('date', '>=', since)
    .where('released_from', 'is', null)
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(DEPOSITS_LOOKED_AT)),
);

const readPurchaseRows = prepared((db, { memberId }: OfMember) =>
  db
    .selectFrom(
      db
        .selectFrom('transactions')
        .select(['merchant', 'bank_text', 'category'])
        .where('member_id', '=', memberId)
        .where('amount_cents', '<', sql.lit(0))
        .orderBy('date', 'desc')
        .limit(sql.lit(PURCHASES_LOOKED_AT))
        .as('latest'),
    )
    .selectAll()
    .distinct(),
);

const readClaimRows = prepared((db, { ids }: { ids: readonly string[] }) =>
  db
    .selectFrom('repayments')
    .select(['transaction_id', sql<number>`cast(sum(amount_cents - short_cents) as bigint)`.as('cents')])
    .where(isAnyOf(db, 'transaction_id', ids))
    .groupBy('transaction_id'),
);

/** How much of each of these deposits is already counted as a repayment. */
export async function readClaims(db: Db, ids: readonly string[]): Promise<Map<string | null, number>> {
  return new Map((await readClaimRows(db, { ids })).map((row) => [row.transaction_id, row.cents]));
}

/** Newest first, each with what it has left and, if it is not from a person, what it is. */
async function readDeposits({ tx, member, accounts, liveAccounts }: MemberView, since: Day): Promise<Deposit[]> {
  const memberId = member.id;
  const rows = await readInflowRows(tx, { memberId, since: shiftDay(since, -PAY_LOOKBACK_DAYS) });
  const inflows = rows.map((row) => ({ ...movementOf(row), transferId: row.transfer_id }));
  const liveIds = new Set(liveAccounts.map(({ id }) => id));
  const wanted = inflows.filter(({ date, accountId }) => date >= since && liveIds.has(accountId));
  if (!wanted.length) return [];

  const sourceOf = sourceFinder(inflows, accounts);
  const claims = await readClaims(
    tx,
    wanted.map(({ id }) => id),
  );
  const deposits = wanted.map((inflow): Deposit => {
    const { transferId, ...movement } = inflow;
    return { ...movement, unclaimedCents: inflow.amountCents - (claims.get(inflow.id) ?? 0), source: sourceOf(inflow) };
  });
  const unsure = deposits.filter((deposit) => !deposit.source && couldBeRefund(deposit));
  const purchases = unsure.length ? await readPurchaseRows(tx, { memberId }) : [];
  const shops = shopsAmong(
    purchases.map(({ merchant, bank_text, category }) => ({
      merchant,
      amountCents: -1,
      bankText: bank_text ?? undefined,
      category: category ?? undefined,
    })),
  );
  for (const deposit of unsure) if (isFromShopIn(shops, deposit)) deposit.source = 'refund';
  return deposits;
}

/** Those that could repay these reminders, or one that is set on a recent charge. */
export function readDepositsFor(view: MemberView, reminders: readonly Reminder[]): Promise<Deposit[]> {
  return readDeposits(view, reminders.map(chargedOn).reduce(earlierDay, shiftDay(view.today, -RECENT_DAYS)));
}

/** The latest deposits that a repayment could still be tied to. */
export async function readRecentDeposits(view: MemberView): Promise<Deposit[]> {
  const deposits = await readDepositsFor(view, []);
  return deposits.filter((each) => each.unclaimedCents > 0 && each.category !== 'cardPayment').slice(0, PAGE_SIZE);
}
