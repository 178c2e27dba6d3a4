import type { Movement } from '../../movements/api';
import type { Transaction } from '../api';

export const aMovement = (fields: Partial<Movement> = {}): Movement => ({
  id: 'payment',
  accountId: 'checking',
  amountCents: -10_000,
  merchant: 'Wren Mobile',
  date: '2027-03-10',
  ...fields,
});

export const aTransaction = (fields: Partial<Transaction> = {}): Transaction => ({
  ...aMovement(),
  pending: false,
  released: false,
  state: 'toReview',
  note: null,
  arrival: 1,
  earlier: null,
  flag: null,
  transferId: null,
  ...fields,
});
