// Where the parts of the days-ahead chart go, in points from its top left.
import type { CashPath } from '../../../core/balance/daysAhead';
import { type Day, daysBetween } from '../../../core/days';

export const PLOT_HEIGHT = 76;
/** Keeps dots whole at the edges. */
const MARGIN = 5;
/** The lowest step stays above the axis, so that a positive balance never looks like nothing. */
const FOOT = 14;

interface Point {
  x: number;
  y: number;
}

interface Tick {
  day: Day;
  x: number;
  labelLeft: number;
}

interface StepLayout {
  line: string;
  area: string;
  dots: Point[];
  end: Point;
  /** Null unless the line crosses zero. */
  zeroY: number | null;
  ticks: Tick[];
}

export function stepLayout(path: CashPath, width: number, labelWidth: number): StepLayout {
  const { from, through, startCents, steps, endCents } = path;
  const days = Math.max(daysBetween(from, through), 1);
  // Above zero the scale starts at zero, so that a small bill is drawn as a small step.
  const lowest = Math.min(endCents, 0);
  const range = Math.max(startCents - lowest, 1);
  const xOf = (day: Day): number => MARGIN + (daysBetween(from, day) / days) * (width - 2 * MARGIN);
  const yOf = (cents: number): number => MARGIN + ((startCents - cents) / range) * (PLOT_HEIGHT - MARGIN - FOOT);

  const dots = steps.map(({ day, leftCents }) => ({ x: xOf(day), y: yOf(leftCents) }));
  const end = { x: width - MARGIN, y: yOf(endCents) };
  const line = `M${MARGIN} ${MARGIN}${dots.map(({ x, y }) => `H${x}V${y}`).join('')}H${end.x}`;

  const tickAt = (day: Day, x: number): Tick => {
    return { day, x, labelLeft: Math.min(Math.max(x - labelWidth / 2, 0), width - labelWidth) };
  };
  const last = tickAt(through, end.x);
  const ticks: Tick[] = [];
  let freeFrom = 0;
  for (const tick of steps.map(({ day }) => tickAt(day, xOf(day)))) {
    if (tick.labelLeft < freeFrom || tick.labelLeft + labelWidth > last.labelLeft) continue;
    ticks.push(tick);
    freeFrom = tick.labelLeft + labelWidth;
  }

  return {
    line,
    area: `${line}V${PLOT_HEIGHT}H${MARGIN}Z`,
    dots,
    end,
    zeroY: startCents > 0 && endCents < 0 ? yOf(0) : null,
    ticks: [...ticks, last],
  };
}
