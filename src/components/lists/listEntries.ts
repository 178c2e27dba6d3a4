import type { Day } from '../../../core/days';
import type { ListedTransaction } from '../../../core/inbox/order';
import { placeAmong, type RowPlace } from './TransactionRow';

export const WORTH_A_LOOK = 'worthALook';

export type ListEntry =
  { key: string; heading: Day | typeof WORTH_A_LOOK } | { key: string; row: ListedTransaction; place: RowPlace };

/** The first `lookCount` rows under "Worth a look", and the rest under their days. */
export function underHeadings(rows: ListedTransaction[], lookCount: number): ListEntry[] {
  const headingOf = (index: number): string | undefined => (index < lookCount ? WORTH_A_LOOK : rows[index]?.date);
  const entries: ListEntry[] = [];
  for (let start = 0, end = 0; start < rows.length; start = end) {
    const heading = headingOf(start)!;
    while (headingOf(end) === heading) end += 1;
    entries.push({ key: heading, heading });
    rows
      .slice(start, end)
      .forEach((row, index) => entries.push({ key: row.id, row, place: placeAmong(index, end - start) }));
  }
  return entries;
}
