// Which deposits may be repayments, and of what. Nothing is counted until the member says so.
import { groupBy } from '../groupBy';
import { compareText } from '../text';
import type { Deposit, Reminder, Repayment } from './api';
import { type Debt, debtsIn, owedCents, remindersOf } from './debts';
import { partNamed, payerKey } from './names';
import { chargedOn, oldestFirst } from './reminders';
import { isCountedOn, typedTwins } from './repayments';
import { isFromMerchantOf, mayRepay } from './sources';

const MOST_PER_SHARE = 10;
/** Over all reminders, which bounds the snapshot. */
const MOST_LISTED = 300;
/** Among more than these, some two or three add up to anything. */
const MOST_COMBINED = 60;
/** Deposits times shares. With hundreds of shares open, only the newest deposits are looked at. */
const MOST_COMPARED = 10_000;

/** How well the amount fits. Any name counts for more than any fit. */
const FIT = { none: 0, severalShares: 1, allOfPayer: 2, oneShare: 3, typed: 4 };
const NAMED = 100;

export interface Offer {
  deposit: Deposit;
  /** Oldest first. */
  debts: Debt[];
  /** The typed repayment that the deposit may be. */
  typed?: Repayment;
  strength: number;
}

interface Candidate extends Debt {
  payer: string;
}

/** For each debt that is one of two or three that add up, the oldest such set. */
function addingUp(debts: readonly Candidate[], cents: number): Candidate[][] {
  const parts = debts.filter(({ share }) => share.remainingCents < cents).slice(-MOST_COMBINED);
  if (parts.length < 2) return [];
  const byCents = new Map<number, Candidate[]>();
  for (const part of parts) {
    byCents.set(part.share.remainingCents, [...(byCents.get(part.share.remainingCents) ?? []), part]);
  }
  function complete(...chosen: Candidate[]): Candidate[] | undefined {
    const last = byCents.get(cents - owedCents(chosen))?.find((part) => !chosen.includes(part));
    return last && parts.filter((part) => part === last || chosen.includes(part));
  }

  const sets: Candidate[][] = [];
  for (const first of parts) {
    if (sets.some((set) => set.includes(first))) continue;
    const restCents = cents - first.share.remainingCents;
    const seconds = parts.filter((part) => part !== first && byCents.has(restCents - part.share.remainingCents));
    const set = seconds.reduce((found, second) => found ?? complete(first, second), complete(first));
    if (set) sets.push(set);
  }
  return sets;
}

const saidNo = ({ declined }: Reminder, depositId: string, about: string): boolean =>
  declined?.some((decline) => decline.depositId === depositId && (decline.about ?? about) === about) ?? false;

export function couldRepay(debt: Debt, deposit: Deposit): boolean {
  const { reminder, share } = debt;
  if (deposit.date < chargedOn(reminder) || deposit.id === reminder.transactionId) return false;
  if (saidNo(reminder, deposit.id, share.id) || isCountedOn(debt, deposit.id)) return false;
  if (!reminder.refund) return !deposit.source;
  const { transaction } = reminder;
  return deposit.amountCents <= Math.abs(transaction.amountCents) && isFromMerchantOf(transaction, deposit);
}

function offersOf(deposit: Deposit, all: readonly Candidate[]): Offer[] {
  const cents = deposit.unclaimedCents;
  const named = ({ reminder, share }: Debt): number =>
    reminder.refund ? 1 : share.fromWhom ? partNamed(share.fromWhom, deposit) : 0;
  const offer = (debts: Debt[], fit: number): Offer => ({
    deposit,
    debts,
    strength: NAMED * Math.min(...debts.map(named)) + fit,
  });

  const possible = all.filter((debt) => couldRepay(debt, deposit));
  const offers = possible.flatMap((debt) =>
    typedTwins(debt, deposit)
      .filter(({ id }) => !saidNo(debt.reminder, deposit.id, id))
      .map((typed): Offer => ({ ...offer([debt], FIT.typed), typed })),
  );
  const owing = possible.filter(({ share }) => share.remainingCents > 0);
  for (const debt of owing) if (debt.share.remainingCents === cents) offers.push(offer([debt], FIT.oneShare));
  for (const theirs of groupBy(owing, ({ payer }) => payer).values()) {
    if (theirs.length > 1 && owedCents(theirs) === cents) offers.push(offer(theirs, FIT.allOfPayer));
    else if (theirs.every(named)) {
      offers.push(...addingUp(theirs, cents).map((set) => offer(set, FIT.severalShares)), offer(theirs, FIT.none));
    }
  }
  const fromPeople = owing.filter(({ reminder }) => !reminder.refund);
  return [...offers, ...addingUp(fromPeople, cents).map((set) => offer(set, FIT.severalShares))];
}

/** The likeliest first. `deposits` are the newest first. */
export function offersFor(reminders: readonly Reminder[], deposits: readonly Deposit[]): Offer[] {
  const unclaimed = deposits.filter((deposit) => deposit.unclaimedCents > 0 && mayRepay(deposit));
  if (!unclaimed.length) return [];
  const debts = debtsIn(reminders.filter(({ state }) => state === 'open').sort(oldestFirst)).map((debt) => ({
    ...debt,
    payer: debt.reminder.refund ? '\0' : payerKey(debt.share.fromWhom),
  }));
  return unclaimed
    .slice(0, Math.ceil(MOST_COMPARED / debts.length))
    .flatMap((deposit) => offersOf(deposit, debts))
    .sort(
      (one, other) =>
        other.strength - one.strength ||
        compareText(one.deposit.date, other.deposit.date) ||
        compareText(one.deposit.id, other.deposit.id),
    );
}

export function withLikelyRepayments(reminders: readonly Reminder[], deposits: readonly Deposit[]): Reminder[] {
  const likely = new Map(reminders.map((reminder) => [reminder, new Set<Deposit>()]));
  let listed = 0;
  for (const { deposit, debts } of offersFor(reminders, deposits)) {
    for (const reminder of remindersOf(debts)) {
      const theirs = likely.get(reminder);
      if (!theirs || theirs.has(deposit) || theirs.size >= MOST_PER_SHARE * reminder.shares.length) continue;
      if (listed++ < MOST_LISTED) theirs.add(deposit);
    }
  }
  return [...likely].map(([reminder, theirs]) => ({ ...reminder, likelyRepayments: [...theirs] }));
}
