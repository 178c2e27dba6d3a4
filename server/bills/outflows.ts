import { sql } from 'kysely';
import type { Bill } from '../../core/bills/api';
import { type Candidates, candidatesAmong, matchingSpan } from '../../core/bills/matching';
import type { Day, Month } from '../../core/days';
import { type OfMember, prepared } from '../db/prepared';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

const readOutflows = prepared((db, { memberId, from, through }: OfMember & { from: Day; through: Day }) =>
  db
    .selectFrom('transactions')
    .select(MOVEMENT_COLUMNS)
    .where('member_id', '=', memberId)
    .where((eb) => eb.between('date', from, through))
    .where('amount_cents', '<', sql.lit(0))
    .where('released_from', 'is', null),
);

/** The outflows around a month that could pay one of these bills or raise a question. */
export async function outflowsAround(view: MemberView, bills: Bill[], month: Month): Promise<Candidates> {
  const { tx, member, liveAccounts: accounts } = view;
  const rows = await readOutflows(tx, { memberId: member.id, ...matchingSpan(month) });
  const liveIds = new Set(accounts.map(({ id }) => id));
  return candidatesAmong(rows.filter((row) => liveIds.has(row.account_id)).map(movementOf), { bills, accounts });
}
