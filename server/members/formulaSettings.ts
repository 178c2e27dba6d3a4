import type { Insertable, Selectable } from 'kysely';
import type { FormulaSettings } from '../../core/balance/api';
import { toFlag } from '../db/columns';
import type { FormulaColumns } from '../db/tables/balance';

export const FIRST_FORMULA_SETTINGS: FormulaSettings = {
  billWindow: 'next30',
  payday: null,
  subtractCards: true,
  subtractBills: true,
  countUntilPaid: false,
  cushionCents: 0,
};

export function formulaSettingsOf(row: Selectable<FormulaColumns>): FormulaSettings {
  return {
    billWindow: row.bill_window,
    payday: row.payday_date && row.payday_every ? { date: row.payday_date, every: row.payday_every } : null,
    subtractCards: row.subtract_cards === 1,
    subtractBills: row.subtract_bills === 1,
    countUntilPaid: row.count_until_paid === 1,
    cushionCents: row.cushion_cents,
  };
}

export function formulaColumns(settings: FormulaSettings): Insertable<FormulaColumns> {
  return {
    bill_window: settings.billWindow,
    payday_date: settings.payday?.date ?? null,
    payday_every: settings.payday?.every ?? null,
    subtract_cards: toFlag(settings.subtractCards),
    subtract_bills: toFlag(settings.subtractBills),
    count_until_paid: toFlag(settings.countUntilPaid),
    cushion_cents: settings.cushionCents,
  };
}
