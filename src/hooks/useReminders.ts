import type { Reminder } from '../../core/api';
import { useSnapshot } from './useSnapshot';

/** The open reminders, or undefined until there is a snapshot. */
export const useReminders = (): Reminder[] | undefined => useSnapshot(({ reminders }) => reminders);

export function useReminderOn(transactionId: string): Reminder | undefined {
  return useSnapshot(({ reminders }) => reminders.find((reminder) => reminder.transactionId === transactionId));
}
