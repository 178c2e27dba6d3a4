import type { Account, Institution } from '../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES, whyNotCountable } from '../../core/accounts/counting';
import type { Snapshot } from '../../core/snapshot';
import { countOf } from '../../core/text';

/** "Checking ••4821". */
export const typeAndMask = ({ type, mask }: Account): string => ACCOUNT_TYPE_NAMES[type] + (mask ? ` ••${mask}` : '');

/** The figure at the right of an account's row, if there is a true one to show, and the words under it. */
export function balanceWords(account: Account, institution: Institution): { cents?: number; caption: string } {
  const { type, balanceCents, includedInSmartBalance } = account;
  if (account.closed) return { caption: 'closed' };
  if (account.foreign) return { caption: 'not in US dollars' };
  if (!account.balanceKnown) return { caption: 'no balance yet' };

  const counted = includedInSmartBalance && !whyNotCountable(account, institution);
  if (type !== 'creditCard') return { cents: balanceCents, caption: counted ? 'available' : 'not counted' };
  const standing = balanceCents < 0 ? 'overpaid' : 'owed';
  return { cents: Math.abs(balanceCents), caption: counted ? standing : `${standing}, not counted` };
}

/** What an account of this type does to the smart balance. */
export function effectWords(account: Account, institution: Institution | undefined, subtractCards: boolean): string {
  if (account.foreign) return 'It isn’t in US dollars, so it isn’t counted and its transactions aren’t imported.';
  const whyNot = whyNotCountable(account, institution);
  if (whyNot) return `${whyNot}, so this doesn’t change your smart balance.`;
  if (!account.includedInSmartBalance) return 'It’s switched off in your formula, so it isn’t counted.';
  if (!account.balanceKnown) return 'It will count as soon as your bank sends its balance.';
  if (account.type === 'checking') return 'Its balance is added to your smart balance.';
  if (!subtractCards) return 'Your formula doesn’t subtract cards, so it isn’t counted.';
  return account.balanceCents < 0
    ? 'It’s overpaid, so it counts as owing nothing.'
    : 'What you owe on it is taken off your smart balance.';
}

export function removalWords(
  institutionId: string,
  { accounts, reminders, bills }: Pick<Snapshot, 'accounts' | 'reminders' | 'bills'>,
): string {
  const going = new Set(accounts.filter((account) => account.institutionId === institutionId).map(({ id }) => id));
  const open = reminders.filter(({ transaction }) => going.has(transaction.accountId)).length;
  return [
    `This deletes its ${countOf(going.size, 'account')} from the app, with all transactions and notes.`,
    open > 0 && `${countOf(open, 'open reminder')} will go too.`,
    bills.some(({ accountId }) => accountId && going.has(accountId)) && 'Your bills stay.',
    'Nothing changes at the bank.',
  ]
    .filter(Boolean)
    .join(' ');
}
