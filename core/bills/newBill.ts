import type { Day } from '../days';
import type { Bill, BillFields } from './api';
import { dueDayOf, isRarerThanMonthly } from './schedule';

export type NewBill = Pick<Bill, 'id' | 'name' | 'amountCents' | 'schedule'> &
  Partial<Omit<BillFields, 'dueDay'> & Pick<Bill, 'payee' | 'waitsFrom'>>;

/** A bill as it stands on the day that it is added. */
export function newBill(fields: NewBill, today: Day): Bill {
  const { id, amountCents, schedule, varies = false, spread = false, includedInSmartBalance = true } = fields;
  const { accountId = null, paysCardId = null, payee = null, waitsFrom = today } = fields;
  return {
    id,
    name: fields.name.trim(),
    amountCents,
    dueDay: dueDayOf(schedule),
    schedule,
    varies,
    spread: spread && isRarerThanMonthly(schedule.every),
    accountId,
    includedInSmartBalance,
    paysCardId,
    addedOn: today,
    payee,
    category: null,
    waitsFrom,
    lastSettled: null,
    notYetOn: null,
  };
}
