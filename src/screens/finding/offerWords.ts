import type { PayRhythm } from '../../../core/balance/api';
import { RHYTHM_NAMES, rhythmWords } from '../../../core/bills/schedule';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import type { BillChoice, Choices, PayChoice } from '../../../core/finding/choices';
import { countOf } from '../../../core/text';

const PAY_RHYTHM_NAMES: Record<PayRhythm, string> = { ...RHYTHM_NAMES, twiceMonthly: 'Twice a month' };

export function billLine({ schedule, varies }: BillChoice, today: Day): string {
  const when = `${schedule.from < today ? 'was due' : 'next'} ${shortDay(schedule.from, today)}`;
  return `${rhythmWords(schedule)}${varies ? ', varies' : ''} · ${when}`;
}

export const payLine = ({ every, date }: PayChoice, today: Day): string =>
  `${PAY_RHYTHM_NAMES[every]} · next ${shortDay(date, today)}`;

export const foundWords = (billCount: number): string =>
  billCount > 0 ? `We found ${countOf(billCount, 'bill')}` : 'We found your pay';

/** What an answer did. */
export function answeredWords({ bills, pay }: Choices): string {
  const count = bills.filter(({ ticked }) => ticked).length;
  if (count > 0) return `${countOf(count, 'bill')}${pay?.ticked ? ' and your pay' : ''} added`;
  return pay?.ticked ? 'Your pay is added' : 'We won’t suggest those again';
}
