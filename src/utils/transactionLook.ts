import type { AccountType } from '../../core/accounts/api';
import type { Transaction } from '../../core/inbox/api';
import type { Movement } from '../../core/movements/api';
import { ACCOUNT_ICONS, type IconName } from '../constants/icons';
import type { Tone } from '../constants/palettes';

/** A green arrow for money in, and otherwise the account's type. */
export function movementIcon({ amountCents }: Movement, accountType: AccountType): { name: IconName; tone: Tone } {
  return amountCents > 0 ? { name: 'arrow-down', tone: 'green' } : { name: ACCOUNT_ICONS[accountType], tone: 'blue' };
}

/** The word for a transaction that the bank has not posted. */
export function unpostedWord({ pending, released }: Transaction): string | null {
  if (released) return 'Released';
  return pending ? 'Pending' : null;
}
