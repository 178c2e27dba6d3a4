import type { Bill, BillsPart } from '../../../core/bills/api';
import { newBill } from '../../../core/bills/newBill';
import { monthlyOn } from '../../../core/bills/schedule';
import { type Day, laterDay, shiftDay } from '../../../core/days';

const DAYS_THAT_BILLS_WAITED = 10;

type FirstBill = Pick<Bill, 'id' | 'name' | 'amountCents' | 'dueDay' | 'addedOn'> & Partial<Bill>;

/** The first release stored only monthly bills. `today` is the day of the stored snapshot. */
export function upgradeBillsPart(
  { bills, occurrences }: Pick<BillsPart, 'occurrences'> & { bills: FirstBill[] },
  today: Day,
): BillsPart {
  const upgraded = (bill: FirstBill): Bill => {
    const waitsFrom = laterDay(bill.addedOn, shiftDay(today, -DAYS_THAT_BILLS_WAITED));
    return {
      ...newBill({ schedule: monthlyOn(bill.dueDay, bill.addedOn), waitsFrom, ...bill }, bill.addedOn),
      ...bill,
    };
  };
  return { bills: bills.map(upgraded), occurrences };
}
