import type { BillDecision } from '../../core/bills/api';
import { isOccurrenceOf } from '../../core/bills/matching';
import { isDay, monthOf } from '../../core/days';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { findTransaction } from '../transactions/transactionRows';
import { ownBill } from './billRows';

export async function decideOccurrence(
  change: MemberChange,
  billId: string,
  dueDate: string,
  { decision, transactionId }: BillDecision,
): Promise<void> {
  const { tx, member } = change;
  const bill = await ownBill(tx, member.id, billId);
  if (!isDay(dueDate) || !isOccurrenceOf(bill, dueDate)) throw notFound('due date');
  const named = decision === 'skipped' || decision === 'unpaid' ? null : (transactionId ?? null);
  if (named) await assertPayment(change, named, decision);

  const key = { member_id: member.id, bill_id: billId, month: monthOf(dueDate) };
  const forget = (table: 'bill_marks' | 'bill_rejections', onlyFor: string | null) => {
    const said = tx.deleteFrom(table).where('bill_id', '=', billId).where('month', '=', key.month);
    return (onlyFor ? said.where('transaction_id', '=', onlyFor) : said).execute();
  };

  const isMark = decision === 'paid' || decision === 'skipped';
  await forget('bill_marks', isMark ? null : named);
  if (named || decision === 'auto') await forget('bill_rejections', named);
  if (isMark) {
    // A payment pays one occurrence, so naming it here takes it from any other.
    if (named) await tx.deleteFrom('bill_marks').where('transaction_id', '=', named).execute();
    await tx
      .insertInto('bill_marks')
      .values({ ...key, mark: decision, transaction_id: named })
      .execute();
  } else if (decision === 'notThisOne' && named) {
    await tx
      .insertInto('bill_rejections')
      .values({ ...key, transaction_id: named })
      .execute();
  }
}

async function assertPayment({ tx, member }: MemberChange, id: string, decision: BillDecision['decision']) {
  const payment = await findTransaction(tx, member.id, id);
  if (!payment) throw notFound('transaction');
  if (decision !== 'paid') return;
  if (payment.amountCents >= 0) throw invalid({ transactionId: 'Choose a transaction where money went out.' });
  if (payment.released) throw invalid({ transactionId: 'The bank released that hold, so it didn’t pay anything.' });
}
