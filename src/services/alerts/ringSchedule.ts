// Keeps the system's schedule and the record of it in step, so that the phone's ring and the server's are one.
import type { PushMessage } from '../../../core/alerts/api';
import { dueDateInMessageId } from '../../../core/reminders/ringing';
import { deviceDay } from '../../utils/deviceClock';
import type { StoredEntries } from '../deviceStorage';
import { type AlertRecord, noteRung, noteShown, type PlannedRing, repeats, withRecord } from './alertRecord';
import { notifier } from './notifier';
import type { Scheduler } from './notifier.types';
import { isAllowed } from './permission';

/** A system's timer can be a little ahead of its clock. */
const EARLY_MS = 60_000;

/**
 * Notes what has rung since the last look. Without permission, a ring reaches nobody and does not count.
 * One that Android dropped, because the phone was off, looks the same as one that rang and was swiped away.
 */
export async function noteRingsSince(scheduler: Scheduler, record: AlertRecord, allowed: boolean): Promise<void> {
  const pending = await scheduler.pendingIds();
  const gone = record.planned.filter(({ id }) => !pending.includes(id));
  for (const ring of gone) if (allowed && ring.at <= Date.now() + EARLY_MS) noteRung(record, ring);
  record.planned = record.planned.filter((ring) => !gone.includes(ring));
  // The app can be closed between scheduling one and saving the record.
  for (const id of pending) if (!record.planned.some((ring) => ring.id === id)) await scheduler.withdraw(id);
}

/** What the phone has rung and the server may yet send. It holds ids and dates, and no amount or name. */
export function ringsAheadOfServer(storage: StoredEntries): Promise<AlertRecord['rung']> {
  return withRecord(storage, async (record) => {
    if (notifier.scheduler) await noteRingsSince(notifier.scheduler, record, await isAllowed());
    return record.rung.filter(({ through }) => !through || through >= deviceDay(new Date()));
  });
}

/** False if it rang before it could be stopped. */
async function withdraw(scheduler: Scheduler, record: AlertRecord, ring: PlannedRing): Promise<boolean> {
  const stopped = await scheduler.withdraw(ring.id);
  record.planned = record.planned.filter((other) => other !== ring);
  if (!stopped) noteRung(record, ring);
  return stopped;
}

export async function followPlan(
  scheduler: Scheduler,
  record: AlertRecord,
  plan: readonly PlannedRing[],
  memberId: string,
): Promise<void> {
  for (const ring of record.planned) {
    const wanted = plan.find(({ id }) => id === ring.id);
    if (wanted?.at === ring.at && wanted.body === ring.body && wanted.quiet === ring.quiet) ring.unsent = wanted.unsent;
    else await withdraw(scheduler, record, ring);
  }
  const settled = new Set([...record.shownIds, ...record.planned.map(({ id }) => id)]);
  for (const ring of plan) {
    const { id, body, quiet, transactionId, at } = ring;
    if (settled.has(id) || at <= Date.now()) continue;
    await scheduler.schedule({ id, body, quiet, memberId, target: { transactionId } }, at);
    record.planned.push(ring);
  }
}

/**
 * Whether the phone has rung the reminder that this message is about. If it is still to ring, it is cancelled.
 * They are matched by transaction and date, since the server may know the reminder under another id.
 */
export async function rangAlready(scheduler: Scheduler, record: AlertRecord, message: PushMessage): Promise<boolean> {
  const { transactionId } = message;
  const dueDate = dueDateInMessageId(message.id);
  const planned = record.planned.find((ring) => ring.transactionId === transactionId && ring.dueDate <= dueDate);
  const stopped = planned && (await withdraw(scheduler, record, planned));
  if (stopped && planned.id !== message.id) noteShown(record, [planned.id]);

  const others = record.rung.filter((ring) => !repeats(ring, transactionId, dueDate));
  const rang = !stopped && others.length < record.rung.length;
  record.rung = others;
  return rang;
}
