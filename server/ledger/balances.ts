// An account's balance is made from a reading: the bank's figures, or one that the member gave. Pure.
import type { Day } from '../../core/days';
import { sumCents } from '../../core/money';
import { type Millis, toFlag } from '../db/columns';
import type { AccountRow } from '../db/tables/ledger';
import type { BankAccount } from '../providers/bankProvider';
import { type FeedRow, firstDayToReview, isQuiet } from './drafts';
import type { FeedPlan } from './planFeed';

export type Reading = Pick<AccountRow, 'debt' | 'current_cents' | 'available_cents' | 'overdraft_cents' | 'balance_at'>;

/** What can be spent without borrowing. */
function cashOf({ current_cents: current, available_cents: available, ...account }: AccountRow): number | null {
  if (current === null) return available === null ? null : available - account.overdraft_cents;
  const own = current - account.held_cents;
  if (available === null) return own;
  return account.overdraft_cents > 0 ? Math.min(available, own) : available;
}

/** What is available or, on a card or loan, what is owed. No type turns a debt into money. */
function balanceOf(account: AccountRow): number | null {
  const { type, current_cents: current, held_cents: held } = account;
  if (account.debt) {
    // Unused credit is never cash, whatever the member calls the account.
    if (current === null) return null;
    return type === 'creditCard' || type === 'other' ? current + held : 0 - (current + held);
  }
  const cash = cashOf(account);
  if (type === 'investment') return current ?? cash;
  if (type !== 'creditCard' || cash === null) return cash;
  // Some banks list a card as a deposit account, with what is owed as its balance.
  return cash < 0 ? -cash : current === null ? cash : current + held;
}

export const withBalance = (account: AccountRow): AccountRow => ({
  ...account,
  balance_cents: account.foreign_currency ? null : balanceOf(account),
});

/** Null when the bank left out the figure that matters, so that the last reading stands. */
export function readingOf(account: BankAccount, asOf: Millis): Reading | null {
  const needsCurrent = account.debt || account.type === 'investment';
  if (account.currentCents === null && (needsCurrent || account.availableCents === null)) return null;
  return {
    debt: toFlag(account.debt),
    current_cents: account.currentCents,
    available_cents: account.availableCents,
    overdraft_cents: account.overdraftCents ?? 0,
    balance_at: asOf,
  };
}

/** The last reading, from `readOn`, moved by what a sync brings. History that comes late is in it already. */
export function movedBy(account: AccountRow, readOn: Day, plan: FeedPlan): Partial<AccountRow> {
  const postedOf = (row: FeedRow): number =>
    row.account_id === account.id && !row.pending && row.released_from === null ? row.amount_cents : 0;
  const reviewFrom = firstDayToReview(account);
  const cameSince = ({ date }: FeedRow): boolean => date > readOn || (date >= reviewFrom && !isQuiet(account, date));
  const posted =
    sumCents(plan.added.filter(cameSince), postedOf) +
    sumCents(plan.changed, ({ stored, row }) => postedOf(row) - postedOf(stored)) -
    sumCents(plan.merged, ({ gone }) => postedOf(gone));
  const held = plan.heldCents.get(account.id) ?? 0;
  const { current_cents: current, available_cents: available } = account;
  return {
    held_cents: held,
    current_cents: current === null ? null : current + (account.debt ? -posted : posted),
    available_cents: available === null ? null : available + posted - (held - account.held_cents),
  };
}
