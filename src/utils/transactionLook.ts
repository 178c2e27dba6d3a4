import type { Account, AccountType } from '../../core/accounts/api';
import type { LookReason, Transaction } from '../../core/inbox/api';
import { spendingKindOf } from '../../core/inbox/spendingKinds';
import type { Worded } from '../../core/movements/wording';
import { ACCOUNT_ICONS, type IconLook, KIND_ICONS, REASON_ICONS } from '../constants/icons';

/** A green arrow for money in, and otherwise its kind of spending or, failing that, the account's type. */
export function movementIcon(movement: Worded, accountType: AccountType): IconLook {
  if (movement.amountCents > 0) return { name: 'arrow-down', tone: 'green' };
  const kind = spendingKindOf(movement);
  return kind ? KIND_ICONS[kind] : { name: ACCOUNT_ICONS[accountType], tone: 'blue' };
}

/** Why it is worth a look, until it has been reviewed. */
export const openReason = ({ flag, state }: Transaction): LookReason | null => (state === 'toReview' && flag) || null;

export function transactionIcon(transaction: Transaction, accountType: AccountType = 'other'): IconLook {
  if (transaction.transferId) return { name: 'swap-horizontal', tone: 'secondary' };
  const reason = openReason(transaction);
  return reason ? { name: REASON_ICONS[reason], tone: 'amber' } : movementIcon(transaction, accountType);
}

/** What to call it and where it happened: its merchant and account or, for a transfer, "Card payment" and "A → B". */
export function namesOf(transaction: Transaction, accounts: readonly Account[] = []): { title: string; place: string } {
  const { merchant, amountCents, accountId, transferId, transferAccountId } = transaction;
  const [here, there] = [accountId, transferAccountId].map((id) => accounts.find((account) => account.id === id));
  if (!transferId || !here || !there) return { title: merchant, place: here?.name ?? '' };
  const [from, to] = amountCents < 0 ? [here, there] : [there, here];
  return { title: to.type === 'creditCard' ? 'Card payment' : 'Transfer', place: `${from.name} → ${to.name}` };
}

/** The word for a transaction that the bank has not posted. */
export function unpostedWord({ pending, released }: Transaction): string | null {
  if (released) return 'Released';
  return pending ? 'Pending' : null;
}
