import type { PushMessage } from '../../core/alerts/api';
import { DISCREET_WORDS, type Privacy } from '../../core/alerts/movements';
import { groupBy } from '../../core/groupBy';
import type { Reminder } from '../../core/reminders/api';
import { groupedReminderAlert, payerKeyOf, reminderAlert, reminderMessageId } from '../../core/reminders/ringing';
import { countOf } from '../../core/text';
import type { Alert, AlertTarget } from '../types/alerts';

const MOST_AT_ONCE = 3;

/** What the device knows when it shows a message, which may be long after the server worded it. */
export interface AlertSetting extends Privacy {
  reminders: readonly Reminder[];
}

/** An alert, and the messages that it stands for. */
export interface AlertOfMessages extends Alert {
  messageIds: string[];
}

export const messageIdOf = ({ id, dueDate }: Pick<Reminder, 'id' | 'dueDate'>): string =>
  reminderMessageId(id, dueDate);

/** The same for the reminders that show as one: those from one payer that fall on one 9:00. */
export function ringKeyOf(reminder: Reminder): string {
  const payer = payerKeyOf(reminder);
  return payer === null ? reminder.id : `${reminder.dueDate} ${payer}`;
}

export function ringWords(reminders: readonly Reminder[], privacy: Privacy): string {
  const [only] = reminders;
  return only && reminders.length === 1
    ? reminderAlert(only, only.transaction.merchant, privacy)
    : groupedReminderAlert(reminders, privacy);
}

export const bothLines = ({ body, detail }: Alert): string => (detail ? `${body}\n${detail}` : body);

/** A line could otherwise break after the minus sign, and show a debt as money. */
const keepSigns = (words: string): string => words.replaceAll('−$', () => '−\u2060$');

function targetOf({ kind, transactionId, billId }: PushMessage): AlertTarget {
  if (transactionId) return { transactionId };
  if (billId) return { billId };
  return kind === 'headsUp' ? 'home' : null;
}

export function alertOf(message: PushMessage, { hideAlertDetails }: Privacy): Alert {
  const { id, kind } = message;
  const { body, detail } = hideAlertDetails ? { body: DISCREET_WORDS[kind], detail: null } : message;
  const first = kind === 'test' ? `Test: ${body}` : body;
  return { id, body: keepSigns(first), detail: detail && keepSigns(detail), target: targetOf(message) };
}

/** One alert for each message or payer or, for more than three, one summary. */
export function alertsFor(messages: readonly PushMessage[], setting: AlertSetting): AlertOfMessages[] {
  const reminderOf = new Map(setting.reminders.map((reminder) => [messageIdOf(reminder), reminder]));
  const groups = groupBy(messages, ({ id }) => (reminderOf.has(id) ? ringKeyOf(reminderOf.get(id)!) : id));
  if (groups.size > MOST_AT_ONCE) return [summaryOf(messages, setting)];

  return [...groups.values()].map((group): AlertOfMessages => {
    const alert = { ...alertOf(group[0]!, setting), messageIds: group.map(({ id }) => id) };
    const reminders = group.flatMap(({ id }) => reminderOf.get(id) ?? []);
    if (!reminders.length) return alert;
    return {
      ...alert,
      body: ringWords(reminders, setting),
      target: group.length > 1 ? { list: 'reminders' } : alert.target,
    };
  });
}

/** Its first line holds no amount or name. Its second is the latest heads-up, which a count would bury. */
function summaryOf(messages: readonly PushMessage[], privacy: Privacy): AlertOfMessages {
  const those = (...kinds: PushMessage['kind'][]): PushMessage[] => messages.filter(({ kind }) => kinds.includes(kind));
  const [movements, reminders, headsUps] = [those('moneyOut', 'moneyIn'), those('reminder'), those('headsUp')];
  const kinds = {
    'new transaction': movements,
    reminder: reminders,
    'heads-up': headsUps,
    'test alert': those('test'),
  };
  const parts = Object.entries(kinds).flatMap(([name, { length }]) => (length ? countOf(length, name) : []));
  const list = movements.length ? 'toReview' : reminders.length ? 'reminders' : null;
  return {
    id: `summary_${messages.at(-1)?.id}`,
    body: `${parts.join(', ').replace(/, (?!.*, )/, ' and ')}, whenever you’re ready.`,
    detail: privacy.hideAlertDetails ? null : keepSigns(headsUps.at(-1)?.body ?? '') || null,
    target: list ? { list } : headsUps.length ? 'home' : null,
    messageIds: messages.map(({ id }) => id),
  };
}
