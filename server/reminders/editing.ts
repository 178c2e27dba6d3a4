import { LIMITS_OF_USE } from '../../core/limits';
import type { ReminderChange } from '../../core/reminders/api';
import { reminderChangeSchema, reminderSchema } from '../../core/reminders/schemas';
import { singleLine } from '../../core/text';
import { newId } from '../db/ids';
import type { Row } from '../db/tables';
import { conflict, invalid, notFound } from '../http/refusals';
import { validate } from '../http/validate';
import type { MemberChange } from '../members/changeMember';
import { assertRoom } from '../members/limits';
import { findTransaction } from '../transactions/transactionRows';
import { IS_OPEN } from './reading';
import { RING_JOB, ringTime } from './ringing';

type ReminderRow = Row<'reminders'>;

const remindersOf = ({ tx, member }: MemberChange) => tx.selectFrom('reminders').where('member_id', '=', member.id);

const findById = (change: MemberChange, id: string) =>
  remindersOf(change).selectAll().where('id', '=', id).executeTakeFirst();

const findOpenOn = (change: MemberChange, transactionId: string) =>
  remindersOf(change).selectAll().where('transaction_id', '=', transactionId).where(IS_OPEN).executeTakeFirst();

/** Looks before the body is checked, since which dates it may carry depends on what is found. */
async function findSentBefore(change: MemberChange, body: unknown): Promise<ReminderRow | undefined> {
  const { id } = Object(body) as { id?: unknown };
  return typeof id === 'string' && !id.includes('\0') ? findById(change, id) : undefined;
}

export async function ownReminder(change: MemberChange, id: string): Promise<ReminderRow> {
  const row = await findById(change, id);
  if (!row) throw notFound('reminder');
  return row;
}

/** Makes the transaction's reminder or changes its open one, and returns that reminder's id. */
export async function setReminder(change: MemberChange, transactionId: string, body: unknown): Promise<string> {
  const { tx, member, today } = change;
  const transaction = await findTransaction(tx, member.id, transactionId);
  if (!transaction) throw notFound('transaction');
  const sentBefore = await findSentBefore(change, body);
  const isDone = sentBefore?.state === 'done';
  const open = await findOpenOn(change, transactionId);
  const context = isDone ? {} : { today, currentDueDate: open?.due_date };
  const { id = newId(), dueDate, amountCents = null, fromWhom = null } = validate(reminderSchema, body, context);
  if (sentBefore && sentBefore.transaction_id !== transactionId)
    throw conflict('That reminder is for another transaction.');
  if (isDone) return id;

  if (amountCents === null && transaction.amountCents === 0)
    throw invalid({ amountCents: 'Enter an amount above $0.00.' });
  if (!open) await assertRoomToOpen(change);
  const blank = {
    id,
    transaction_id: transactionId,
    due_date: dueDate,
    amount_cents: null,
    from_whom: null,
    notified_at: null,
  };
  await save(change, open ?? { ...blank, state: 'open' }, { dueDate, amountCents, fromWhom });
  return open?.id ?? id;
}

export async function editReminder(change: MemberChange, id: string, body: unknown): Promise<void> {
  const before = await ownReminder(change, id);
  const changes = validate(reminderChangeSchema, body, { today: change.today, currentDueDate: before.due_date });
  if (before.state === 'done' && changes.state === 'open') {
    if (await findOpenOn(change, before.transaction_id))
      throw conflict('This transaction already has another open reminder.');
    await assertRoomToOpen(change);
  }
  await save(change, before, changes);
}

function assertRoomToOpen(change: MemberChange): Promise<void> {
  const { openRemindersPerMember: limit } = LIMITS_OF_USE;
  const whenFull = `You can have up to ${limit} open reminders. Mark one done to make room.`;
  return assertRoom(remindersOf(change).where(IS_OPEN), limit, whenFull);
}

async function save(
  { tx, member, afterCommit }: MemberChange,
  before: Omit<ReminderRow, 'member_id' | 'ring_at' | 'updated_at'>,
  changes: ReminderChange,
): Promise<void> {
  const { state = before.state, dueDate = before.due_date } = changes;
  const { amountCents = before.amount_cents, fromWhom = before.from_whom } = changes;
  const ringsAt = ringTime(dueDate, member.time_zone);
  const rangBefore = changes.alreadyRang && ringsAt <= Date.now() ? ringsAt : null;
  const notifiedAt = dueDate === before.due_date ? before.notified_at : rangBefore;
  const columns = {
    state,
    due_date: dueDate,
    amount_cents: amountCents,
    from_whom: singleLine(fromWhom ?? '') || null,
    notified_at: notifiedAt,
    ring_at: state === 'open' && notifiedAt === null ? ringsAt : null,
    updated_at: Date.now(),
  };
  await tx
    .insertInto('reminders')
    .values({ member_id: member.id, id: before.id, transaction_id: before.transaction_id, ...columns })
    .onConflict((existing) => existing.columns(['member_id', 'id']).doUpdateSet(columns))
    .execute();
  if (columns.ring_at !== null && columns.ring_at <= columns.updated_at) afterCommit(({ jobs }) => jobs.wake(RING_JOB));
}
