import { formatCents, sumCents } from '../money';
import type { Deposit, Reminder, Repayment } from './api';
import { type Debt, repaymentsOn } from './debts';
import { partNamed } from './names';
import { oldestFirst, revised } from './reminders';
import { repaidCents, WHOLE_SHARE } from './shares';

/** With no field at fault, it is a conflict. */
export interface RepaymentProblem {
  problem: string;
  field?: 'amountCents' | 'shareId';
}

/** Why a deposit cannot cover this repayment, or null when it can. */
export function whyBeyondDeposit(amountCents: number, unclaimedCents: number): string | null {
  if (amountCents <= unclaimedCents) return null;
  return unclaimedCents > 0
    ? `That deposit has ${formatCents(unclaimedCents)} left to count.`
    : 'All of that deposit is already counted.';
}

/** How much of a deposit one tap counts toward a share. */
export const centsToTie = ({ share }: Debt, { unclaimedCents }: Deposit): number =>
  Math.min(share.remainingCents, unclaimedCents);

export const isCountedOn = (debt: Debt, depositId: string): boolean =>
  repaymentsOn(debt).some(({ transactionId }) => transactionId === depositId);

/** The typed repayments that this deposit could be. */
export const typedTwins = (debt: Debt, { unclaimedCents }: Deposit): Repayment[] =>
  repaymentsOn(debt).filter((paid) => !paid.transactionId && !paid.released && paid.amountCents === unclaimedCents);

export const claimedCents = (reminders: readonly Reminder[], depositId: string): number =>
  sumCents(reminders, ({ repayments }) => repaidCents(repayments.filter((paid) => paid.transactionId === depositId)));

export const withoutRepayment = (reminder: Reminder, id: string): Reminder =>
  revised(reminder, { repayments: reminder.repayments.filter((paid) => paid.id !== id) });

/** Where no share is given, that of the one person whom the deposit names. */
function shareFor({ split, shares }: Reminder, shareId: string | undefined, deposit?: Deposit): string | undefined {
  if (!split) return undefined;
  if (shareId && shareId !== WHOLE_SHARE) return shareId;
  const named = shares.filter(({ fromWhom }) => deposit && partNamed(fromWhom ?? '', deposit) > 0);
  return named.length === 1 ? named[0]?.id : undefined;
}

/**
 * Safe to repeat. Under the id of an equal typed repayment, a deposit takes its place.
 * `deposit` is the one that it is tied to, where that is known.
 */
export function withRepayment(reminder: Reminder, wanted: Repayment, deposit?: Deposit): Reminder | RepaymentProblem {
  const { id, amountCents, transactionId, date } = wanted;
  const earlier = reminder.repayments.find((paid) => paid.id === id);
  if (earlier && (earlier.transactionId || !transactionId || earlier.amountCents !== amountCents)) return reminder;

  const shareId = earlier?.shareId ?? shareFor(reminder, wanted.shareId, deposit);
  const share = reminder.shares.find((each) => each.id === shareId);
  if (shareId && !share && !earlier) return { field: 'shareId', problem: 'That person is no longer in this split.' };

  const others = withoutRepayment(reminder, id);
  const onShare = share ? repaymentsOn({ reminder: others, share }) : others.repayments;
  const counted = transactionId && onShare.find((paid) => paid.transactionId === transactionId);
  if (counted) {
    if (amountCents === counted.amountCents || amountCents === counted.askedCents) return others;
    return { problem: `${formatCents(counted.amountCents)} of that deposit is already counted here.` };
  }
  const problem = deposit && whyBeyondDeposit(amountCents, deposit.unclaimedCents);
  if (problem) return { field: 'amountCents', problem };
  const added = { id, amountCents, transactionId, date, ...(shareId && { shareId }) };
  return revised(others, { repayments: [...others.repayments, added] });
}

/**
 * Holds what a deposit repays to what it has, the oldest charge first. `roomCents` is null once the bank has taken it
 * back. The reminders come back in their order, and those that it has not repaid as they were.
 */
export function recounted(reminders: readonly Reminder[], depositId: string, roomCents: number | null): Reminder[] {
  let leftCents = Math.max(roomCents ?? 0, 0);
  function recount(repayment: Repayment): Repayment {
    if (repayment.transactionId !== depositId) return repayment;
    const { askedCents = repayment.amountCents, released, ...paid } = repayment;
    if (roomCents === null) return { ...paid, amountCents: askedCents, released: true };
    const amountCents = Math.min(askedCents, leftCents);
    leftCents -= amountCents;
    return { ...paid, amountCents, ...(amountCents < askedCents && { askedCents }) };
  }

  const repaid = reminders.filter(({ repayments }) => repayments.some((paid) => paid.transactionId === depositId));
  const updated = new Map<Reminder, Reminder>();
  for (const reminder of repaid.sort(oldestFirst)) {
    const repayments = reminder.repayments.map(recount);
    const owesMore = revised(reminder, { repayments }).remainingCents > reminder.remainingCents;
    updated.set(reminder, revised(reminder, { repayments, fellShort: reminder.fellShort || owesMore }));
  }
  return reminders.map((reminder) => updated.get(reminder) ?? reminder);
}
