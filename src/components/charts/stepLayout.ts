// Where the parts of the days-ahead chart go, in points from its top left.
import type { CashPath, CashStep } from '../../../core/balance/daysAhead';
import { type Day, daysBetween } from '../../../core/days';

export const PLOT_HEIGHT = 104;
/** Keeps dots whole at the edges. */
const MARGIN = 5;

export interface Dot {
  x: number;
  y: number;
  step: CashStep;
}

interface Label {
  day: Day;
  left: number;
}

interface Drawing {
  line: string;
  area: string;
}

export interface StepLayout {
  above: Drawing;
  below: Drawing;
  zeroY: number;
  /** The lowest step, or the start if none is lower. */
  low: { x: number; y: number };
  dots: Dot[];
  days: Label[];
}

interface Room {
  width: number;
  labelWidth: number;
  /** Of a label, which is kept free above the highest step and under one that is below zero. */
  labelHeight: number;
}

/** The part of the path on one side of zero. `clamp` brings a height on the other side back to zero. */
function side(corners: readonly { x: number; y: number }[], zeroY: number, clamp: typeof Math.min): Drawing {
  const held = corners.map(({ x, y }) => ({ x, y: clamp(y, zeroY), own: clamp(y, zeroY) === y }));
  const line = held.map(({ x, y, own }, index) => {
    const before = held[index - 1];
    const drawn = before && (x === before.x ? y !== before.y : own && (y !== zeroY || clamp === Math.min));
    return `${drawn ? 'L' : 'M'}${x} ${y}`;
  });
  const area = `M${MARGIN} ${zeroY}${held.map(({ x, y }) => `L${x} ${y}`).join('')}V${zeroY}Z`;
  return { line: line.join(''), area };
}

/** The two ends, then the lowest day and the paydays, for as long as there is room. */
function dayLabels(path: CashPath, xOf: (day: Day) => number, { width, labelWidth }: Room): Label[] {
  const telling = path.steps.filter((step) => step === path.lowest || step.kind === 'pay');
  const labels: Label[] = [];
  for (const day of [path.from, path.through, ...telling.map((step) => step.day)]) {
    const left = Math.min(Math.max(xOf(day) - labelWidth / 2, 0), width - labelWidth);
    if (labels.every((label) => Math.abs(label.left - left) >= labelWidth)) labels.push({ day, left });
  }
  return labels;
}

export function stepLayout(path: CashPath, room: Room): StepLayout {
  const { from, through, startCents, steps } = path;
  const days = Math.max(daysBetween(from, through), 1);
  // The scale always holds zero, so that a small bill is drawn as a small step.
  const levels = [0, startCents, ...steps.map(({ leftCents }) => leftCents)];
  const [highest, lowest] = [Math.max(...levels), Math.min(...levels)];
  const top = room.labelHeight + MARGIN;
  const bottom = PLOT_HEIGHT - MARGIN - (lowest < 0 ? room.labelHeight : 0);
  const xOf = (day: Day): number => MARGIN + (daysBetween(from, day) / days) * (room.width - 2 * MARGIN);
  const yOf = (cents: number): number => top + ((highest - cents) / Math.max(highest - lowest, 1)) * (bottom - top);

  const dots = steps.map((step) => ({ x: xOf(step.day), y: yOf(step.leftCents), step }));
  const corners = [
    { x: MARGIN, y: yOf(startCents) },
    ...dots.flatMap(({ x, y, step }) => [
      { x, y: yOf(step.leftCents - step.changeCents) },
      { x, y },
    ]),
    { x: room.width - MARGIN, y: yOf(path.endCents) },
  ];
  const zeroY = yOf(0);
  return {
    above: side(corners, zeroY, Math.min),
    below: side(corners, zeroY, Math.max),
    zeroY,
    low: dots.find(({ step }) => step === path.lowest) ?? { x: MARGIN, y: yOf(startCents) },
    dots,
    days: dayLabels(path, xOf, room),
  };
}

/** Mostly by day, and by height between the steps of one day. */
export function nearestDot(dots: readonly Dot[], x: number, y: number): Dot | undefined {
  const distance = (dot: Dot): number => Math.abs(dot.x - x) + Math.abs(dot.y - y) / 4;
  return [...dots].sort((one, other) => distance(one) - distance(other))[0];
}
