import type { Bill, BillsPart } from '../api';
import { newBill } from '../newBill';
import { monthlyOn } from '../schedule';

export function aBill(fields: Partial<Bill> = {}): Bill {
  const { addedOn = '2027-01-01', dueDay = 20, schedule = monthlyOn(dueDay, addedOn) } = fields;
  const plain = newBill({ id: 'phone', name: 'Phone', amountCents: 10_000, accountId: 'checking', schedule }, addedOn);
  return { ...plain, ...fields };
}

export const aBillsPart = (fields: Partial<BillsPart> = {}): BillsPart => ({ bills: [], occurrences: [], ...fields });
