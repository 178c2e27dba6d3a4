import { shiftDay } from '../../core/days';
import type { WeekSummary } from '../../core/inbox/api';
import { WEEK_DAYS, weekSummary } from '../../core/inbox/week';
import { readBillPayments } from '../bills/reading';
import type { MemberView } from '../members/readMember';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

export async function readWeek({ tx, member, today, liveAccounts }: MemberView): Promise<WeekSummary> {
  const rows = await tx
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('member_id', '=', member.id)
    .where('date', '>', shiftDay(today, -WEEK_DAYS))
    // A bank can date tonight's purchase tomorrow.
    .where('date', '<=', shiftDay(today, 1))
    .execute();
  const billPayments = await readBillPayments(
    tx,
    member.id,
    rows.map(({ id }) => id),
  );
  const accountTypes = new Map(liveAccounts.map(({ id, type }) => [id, type]));
  return weekSummary(rows.map(transactionOf), accountTypes, (id) => billPayments.has(id));
}
