import { type Day, earlierDay, laterDay, shiftDay } from '../days';
import { compareText } from '../text';
import type { Transaction } from './api';

/** Newest date first, then newest arrival. */
export const newestFirst = (one: Transaction, other: Transaction): number =>
  compareText(other.date, one.date) || other.arrival - one.arrival;

/** From some days before the earliest of these to as many after the latest. */
export function spanAround(dated: readonly { date: Day }[], days: number): { from: Day; through: Day } {
  const dates = dated.map(({ date }) => date);
  return { from: shiftDay(dates.reduce(earlierDay), -days), through: shiftDay(dates.reduce(laterDay), days) };
}
