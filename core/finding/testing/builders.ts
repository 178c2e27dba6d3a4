import { type Day, shiftDay } from '../../days';
import type { PastMovement } from '../parties';

export const TODAY = '2027-03-10';

let serial = 0;

/** One movement on each date. `dollars` is negative for money out, and may be a list with one amount for each. */
export function past(
  merchant: string,
  dollars: number | number[],
  dates: Day[],
  more: Partial<PastMovement> = {},
): PastMovement[] {
  return dates.map((date, index) => ({
    id: `p${++serial}`,
    accountId: 'checking',
    merchant,
    date,
    amountCents: Math.round(100 * (Array.isArray(dollars) ? dollars[index % dollars.length]! : dollars)),
    ...more,
  }));
}

/** That day of December, January and February. */
export const monthly = (day: string): Day[] => ['2026-12', '2027-01', '2027-02'].map((month) => `${month}-${day}`);

/** `count` dates `gap` days apart, ending on `last`. */
export const every = (gap: number, count: number, last: Day): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(last, (index + 1 - count) * gap));
