import type { BillDecision } from '../../core/bills/api';
import { decide } from '../../core/bills/decisions';
import { BILL_LIMITS } from '../../core/bills/limits';
import { type Arrived, type BillRecord, paymentsOn } from '../../core/bills/records';
import { dueDates } from '../../core/bills/schedule';
import { type Day, daysApart, isDay } from '../../core/days';
import { invalid, limitReached, notFound } from '../http/refusals';
import type { MemberView } from '../members/readMember';
import { findTransaction } from '../transactions/transactionRows';
import { ownRecord, type Revision, throughNews } from './revising';

const NAMING: readonly BillDecision['decision'][] = ['paid', 'part', 'notThisOne', 'auto'];

export function deciding(billId: string, dueDate: string, { decision, transactionId }: BillDecision): Revision {
  const named = NAMING.includes(decision) ? transactionId : null;
  const revise = async (before: readonly BillRecord[], view: MemberView): Promise<BillRecord[]> => {
    const record = ownRecord(before, billId);
    const paying = decision === 'paid' || decision === 'part';
    const isTied = !paying && record.ties.some(({ payment }) => !!named && payment.id === named);
    // The first try, whose reply was lost, ended the bill before this date.
    const hasStopped = decision === 'stopped' && (record.terms.schedule.through ?? dueDate) < dueDate;
    if (!isDay(dueDate) || !(isTied || hasStopped || isOccurrence(record, dueDate, view.today)))
      throw notFound('due date');
    const row = named ? await (paying ? ownPayment : ownTransaction)(view, named) : null;
    const others = paymentsOn(record.ties, dueDate).filter(({ payment }) => payment.id !== named);
    if (decision === 'part' && others.length >= BILL_LIMITS.paymentsPerOccurrence) {
      throw limitReached(
        `A bill can be paid in up to ${BILL_LIMITS.paymentsPerOccurrence} parts. Mark it paid instead.`,
      );
    }
    return decide(before, { billId, dueDate, decision, row, today: view.today, accounts: view.liveAccounts });
  };
  return { revise, reachOn: throughNews };
}

function isOccurrence({ terms, ties, marks }: BillRecord, dueDate: Day, today: Day): boolean {
  if (marks.has(dueDate) || ties.some((tie) => tie.dueDate === dueDate)) return true;
  return daysApart(dueDate, today) <= BILL_LIMITS.daysToMark && dueDates(terms.schedule, dueDate, dueDate).length > 0;
}

async function ownTransaction({ tx, member }: MemberView, askedId: string): Promise<Arrived & { released: boolean }> {
  const found = await findTransaction(tx, member.id, askedId);
  if (!found) throw notFound('transaction');
  const { id, accountId, amountCents, merchant, date, bankText, category, arrival, released } = found;
  const toAccountId = found.transferAccountId;
  return { id, accountId, amountCents, merchant, date, bankText, category, arrival, toAccountId, released };
}

/** One of the member's transactions that can pay a bill. */
export async function ownPayment(view: MemberView, id: string): Promise<Arrived> {
  const { released, ...payment } = await ownTransaction(view, id);
  if (payment.amountCents >= 0) throw invalid({ transactionId: 'Choose a transaction where money went out.' });
  if (released) throw invalid({ transactionId: 'The bank released that hold, so it didn’t pay anything.' });
  if (!view.liveAccounts.some((account) => account.id === payment.accountId)) {
    throw invalid({ transactionId: 'That account no longer counts, so it can’t pay a bill.' });
  }
  return payment;
}
