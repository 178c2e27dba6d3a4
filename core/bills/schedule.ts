// One small value describes a rhythm, and these give its dates and its words.
import {
  type Day,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  earlierDay,
  laterDay,
  monthNumber,
  monthOf,
  shiftDay,
  shiftMonth,
} from '../days';
import { ordinal, shortDay, weekdayName } from '../dayWords';

export const RHYTHMS = ['once', 'week', 'twoWeeks', 'month', 'threeMonths', 'sixMonths', 'year'] as const;
export type Rhythm = (typeof RHYTHMS)[number];

export interface Schedule {
  every: Rhythm;
  /** The first due date. */
  from: Day;
  /** No due date is later. */
  through?: Day;
  /** The day of the month, given only where the month of `from` is too short for it. */
  day?: number;
}

const PERIODS: Record<Rhythm, { days: number; months: number; aYear: number }> = {
  once: { days: 0, months: 0, aYear: 0 },
  week: { days: 7, months: 0, aYear: 52 },
  twoWeeks: { days: 14, months: 0, aYear: 26 },
  month: { days: 0, months: 1, aYear: 12 },
  threeMonths: { days: 0, months: 3, aYear: 4 },
  sixMonths: { days: 0, months: 6, aYear: 2 },
  year: { days: 0, months: 12, aYear: 1 },
};

export const RHYTHM_NAMES: Record<Rhythm, string> = {
  once: 'Once',
  week: 'Weekly',
  twoWeeks: 'Every 2 weeks',
  month: 'Monthly',
  threeMonths: 'Every 3 months',
  sixMonths: 'Every 6 months',
  year: 'Yearly',
};

export const isWeekly = (every: Rhythm): boolean => PERIODS[every].days > 0;
export const isRarerThanMonthly = (every: Rhythm): boolean => PERIODS[every].months > 1;
export const dueDayOf = ({ day, from }: Schedule): number => day ?? dayOfMonth(from);

/** What `cents` on this rhythm comes to in an average month. */
export const monthlyCents = (every: Rhythm, cents: number): number => Math.round((cents * PERIODS[every].aYear) / 12);

/** Monthly on `dueDay`, starting in the month of `start`. */
export function monthlyOn(dueDay: number, start: Day): Schedule {
  const from = dayInMonth(monthOf(start), dueDay);
  return dayOfMonth(from) === dueDay ? { every: 'month', from } : { every: 'month', from, day: dueDay };
}

/** The same months, on another day of each. */
export function onDueDay(schedule: Schedule, dueDay: number): Schedule {
  const moved = monthlyOn(dueDay, schedule.from);
  return schedule.through ? { ...moved, through: dateOfTurn(moved, turnAt(schedule, schedule.through)) } : moved;
}

/** Without the fields that say nothing. */
export function tidySchedule(given: Omit<Schedule, 'through'> & { through?: Day | null }): Schedule {
  const { every, from, through, day } = given;
  const isCutShort =
    !!day && PERIODS[every].months > 0 && day > dayOfMonth(from) && dayInMonth(monthOf(from), day) === from;
  return { every, from, ...(through && { through }), ...(isCutShort && { day }) };
}

/** The date `turn` periods after the first, or before it if negative, whatever the last date. */
export function dateOfTurn(schedule: Schedule, turn: number): Day {
  const { days, months } = PERIODS[schedule.every];
  return months
    ? dayInMonth(shiftMonth(monthOf(schedule.from), turn * months), dueDayOf(schedule))
    : shiftDay(schedule.from, turn * days);
}

/** The last turn whose date is on or before `day`. */
export function turnAt(schedule: Schedule, day: Day): number {
  const { from, every } = schedule;
  const { days, months } = PERIODS[every];
  if (every === 'once') return day < from ? -1 : 0;
  if (days) return Math.floor(daysBetween(from, day) / days);
  const monthsApart = (Number(day.slice(0, 4)) - Number(from.slice(0, 4))) * 12 + monthNumber(day) - monthNumber(from);
  const turn = Math.floor(monthsApart / months);
  return dateOfTurn(schedule, turn) > day ? turn - 1 : turn;
}

/** As `dueDates`, with the dates on which it would have fallen due before its first. */
export function rhythmDates(schedule: Schedule, first: Day, last: Day): Day[] {
  const end = earlierDay(last, schedule.through ?? last);
  if (schedule.every === 'once') return schedule.from >= first && schedule.from <= end ? [schedule.from] : [];
  const dates: Day[] = [];
  const lastTurn = turnAt(schedule, end);
  for (let turn = turnAt(schedule, shiftDay(first, -1)) + 1; turn <= lastTurn; turn++) {
    dates.push(dateOfTurn(schedule, turn));
  }
  return dates;
}

/** The due dates from `first` through `last`. */
export const dueDates = (schedule: Schedule, first: Day, last: Day): Day[] =>
  rhythmDates(schedule, laterDay(first, schedule.from), last);

/** Null once the schedule has ended. */
export function dueDateAfter(schedule: Schedule, day: Day): Day | null {
  const date = dateOfTurn(schedule, Math.max(turnAt(schedule, day) + 1, 0));
  return date > day && date <= (schedule.through ?? date) ? date : null;
}

/** One period before a due date. A schedule with one date has no period. */
export const dateBefore = (schedule: Schedule, dueDate: Day): Day | null =>
  schedule.every === 'once' ? null : dateOfTurn(schedule, turnAt(schedule, shiftDay(dueDate, -1)));

const weekdays = ({ from }: Schedule): string => `${weekdayName(from)}s`;

/** "Monthly", "Mondays" or "Every 6 months". */
export const rhythmWords = (schedule: Schedule): string =>
  schedule.every === 'week' ? weekdays(schedule) : RHYTHM_NAMES[schedule.every];

/** "Monthly, on the 18th", "Every 2 weeks, on Fridays" or "Yearly, on Jun 18". */
export function scheduleWords(schedule: Schedule): string {
  const { every, from } = schedule;
  const onDate = every === 'once' || every === 'year';
  const when = isWeekly(every) ? weekdays(schedule) : onDate ? shortDay(from) : `the ${ordinal(dueDayOf(schedule))}`;
  return `${RHYTHM_NAMES[every]}, on ${when}`;
}
