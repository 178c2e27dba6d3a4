import type { BillsPart, Occurrence } from '../../core/bills/api';
import type { Transaction, TransactionDetails } from '../../core/inbox/api';

type Bills = Pick<TransactionDetails, 'paidBill' | 'returnedBill'>;

export const occurrencePaidBy = (id: string, { occurrences }: BillsPart): Occurrence | undefined =>
  occurrences.find(
    ({ paidBy, earlierPayments }) => paidBy?.id === id || earlierPayments?.some((part) => part.id === id),
  );

/** The bill that a transaction paid or brought back, as far as the snapshot tells. */
export function billsBehind({ id, flag, accountId, amountCents }: Transaction, book: BillsPart | null): Bills {
  const named = (occurrence: Occurrence | undefined): Bills['returnedBill'] => {
    const bill = book?.bills.find((each) => each.id === occurrence?.billId);
    return occurrence && bill ? { id: bill.id, name: bill.name, dueDate: occurrence.dueDate } : null;
  };
  const cameBack = ({ returned }: Occurrence): boolean =>
    flag === 'returned' && returned?.payment.accountId === accountId && returned.payment.amountCents === -amountCents;
  return {
    paidBill: book && named(occurrencePaidBy(id, book)),
    returnedBill: named(book?.occurrences.find(cameBack)),
  };
}

export function billIdBehind(transaction: Transaction, book: BillsPart | null): string | undefined {
  const { paidBill, returnedBill } = billsBehind(transaction, book);
  return (paidBill ?? returnedBill)?.id;
}
