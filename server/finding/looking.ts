// One look through a member's history for bills and pay. It lets other work run as it goes.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isSpendingType } from '../../core/accounts/counting';
import { type Day, shiftDay } from '../../core/days';
import { billsByPayee, type FoundBill, largestFirst } from '../../core/finding/findBills';
import { findPay, type SteadyPay } from '../../core/finding/findPay';
import { FINDING_LIMITS } from '../../core/finding/limits';
import type { PastMovement } from '../../core/finding/parties';
import { payeeOf } from '../../core/movements/payee';
import { type OfMember, prepared } from '../db/prepared';
import { inTurns } from '../jobs/inTurns';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

const ROWS_PER_PAGE = 1000;

export interface Look {
  bills: FoundBill[];
  pay: SteadyPay | null;
  rowsSeen: number;
}

interface PageWanted extends OfMember {
  since: Day;
  /** It starts with the row after this one. */
  date: Day;
  arrival: number;
}

const readPage = prepared((db, { memberId, since, date, arrival }: PageWanted) =>
  db
    .selectFrom('transactions')
    .select([...MOVEMENT_COLUMNS, 'arrival', 'released_from', 'transfer_account_id'])
    .where('member_id', '=', memberId)
    .where('date', '>=', since)
    .where((eb) => eb(eb.refTuple('date', 'arrival'), '<', eb.tuple(date, arrival)))
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(ROWS_PER_PAGE),
);

/** Newest first. */
async function readHistory({ tx, member, today, liveAccounts }: MemberView): Promise<PastMovement[]> {
  const accountIds = new Set(liveAccounts.filter(({ type }) => isSpendingType(type)).map(({ id }) => id));
  const since = shiftDay(today, -FINDING_LIMITS.historyDays);
  const movements: PastMovement[] = [];
  let after = { date: '9999-12-31', arrival: 0 };
  for (let read = 0; read < FINDING_LIMITS.movements; read += ROWS_PER_PAGE) {
    const rows = await readPage(tx, { memberId: member.id, since, date: after.date, arrival: after.arrival });
    for (const row of rows) {
      if (row.released_from !== null || !accountIds.has(row.account_id)) continue;
      const movement = Object.assign(movementOf(row), { transferAccountId: row.transfer_account_id ?? undefined });
      // Reading a bank's text is slow and is remembered, so it is done here, a page at a time.
      payeeOf(movement);
      movements.push(movement);
    }
    if (rows.length < ROWS_PER_PAGE) break;
    after = rows[ROWS_PER_PAGE - 1]!;
    await nextTurn();
  }
  return movements;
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

export async function look(view: MemberView): Promise<Look> {
  const movements = await readHistory(view);
  const history = { movements, today: view.today, knownThrough: lastDaysImported(view, movements) };
  const checkingIds = new Set(view.liveAccounts.filter(({ type }) => type === 'checking').map(({ id }) => id));
  const pay = findPay({ ...history, movements: movements.filter(({ accountId }) => checkingIds.has(accountId)) });
  const bills: FoundBill[] = [];
  await inTurns(billsByPayee(history), (found) => bills.push(...found));
  return { bills: bills.sort(largestFirst), pay, rowsSeen: movements.length };
}
