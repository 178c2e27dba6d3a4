import { DISCREET_WORDS, type Privacy } from '../alerts/movements';
import type { Day } from '../days';
import { formatCents } from '../money';
import { singleLine } from '../text';
import type { Reminder } from './api';

export const REMINDER_HOUR = 9;

/** The phone schedules its own 9:00 notification under this id, so that it and the server's are shown as one. */
export const reminderMessageId = (reminderId: string, dueDate: Day): string => `reminder_${reminderId}_${dueDate}`;
export const dueDateInMessageId = (messageId: string): Day => messageId.slice(messageId.lastIndexOf('_') + 1);

export function reminderAlert(
  { remainingCents, fromWhom }: Pick<Reminder, 'remainingCents' | 'fromWhom'>,
  merchant: string,
  { hideAlertDetails }: Privacy,
): string {
  if (hideAlertDetails) return DISCREET_WORDS.reminder;
  if (remainingCents === 0) return singleLine(`A gentle reminder: ${merchant} is paid back, so you can mark it done.`);
  const from = fromWhom ? ` from ${fromWhom}` : '';
  return singleLine(`A gentle reminder: ${formatCents(remainingCents)}${from} for ${merchant}`);
}
