import { type Day, daysApart, twoDigits } from '../days';
import { clockWords, longDay, nearDay, shortDay } from '../dayWords';
import { formatCents, sumCents } from '../money';
import type { Movement } from '../movements/api';
import { countOf, singleLine } from '../text';
import type { Reminder } from './api';
import { type Debt, owedCents, payerOf, remindersOf } from './debts';
import { namesInWords, payersLike } from './names';
import type { Question } from './questions';
import { hasRung } from './reminders';
import { REMINDER_HOUR } from './ringing';

const RING_TIME = `${twoDigits(REMINDER_HOUR)}:00`;

const isNear = (day: Day, today: Day): boolean => daysApart(today, day) <= 1;

/** "today", "tomorrow" or "Mar 17", for the middle of a sentence. */
export const dayInSentence = (day: Day, today: Day): string =>
  isNear(day, today) ? nearDay(day, today).toLowerCase() : shortDay(day, today);

export function dueWords(dueDate: Day, today: Day): string {
  return dueDate < today ? `Waiting since ${shortDay(dueDate, today)}` : `Reminder ${dayInSentence(dueDate, today)}`;
}

/** When a reminder saved with this date will ring. `time` is `HH:MM` on the member's clock. */
export function ringWords(dueDate: Day, { today, time }: { today: Day; time: string }, current?: Reminder): string {
  if (current?.dueDate === dueDate && hasRung(current, today)) {
    const past = dueDate < today ? dueWords(dueDate, today) : 'We reminded you today';
    return `${past}. Choose a new day to hear again.`;
  }
  if (dueDate === today && time >= RING_TIME) return `Right away, as it’s past ${clockWords(RING_TIME)}`;
  return `${nearDay(dueDate, today, longDay)} at ${clockWords(RING_TIME)}`;
}

/** "Lantern Noodles", or "6 charges". */
export function chargesInWords(reminders: readonly Reminder[]): string {
  const [only, second] = reminders;
  return only && !second ? only.transaction.merchant : countOf(reminders.length, 'charge');
}

export function depositQuestion({ debts, typed }: Pick<Question, 'debts' | 'typed'>): string {
  if (typed) return `Is this the ${formatCents(typed.amountCents)} that you typed in?`;
  const payers = debts.map(payerOf);
  if (payers.includes(null)) return `Was this for ${chargesInWords(remindersOf(debts))}?`;
  const refund = debts.every(({ reminder }) => reminder.refund) ? 'your refund ' : '';
  return `Was this ${refund}from ${namesInWords(payersLike('', payers))}?`;
}

export function arrivalWords(deposit: Movement, accountName: string | undefined, today: Day): string {
  const where = accountName ? ` in ${accountName}` : '';
  const when = `${isNear(deposit.date, today) ? '' : 'on '}${dayInSentence(deposit.date, today)}`;
  return `${formatCents(deposit.amountCents)} arrived${where} ${when} · ${deposit.merchant}`;
}

/** What saying yes will do. */
export function coverWords({ debts, deposit, typed }: Question): string {
  const leftCents = owedCents(debts) - deposit.unclaimedCents;
  const charges = chargesInWords(remindersOf(debts));
  if (typed) return `You counted that much toward ${charges}.`;
  return leftCents > 0
    ? `It goes toward ${charges}, with ${formatCents(leftCents)} to go.`
    : `It covers the ${formatCents(owedCents(debts))} owed for ${charges}.`;
}

export function shortfallWords(reminders: readonly Reminder[]): string {
  const takenBack = reminders.some(({ repayments }) => repayments.some(({ released }) => released));
  const cause = takenBack
    ? 'The bank took back a deposit that you counted'
    : 'A deposit that you counted posted for less';
  return `${cause}, so ${formatCents(sumCents(reminders, ({ remainingCents }) => remainingCents))} is still owed.`;
}

export function leftAfterWords(owingCents: number, repaymentCents: number): string {
  const leftCents = owingCents - repaymentCents;
  if (leftCents > 0) return `${formatCents(leftCents)} to go.`;
  return leftCents === 0 ? 'That’s all of it.' : `That’s all of it, and ${formatCents(-leftCents)} more.`;
}

/** One message for all that a person owes. They may read it on another day. */
export function friendlyMessage(debts: readonly Debt[], today: Day): string {
  const owing = debts.filter(({ share }) => share.remainingCents > 0);
  const purchase = ({ reminder: { split, transaction } }: Debt): string =>
    singleLine(`${split ? 'your share of ' : ''}${transaction.merchant} on ${shortDay(transaction.date, today)}`);
  const [first, second] = owing;
  const name = first?.share.fromWhom;
  const opening = `${name ? `Hi ${name}` : 'Hi'}, a friendly reminder about`;
  const repaid = sumCents(owing, ({ share }) => share.amountCents - share.remainingCents);
  const total = formatCents(owedCents(owing));
  const owed = repaid ? `Thanks for the ${formatCents(repaid)} so far. There’s ${total} left` : `It comes to ${total}`;
  const closing = `${owed}, whenever you get a chance.`;
  if (first && !second) return `${opening} ${purchase(first)}. ${closing}`;
  const lines = owing.map((debt) => `${formatCents(debt.share.remainingCents)} for ${purchase(debt)}`);
  return [`${opening} these:`, ...lines, closing].join('\n');
}
