import type { Account, AccountType } from '../../../core/accounts/api';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import type { WantedBalance } from '../../../core/statements/api';
import { deviceDay } from '../../utils/deviceClock';

export function spanWords({ from, through }: { from: Day; through: Day }, today: Day): string {
  return from === through ? shortDay(from, today) : `${shortDay(from, today)} to ${shortDay(through, today)}`;
}

export function ageWords({ balanceAsOf }: Account, today: Day): string {
  return balanceAsOf ? `Last updated ${shortDay(deviceDay(new Date(balanceAsOf)), today)}` : 'Not known yet';
}

export function keptWords(account: Account, today: Day): string {
  return `Kept by hand · ${account.balanceAsOf ? ageWords(account, today).replace('Last', 'last') : 'no balance yet'}`;
}

export const balanceWord = (type: AccountType): string => (type === 'creditCard' ? 'Owed' : 'Balance');

export function balanceQuestion({ name, type }: Account): string {
  return type === 'creditCard' ? `What do you owe on ${name} today?` : `What’s in ${name} today?`;
}

export const WHY_BALANCE_IS_WANTED: Record<WantedBalance['reason'], string> = {
  none: 'The file had no balance. Type it once, and later files will keep it up to date.',
  sameDay: 'A file added a transaction on the day that you typed the balance, and we can’t tell if it was counted.',
  gap: 'No file covers some of the days since its last balance, so ours may be off.',
};
