import type { Account, AccountType, Institution } from './api';

export const ACCOUNT_TYPE_NAMES: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  investment: 'Investment',
  creditCard: 'Credit card',
  other: 'Other',
};

/** Checking and cards are the only accounts that can be in the smart balance or pay a bill. */
export const isSpendingType = (type: AccountType): boolean => type === 'checking' || type === 'creditCard';

/** Why an account cannot be in the smart balance, or null when it can. */
export function whyNotCountable(
  account: Pick<Account, 'type' | 'closed' | 'foreign' | 'awaitsAnswer'>,
  institution?: Pick<Institution, 'practice' | 'retired'>,
): string | null {
  if (institution?.retired) return institution.practice ? 'Practice money no longer counts' : 'No longer connected';
  if (account.closed) return 'Closed accounts stay out';
  if (account.foreign) return 'Only US dollars are counted';
  if (account.awaitsAnswer) return 'Left out until you say if you’ve just linked it';
  if (account.type === 'savings') return 'Savings always stay out';
  if (account.type === 'investment') return 'Investments always stay out';
  return isSpendingType(account.type) ? null : 'Only checking and cards are counted';
}

export function whyNotCountableAt(institutions: readonly Institution[], account: Account): string | null {
  const institution = institutions.find(({ id }) => id === account.institutionId);
  return whyNotCountable(account, institution);
}

export function countableAccounts(accounts: readonly Account[], institutions: readonly Institution[]): Account[] {
  return accounts.filter((account) => !whyNotCountableAt(institutions, account));
}

export function countedAccounts(accounts: readonly Account[], institutions: readonly Institution[]): Account[] {
  return countableAccounts(accounts, institutions).filter((account) => account.includedInSmartBalance);
}

export const withoutBalance = (counted: readonly Account[]): Account[] =>
  counted.filter(({ balanceKnown }) => !balanceKnown);

/** Cards alone make a number only when no checking is included. */
export function makeANumber(counted: readonly Account[]): boolean {
  const checking = counted.filter(({ type }) => type === 'checking');
  return checking.length ? checking.some(({ balanceKnown }) => balanceKnown) : counted.length > 0;
}
