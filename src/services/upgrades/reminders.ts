import type { RemindersPart } from '../../../core/reminders/api';
import { revised } from '../../../core/reminders/reminders';

type StoredPart = Pick<RemindersPart, 'reminders'> & Partial<RemindersPart>;

/** The first release stored no shares and no done reminders, and each deposit only where it was offered. */
export function upgradeRemindersPart(stored: StoredPart): RemindersPart {
  const { reminders, doneReminders = [], reminderDeposits, knownPayers = [] } = stored;
  if (reminderDeposits) return { reminders, doneReminders, reminderDeposits, knownPayers };
  const offered = new Map(reminders.flatMap(({ likelyRepayments }) => likelyRepayments).map((one) => [one.id, one]));
  return {
    reminders: reminders.map((reminder) => ({ ...revised(reminder), likelyRepayments: reminder.likelyRepayments })),
    doneReminders,
    reminderDeposits: [...offered.values()],
    knownPayers,
  };
}
