// Which reminders the phone should ring by itself, and when.
import { isQuietAt } from '../../../core/alerts/movements';
import { type Day, dayOfMonth, monthNumber } from '../../../core/days';
import type { Reminder } from '../../../core/reminders/api';
import { REMINDER_HOUR, reminderAlert, reminderMessageId } from '../../../core/reminders/ringing';
import type { Change } from '../../types/changes';
import { deviceTime } from '../../utils/deviceClock';
import type { LiveSnapshot } from '../snapshotStore';
import { type AlertRecord, type PlannedRing, repeats } from './alertRecord';

/** iOS keeps 64. */
const MOST_PLANNED = 50;

const messageIdOf = ({ id, dueDate }: Pick<Reminder, 'id' | 'dueDate'>): string => reminderMessageId(id, dueDate);

const ringTime = (day: Day): number =>
  new Date(Number(day.slice(0, 4)), monthNumber(day) - 1, dayOfMonth(day), REMINDER_HOUR).getTime();

/** The transactions whose reminder has a date that is still waiting to be sent. */
export function unsentDates(waiting: readonly Change[]): Set<string> {
  const dated = waiting.flatMap((change) =>
    change.kind === 'setReminder' || (change.kind === 'changeReminder' && change.fields.dueDate) ? change : [],
  );
  return new Set(dated.map(({ reminder }) => reminder.transactionId));
}

/** The messages that the server may send only because it has not heard that a reminder is done or has a new date. */
export function calledOffIds(changes: readonly Change[], open: readonly Reminder[]): Set<string> {
  const ids = new Set<string>();
  for (const change of changes) {
    if (change.kind !== 'changeReminder' && change.kind !== 'setReminder') continue;
    const { reminder } = change;
    const after = { ...reminder, ...(change.kind === 'setReminder' ? change.terms : change.fields) };
    ids.add(messageIdOf(reminder));
    if (after.state === 'open') ids.delete(messageIdOf(after));
  }
  for (const reminder of open) ids.delete(messageIdOf(reminder));
  return ids;
}

export function planRings(
  { reminders, settings }: Pick<LiveSnapshot, 'reminders' | 'settings'>,
  record: AlertRecord,
  unsent: ReadonlySet<string>,
  now: number,
): PlannedRing[] {
  const shown = new Set(record.shownIds);
  const rings = reminders.flatMap((reminder): PlannedRing | [] => {
    const { transactionId, dueDate } = reminder;
    const id = messageIdOf(reminder);
    const earlier = record.planned.find((ring) => ring.id === id);
    const hasRung = record.rung.some((ring) => ring.through && repeats(ring, transactionId, dueDate));
    if (reminder.notifiedAt || shown.has(id) || (hasRung && !earlier)) return [];

    // One whose hour has gone by, through a late alarm or a flight east, stays where it was.
    const at = ringTime(dueDate) > now ? ringTime(dueDate) : earlier?.at;
    if (!at) return [];
    const body = reminderAlert(reminder, reminder.transaction.merchant, settings);
    const quiet = isQuietAt(deviceTime(new Date(at)), settings.quietHours);
    return { id, transactionId, dueDate, at, body, quiet, unsent: unsent.has(transactionId) };
  });
  return rings.sort((one, other) => one.at - other.at).slice(0, MOST_PLANNED);
}
