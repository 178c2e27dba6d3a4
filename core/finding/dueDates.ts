// When a run really falls due, once the slips of single payments are taken out.
import { monthlyOn, type Schedule } from '../bills/schedule';
import { type Day, shiftDay } from '../days';
import { dayIn, isWeekend, MONTHLY } from './beats';
import type { Mark } from './parties';
import type { Run } from './runs';

const MARKS_HEEDED = 6;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

/** Bills slip to the banking day after a weekend or holiday, and pay to the one before. */
export type Slipping = 'later' | 'earlier';

export const dateOf = (day: number): Day => shiftDay('1970-01-01', day);

function missBy(due: number, paid: number, slipping: Slipping): number {
  const slip = slipping === 'later' ? paid - due : due - paid;
  if (slip === 0) return 0;
  if (isWeekend(due) && Math.abs(slip) <= 3 && !isWeekend(paid)) return slip > 0 ? 0.1 * slip : 0.5 - slip * 0.3;
  return 0.5 + Math.sqrt(slip > 0 ? slip * 0.5 : -slip);
}

/** The month whose `dayOfMonth` is nearest to the mark. */
function monthDue({ month, day }: Mark, dayOfMonth: number): number {
  const gap = dayIn(month, dayOfMonth) - day;
  return month + (gap > 15 ? -1 : gap < -15 ? 1 : 0);
}

/** Of `choices`, the one that the latest marks miss least. */
function bestFit(choices: number[], marks: readonly Mark[], miss: (choice: number, mark: Mark) => number): number {
  const recent = marks.slice(0, MARKS_HEEDED);
  const misses = choices.map((choice) => recent.reduce((sum, mark, age) => sum + miss(choice, mark) * 0.85 ** age, 0));
  return choices[misses.indexOf(Math.min(...misses))]!;
}

/** The first due date after the run's newest movement. */
export function scheduleAfter({ beat, marks }: Pick<Run, 'beat' | 'marks'>, slipping: Slipping): Schedule {
  const newest = marks[0]!;
  const { every, days, months } = beat;
  if (!months) {
    const choices = [0, -1, 1, -2, 2, -3, 3].map((slip) => newest.day + slip);
    const nearest = (due: number, { day }: Mark): number => due - Math.round((due - day) / days) * days;
    const due = bestFit(choices, marks, (choice, mark) => missBy(nearest(choice, mark), mark.day, slipping));
    return { every, from: dateOf(due + days) };
  }
  const dueDay = bestFit(DAYS_OF_MONTH, marks, (choice, mark) =>
    missBy(dayIn(monthDue(mark, choice), choice), mark.day, slipping),
  );
  return { ...monthlyOn(dueDay, dateOf(dayIn(monthDue(newest, dueDay) + months, 1))), every };
}

/** A run that is paid twice a month, as two monthly ones. */
export function monthlyHalves(run: Run): Run[] {
  return [0, 1].map((half) => {
    const isOwn = (_: unknown, index: number): boolean => run.turns[index]! % 2 === half;
    return { ...run, beat: MONTHLY, marks: run.marks.filter(isOwn), turns: run.turns.filter(isOwn).map((turn) => turn >> 1) };
  }).filter(({ marks }) => marks.length > 0);
}
