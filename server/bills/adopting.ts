// Bills that were found in the history, with the payments behind them.
import { newRecord, withPayments } from '../../core/bills/editing';
import { lessonsOf } from '../../core/bills/lessons';
import type { NewBill } from '../../core/bills/newBill';
import { earlierDay } from '../../core/days';
import type { MemberChange } from '../members/changeMember';
import { cardPaidBy } from './cardLinks';
import { assertRoomFor } from './editing';
import { readArrived } from './ledgerReads';
import { momentOf, ownRecord, reviseWithin, type Revision } from './revising';

export interface FoundBill extends NewBill {
  paymentIds: readonly string[];
}

/** One whose id the member already has is passed over. A first due date that has passed waits. */
export const adopting = (found: readonly FoundBill[]): Revision => ({
  async revise(before, view) {
    let records = before;
    for (const { paymentIds, ...fields } of found) {
      if (records.some(({ terms }) => terms.id === fields.id)) continue;
      assertRoomFor(records.length + 1);
      const payments = await readArrived(view, paymentIds);
      const paysCardId = fields.paysCardId ?? (await cardPaidBy(view, payments));
      const waitsFrom = earlierDay(fields.schedule.from, view.today);
      const record = newRecord({ ...fields, paysCardId, waitsFrom }, momentOf(view));
      records = withPayments([...records, record], fields.id, payments);
    }
    return records;
  },
});

/** Teaches a typed bill its payee, unless it has one or the member has ruled out one of these payments. */
export async function joinBill(change: MemberChange, billId: string, paymentIds: readonly string[]): Promise<void> {
  const revise: Revision['revise'] = async (before, view) => {
    const record = ownRecord(before, billId);
    const ruledOut = record.ties.some(
      ({ role, payment }) => role === 'rejected' && paymentIds.includes(payment.id ?? ''),
    );
    return ruledOut || lessonsOf(record).payee
      ? before
      : withPayments(before, billId, await readArrived(view, paymentIds));
  };
  await reviseWithin(change, { revise });
}
