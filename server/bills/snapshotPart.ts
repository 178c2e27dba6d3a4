import type { BillsPart, Occurrence } from '../../core/bills/api';
import { DAYS_IN_SNAPSHOT } from '../../core/bills/calendar';
import { BILL_LIMITS } from '../../core/bills/limits';
import { occurrencesOf, withinLimit } from '../../core/bills/occurrences';
import type { BillRecord } from '../../core/bills/records';
import { shiftDay } from '../../core/days';
import type { Row } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberView } from '../members/readMember';
import { billOfRow, missedOfRow, readBillRows } from './billRows';
import { readTiesAndMarks } from './tieRows';

/** An account can stop counting with no change to the ledger, when the operator turns the real provider on. */
function occurrencesOfRow(
  { liveAccounts }: MemberView,
  row: Row<'bills'>,
  { ties, marks }: Pick<BillRecord, 'ties' | 'marks'>,
): Occurrence[] {
  const counting = ties.filter(
    ({ payment: { accountId } }) => !accountId || liveAccounts.some(({ id }) => id === accountId),
  );
  return occurrencesOf(billOfRow(row), { ties: counting, marks, missed: missedOfRow(row) });
}

export async function readBillsPart(view: MemberView): Promise<BillsPart> {
  const { tx, member, today } = view;
  const rows = await readBillRows(tx, { memberId: member.id });
  if (rows.length === 0) return { bills: [], occurrences: [] };
  const from = shiftDay(today, -DAYS_IN_SNAPSHOT);
  const known = await readTiesAndMarks(tx, { memberId: member.id, from });
  const occurrences = rows.flatMap((row) =>
    occurrencesOfRow(view, row, known.of(row.id)).filter(({ dueDate }) => dueDate >= from),
  );
  return withinLimit({ bills: rows.map(billOfRow), occurrences }, today);
}

/** The latest occurrences of one bill about which something is known, oldest first. */
export async function readBillHistory(view: MemberView, billId: string): Promise<Occurrence[]> {
  const { tx, member } = view;
  const row = await tx
    .selectFrom('bills')
    .selectAll()
    .where('member_id', '=', member.id)
    .where('id', '=', billId)
    .executeTakeFirst();
  if (!row) throw notFound('bill');
  const known = await readTiesAndMarks(tx, { memberId: member.id, billId });
  return occurrencesOfRow(view, row, known.of(billId)).slice(-BILL_LIMITS.occurrencesInHistory);
}
