import { remembering } from './text';

/** A calendar day as `YYYY-MM-DD`. Days sort as text and belong to no time zone. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;

const DAY_MS = 86_400_000;
const DAY_SHAPE = /^(19|20|21)\d\d-\d\d-\d\d$/;

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);
// By character code, since matching bills reads thousands of days and cutting each one up is slow.
const digitsAt = (text: string, at: number): number => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
const yearOf = (day: Day | Month): number => digitsAt(day, 0) * 100 + digitsAt(day, 2);

/** Days since 1970, and back. */
export const dayNumber = remembering(
  (day: Day) => Date.UTC(yearOf(day), monthNumber(day) - 1, dayOfMonth(day)) / DAY_MS,
);
export const dateOf = remembering((number: number): Day => {
  const date = new Date(number * DAY_MS);
  return dayFromParts(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
});

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => digitsAt(day, 8);
/** 1 for January. */
export const monthNumber = (day: Day | Month): number => digitsAt(day, 5);
/** 0 for Sunday. */
export const weekdayNumber = (day: Day): number => new Date(dayNumber(day) * DAY_MS).getUTCDay();

export function dayFromParts(year: number, month: number, day: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export const shiftDay = (day: Day, days: number): Day => dateOf(dayNumber(day) + days);

/** Negative when `to` is the earlier day. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const daysApart = (one: Day, other: Day): number => Math.abs(daysBetween(one, other));

export const isDay = (text: string): boolean => DAY_SHAPE.test(text) && shiftDay(text, 0) === text;

export const earlierDay = (one: Day, other: Day): Day => (one < other ? one : other);
export const laterDay = (one: Day, other: Day): Day => (one > other ? one : other);

export function shiftMonth(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + monthNumber(month) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

/** Every month from `first` to `last`, both included. */
export function monthsThrough(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => shiftDay(firstDayOf(shiftMonth(month, 1)), -1);

/** A day past the end of a short month falls on its last day. */
export function dayInMonth(month: Month, day: number): Day {
  const wanted = `${month}-${twoDigits(day)}`;
  return day <= 28 ? wanted : earlierDay(wanted, lastDayOf(month));
}
