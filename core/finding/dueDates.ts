// When a run really falls due, once the slips of single payments are taken out.
import { monthlyOn, type Schedule } from '../bills/schedule';
import { dateOf } from '../days';
import { areBanksClosed, dayIn, MONTHLY } from './beats';
import type { Mark } from './parties';
import type { Run } from './runs';

const MARKS_HEEDED = 8;
/** Each older payment counts this much less, since a due date can move. */
const FADING = 0.85;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

/** Bills slip to the banking day after a weekend or holiday, and pay to the one before. */
export type Slipping = 'later' | 'earlier';

interface Fit {
  choice: number;
  /** 0 when every payment landed on it. */
  miss: number;
}

const slipOf = (due: number, paid: number, slipping: Slipping): number =>
  slipping === 'later' ? paid - due : due - paid;
const missBy = (slip: number): number => (slip === 0 ? 0 : 0.5 + Math.sqrt(slip > 0 ? slip * 0.5 : -slip));

/** The month whose `dayOfMonth` is nearest to the mark. */
function monthDue({ month, day }: Mark, dayOfMonth: number): number {
  const gap = dayIn(month, dayOfMonth) - day;
  return month + (gap > 15 ? -1 : gap < -15 ? 1 : 0);
}

function bestFit(choices: number[], marks: readonly Mark[], missOf: (choice: number, mark: Mark) => number): Fit {
  const recent = marks.slice(0, MARKS_HEEDED);
  return choices
    .map((choice) => ({
      choice,
      miss: recent.reduce((sum, mark, age) => sum + missOf(choice, mark) * FADING ** age, 0),
    }))
    .reduce((best, fit) => (fit.miss < best.miss ? fit : best));
}

/** The day on which the newest payment was due. */
function fitWeeks({ beat: { days }, marks }: Run, slipping: Slipping): Fit {
  const choices = [0, -1, 1, -2, 2, -3, 3].map((slip) => marks[0]!.day + slip);
  return bestFit(choices, marks, (due, { day }) =>
    missBy(slipOf(due - Math.round((due - day) / days) * days, day, slipping)),
  );
}

/** The day of the month. Where several fit about as well, the 1st and the 15th are likelier. */
function fitMonths({ marks }: Run, slipping: Slipping): Fit {
  return bestFit(DAYS_OF_MONTH, marks, (dayOfMonth, mark) => {
    const due = dayIn(monthDue(mark, dayOfMonth), dayOfMonth);
    const slip = slipOf(due, mark.day, slipping);
    const excused = slip !== 0 && Math.abs(slip) <= 3 && areBanksClosed(due) && !areBanksClosed(mark.day);
    const unusual = dayOfMonth === 1 || dayOfMonth === 15 ? 0 : 0.05;
    return unusual + (excused ? (slip > 0 ? 0.1 * slip : 0.5 - 0.3 * slip) : missBy(slip));
  });
}

/** A bill that is paid by hand, now early and now late, is set aside for its early days. */
function daysOftenEarly({ marks }: Run, dayOfMonth: number): number {
  const early = marks.slice(0, 6).map((mark) => {
    const due = dayIn(monthDue(mark, dayOfMonth), dayOfMonth);
    return areBanksClosed(due) ? 0 : due - mark.day;
  });
  return Math.min(Math.max(early.sort((one, other) => other - one)[1] ?? 0, 0), 3);
}

/** From the first due date after the run's newest movement. */
export function scheduleAfter(run: Run, slipping: Slipping): Schedule {
  const { every, days, months } = run.beat;
  if (!months) return { every, from: dateOf(fitWeeks(run, slipping).choice + days) };
  const usualDay = fitMonths(run, slipping).choice;
  const dueDay = Math.max(usualDay - (slipping === 'later' ? daysOftenEarly(run, usualDay) : 0), 1);
  return { ...monthlyOn(dueDay, dateOf(dayIn(monthDue(run.marks[0]!, usualDay) + months, 1))), every };
}

/** A run that looks fortnightly, as two monthly ones if two days of the month fit it better. Otherwise null. */
export function monthlyHalves(run: Run, slipping: Slipping): Run[] | null {
  if (run.beat.every !== 'twoWeeks') return null;
  const halves = [0, 1].map((half) => {
    const isOwn = (_: unknown, index: number): boolean => run.turns[index]! % 2 === half;
    const turns = run.turns.filter(isOwn).map((turn) => turn >> 1);
    return { ...run, beat: MONTHLY, marks: run.marks.filter(isOwn), turns };
  });
  if (halves.some(({ marks }) => marks.length === 0)) return null;
  const miss = halves.reduce(
    (sum, half) => sum + fitMonths({ ...half, marks: half.marks.slice(0, MARKS_HEEDED / 2) }, slipping).miss,
    0,
  );
  return miss + 0.5 < fitWeeks(run, slipping).miss ? halves : null;
}
