// Keeps the system's schedule and the record of it in step, so that the phone's ring and the server's are one.
import type { PushMessage } from '../../../core/alerts/api';
import { groupBy } from '../../../core/groupBy';
import { dueDateInMessageId } from '../../../core/reminders/ringing';
import type { AlertTarget } from '../../types/alerts';
import { deviceDay } from '../../utils/deviceClock';
import type { StoredEntries } from '../deviceStorage';
import {
  type AlertRecord,
  noteRung,
  noteShown,
  notificationOf,
  type PlannedRing,
  repeats,
  withRecord,
} from './alertRecord';
import { notifier } from './notifier';
import type { Scheduler } from './notifier.types';
import { isAllowed } from './permission';

/** A system's timer can be a little ahead of its clock. */
const EARLY_MS = 60_000;
/** So that the record is not written again at every look. */
const AWAKE_STEP_MS = 60_000;

/**
 * When the phone started, if it has since the last look. Uptime leaves out deep sleep, so by itself it would put the
 * start too late: only a fall proves one.
 */
async function restartSinceLastLook(scheduler: Scheduler, record: AlertRecord): Promise<number | null> {
  const awakeMs = await scheduler.awakeMs();
  if (awakeMs === null) return null;
  const restarted = awakeMs < (record.awakeMs ?? 0);
  record.awakeMs = awakeMs - (awakeMs % AWAKE_STEP_MS);
  return restarted ? Date.now() - awakeMs : null;
}

/**
 * Notes what has rung since the last look. A ring does not count if permission kept it from the member, or if Android
 * dropped it because the phone was off. The server's message then shows in its place.
 */
export async function noteRingsSince(scheduler: Scheduler, record: AlertRecord, allowed: boolean): Promise<void> {
  const pending = await scheduler.pendingIds();
  const startedAt = await restartSinceLastLook(scheduler, record);
  const inList = startedAt ? await scheduler.shownIds() : [];
  const dropped = (ring: PlannedRing): boolean => ring.at < (startedAt ?? 0) && !inList.includes(notificationOf(ring));

  const gone = record.planned.filter((ring) => !pending.includes(notificationOf(ring)));
  for (const ring of gone) if (allowed && ring.at <= Date.now() + EARLY_MS && !dropped(ring)) noteRung(record, ring);
  record.planned = record.planned.filter((ring) => !gone.includes(ring));
  // The app can be closed between scheduling one and saving the record.
  for (const id of pending)
    if (!record.planned.some((ring) => notificationOf(ring) === id)) await scheduler.withdraw(id);
}

/** What the phone has rung and the server may yet send. It holds ids and dates, and no amount or name. */
export function ringsAheadOfServer(storage: StoredEntries): Promise<AlertRecord['rung']> {
  return withRecord(storage, async (record) => {
    if (notifier.scheduler) await noteRingsSince(notifier.scheduler, record, await isAllowed());
    return record.rung.filter(({ through }) => !through || through >= deviceDay(new Date()));
  });
}

/** Cancels a notification, with every reminder that it rings. False if it rang before it could be stopped. */
async function withdraw(scheduler: Scheduler, record: AlertRecord, id: string): Promise<boolean> {
  const stopped = await scheduler.withdraw(id);
  const rings = record.planned.filter((ring) => notificationOf(ring) === id);
  record.planned = record.planned.filter((ring) => !rings.includes(ring));
  if (!stopped) for (const ring of rings) noteRung(record, ring);
  return stopped;
}

const contentOf = (rings: readonly PlannedRing[] = []): string =>
  JSON.stringify(rings.map(({ id, at, body, quiet }) => [id, at, body, quiet]));

export async function followPlan(
  scheduler: Scheduler,
  record: AlertRecord,
  plan: readonly PlannedRing[],
  memberId: string,
): Promise<void> {
  const wanted = groupBy(plan, notificationOf);
  for (const [id, rings] of groupBy(record.planned, notificationOf)) {
    if (contentOf(rings) !== contentOf(wanted.get(id))) await withdraw(scheduler, record, id);
  }
  record.planned = record.planned.map((ring) => plan.find(({ id }) => id === ring.id) ?? ring);

  const settled = new Set([...record.shownIds, ...record.planned.map(({ id }) => id)]);
  for (const [id, rings] of wanted) {
    const [first] = rings;
    if (!first || first.at <= Date.now() || rings.some((ring) => settled.has(ring.id))) continue;
    const { body, quiet, transactionId, at } = first;
    const target: AlertTarget = rings.length > 1 ? { list: 'reminders' } : { transactionId };
    await scheduler.schedule({ id, body, detail: null, quiet, memberId, target }, at);
    record.planned.push(...rings);
  }
}

/**
 * Whether the device has rung the reminder that this message is about. If it is still to ring, it is cancelled.
 * They are matched by transaction and date, since the server may know the reminder under another id.
 */
export async function rangAlready(
  scheduler: Scheduler | null,
  record: AlertRecord,
  message: PushMessage,
): Promise<boolean> {
  const { transactionId } = message;
  const dueDate = dueDateInMessageId(message.id);
  const planned = record.planned.find((ring) => ring.transactionId === transactionId && ring.dueDate <= dueDate);
  const stopped = scheduler && planned && (await withdraw(scheduler, record, notificationOf(planned)));
  if (stopped && planned.id !== message.id) noteShown(record, [planned.id]);

  const others = record.rung.filter((ring) => !repeats(ring, transactionId, dueDate));
  const rang = !stopped && others.length < record.rung.length;
  record.rung = others;
  return rang;
}
