import type { Transaction, TransactionDetails } from '../../core/inbox/api';
import { INBOX_LIMITS } from '../../core/inbox/limits';
import { sumCents } from '../../core/money';
import { readBillPayments } from '../bills/reading';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberView } from '../members/readMember';
import { findTransaction } from '../transactions/transactionRows';
import { readVisits } from './purchases';

async function ownTransaction(db: Db, memberId: string, id: string): Promise<Transaction> {
  const transaction = await findTransaction(db, memberId, id);
  if (!transaction) throw notFound('transaction');
  return transaction;
}

export async function readDetails({ tx, member }: MemberView, askedId: string): Promise<TransactionDetails> {
  const transaction = await ownTransaction(tx, member.id, askedId);
  const { id, transferId } = transaction;
  const payment = (await readBillPayments(tx, member.id, [id])).get(id);
  const bill = payment ? { id: payment.billId, name: payment.billName, dueDate: payment.dueDate } : null;
  const visits = await readVisits(tx, member.id, transaction);
  return {
    ...transaction,
    paidBill: bill && !payment?.returned ? { ...bill, earlierPriceCents: payment?.price?.fromCents } : null,
    returnedBill: payment?.returned ? bill : null,
    otherSide: (transferId && (await findTransaction(tx, member.id, transferId))) || null,
    visits: visits.length
      ? { count: visits.length, totalCents: sumCents(visits, ({ amountCents }) => -amountCents) }
      : null,
  };
}

export async function listVisits(db: Db, memberId: string, id: string): Promise<Transaction[]> {
  const visits = await readVisits(db, memberId, await ownTransaction(db, memberId, id));
  return visits.slice(0, INBOX_LIMITS.visitsListed);
}
