import { DISCREET_WORDS, type Privacy } from '../alerts/movements';
import type { Day } from '../days';
import { formatCents, sumCents } from '../money';
import { countOf, singleLine } from '../text';
import type { Reminder } from './api';
import { namesInWords, payerKey } from './names';

export const REMINDER_HOUR = 9;

/** The phone schedules its own 9:00 notification under this id, so that it and the server's are shown as one. */
export const reminderMessageId = (reminderId: string, dueDate: Day): string => `reminder_${reminderId}_${dueDate}`;
export const dueDateInMessageId = (messageId: string): Day => messageId.slice(messageId.lastIndexOf('_') + 1);

type Owed = Pick<Reminder, 'remainingCents' | 'fromWhom'> & Partial<Pick<Reminder, 'shares' | 'refund'>>;

/** Of a split, those who have yet to pay. */
function owingNames({ fromWhom, shares = [] }: Owed): string[] {
  const names = shares.length > 1 ? shares.filter((share) => share.remainingCents > 0) : [shares[0] ?? { fromWhom }];
  return names.flatMap((share) => share.fromWhom ?? []);
}

const fromWords = (names: string[]): string => (names.length ? ` from ${namesInWords(names)}` : '');

export function reminderAlert(reminder: Owed, merchant: string, { hideAlertDetails }: Privacy): string {
  if (hideAlertDetails) return DISCREET_WORDS.reminder;
  const owed = formatCents(reminder.remainingCents);
  if (reminder.remainingCents === 0)
    return singleLine(`A gentle reminder: ${merchant} is paid back, so you can mark it done.`);
  if (reminder.refund) return singleLine(`A gentle reminder: a refund of ${owed} from ${merchant}`);
  return singleLine(`A gentle reminder: ${owed}${fromWords(owingNames(reminder))} for ${merchant}`);
}

const payersOf = (reminder: Reminder): string[] =>
  reminder.refund ? [reminder.transaction.merchant] : owingNames(reminder);

/** Equal for the reminders that show as one notification when they ring together. Null rings by itself. */
export function payerKeyOf(reminder: Reminder): string | null {
  return (reminder.remainingCents > 0 && payersOf(reminder).map(payerKey).sort().join('\n')) || null;
}

/** For reminders with one `payerKeyOf`. */
export function groupedReminderAlert(reminders: readonly Reminder[], privacy: Privacy): string {
  const [first, second] = reminders;
  if (!first || privacy.hideAlertDetails) return DISCREET_WORDS.reminder;
  if (!second) return reminderAlert(first, first.transaction.merchant, privacy);
  const owed = formatCents(sumCents(reminders, ({ remainingCents }) => remainingCents));
  return singleLine(
    `A gentle reminder: ${owed}${fromWords(payersOf(first))} for ${countOf(reminders.length, 'charge')}`,
  );
}
