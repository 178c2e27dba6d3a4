import { sumCents } from '../money';
import type { ReminderTerms, Repayment, Share, Split } from './api';
import { idFrom, payerKey } from './names';

/** The one share of a reminder that is not split. */
export const WHOLE_SHARE = 'whole';

/** From the name, so that a share keeps its repayments while others join or leave, on any device. */
export const shareIdOf = (name: string): string => idFrom(payerKey(name));

/** An odd cent stays with the member, so nobody is asked for more than half. */
export const halfOf = (cents: number): number => Math.floor(cents / 2);

/** What each of the others owes. The member keeps the odd cents. */
export const evenShareOf = (cents: number, { people, includeMe }: Split): number =>
  Math.floor(cents / (people.length + Number(includeMe)));

export const repaidCents = (repayments: readonly Repayment[]): number =>
  sumCents(repayments, ({ amountCents, released }) => (released ? 0 : amountCents));

export function sharesOf(terms: ReminderTerms, chargeCents: number, repayments: readonly Repayment[]): Share[] {
  const { split, fromWhom } = terms;
  if (!split) {
    const amountCents = terms.amountCents ?? (terms.half ? halfOf(chargeCents) : chargeCents);
    const remainingCents = Math.max(amountCents - repaidCents(repayments), 0);
    return [{ id: WHOLE_SHARE, fromWhom, amountCents, remainingCents }];
  }
  const paidOn = (id?: string): number => repaidCents(repayments.filter(({ shareId }) => shareId === id));
  let looseCents = paidOn(undefined);
  return split.people.map((name, index) => {
    const id = shareIdOf(name);
    const amountCents = split.amountsCents?.[index] ?? evenShareOf(chargeCents, split);
    const unpaidCents = Math.max(amountCents - paidOn(id), 0);
    const remainingCents = Math.max(unpaidCents - looseCents, 0);
    looseCents -= unpaidCents - remainingCents;
    return { id, fromWhom: name, amountCents, remainingCents };
  });
}
