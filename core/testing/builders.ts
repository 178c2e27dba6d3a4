import fc from 'fast-check';
import type { Account, Bill, FormulaSettings, Institution, Movement, Reminder, Transaction } from '../api';
import { shiftDay } from '../days';

/** Seeded, so that a failure repeats. */
export const SEEDED = { seed: 20270310, numRuns: 300 };

export const dayAround = (day: string, days: number) =>
  fc.integer({ min: -days, max: days }).map((n) => shiftDay(day, n));

export const anInstitution = (fields: Partial<Institution> = {}): Institution => ({
  id: 'pine',
  name: 'Pine Bank',
  status: 'active',
  problem: null,
  lastSyncAt: '2027-03-10T15:00:00.000Z',
  dataAsOf: '2027-03-10T15:00:00.000Z',
  practice: false,
  retired: false,
  ...fields,
});

export const anAccount = (fields: Partial<Account> = {}): Account => ({
  id: 'checking',
  institutionId: 'pine',
  name: 'Everyday Checking',
  mask: '4821',
  type: 'checking',
  balanceCents: 120_000,
  balanceKnown: true,
  includedInSmartBalance: true,
  alertsMuted: false,
  closed: false,
  foreign: false,
  ...fields,
});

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
  ...fields,
});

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

export const formulaSettings = (fields: Partial<FormulaSettings> = {}): FormulaSettings => ({
  billWindow: 'next30',
  payday: null,
  subtractCards: true,
  subtractBills: true,
  countUntilPaid: false,
  cushionCents: 0,
  ...fields,
});
