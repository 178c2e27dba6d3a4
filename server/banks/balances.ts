import type { AccountRow } from '../db/tables/ledger';
import type { BankAccount } from '../providers/bankProvider';

type Reading = Pick<AccountRow, 'debt' | 'current_cents' | 'available_cents' | 'held_cents'>;

/** What is available or, on a card or loan, what is owed. */
export function balanceOf(account: Reading & Pick<AccountRow, 'type'>): number | null {
  const { type, current_cents: current, available_cents: available, held_cents: held } = account;
  if (account.debt) {
    // Unused credit is never cash, whatever the member calls the account.
    if (current === null) return null;
    return type === 'creditCard' || type === 'other' ? current + held : 0 - (current + held);
  }
  if (current === null) return available;
  if (type === 'creditCard') return current + held;
  return type === 'investment' ? current : (available ?? current - held);
}

/** Null when the bank left out the figure that matters, so that the last reading stands whole. */
export function readingOf(account: BankAccount, heldCents: number): Reading | null {
  const needsCurrent = account.debt || account.type === 'investment';
  if (account.currentCents === null && (needsCurrent || account.availableCents === null)) return null;
  return {
    debt: account.debt ? 1 : 0,
    current_cents: account.currentCents,
    available_cents: account.availableCents,
    held_cents: heldCents,
  };
}
