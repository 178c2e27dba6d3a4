import { type Day, lastDayOf, laterDay, monthOf, shiftDay, shiftMonth } from '../days';
import type { BalancePart, BillWindow, FormulaSettings, Payday } from './api';
import { type PayOutlook, payOutlook } from './pay';
import { paydayFrom } from './paydays';

/** The first payday after today. None comes before the date that the member gave. */
export const nextPayday = (payday: Payday, today: Day): Day =>
  paydayFrom(payday, laterDay(shiftDay(today, 1), payday.date));

export interface WindowDays {
  /** The window starts tomorrow and includes this day. On a month's last day, "rest of month" is empty. */
  end: Day;
  /** Bills from then to this day are mentioned: through the month or the payday after. */
  mentionThrough: Day;
}

export function windowDays(billWindow: BillWindow, pay: PayOutlook | null, today: Day): WindowDays {
  const month = monthOf(today);
  if (billWindow === 'restOfMonth') return { end: lastDayOf(month), mentionThrough: lastDayOf(shiftMonth(month, 1)) };
  if (billWindow === 'untilPayday' && pay) return { end: pay.next, mentionThrough: nextPayday(pay.payday, pay.next) };
  const end = shiftDay(today, 30);
  return { end, mentionThrough: end };
}

/** The window's last day. The deposits show whether pay has come early. */
export function windowEnd(
  settings: Pick<FormulaSettings, 'billWindow' | 'payday'>,
  today: Day,
  deposits: BalancePart['deposits'],
): Day {
  return windowDays(settings.billWindow, payOutlook({ settings, deposits, payConfirmedOn: null }, today), today).end;
}
