import { type Day, earlierDay, laterDay, shiftDay } from '../days';
import { compareText } from '../text';
import type { InboxHead, Transaction } from './api';

/** Newest date first, then newest arrival. */
export const newestFirst = (one: Transaction, other: Transaction): number =>
  compareText(other.date, one.date) || other.arrival - one.arrival;

/** From some days before the earliest of these to as many after the latest. */
export function spanAround(dated: readonly { date: Day }[], days: number): { from: Day; through: Day } {
  const dates = dated.map(({ date }) => date);
  return { from: shiftDay(dates.reduce(earlierDay), -days), through: shiftDay(dates.reduce(laterDay), days) };
}

export interface ListedTransaction extends Transaction {
  /** It stands for a transfer whose other side has a note. */
  otherSideNoted?: true;
}

/** A transfer's first side in the list stands for both. */
export function oneRowEach(transactions: Transaction[]): ListedTransaction[] {
  const sides = new Map(transactions.filter(({ transferId }) => transferId).map((side) => [side.id, side]));
  if (!sides.size) return transactions;
  const shown = new Set<string>();
  return transactions.flatMap((row) => {
    if (!row.transferId) return row;
    if (shown.has(row.transferId)) return [];
    shown.add(row.id);
    return sides.get(row.transferId)?.note ? { ...row, otherSideNoted: true } : row;
  });
}

/** As the inbox shows them: those worth a look, and then the rest of what is loaded. */
export function inReviewOrder({ worthALook, items }: InboxHead, loaded = items): ListedTransaction[] {
  const above = new Set(worthALook.map(({ id }) => id));
  return oneRowEach([...worthALook, ...loaded.filter(({ id }) => !above.has(id))]);
}
