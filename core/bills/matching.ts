// Which transaction pays which occurrence. What is tied stays tied, and the rest is judged as of its own date.
import type { Day } from '../days';
import { tieByAmount, tieTwoInARow } from './byAmount';
import { tieByPayee } from './byPayee';
import { MatchingRound, type MatchedAccount, relearn } from './matchingRound';
import { raiseQuestions } from './likely';
import { follow, type Followed } from './reach';
import { type Arrived, type BillRecord, copyOf } from './records';
import { applyReturns, findReturns, reattachTies, refreshTies, type TiedRows } from './upkeep';

const MOST_ROUNDS = 8;

export interface MatchingLedger {
  /** Those that count. */
  accounts: readonly MatchedAccount[];
  /** Those of these accounts that are not released, from at least 60 days before `since`. */
  movements: readonly Arrived[];
  tied: TiedRows;
  since: Day;
}

/** It pauses often, so that a server can answer others while a member with very many bills is matched. */
export function* matchBills(
  before: readonly BillRecord[],
  { accounts, movements, tied, since }: MatchingLedger,
): Generator<void, BillRecord[]> {
  const records = before.map(copyOf);
  const accountIds = new Set(accounts.map(({ id }) => id));
  for (const record of records) refreshTies(record, tied, accountIds);
  reattachTies(records, movements);
  yield;
  const returns = findReturns(records, movements);
  for (const record of records) applyReturns(record, returns, since);

  const bills = records.map(follow);
  bills.forEach(relearn);
  yield;
  const round = new MatchingRound(bills, accounts, movements, returns, since);
  yield;
  // What one step teaches a bill can let a stronger step tie more, so that goes again first.
  for (let count = 0; count < MOST_ROUNDS; count++) {
    const known = whatIsKnown(bills);
    for (const step of [tieByPayee, tieTwoInARow, tieByAmount]) {
      yield* step(round);
      if (whatIsKnown(bills) !== known) break;
    }
    if (whatIsKnown(bills) === known) break;
  }
  yield* raiseQuestions(round);

  for (const { ties, lessons } of bills)
    for (const tie of ties) tie.formerCents = lessons.formerPrices.get(tie) ?? null;
  return bills.map(({ terms, ties, marks }) => ({ terms, ties, marks }));
}

const whatIsKnown = (bills: readonly Followed[]): string =>
  bills.map(({ lessons }) => `${lessons.payee?.key} ${lessons.varies}`).join();
