import type { Reminder } from '../../../core/reminders/api';
import { useSnapshot } from '../data/useSnapshot';

/** The open reminders, or undefined until there is a snapshot. */
export const useReminders = (): Reminder[] | undefined => useSnapshot(({ reminders }) => reminders);

export function useReminderOn(transactionId: string): Reminder | undefined {
  return useSnapshot(({ reminders }) => reminders.find((reminder) => reminder.transactionId === transactionId));
}
