import type { AccountType } from '../accounts/api';
import { readsAsCardPayment, readsAsTransfer } from '../movements/kinds';
import type { Transaction, WeekSummary } from './api';
import { type SpendingKind, spendingKindOf } from './spendingKinds';

export const WEEK_DAYS = 7;
const KINDS_SHOWN = 3;
/** What moves inside an investment or a loan is no one's spending. */
const EVERYDAY_TYPES: readonly (AccountType | undefined)[] = ['checking', 'savings', 'creditCard'];

type Line = Exclude<keyof WeekSummary, 'largest'>;

function lineOf(transaction: Transaction, onACard: boolean, paidABill: boolean): Line {
  const moneyIn = transaction.amountCents > 0;
  if (transaction.transferId || (readsAsCardPayment(transaction) && moneyIn === onACard)) return 'movedCents';
  if (moneyIn) return 'inCents';
  if (paidABill) return 'billsCents';
  return readsAsTransfer(transaction) ? 'movedCents' : 'otherCents';
}

/** Each transaction lands on one line, so the four add up to the accounts' own change. */
export function weekSummary(
  transactions: readonly Transaction[],
  accountTypes: ReadonlyMap<string, AccountType>,
  paidABill: (id: string) => boolean,
): WeekSummary {
  const lines = { inCents: 0, billsCents: 0, otherCents: 0, movedCents: 0 };
  const kinds = new Map<SpendingKind, number>();
  for (const transaction of transactions) {
    const type = accountTypes.get(transaction.accountId);
    if (transaction.released || !EVERYDAY_TYPES.includes(type)) continue;
    const line = lineOf(transaction, type === 'creditCard', paidABill(transaction.id));
    lines[line] += transaction.amountCents;
    const kind = line === 'otherCents' && transaction.amountCents < 0 && spendingKindOf(transaction);
    if (kind) kinds.set(kind, (kinds.get(kind) ?? 0) - transaction.amountCents);
  }
  const largest = [...kinds].map(([kind, cents]) => ({ kind, cents })).sort((one, other) => other.cents - one.cents);
  return { ...lines, largest: largest.slice(0, KINDS_SHOWN) };
}
