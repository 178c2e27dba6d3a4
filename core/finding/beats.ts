// How closely real payments keep to each rhythm.
import { dateOf } from '../days';
import type { FoundRhythm } from './api';

const DAY_MS = 86_400_000;

/** A date as plain numbers. */
export interface Dated {
  /** Days since 1970. */
  day: number;
  /** Months since January 1970. */
  month: number;
  dayOfMonth: number;
}

export interface Beat {
  every: FoundRhythm;
  days: number;
  /** 0 for a rhythm that goes by weeks. */
  months: number;
  /** The share of payments that land 0, 1, 2… days to one side of where the others put them. */
  slips: readonly number[];
  /** How many days overdue it can be and still be going on. */
  grace: number;
  /** The log of how much rarer such bills are than monthly ones. */
  rarity: number;
}

const WEEKLY_SLIPS = [0.72, 0.08, 0.03, 0.015];
const MONTHLY_SLIPS = [0.42, 0.13, 0.07, 0.04, 0.02, 0.01, 0.008, 0.006, 0.005, 0.004, 0.003, 0.002];
const RARE_SLIPS = [0.36, 0.12, 0.07, 0.04, 0.02, 0.012, 0.01, 0.008, 0.005, 0.004, 0.003, 0.003, 0.002, 0.002, 0.002];

export const MONTHLY: Beat = { every: 'month', days: 30.44, months: 1, slips: MONTHLY_SLIPS, grace: 13, rarity: 0 };

export const BEATS: readonly Beat[] = [
  { every: 'week', days: 7, months: 0, slips: WEEKLY_SLIPS, grace: 10, rarity: 2 },
  { every: 'twoWeeks', days: 14, months: 0, slips: [...WEEKLY_SLIPS, 0.008], grace: 9, rarity: 1.7 },
  MONTHLY,
  { every: 'threeMonths', days: 91.3, months: 3, slips: RARE_SLIPS, grace: 18, rarity: 2.2 },
  { every: 'sixMonths', days: 182.6, months: 6, slips: RARE_SLIPS, grace: 21, rarity: 2.7 },
  { every: 'year', days: 365.25, months: 12, slips: RARE_SLIPS, grace: 25, rarity: 2.8 },
];

const MONTH_STARTS = Array.from({ length: 12 * 100 }, (_, month) => Date.UTC(1970, month, 1) / DAY_MS);
const startOf = (month: number): number => MONTH_STARTS[month] ?? Date.UTC(1970, month, 1) / DAY_MS;

/** A day past the end of a short month falls on its last day. */
export const dayIn = (month: number, dayOfMonth: number): number =>
  Math.min(startOf(month) + dayOfMonth, startOf(month + 1)) - 1;

/** 0 for Sunday. */
const weekdayOf = (day: number): number => (day + 4) % 7;
const isWeekend = (day: number): boolean => weekdayOf(day) % 6 === 0;

const DATED_HOLIDAYS = ['01-01', '06-19', '07-04', '11-11', '12-25'];
/** The holidays that fall on a Monday, each by the week that holds it. */
const HOLIDAY_WEEKS = ['01-15', '02-15', '05-25', '09-01', '10-08'];

/** A weekend or a federal holiday. */
export function areBanksClosed(day: number): boolean {
  if (isWeekend(day)) return true;
  const dateIn = (daysBack: number): string => dateOf(day - daysBack).slice(5);
  if (DATED_HOLIDAYS.includes(dateIn(0))) return true;
  return weekdayOf(day) === 1 && HOLIDAY_WEEKS.some((start) => start <= dateIn(0) && start >= dateIn(6));
}

/** How many days `earlier` is from where `later` puts it, `turns` periods back. A weekend excuses most of a slip. */
export function slipBetween(earlier: Dated, later: Dated, turns: number, { days, months }: Beat): number {
  if (!months) return Math.abs(later.day - turns * days - earlier.day);
  const expected = dayIn(later.month - turns * months, later.dayOfMonth);
  const slip = earlier.day - expected;
  const waitedForMonday = slip > 0 && slip <= 2 && isWeekend(expected) && weekdayOf(earlier.day) === 1;
  const laterWaited = slip < 0 && slip >= -2 && weekdayOf(later.day) === 1;
  return waitedForMonday || laterWaited ? 1 : Math.abs(slip);
}
