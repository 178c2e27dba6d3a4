import type { Arrived } from '../../core/bills/records';
import { namesPayee } from '../../core/movements/payee';
import { compareText } from '../../core/text';
import type { MemberView } from '../members/readMember';
import { readCardPayees } from '../transactions/cardPayees';

/** The member's card that the latest of these payments went to, where that is known. */
export async function cardPaidBy(
  { tx, member, accounts }: MemberView,
  payments: readonly Arrived[],
): Promise<string | null> {
  const [latest] = [...payments].sort((one, other) => compareText(other.date, one.date));
  if (!latest) return null;
  const byPayee = [...(await readCardPayees(tx, member.id))].find(([key]) => namesPayee(latest, key));
  const cardId = latest.toAccountId ?? byPayee?.[1];
  return accounts.find(({ id, type }) => id === cardId && id !== latest.accountId && type === 'creditCard')?.id ?? null;
}
