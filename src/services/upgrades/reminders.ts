import type { RemindersPart } from '../../../core/reminders/api';
import { revised } from '../../../core/reminders/reminders';

/** The first release stored no shares and no done reminders, and each deposit only where it was offered. */
export function upgradeRemindersPart({ reminders, knownPayers }: RemindersPart): RemindersPart {
  const offered = new Map(reminders.flatMap(({ likelyRepayments }) => likelyRepayments).map((one) => [one.id, one]));
  return {
    reminders: reminders.map((reminder) => ({ ...revised(reminder), likelyRepayments: reminder.likelyRepayments })),
    doneReminders: [],
    reminderDeposits: [...offered.values()],
    knownPayers,
  };
}
