import { isSpendingType } from '../../core/accounts/counting';
import type { Bill, BillFields } from '../../core/bills/api';
import { newBill } from '../../core/bills/newBill';
import { monthlyOn } from '../../core/bills/schedule';
import { LIMITS_OF_USE } from '../../core/limits';
import { newId } from '../db/ids';
import { invalid } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { assertRoom } from '../members/limits';
import { billColumns, ownBill } from './billRows';

type NewBill = Pick<BillFields, 'name' | 'amountCents' | 'dueDay'> & Partial<BillFields>;

const UNLINKED = { accountId: null, paysCardId: null };

export async function addBill(change: MemberChange, fields: NewBill): Promise<Bill> {
  const { tx, member, today } = change;
  const { billsPerMember } = LIMITS_OF_USE;
  const whenFull = `You can keep up to ${billsPerMember} bills. Delete one to add another.`;
  await assertRoom(tx.selectFrom('bills').where('member_id', '=', member.id), billsPerMember, whenFull);
  const bill = newBill({ id: newId(), ...fields, schedule: monthlyOn(fields.dueDay, today) }, today);
  await assertLinks(change, bill, UNLINKED);
  await tx
    .insertInto('bills')
    .values({ ...billColumns(bill), member_id: member.id })
    .execute();
  return bill;
}

export async function editBill(change: MemberChange, id: string, fields: Partial<BillFields>): Promise<Bill> {
  const before = await ownBill(change.tx, change.member.id, id);
  const bill = { ...before, ...fields, name: fields.name?.trim() ?? before.name };
  await assertLinks(change, bill, before);
  await change.tx.updateTable('bills').set(billColumns(bill)).where('id', '=', id).execute();
  return bill;
}

export async function deleteBill({ tx, member }: MemberChange, id: string): Promise<void> {
  await ownBill(tx, member.id, id);
  await tx.deleteFrom('bills').where('id', '=', id).execute();
}

/** A link that the bill already has may stay, even if that account has since been retyped. */
async function assertLinks({ tx, member }: MemberChange, bill: Bill, before: Pick<Bill, keyof typeof UNLINKED>) {
  const accounts = await tx.selectFrom('accounts').select(['id', 'type']).where('member_id', '=', member.id).execute();
  const typeOf = (id: string) => accounts.find((account) => account.id === id)?.type ?? 'other';
  const { accountId, paysCardId } = bill;
  const fields: Record<string, string> = {};
  if (accountId && accountId !== before.accountId && !isSpendingType(typeOf(accountId))) {
    fields.accountId = 'Choose one of your checking accounts or cards.';
  }
  if (paysCardId && paysCardId !== before.paysCardId && typeOf(paysCardId) !== 'creditCard') {
    fields.paysCardId = 'Choose one of your credit cards.';
  }
  if (Object.keys(fields).length) throw invalid(fields);
}
