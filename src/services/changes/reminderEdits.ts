import type { Reminder } from '../../../core/reminders/api';
import type { Change } from '../../types/changes';
import type { ReminderEdit } from '../../types/reminderChanges';

export const isReminderEdit = (change: Change): change is ReminderEdit => 'reminder' in change || 'reminders' in change;

/** The reminders that a change is about, as the member saw them. */
export function remindersIn(change: Change): Reminder[] {
  if (!isReminderEdit(change)) return [];
  return 'reminder' in change ? [change.reminder] : change.reminders;
}

/** The change under the id that the server knows the reminder by, or the very same change if it is about others. */
export function withReminderId(change: Change, ownId: string, id: string): Change {
  if (!isReminderEdit(change) || !remindersIn(change).some((reminder) => reminder.id === ownId)) return change;
  if ('reminder' in change) return { ...change, reminder: { ...change.reminder, id } };
  return {
    ...change,
    reminders: change.reminders.map((reminder) => (reminder.id === ownId ? { ...reminder, id } : reminder)),
    shares: change.shares?.map((share) => (share.reminderId === ownId ? { ...share, reminderId: id } : share)),
  };
}
