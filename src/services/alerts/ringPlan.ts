// Which reminders the device should ring by itself, and when.
import { isQuietAt } from '../../../core/alerts/movements';
import { type Day, twoDigits } from '../../../core/days';
import { groupBy } from '../../../core/groupBy';
import type { Reminder } from '../../../core/reminders/api';
import { REMINDER_HOUR } from '../../../core/reminders/ringing';
import type { Change } from '../../types/changes';
import { messageIdOf, ringKeyOf, ringWords } from '../../utils/alertWords';
import { deviceInstant, deviceTime } from '../../utils/deviceClock';
import { remindersIn } from '../changes/reminderEdits';
import type { LiveSnapshot } from '../snapshotStore';
import { type AlertRecord, type PlannedRing, repeats } from './alertRecord';

/** iOS keeps 64 notifications. */
const MOST_PLANNED = 50;

const ringTime = (day: Day): number => deviceInstant(day, `${twoDigits(REMINDER_HOUR)}:00`).getTime();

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
    for (const reminder of remindersIn(change)) ids.add(messageIdOf(reminder));
    if (change.kind !== 'changeReminder' && change.kind !== 'setReminder') continue;
    const after = { ...change.reminder, ...(change.kind === 'setReminder' ? change.terms : change.fields) };
    if (after.state === 'open') ids.delete(messageIdOf(after));
  }
  for (const reminder of open) ids.delete(messageIdOf(reminder));
  return ids;
}

const plannedRingOf = (reminder: Reminder, { planned }: AlertRecord): PlannedRing | undefined =>
  planned.find(({ id }) => id === messageIdOf(reminder));

function stillToRing(reminders: readonly Reminder[], record: AlertRecord): Reminder[] {
  const shown = new Set(record.shownIds);
  return reminders.filter((reminder) => {
    const hasRung = record.rung.some((ring) => ring.through && repeats(ring, reminder.transactionId, reminder.dueDate));
    return !reminder.notifiedAt && !shown.has(messageIdOf(reminder)) && (!hasRung || plannedRingOf(reminder, record));
  });
}

/** Those set on this device for a 9:00 that has gone by, which must not wait for the server to hear of them. */
export function dueAtOnce(
  reminders: readonly Reminder[],
  record: AlertRecord,
  unsent: ReadonlySet<string>,
  now: number,
): Reminder[] {
  const due = reminders.filter(({ transactionId, dueDate }) => unsent.has(transactionId) && ringTime(dueDate) <= now);
  return stillToRing(due, record).filter(
    (reminder) =>
      !plannedRingOf(reminder, record) &&
      !record.rung.some((ring) => repeats(ring, reminder.transactionId, reminder.dueDate)),
  );
}

export function planRings(
  { reminders, settings }: Pick<LiveSnapshot, 'reminders' | 'settings'>,
  record: AlertRecord,
  unsent: ReadonlySet<string>,
  now: number,
): PlannedRing[] {
  const timed = stillToRing(reminders, record).flatMap((reminder) => {
    // One whose hour has gone by, through a late alarm or a flight east, stays where it was.
    const nine = ringTime(reminder.dueDate);
    const at = nine > now ? nine : plannedRingOf(reminder, record)?.at;
    return at ? { ...reminder, at } : [];
  });
  const nearestFirst = timed.sort((one, other) => one.at - other.at);
  const notifications = [...groupBy(nearestFirst, ringKeyOf).values()].slice(0, MOST_PLANNED);

  return notifications.flatMap((together) => {
    const body = ringWords(together, settings);
    const [rungWith] = together.map(messageIdOf);
    return together.map((reminder): PlannedRing => {
      const { transactionId, dueDate, at } = reminder;
      const quiet = isQuietAt(deviceTime(new Date(at)), settings.quietHours);
      return {
        id: messageIdOf(reminder),
        rungWith,
        transactionId,
        dueDate,
        at,
        body,
        quiet,
        unsent: unsent.has(transactionId),
      };
    });
  });
}
