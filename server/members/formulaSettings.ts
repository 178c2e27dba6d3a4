import type { Insertable, Selectable } from 'kysely';
import type { FormulaSettings, Payday } from '../../core/balance/api';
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

function paydayOf({ payday_date: date, payday_every: every, pay_cents }: Selectable<FormulaColumns>): Payday | null {
  if (!date || !every) return null;
  return pay_cents === null ? { date, every } : { date, every, amountCents: pay_cents };
}

export const paydayColumns = (
  payday: Payday | null,
): Pick<FormulaColumns, 'payday_date' | 'payday_every' | 'pay_cents'> => ({
  payday_date: payday?.date ?? null,
  payday_every: payday?.every ?? null,
  pay_cents: payday?.amountCents ?? null,
});

export function formulaSettingsOf(row: Selectable<FormulaColumns>): FormulaSettings {
  return {
    billWindow: row.bill_window,
    payday: paydayOf(row),
    subtractCards: row.subtract_cards === 1,
    subtractBills: row.subtract_bills === 1,
    countUntilPaid: row.count_until_paid === 1,
    cushionCents: row.cushion_cents,
  };
}

export function formulaColumns(settings: FormulaSettings): Insertable<FormulaColumns> {
  return {
    bill_window: settings.billWindow,
    ...paydayColumns(settings.payday),
    subtract_cards: toFlag(settings.subtractCards),
    subtract_bills: toFlag(settings.subtractBills),
    count_until_paid: toFlag(settings.countUntilPaid),
    cushion_cents: settings.cushionCents,
  };
}
