import type { Account } from '../../../core/accounts/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { type Day, daysBetween } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import type { Payment } from '../../../core/bills/api';

/** "Due tomorrow", "Paid Mar 1" or "Due Mar 8, hasn’t left yet". */
export function stateWords({ state, dueDate, paidBy }: CalendarEntry, today: Day): string {
  const when = ['yesterday', 'today', 'tomorrow'][daysBetween(today, dueDate) + 1] ?? shortDay(dueDate, today);
  return {
    due: `Due ${when}`,
    waiting: `Due ${when}, hasn’t left yet`,
    paid: paidBy ? `Paid ${shortDay(paidBy.date)}` : `Paid, due ${when}`,
    skipped: `Skipped, due ${when}`,
    past: `Was due ${when}`,
  }[state];
}

/** "$96.40 went to Glow Electric Co from Everyday Checking on Mar 9." */
export function paymentWords(payment: Payment, accounts: readonly Account[]): string {
  const account = accounts.find(({ id }) => id === payment.accountId)?.name ?? 'your account';
  return `${formatCents(-payment.amountCents)} went to ${payment.merchant} from ${account} on ${shortDay(payment.date)}.`;
}
