import { sql } from 'kysely';
import { type Day, shiftDay } from '../../core/days';
import { REMINDER_HOUR, reminderAlert, reminderMessageId } from '../../core/reminders/ringing';
import type { Context } from '../context';
import type { Millis } from '../db/columns';
import { isAnyOf } from '../db/portable';
import type { Db, Row } from '../db/tables';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { changeMembers, type MemberChange } from '../members/changeMember';
import { hourOnDay } from '../members/clock';
import { settingsOf } from '../members/memberRows';
import { enqueueMessages } from '../push/outbox';
import { IS_OPEN, readReminders } from './reading';

export const RING_JOB = 'reminders';

const LEASE_MS = 20_000;
const RINGS_PER_COMMIT = 40;

type Claimed = Pick<Row<'reminders'>, 'member_id' | 'id' | 'ring_at'>;

export const ringTime = (dueDate: Day, timeZone: string): Millis =>
  hourOnDay({ time_zone: timeZone }, dueDate, REMINDER_HOUR);

export async function moveRingsToZone(tx: Db, memberId: string, timeZone: string): Promise<void> {
  const unrung = await tx
    .selectFrom('reminders')
    .select(['id', 'due_date'])
    .where('member_id', '=', memberId)
    .where(IS_OPEN)
    .where('notified_at', 'is', null)
    .execute();
  for (const { id, due_date } of unrung) {
    const moved = tx.updateTable('reminders').set({ ring_at: ringTime(due_date, timeZone) });
    await moved.where('member_id', '=', memberId).where('id', '=', id).execute();
  }
}

export function ringJob(context: Context): Job<Claimed[]> {
  const due = dueRows(context.db, {
    table: 'reminders',
    key: ['member_id', 'id'],
    dueAt: 'ring_at',
    leaseMs: LEASE_MS,
  });
  return {
    name: RING_JOB,
    concurrency: 3,
    firstDue: due.firstDue,
    async claim() {
      const rows = await due.claim(RINGS_PER_COMMIT);
      return rows.length ? [rows] : [];
    },
    run: (rows) =>
      changeMembers(context, async (lock) => {
        for (const memberId of [...new Set(rows.map((row) => row.member_id))].sort()) {
          const change = await lock(memberId);
          if (change)
            await ring(
              change,
              rows.filter((row) => row.member_id === memberId),
            );
        }
      }),
  };
}

async function ring(change: MemberChange, claimed: Claimed[]): Promise<void> {
  const reminderIds = claimed.map(({ id }) => id);
  const leasedUntil = claimed[0]?.ring_at ?? null;
  const { tx, member, today } = change;
  const lastDue = ringTime(today, member.time_zone) <= Date.now() ? today : shiftDay(today, -1);
  // One that was closed or given a new date since the claim no longer carries the lease. The member's others that are
  // due ring with these, whoever has claimed them, so that a device gets them together and can show them as one.
  const rung = await tx
    .updateTable('reminders')
    .set({ ring_at: null, notified_at: Date.now() })
    .where('member_id', '=', member.id)
    .where(IS_OPEN)
    .where('ring_at', 'is not', null)
    .where((eb) =>
      eb.or([eb.and([isAnyOf(tx, 'id', reminderIds), eb('ring_at', '=', leasedUntil)]), eb('due_date', '<=', lastDue)]),
    )
    .returning('id')
    .execute();
  const reminders = await readReminders(tx, member.id, { ids: rung.map(({ id }) => id) });
  const drafts = reminders.map((reminder) => ({
    id: reminderMessageId(reminder.id, reminder.dueDate),
    kind: 'reminder' as const,
    body: reminderAlert(reminder, reminder.transaction.merchant, settingsOf(member)),
    transactionId: reminder.transactionId,
  }));
  // A date that was changed and then changed back has had its message.
  const sent = await tx
    .selectFrom('outbox')
    .select('id')
    .where('member_id', '=', member.id)
    .where('kind', '=', sql.lit('reminder' as const))
    .where(
      isAnyOf(
        tx,
        'id',
        drafts.map(({ id }) => id),
      ),
    )
    .execute();
  await enqueueMessages(
    change,
    drafts.filter((draft) => !sent.some(({ id }) => id === draft.id)),
  );
}
