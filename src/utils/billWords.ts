import type { Account } from '../../core/accounts/api';
import type { Bill, Payment } from '../../core/bills/api';
import type { CalendarEntry } from '../../core/bills/calendar';
import { isWeekly } from '../../core/bills/schedule';
import { type Day, daysBetween } from '../../core/days';
import { monthName, shortDay } from '../../core/dayWords';
import { spendingKindOf } from '../../core/inbox/spendingKinds';
import { formatCents } from '../../core/money';
import { type IconLook, KIND_ICONS } from '../constants/icons';

/** "today", "tomorrow" or "Mar 8", for the middle of a sentence. */
export const dueWords = (dueDate: Day, today: Day): string =>
  ['yesterday', 'today', 'tomorrow'][daysBetween(today, dueDate) + 1] ?? shortDay(dueDate, today);

/** "March" or, for a bill that comes more often, "Mar 12". */
export const periodWords = ({ bill, dueDate }: CalendarEntry): string =>
  isWeekly(bill.schedule.every) ? shortDay(dueDate) : monthName(dueDate);

/** "Due tomorrow", "Paid Mar 1" or "Due Mar 8, hasn’t left yet". */
export function stateWords({ state, dueDate, paidBy, part, paidCents, returned }: CalendarEntry, today: Day): string {
  const when = dueWords(dueDate, today);
  const soFar = part && `${formatCents(paidCents)} paid so far`;
  const note = soFar ?? (returned && 'the payment came back');
  return {
    due: note ? `Due ${when}, ${note}` : `Due ${when}`,
    waiting: `Due ${when}, ${note ?? 'hasn’t left yet'}`,
    paid: paidBy ? `Paid ${shortDay(paidBy.date, today)}` : `Paid, due ${when}`,
    skipped: `Skipped, due ${when}`,
    past: paidBy ? `Paid ${shortDay(paidBy.date, today)}` : `Was due ${when}`,
  }[state];
}

/** "$96.40 went to Glow Electric Co from Everyday Checking on Mar 9." */
export function paymentWords(payment: Payment, accounts: readonly Account[]): string {
  const account = accounts.find(({ id }) => id === payment.accountId)?.name ?? 'your account';
  return `${formatCents(-payment.amountCents)} went to ${payment.merchant} from ${account} on ${shortDay(payment.date)}.`;
}

export function billIcon({ name, payee, category, paysCardId }: Bill): IconLook {
  if (paysCardId) return { name: 'card-outline', tone: 'blue' };
  const kindOf = (merchant: string) => spendingKindOf({ merchant, amountCents: -1, category: category ?? undefined });
  const kind = kindOf(name) ?? (payee ? kindOf(payee) : null);
  return kind ? KIND_ICONS[kind] : { name: 'calendar-clear-outline', tone: 'blue' };
}

export function entryIcon({ state, bill, paidBy }: CalendarEntry): IconLook {
  if (state === 'paid' || (state === 'past' && paidBy)) return { name: 'checkmark', tone: 'green' };
  if (state === 'skipped') return { name: 'play-skip-forward-outline', tone: 'secondary' };
  return state === 'waiting' ? { name: 'hourglass-outline', tone: 'blue' } : billIcon(bill);
}

/** What is still to pay or, once it is settled, what was paid. */
export const shownCents = ({ remainingCents, paidCents, bill }: CalendarEntry): number =>
  remainingCents || paidCents || bill.amountCents;
