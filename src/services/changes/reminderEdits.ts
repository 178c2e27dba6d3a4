import type { Reminder } from '../../../core/reminders/api';
import type { Change } from '../../types/changes';
import type { ReminderEdit } from '../../types/reminderChanges';

export const isReminderEdit = (change: Change): change is ReminderEdit => 'reminder' in change;

/** The reminders that a change is about, as the member saw them. */
export const remindersIn = (change: Change): Reminder[] => (isReminderEdit(change) ? [change.reminder] : []);

/** The change under the id that the server knows the reminder by, or the very same change if it is about others. */
export function withReminderId(change: Change, ownId: string, id: string): Change {
  if (!isReminderEdit(change) || change.reminder.id !== ownId) return change;
  return { ...change, reminder: { ...change.reminder, id } };
}
