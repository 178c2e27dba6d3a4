import type { Transaction } from '../../core/inbox/api';
import { LIMITS_OF_USE } from '../../core/limits';
import type { RepaymentRequest } from '../../core/reminders/api';
import { whyBeyondDeposit } from '../../core/reminders/repayments';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { assertRoom } from '../members/limits';
import { findTransaction } from '../transactions/transactionRows';
import { ownReminder } from './editing';
import { readClaims } from './suggestions';

export async function addRepayment(
  change: MemberChange,
  reminderId: string,
  id: string,
  { amountCents, transactionId }: RepaymentRequest,
): Promise<void> {
  const { tx, member, today } = change;
  await ownReminder(change, reminderId);
  const recorded = tx.selectFrom('repayments').where('member_id', '=', member.id).where('reminder_id', '=', reminderId);
  if (await recorded.select('id').where('id', '=', id).executeTakeFirst()) return;
  const { repaymentsPerReminder: limit } = LIMITS_OF_USE;
  await assertRoom(recorded, limit, `A reminder can hold up to ${limit} repayments.`);
  const deposit = transactionId ? await depositCovering(change, transactionId, amountCents) : undefined;
  await tx
    .insertInto('repayments')
    .values({
      member_id: member.id,
      reminder_id: reminderId,
      id,
      amount_cents: amountCents,
      transaction_id: deposit?.id ?? null,
      date: deposit?.date ?? today,
    })
    .execute();
}

async function depositCovering({ tx, member }: MemberChange, id: string, amountCents: number): Promise<Transaction> {
  const deposit = await findTransaction(tx, member.id, id);
  if (!deposit) throw notFound('deposit');
  if (deposit.amountCents <= 0) throw invalid({ transactionId: 'Choose a transaction where money came in.' });
  if (deposit.released) throw invalid({ transactionId: 'The bank took that deposit back.' });
  const claimedCents = (await readClaims(tx, member.id)).get(id) ?? 0;
  const problem = whyBeyondDeposit(amountCents, { unclaimedCents: deposit.amountCents - claimedCents });
  if (problem) throw invalid({ amountCents: problem });
  return deposit;
}

export async function removeRepayment(change: MemberChange, reminderId: string, id: string): Promise<void> {
  await ownReminder(change, reminderId);
  await change.tx
    .deleteFrom('repayments')
    .where('member_id', '=', change.member.id)
    .where('reminder_id', '=', reminderId)
    .where('id', '=', id)
    .execute();
}

export async function declineDeposit(change: MemberChange, reminderId: string, transactionId: string): Promise<void> {
  const { tx, member } = change;
  await ownReminder(change, reminderId);
  if (!(await findTransaction(tx, member.id, transactionId))) throw notFound('deposit');
  await tx
    .insertInto('declined_deposits')
    .values({ member_id: member.id, reminder_id: reminderId, transaction_id: transactionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
