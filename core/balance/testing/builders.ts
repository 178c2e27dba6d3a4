import type { FormulaSettings } from '../api';

export const formulaSettings = (fields: Partial<FormulaSettings> = {}): FormulaSettings => ({
  billWindow: 'next30',
  payday: null,
  subtractCards: true,
  subtractBills: true,
  countUntilPaid: false,
  cushionCents: 0,
  ...fields,
});
