// Ties and marks, as the app is shown them.
import { type Day, earlierDay, laterDay } from '../days';
import { groupBy } from '../groupBy';
import type { Movement } from '../movements/api';
import { compareText } from '../text';
import type { Bill, BillsPart, Occurrence } from './api';
import { diariesOf, nextToPay, untouched } from './calendar';
import { BILL_LIMITS } from './limits';
import { type BillRecord, byPaymentDate, paidCentsOf, paysInFull, type Tie } from './records';

type Known = Pick<BillRecord, 'ties' | 'marks'> & { missed: readonly Day[] };

const asMovement = ({ payment: { id, accountId, ...rest } }: Tie): Movement | null =>
  id && accountId ? { id, accountId, ...rest } : null;

/** Oldest first. */
export function occurrencesOf(bill: Bill, { ties, marks, missed }: Known): Occurrence[] {
  const byDueDate = groupBy([...ties].sort(byPaymentDate), ({ dueDate }) => dueDate);
  return [...new Set([...byDueDate.keys(), ...marks.keys(), ...missed])].sort().map((dueDate) => {
    const occurrence = occurrenceOf(bill, dueDate, byDueDate.get(dueDate) ?? []);
    occurrence.mark = marks.get(dueDate) ?? occurrence.mark;
    if (missed.includes(dueDate)) occurrence.missed = true;
    return occurrence;
  });
}

function occurrenceOf(bill: Bill, dueDate: Day, ties: readonly Tie[]): Occurrence {
  const occurrence = untouched(bill.id, dueDate);
  const that = (role: Tie['role']): Tie[] => ties.filter((tie) => tie.role === role);
  const [question] = that('question');
  occurrence.question = question ? asMovement(question) : null;
  occurrence.rejectedIds = that('rejected').flatMap(({ payment }) => payment.id ?? []);
  const returned = that('returned').at(-1);
  if (returned) occurrence.returned = { payment: returned.payment, answered: returned.answered };

  const payments = that('pays');
  const last = payments.at(-1);
  if (!last) return occurrence;
  occurrence.paidBy = last.payment;
  if (payments.length > 1) occurrence.earlierPayments = payments.slice(0, -1).map(({ payment }) => payment);
  if (payments.some(({ cents, payment }) => cents !== -payment.amountCents))
    occurrence.shareCents = paidCentsOf(payments);
  if (!paysInFull(payments)) occurrence.part = { ofCents: last.dueCents, answered: last.answered };
  if (payments.some(({ basis, part }) => basis === 'member' && !part)) occurrence.mark = 'paid';
  for (const { formerCents, cents, answered } of payments) {
    if (formerCents !== null && !answered && !bill.varies && cents === bill.amountCents) {
      occurrence.newPrice = { fromCents: formerCents, toCents: cents };
    }
  }
  return occurrence;
}

/**
 * With very many occurrences, leaves out each bill's from before the first that is still to pay, and then the furthest
 * ahead. Those count as unpaid until they come nearer, so the number errs low.
 */
export function withinLimit(part: BillsPart, today: Day): BillsPart {
  if (part.occurrences.length <= BILL_LIMITS.occurrencesInSnapshot) return part;
  const trimmed = diariesOf(part).map((diary) => {
    const from = earlierDay(nextToPay(diary, today)?.dueDate ?? today, today);
    const bill = { ...diary.bill, waitsFrom: laterDay(diary.bill.waitsFrom, from) };
    return { bill, known: diary.known.filter(({ dueDate }) => dueDate >= from) };
  });
  const soonest = trimmed.flatMap(({ known }) => known).sort((one, other) => compareText(one.dueDate, other.dueDate));
  return { bills: trimmed.map(({ bill }) => bill), occurrences: soonest.slice(0, BILL_LIMITS.occurrencesInSnapshot) };
}
