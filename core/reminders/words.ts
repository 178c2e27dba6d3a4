import { type Day, daysBetween, twoDigits } from '../days';
import { clockWords, longDay, nearDay, shortDay } from '../dayWords';
import { formatCents } from '../money';
import type { Movement } from '../movements/api';
import { singleLine } from '../text';
import type { Reminder } from './api';
import { hasRung } from './reminders';
import { repaidCents } from './repayments';
import { REMINDER_HOUR } from './ringing';

const RING_TIME = `${twoDigits(REMINDER_HOUR)}:00`;

const isNear = (day: Day, today: Day): boolean => Math.abs(daysBetween(today, day)) <= 1;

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

export function depositQuestion({ fromWhom, transaction }: Reminder): string {
  return fromWhom ? `Was this from ${fromWhom}?` : `Was this for ${transaction.merchant}?`;
}

export function arrivalWords(deposit: Movement, accountName: string | undefined, today: Day): string {
  const where = accountName ? ` in ${accountName}` : '';
  const when = `${isNear(deposit.date, today) ? '' : 'on '}${dayInSentence(deposit.date, today)}`;
  return `${formatCents(deposit.amountCents)} arrived${where} ${when} · ${deposit.merchant}`;
}

export function leftAfterWords({ remainingCents }: Reminder, repaymentCents: number): string {
  const leftCents = remainingCents - repaymentCents;
  if (leftCents > 0) return `${formatCents(leftCents)} to go.`;
  return leftCents === 0 ? 'That’s all of it.' : `That’s all of it, and ${formatCents(-leftCents)} more.`;
}

/** For the person who owes it, who may read it on another day. */
export function friendlyMessage(reminder: Reminder, today: Day): string {
  const { fromWhom, transaction, remainingCents } = reminder;
  const greeting = fromWhom ? `Hi ${fromWhom}` : 'Hi';
  const repaid = repaidCents(reminder);
  const owed = repaid
    ? `Thanks for the ${formatCents(repaid)} so far. There’s ${formatCents(remainingCents)} left`
    : `It comes to ${formatCents(remainingCents)}`;
  const purchase = `${transaction.merchant} on ${shortDay(transaction.date, today)}`;
  return singleLine(`${greeting}, a friendly reminder about ${purchase}. ${owed}, whenever you get a chance.`);
}
