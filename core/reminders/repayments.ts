import { formatCents, sumCents } from '../money';
import type { Movement } from '../movements/api';
import { compareText, sharesWord, tellingWords } from '../text';
import type { Deposit, Reminder, Repayment } from './api';

const MOST_QUESTIONS = 3;

type Repayments = readonly Pick<Repayment, 'amountCents' | 'released'>[];

export const repaidCents = ({ repayments }: { repayments: Repayments }): number =>
  sumCents(repayments, ({ amountCents, released }) => (released ? 0 : amountCents));

export function remainingCents(amountCents: number, repayments: Repayments): number {
  return Math.max(amountCents - repaidCents({ repayments }), 0);
}

/** Why a deposit cannot cover this repayment, or null when it can. */
export function whyBeyondDeposit(
  amountCents: number,
  { unclaimedCents }: Pick<Deposit, 'unclaimedCents'>,
): string | null {
  if (amountCents <= unclaimedCents) return null;
  return unclaimedCents > 0
    ? `That deposit has ${formatCents(unclaimedCents)} left to count.`
    : 'All of that deposit is already counted.';
}

type Owed = Pick<Reminder, 'remainingCents' | 'fromWhom' | 'repayments'> & { transaction: Movement };

/**
 * The deposits worth asking about: from the purchase's day on, and either the amount still owed or in the name of
 * whoever owes it. `deposits` leaves out those that the member has said no to.
 */
export function likelyRepayments(reminder: Owed, deposits: readonly Deposit[]): Deposit[] {
  if (reminder.remainingCents === 0) return [];
  const payer = tellingWords(reminder.fromWhom ?? '');
  const used = new Set([reminder.transaction.id, ...reminder.repayments.map(({ transactionId }) => transactionId)]);
  return deposits
    .filter(({ id, date, unclaimedCents }) => date >= reminder.transaction.date && unclaimedCents > 0 && !used.has(id))
    .map((deposit) => {
      const named = payer.size > 0 && sharesWord(payer, tellingWords(deposit.merchant));
      return { deposit, strength: 2 * Number(named) + Number(deposit.amountCents === reminder.remainingCents) };
    })
    .filter(({ strength }) => strength > 0)
    .sort((one, other) => other.strength - one.strength || compareText(one.deposit.date, other.deposit.date))
    .slice(0, MOST_QUESTIONS)
    .map(({ deposit }) => deposit);
}
