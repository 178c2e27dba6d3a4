import fc from 'fast-check';
import { shiftDay } from '../days';

/** Seeded, so that a failure repeats. */
export const SEEDED = { seed: 20270310, numRuns: 300 };

export const dayAround = (day: string, days: number) =>
  fc.integer({ min: -days, max: days }).map((n) => shiftDay(day, n));
