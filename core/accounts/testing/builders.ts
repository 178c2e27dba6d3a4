import type { Account, Institution } from '../api';

export const anInstitution = (fields: Partial<Institution> = {}): Institution => ({
  id: 'pine',
  name: 'Pine Bank',
  status: 'active',
  problem: null,
  lastSyncAt: '2027-03-10T15:00:00.000Z',
  dataAsOf: '2027-03-10T15:00:00.000Z',
  practice: false,
  retired: false,
  keptByHand: false,
  historyPending: false,
  sharedAccountIds: [],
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
  balanceAsOf: null,
  owed: fields.type === 'creditCard',
  carriedCents: null,
  includedInSmartBalance: true,
  alertsMuted: false,
  closed: false,
  foreign: false,
  keptByHand: false,
  awaitsAnswer: false,
  ...fields,
});
