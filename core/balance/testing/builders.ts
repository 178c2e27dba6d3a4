import { anAccount, anInstitution } from '../../accounts/testing/builders';
import { aBillsPart } from '../../bills/testing/builders';
import type { BalancePart, FormulaSettings } from '../api';
import type { Ledger } from '../smartBalance';

export const formulaSettings = (fields: Partial<FormulaSettings> = {}): FormulaSettings => ({
  billWindow: 'next30',
  payday: null,
  subtractCards: true,
  subtractBills: true,
  countUntilPaid: false,
  cushionCents: 0,
  ...fields,
});

const aBalancePart = (fields: Partial<BalancePart> = {}): BalancePart => ({
  settlingPayments: [],
  deposits: [],
  payConfirmedOn: null,
  cardDebts: [],
  ...fields,
});

export const aLedger = (fields: Partial<Ledger> = {}): Ledger => ({
  settings: formulaSettings(),
  institutions: [anInstitution()],
  accounts: [anAccount()],
  ...aBillsPart(),
  ...aBalancePart(),
  ...fields,
});
