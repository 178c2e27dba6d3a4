// Follows one party's movements back through time, and weighs a rhythm against chance.
// Evidence is a log of odds: each 0.7 doubles them.
import { groupBy } from '../groupBy';
import { type Beat, MONTHLY, slipBetween } from './beats';
import { type Mark, spanOf } from './parties';

/** With more than this near a due date, only an equal amount can be told from the rest. */
const MOST_TO_CHOOSE_FROM = 12;
const MOST_TURNS_MISSED = 2;
const MISSED_TURN = -2.2;
const OVERDUE = -1.5;
/** A shop with fixed prices repeats an amount too, so each repeat says less than the one before. */
const EQUAL_AMOUNTS = [2.4, 1.2, 0.6, 0.3];
const NEVER_EQUAL = -1.8;
const HOPELESS = 6;

export interface Run {
  beat: Beat;
  /** Newest first. */
  marks: Mark[];
  /** How many periods before the newest each one is. */
  turns: number[];
  /** How many days each is from where the later ones put it. */
  slips: number[];
  evidence: number;
  /** The party's other movements over the same days. */
  strays: number;
  /** Those of its own amounts, over the same days and two periods more. */
  equalStrays: number;
}

/** The movements of one party that no run has taken yet. */
export interface Pool {
  marks: Mark[];
  byAmount: Map<number, Mark[]>;
  /** The last day on which a movement could have been seen. */
  lastDay: number;
}

export const poolOf = (marks: Mark[], lastDay: number): Pool => ({
  marks,
  byAmount: groupBy(marks, ({ cents }) => cents),
  lastDay,
});

/** 0 for equal amounts, 0.5 when one is half as large again. */
export const apart = (one: number, other: number): number => Math.max(one, other) / Math.min(one, other) - 1;

const equalsOf = (pool: Pool, { cents }: Mark): Mark[] => pool.byAmount.get(cents) ?? [];

function countWithin(marks: readonly Mark[], first: number, last: number): number {
  const [start, end] = spanOf(marks, first, last);
  return end - start;
}

function changeOfAmount(one: Mark, other: Mark): number {
  const change = apart(one.cents, other.cents);
  if (change <= 0.01) return 0.9;
  if (change <= 0.06) return 0.3;
  return change <= 0.35 ? -0.3 : change <= 1 ? -0.9 : -1.8;
}

interface Step {
  mark: Mark;
  turn: number;
  slip: number;
}

/** The likeliest payment `turn` periods before the newest. The last two steps place it, as either may have slipped. */
function stepTo(pool: Pool, beat: Beat, steps: readonly Step[], turn: number): Step | null {
  const guides = steps.slice(-2);
  const last = guides[guides.length - 1]!;
  const expected = last.mark.day - (turn - last.turn) * beat.days;
  const reach = Math.min(beat.slips.length + 1, beat.days / 2);
  const crowded = countWithin(pool.marks, expected - reach, expected + reach) > MOST_TO_CHOOSE_FROM;
  const marks = crowded ? equalsOf(pool, last.mark) : pool.marks;
  const [start, end] = spanOf(marks, expected - reach, expected + reach);
  let best: Step | null = null;
  let bestFit = -Infinity;
  for (const mark of marks.slice(start, Math.min(end, start + MOST_TO_CHOOSE_FROM))) {
    const slip = Math.min(...guides.map((guide) => slipBetween(mark, guide.mark, turn - guide.turn, beat)));
    const likelihood = beat.slips[slip];
    if (!likelihood) continue;
    const repeats = guides.some((guide) => guide.mark.cents === mark.cents);
    const fit = Math.log(likelihood) + (repeats ? 4 : changeOfAmount(mark, last.mark));
    if (fit > bestFit) [best, bestFit] = [{ mark, turn, slip }, fit];
  }
  return best;
}

function nextStep(pool: Pool, beat: Beat, steps: readonly Step[]): Step | null {
  const last = steps[steps.length - 1]!;
  const step = stepTo(pool, beat, steps, last.turn + 1);
  if (step?.mark.cents === last.mark.cents) return step;
  // A purchase must not stand in for a month that was skipped.
  const repeating = steps.length > 1 && steps[steps.length - 2]!.mark.cents === last.mark.cents;
  if (step && (!repeating || equalsOf(pool, step.mark).length > 1)) return step;
  for (let missed = 1; missed <= MOST_TURNS_MISSED; missed++) {
    const further = stepTo(pool, beat, steps, last.turn + 1 + missed);
    if (further && (!step || further.mark.cents === last.mark.cents)) return step && missed > 1 ? step : further;
  }
  return step;
}

/** What a payment on time says, among `total` movements over `days` of which `own` are the run's. */
function timing(likelihood: number, own: number, total: number, days: number): number {
  const strays = Math.max(total - own, 0);
  const quiet = 1 + (strays ? (strays / own) * Math.log(strays / total) : 0);
  return Math.log((likelihood * days) / Math.max(total, own)) + quiet;
}

function weigh(pool: Pool, beat: Beat, steps: readonly Step[]): Run {
  const newest = steps[0]!.mark;
  const firstDay = steps[steps.length - 1]!.mark.day - beat.days / 2;
  const days = Math.max(pool.lastDay, newest.day + beat.days / 2) - firstDay;
  const total = countWithin(pool.marks, firstDay, Infinity);
  const ownByAmount = groupBy(steps, ({ mark }) => mark.cents);
  let evidence = pool.lastDay - newest.day > beat.days + 4 ? OVERDUE : 0;
  let repeats = 0;
  for (const [index, step] of steps.entries()) {
    const later = steps[index - 1];
    if (!later) continue;
    evidence += (step.turn - later.turn - 1) * MISSED_TURN;
    const likelihood = beat.slips[step.slip]!;
    if (step.mark.cents === later.mark.cents) {
      const equals = countWithin(equalsOf(pool, step.mark), firstDay, Infinity);
      evidence += timing(likelihood, ownByAmount.get(step.mark.cents)!.length, equals, days);
      evidence += EQUAL_AMOUNTS[repeats++] ?? 0;
    } else {
      evidence += timing(likelihood, steps.length, total, days) + changeOfAmount(step.mark, later.mark);
    }
  }
  if (repeats === 0) evidence += NEVER_EQUAL;
  let equalStrays = -steps.length;
  for (const [step] of ownByAmount.values()) {
    equalStrays += countWithin(equalsOf(pool, step!.mark), firstDay - 2 * beat.days, Infinity);
  }
  return {
    beat,
    marks: steps.map(({ mark }) => mark),
    turns: steps.map(({ turn }) => turn),
    slips: steps.map(({ slip }) => slip),
    evidence: evidence - beat.rarity,
    strays: total - steps.length,
    equalStrays,
  };
}

/** The run that ends in `newest`, taken back as far as that adds to its evidence. */
function runEndingIn(pool: Pool, beat: Beat, newest: Mark): Run | null {
  // An amount that is paid several times a period is on no such rhythm.
  if (countWithin(equalsOf(pool, newest), newest.day - beat.days * 0.8, newest.day + beat.days * 0.8) > 5) return null;
  const steps: Step[] = [{ mark: newest, turn: 0, slip: 0 }];
  let best: Run | null = null;
  for (let step = nextStep(pool, beat, steps); step;) {
    steps.push(step);
    step = nextStep(pool, beat, steps);
    // Weighing costs as much as the run is long, so a long one is weighed only now and then.
    if (step && steps.length > 8 && steps.length % 8 !== 0) continue;
    const run = weigh(pool, beat, steps);
    if (!best || run.evidence > best.evidence) best = run;
    if (run.evidence < Math.max(best.evidence, 0) - HOPELESS) break;
  }
  return best;
}

/** Whether, in a crowd, its amount is paid again and seldom enough, or it could be the new price of one that is. */
function couldStandOut(pool: Pool, beat: Beat, newest: Mark): boolean {
  const equals = equalsOf(pool, newest);
  if (beat.months > 1) return equals.length > 1 && countWithin(equals, newest.day - beat.days * 0.8, Infinity) === 1;
  if (equals.length > 1) return true;
  const [start, end] = spanOf(pool.marks, newest.day - beat.days - 3, newest.day - beat.days + 3);
  const near = pool.marks.slice(start, Math.min(end, start + MOST_TO_CHOOSE_FROM));
  return near.some((mark) => apart(mark.cents, newest.cents) <= 0.5 && equalsOf(pool, mark).length > 1);
}

/** Every run that may still be going on, the strongest first. They can overlap. */
export function runsIn(pool: Pool, beats: readonly Beat[]): Run[] {
  const runs: Run[] = [];
  for (const beat of beats) {
    const turns = beat === MONTHLY ? 2 : 1;
    const [start, end] = spanOf(pool.marks, pool.lastDay - beat.days * turns - beat.grace, Infinity);
    const crowded = end - start > (beat.months > 1 ? 3 : MOST_TO_CHOOSE_FROM);
    for (const newest of pool.marks.slice(start, end)) {
      if (crowded && !couldStandOut(pool, beat, newest)) continue;
      const run = runEndingIn(pool, beat, newest);
      if (run) runs.push(run);
    }
  }
  return runs.sort((one, other) => other.evidence - one.evidence);
}

/** With no further movement by this day, it is overdue beyond any slip. */
export const lastDayDue = ({ beat, marks }: Run): number => Math.floor(marks[0]!.day + beat.days + beat.grace);
