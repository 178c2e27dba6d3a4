import type { Transaction } from '../../core/inbox/api';
import type { Deposit, Reminder } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { withDecline } from '../../core/reminders/reminders';
import { withoutRepayment, withRepayment } from '../../core/reminders/repayments';
import type { RepaymentRequest, Settlement } from '../../core/reminders/schemas';
import { settled, unsettled } from '../../core/reminders/settling';
import { conflict, invalid, limitReached, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { findTransaction } from '../transactions/transactionRows';
import { readClaims } from './deposits';
import { ownReminder, readReminders } from './reading';
import { recountDeposits } from './recounting';
import { saveIfRoom } from './room';
import { saveReminders } from './saving';

async function ownDeposit({ tx, member }: MemberChange, id: string): Promise<Deposit & Transaction> {
  const deposit = await findTransaction(tx, member.id, id);
  if (!deposit) throw notFound('deposit');
  return {
    ...deposit,
    unclaimedCents: deposit.amountCents - ((await readClaims(tx, [deposit.id])).get(deposit.id) ?? 0),
  };
}

function assertCanRepay({ amountCents, released }: Transaction): void {
  if (amountCents <= 0) throw invalid({ transactionId: 'Choose a transaction where money came in.' });
  if (released) throw invalid({ transactionId: 'The bank took that deposit back.' });
}

export async function addRepayment(
  change: MemberChange,
  reminderId: string,
  id: string,
  { amountCents, transactionId, shareId }: RepaymentRequest,
): Promise<void> {
  const before = await ownReminder(change, reminderId);
  if (before.repayments.some((paid) => paid.id === id && paid.transactionId)) return;
  const deposit = transactionId ? await ownDeposit(change, transactionId) : undefined;
  if (deposit) assertCanRepay(deposit);
  const wanted = {
    id,
    amountCents,
    transactionId: deposit?.id ?? null,
    date: deposit?.date ?? change.today,
    shareId: shareId ?? undefined,
  };
  const after = withRepayment(before, wanted, deposit);
  if ('problem' in after) throw after.field ? invalid({ [after.field]: after.problem }) : conflict(after.problem);
  await saveIfRoom(change, [before], [after]);
}

export async function removeRepayment(change: MemberChange, reminderId: string, id: string): Promise<void> {
  const before = await ownReminder(change, reminderId);
  await saveReminders(change, [before], [withoutRepayment(before, id)]);
  const depositId = before.repayments.find((paid) => paid.id === id)?.transactionId;
  if (depositId) await recountDeposits(change, [depositId]);
}

export async function declineDeposit(
  change: MemberChange,
  reminderId: string,
  depositId: string,
  about?: string,
): Promise<void> {
  const before = await ownReminder(change, reminderId);
  const deposit = await ownDeposit(change, depositId);
  const after = withDecline(before, { depositId: deposit.id, about });
  const { declinesPerReminder: limit } = REMINDER_LIMITS;
  if ((after.declined?.length ?? 0) > Math.max(limit, before.declined?.length ?? 0))
    throw limitReached(`A reminder can remember “No” for up to ${limit} deposits.`);
  await saveReminders(change, [before], [after]);
}

async function ownReminders({ tx, member }: MemberChange, ids: string[]): Promise<Reminder[]> {
  const reminders = await readReminders(tx, member.id, { ids });
  if (reminders.length < new Set(ids).size) throw notFound('reminder');
  return reminders;
}

export async function settle(
  change: MemberChange,
  depositId: string,
  { reminderIds, shares }: Settlement,
): Promise<void> {
  const deposit = await ownDeposit(change, depositId);
  const before = await ownReminders(change, reminderIds);
  const isRepeat = before.some(({ repayments }) => repayments.some((paid) => paid.transactionId === deposit.id));
  if (isRepeat && deposit.released) return;
  assertCanRepay(deposit);
  await saveIfRoom(change, before, settled(before, deposit, shares));
}

export async function unsettle(
  change: MemberChange,
  depositId: string,
  { reminderIds, shares }: Settlement,
): Promise<void> {
  const deposit = await ownDeposit(change, depositId);
  const before = await ownReminders(change, reminderIds);
  await saveIfRoom(
    change,
    before,
    before.map((reminder) => unsettled(reminder, deposit.id, shares)),
  );
  await recountDeposits(change, [deposit.id]);
}
