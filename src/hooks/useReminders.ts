import type { Reminder } from '../../core/api';
import { useMemberScope } from './useSession';
import { useSnapshot, useSnapshotView } from './useSnapshot';

/** The open reminders, or undefined until there is a snapshot. */
export const useReminders = (): Reminder[] | undefined => useSnapshot(({ reminders }) => reminders);

export function useReminderOn(transactionId: string): Reminder | undefined {
  return useSnapshot(({ reminders }) => reminders.find((reminder) => reminder.transactionId === transactionId));
}

interface ReminderListing {
  reminders: Reminder[] | undefined;
  failed: boolean;
  refresh(): Promise<void>;
}

export function useReminderListing(): ReminderListing {
  const { snapshot, failure } = useSnapshotView();
  return { reminders: snapshot?.reminders, failed: failure !== null, refresh: useMemberScope().refresh };
}
