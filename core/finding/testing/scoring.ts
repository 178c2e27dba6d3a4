// Holds what was found against a generated household's truth.
import type { Day } from '../../days';
import type { Household, TrueBill } from '../../testing/household/types';
import type { Suggestion } from '../api';
import { findBills, type FoundBill, type History } from '../findBills';

type Offer = Pick<Suggestion, 'schedule' | 'payments'>;

export interface Score<Found> {
  /** Bills that go on after the day, and of which the history holds two payments or more. */
  live: TrueBill[];
  missed: TrueBill[];
  wrong: Found[];
}

/** An offer is right if most of its payments are one live bill's, on that bill's rhythm, and it is the first such. */
export function scoreOffers<Found extends Offer>(
  household: Household,
  today: Day,
  offers: readonly Found[],
): Score<Found> {
  const billIdOf = new Map(household.movements.map(({ id, billId }) => [id, billId]));
  const running = household.bills.filter(({ payments }) => payments.some(({ paidOn }) => paidOn > today));
  const found = new Set<TrueBill>();
  const wrong = offers.filter(({ schedule, payments }) => {
    const isBehind = ({ id }: TrueBill) =>
      payments.filter((each) => billIdOf.get(each.id) === id).length * 2 > payments.length;
    const bill = running.find((each) => each.every === schedule.every && isBehind(each));
    return !bill || found.size === found.add(bill).size;
  });
  const isSeen = ({ paidOn }: { paidOn: Day }) => paidOn >= household.firstDay && paidOn <= today;
  const live = running.filter(({ payments }) => payments.filter(isSeen).length >= 2);
  return { live, missed: live.filter((bill) => !found.has(bill)), wrong };
}

/** The checking account's and the card's rows as the ledger holds them, with transfers tied. */
export function historyOf({ movements, lastDay }: Household): History {
  const accountOf = new Map(movements.map(({ id, accountId }) => [id, accountId]));
  return {
    today: lastDay,
    movements: movements
      .filter(({ accountId }) => accountId !== 'savings')
      .map((movement) => ({ ...movement, transferAccountId: accountOf.get(movement.otherSideId ?? '') })),
  };
}

/** What is found, less the payments to the household's own card. */
export const offersFor = (household: Household): FoundBill[] =>
  findBills(historyOf(household)).filter(({ intoAccountId }) => intoAccountId !== 'card');
