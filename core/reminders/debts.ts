// Who owes what: each share of each reminder, under its person.
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import type { Reminder, Repayment, Share } from './api';
import { payerKey } from './names';
import { soonestFirst } from './reminders';

export interface Debt {
  reminder: Reminder;
  share: Share;
}

export interface PayerGroup {
  key: string;
  /** Null for the reminders that name nobody. */
  name: string | null;
  owedCents: number;
  debts: Debt[];
}

export const debtsIn = (reminders: readonly Reminder[]): Debt[] =>
  reminders.flatMap((reminder) => reminder.shares.map((share) => ({ reminder, share })));

/** A transaction has one open reminder, and keeps its id where a reminder made offline may not. */
export const debtKey = ({ reminder, share }: Debt): string => `${reminder.transactionId} ${share.id}`;

export const remindersOf = (debts: readonly Debt[]): Reminder[] => [...new Set(debts.map(({ reminder }) => reminder))];

/** A refund is owed by the shop. */
export const payerOf = ({ reminder, share }: Debt): string | null =>
  reminder.refund ? reminder.transaction.merchant : share.fromWhom;

export const owedCents = (debts: readonly Debt[]): number => sumCents(debts, ({ share }) => share.remainingCents);

export const repaymentsOn = ({ reminder, share }: Debt): Repayment[] =>
  reminder.repayments.filter(({ shareId = share.id }) => !reminder.split || shareId === share.id);

/** By person, whatever the letter case, and soonest first. Those that name nobody come last. */
export function groupByPayer(reminders: readonly Reminder[]): PayerGroup[] {
  const groups = groupBy(debtsIn([...reminders].sort(soonestFirst)), (debt) => payerKey(payerOf(debt)));
  return [...groups]
    .map(([key, debts]) => ({
      key,
      name: key && debts[0] ? payerOf(debts[0]) : null,
      owedCents: owedCents(debts),
      debts,
    }))
    .sort((one, other) => Number(one.name === null) - Number(other.name === null));
}
