import type { Reminder } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { idFrom } from '../../core/reminders/names';
import { newReminder, setAgain, whyNothingOwed, withChange } from '../../core/reminders/reminders';
import { reminderChangeSchema, type ReminderRequest, reminderSchema } from '../../core/reminders/schemas';
import { toInstant } from '../db/columns';
import { newId } from '../db/ids';
import { conflict, invalid, limitReached, notFound } from '../http/refusals';
import { validate } from '../http/validate';
import type { MemberChange } from '../members/changeMember';
import { findTransaction } from '../transactions/transactionRows';
import { ownReminder, readReminders } from './reading';
import { ringTime } from './ringing';
import { saveIfRoom } from './room';

function assertOwed(before: Reminder | undefined, after: Reminder): void {
  const problem = whyNothingOwed(after);
  if (problem && !(before && whyNothingOwed(before))) throw invalid({ amountCents: problem });
}

/** Makes the transaction's reminder or changes its open one, and returns that reminder's id. */
export async function setReminder(change: MemberChange, askedId: string, body: unknown): Promise<string> {
  const { tx, member, today } = change;
  const transaction = await findTransaction(tx, member.id, askedId);
  if (!transaction) throw notFound('transaction');
  const transactionId = transaction.id;

  // Looked at before the body is checked, since which dates it may carry depends on what is found.
  const sent = Object(body) as { [Field in keyof ReminderRequest]?: unknown };
  const sentId = typeof sent.id === 'string' && !sent.id.includes('\0') ? sent.id : '';
  const related = await tx
    .selectFrom('reminders')
    .select(['id', 'transaction_id', 'state', 'done_at', 'last_set'])
    .where('member_id', '=', member.id)
    .where((eb) => eb.or([eb('id', '=', sentId), eb('transaction_id', '=', transactionId)]))
    .execute();
  const here = related.filter((row) => row.transaction_id === transactionId);
  const madeAt = Date.now() - (typeof sent.waitedMs === 'number' ? sent.waitedMs : -Infinity);
  const [open] = await readReminders(tx, member.id, { open: true, on: [transactionId] });
  const closed = here.find(
    (row) =>
      row.state === 'done' &&
      (row.id === sentId || row.last_set?.startsWith(`${sentId} `) || (!open && madeAt < (row.done_at ?? 0))),
  );

  const context = closed ? {} : { today, currentDueDate: open?.dueDate };
  const { id, waitedMs, ...terms } = validate(reminderSchema, body, context);
  if (related.length > here.length) throw conflict('That reminder is for another transaction.');
  const lastSet = id ? `${id} ${idFrom(JSON.stringify(terms))}` : null;
  const unchanged = closed ?? here.find((row) => lastSet && row.last_set === lastSet);
  if (unchanged) return unchanged.id;
  if (!open && here.length >= REMINDER_LIMITS.perTransaction) {
    throw limitReached(
      `A transaction can have up to ${REMINDER_LIMITS.perTransaction} reminders. Reopen an earlier one.`,
    );
  }

  const after = open ? setAgain(open, terms) : newReminder(id ?? newId(), transaction, terms);
  assertOwed(open, after);
  await saveIfRoom(change, open ? [open] : [], [after]);
  const saved = tx.updateTable('reminders').where('member_id', '=', member.id).where('id', '=', after.id);
  await saved.set({ last_set: lastSet }).execute();
  return after.id;
}

export async function editReminder(change: MemberChange, id: string, body: unknown): Promise<void> {
  const before = await ownReminder(change, id);
  const fields = validate(reminderChangeSchema, body, { today: change.today, currentDueDate: before.dueDate });
  const ringsAt = ringTime(fields.dueDate ?? before.dueDate, change.member.time_zone);
  const after = withChange(before, fields, ringsAt <= Date.now() ? toInstant(ringsAt) : null);
  assertOwed(before, after);
  await saveIfRoom(change, [before], [after]);
}
