import { aTransaction } from '../../inbox/testing/builders';
import type { Reminder } from '../api';

export const aReminder = (fields: Partial<Reminder> = {}): Reminder => ({
  id: 'reminder',
  transactionId: 'dinner',
  dueDate: '2027-03-17',
  amountCents: 6000,
  followsTransaction: true,
  remainingCents: 6000,
  fromWhom: 'Sam',
  state: 'open',
  notifiedAt: null,
  transaction: aTransaction({ id: 'dinner', merchant: 'Lantern Noodles', amountCents: -6000 }),
  repayments: [],
  likelyRepayments: [],
  ...fields,
});
