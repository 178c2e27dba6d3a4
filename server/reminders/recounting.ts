import { sql, type SqlBool } from 'kysely';
import { revised } from '../../core/reminders/reminders';
import { recounted } from '../../core/reminders/repayments';
import type { MemberChange } from '../members/changeMember';
import { readTransactions } from '../transactions/transactionRows';
import { readReminders } from './reading';
import { saveReminders } from './saving';

/** Holds what each deposit repays to what it now is. With `quietly`, nobody is asked to reopen a reminder. */
export async function recountDeposits(change: MemberChange, depositIds: string[], quietly = false): Promise<void> {
  if (!depositIds.length) return;
  const before = await readReminders(change.tx, change.member.id, { repaidBy: depositIds });
  let after = before;
  for (const { id, amountCents, released } of await readTransactions(change.tx, depositIds)) {
    after = recounted(after, id, released ? null : amountCents);
  }
  await saveReminders(change, before, quietly ? after.map((each) => revised(each, { fellShort: false })) : after);
}

/** The deposits whose repayments may not fit them: released or back, over their amount, or short of it. */
export async function readDepositsToRecount({ tx, member }: MemberChange): Promise<string[]> {
  const rows = await tx
    .selectFrom('repayments as paid')
    .innerJoin('transactions as deposit', 'deposit.id', 'paid.transaction_id')
    .select('deposit.id')
    .where('paid.member_id', '=', member.id)
    .groupBy(['deposit.id', 'deposit.amount_cents', 'deposit.released_from'])
    .having(
      sql<SqlBool>`case when deposit.released_from is not null then min(paid.released) = 0
        else max(paid.released) = 1 or max(paid.short_cents) > 0 or sum(paid.amount_cents) > deposit.amount_cents end`,
    )
    .execute();
  return rows.map(({ id }) => id);
}
