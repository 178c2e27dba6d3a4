import type { Bill, BillsPart } from '../api';

export const aBill = (fields: Partial<Bill> = {}): Bill => ({
  id: 'phone',
  name: 'Phone',
  amountCents: 10_000,
  dueDay: 20,
  accountId: 'checking',
  includedInSmartBalance: true,
  paysCardId: null,
  addedOn: '2027-01-01',
  ...fields,
});

export const aBillsPart = (fields: Partial<BillsPart> = {}): BillsPart => ({ bills: [], occurrences: [], ...fields });
