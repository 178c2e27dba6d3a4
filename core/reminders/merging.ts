// When the ledger finds that two transactions are one.
import { earlierDay } from '../days';
import type { Reminder, Repayment } from './api';
import { debtsIn, payerOf } from './debts';
import { REMINDER_LIMITS } from './limits';
import { payerKey } from './names';
import { revised, termsOf, withChange } from './reminders';
import { shareIdOf } from './shares';

/** A deposit that was counted under both of its ids on one share was one payment, so the larger count stays. */
export function countedOnce(repayments: readonly Repayment[]): Repayment[] {
  const weight = (paid: Repayment): number => (paid.released ? 0 : paid.amountCents);
  const kept = new Map<string, Repayment>();
  for (const paid of [...repayments].sort((one, other) => weight(one) - weight(other))) {
    kept.set(paid.transactionId ? `${paid.transactionId} ${paid.shareId}` : paid.id, paid);
  }
  return [...new Map([...kept.values()].map((paid) => [paid.id, paid])).values()];
}

/** The two open reminders of one charge as one, under the first's id. Nobody's debt or repayment is lost. */
export function joined(kept: Reminder, other: Reminder): Reminder {
  const dueDate = earlierDay(kept.dueDate, other.dueDate);
  const owing = new Map<string, { name: string; cents: number }>();
  for (const debt of debtsIn([kept, other])) {
    const name = payerOf(debt);
    if (name && !owing.has(payerKey(name))) owing.set(payerKey(name), { name, cents: debt.share.amountCents });
  }
  const [lead, second] = kept.split || !other.split ? [kept, other] : [other, kept];
  const people = [...owing.values()].slice(0, REMINDER_LIMITS.peoplePerSplit);
  const [terms, secondTerms] = [termsOf(lead), termsOf(second)];
  const priced = terms.amountCents !== null || terms.half ? terms : secondTerms;
  const together = withChange(lead, {
    dueDate,
    ...(people.length > lead.shares.length
      ? { split: { people: people.map(({ name }) => name), amountsCents: people.map(({ cents }) => cents) } }
      : !lead.split && {
          fromWhom: lead.fromWhom ?? second.fromWhom,
          refund: terms.refund || secondTerms.refund,
          amountCents: priced.amountCents,
          half: priced.half,
        }),
  });
  const payerId = together.split && second.fromWhom && shareIdOf(second.fromWhom);
  const theirs = second.repayments.map((paid) => (payerId ? { shareId: payerId, ...paid } : paid));
  return revised(together, {
    id: kept.id,
    transaction: kept.transaction,
    notifiedAt: [kept, other].find((each) => each.dueDate === dueDate && each.notifiedAt)?.notifiedAt ?? null,
    repayments: countedOnce([...together.repayments, ...theirs]),
    declined: [...(kept.declined ?? []), ...(other.declined ?? [])],
  });
}
