// Whether a movement is worth an alert, and how every message is worded.
import type { Account, AlertSettings, PushMessage, QuietHours, Reminder } from './api';
import type { Day } from './days';
import { formatCents } from './money';
import { singleLine } from './text';

export const REMINDER_HOUR = 9;

type Privacy = Pick<AlertSettings, 'hideAlertDetails'>;

/** What each kind of message says while details are hidden. */
export const DISCREET_WORDS: Record<PushMessage['kind'], string> = {
  moneyOut: 'Money left one of your accounts.',
  moneyIn: 'Money arrived in one of your accounts.',
  reminder: 'A gentle reminder is waiting for you.',
  test: 'Money left one of your accounts.',
};

export function deservesAlert(
  amountCents: number,
  account: Pick<Account, 'alertsMuted'>,
  settings: AlertSettings,
): boolean {
  if (amountCents === 0 || account.alertsMuted || Math.abs(amountCents) < settings.notifyMinAmountCents) return false;
  return amountCents < 0 ? settings.notifyOut : settings.notifyIn;
}

export function movementAlert(
  { amountCents, merchant }: { amountCents: number; merchant: string },
  accountName: string,
  { hideAlertDetails }: Privacy,
): Pick<PushMessage, 'kind' | 'body'> {
  const [kind, verb] = amountCents < 0 ? (['moneyOut', 'left'] as const) : (['moneyIn', 'arrived in'] as const);
  const body = hideAlertDetails
    ? DISCREET_WORDS[kind]
    : singleLine(`${formatCents(Math.abs(amountCents))} ${verb} ${accountName} · ${merchant}`);
  return { kind, body };
}

/** The sample in the alert settings, and the text of a test alert. */
export const sampleAlert = (privacy: Privacy): string =>
  movementAlert({ amountCents: -4210, merchant: 'Corner Grocer' }, 'Everyday Checking', privacy).body;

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

/** `time` is `HH:MM` on the member's clock. */
export function isQuietAt(time: string, hours: QuietHours | null): boolean {
  if (!hours) return false;
  const { start, end } = hours;
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
