// One look through a member's history for bills and pay.
import { isSpendingType } from '../../core/accounts/counting';
import { type Day, shiftDay } from '../../core/days';
import { findBills } from '../../core/finding/findBills';
import { findPay } from '../../core/finding/findPay';
import { FINDING_LIMITS } from '../../core/finding/limits';
import { type KeptBill, keepingIds } from '../../core/finding/offers';
import type { PastMovement } from '../../core/finding/parties';
import { newId } from '../db/ids';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';
import { saveLook } from './findings';

const readNewest = prepared((db, { memberId, since, accountIds }: OfMember & { since: Day; accountIds: string[] }) =>
  db
    .selectFrom('transactions')
    .select([...MOVEMENT_COLUMNS, 'transfer_account_id'])
    .where('member_id', '=', memberId)
    .where('date', '>=', since)
    .where('released_from', 'is', null)
    .where(isAnyOf(db, 'account_id', accountIds))
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(FINDING_LIMITS.movements),
);

async function readHistory({ tx, member, today, liveAccounts }: MemberView): Promise<PastMovement[]> {
  const accountIds = liveAccounts.filter(({ type }) => isSpendingType(type)).map(({ id }) => id);
  const rows = await readNewest(tx, {
    memberId: member.id,
    since: shiftDay(today, -FINDING_LIMITS.historyDays),
    accountIds,
  });
  return rows.map((row) => Object.assign(movementOf(row), { transferAccountId: row.transfer_account_id ?? undefined }));
}

/** A file says nothing of the days after its last row, so a bill has not stopped for being absent from them. */
function lastDaysImported({ liveAccounts }: MemberView, newestFirst: readonly PastMovement[]): Map<string, Day> {
  return new Map(
    liveAccounts.flatMap(({ id, keptByHand }) => {
      const newest = keptByHand && newestFirst.find(({ accountId }) => accountId === id);
      return newest ? [[id, newest.date] as const] : [];
    }),
  );
}

export async function look(view: MemberView, before: readonly KeptBill[]): Promise<KeptBill[]> {
  const { tx, member, today, liveAccounts } = view;
  const movements = await readHistory(view);
  const history = { movements, today, knownThrough: lastDaysImported(view, movements) };
  const checkingIds = new Set(liveAccounts.filter(({ type }) => type === 'checking').map(({ id }) => id));
  const pay = findPay({ ...history, movements: movements.filter(({ accountId }) => checkingIds.has(accountId)) });
  const bills = keepingIds(findBills(history), before, newId);
  await saveLook(tx, member.id, { bills, pay, rowsSeen: movements.length });
  return bills;
}
