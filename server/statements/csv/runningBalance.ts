// What a running balance proves: the sign of the amounts, the order of the rows, and the balance at the end.
import type { Day } from '../../../core/days';

interface Step {
  amountCents: number;
  balanceCents: number | null;
}

interface Links {
  /** 1 when the balance moves with the amounts, -1 when against them, and 0 when the rows don't show. */
  relation: number;
  /** 1 for oldest first, -1 for newest first, and 0 when the rows don't show. */
  order: number;
}

/** Tries each reading on each pair of neighbours. `order` is given where the dates have settled it. */
export function linksOf(rows: readonly Step[], order = 0): Links {
  const readings = (order ? [order] : [1, -1]).flatMap((each) =>
    [1, -1].map((relation) => ({ order: each, relation, links: 0 })),
  );
  let pairs = 0;
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    if (!above || above.balanceCents === null || row.balanceCents === null) return;
    const change = row.balanceCents - above.balanceCents;
    pairs += 1;
    for (const reading of readings) {
      const expected = reading.order > 0 ? row.amountCents : -above.amountCents;
      if (change === reading.relation * expected) reading.links += 1;
    }
  });
  const most = Math.max(...readings.map(({ links }) => links));
  const best = readings.filter(({ links }) => links === most && 2 * links > pairs);
  const agreed = (key: keyof Links): number =>
    new Set(best.map((each) => each[key])).size === 1 ? (best[0]?.[key] ?? 0) : 0;
  return { relation: agreed('relation'), order: order || agreed('order') };
}

/** 1 when the dates run oldest first, -1 when newest first, and 0 for one day or no order. */
export function dateOrderOf(dates: readonly Day[]): number {
  let [rises, falls] = [0, 0];
  dates.forEach((date, index) => {
    const above = dates[index - 1] ?? date;
    if (date > above) rises += 1;
    if (date < above) falls += 1;
  });
  return Number(rises > 4 * falls) - Number(falls > 4 * rises);
}

/** The balances that no row starts from. A whole chain has one, in whatever order its rows are listed. */
function looseEnds(rows: readonly Step[]): number[] {
  const unused = new Map<number, number>();
  const add = (cents: number, count: number): unknown => unused.set(cents, (unused.get(cents) ?? 0) + count);
  for (const { amountCents, balanceCents } of rows) {
    if (balanceCents === null) continue;
    add(balanceCents, 1);
    add(balanceCents - amountCents, -1);
  }
  return [...unused].flatMap(([cents, count]) => (count > 0 ? [cents] : []));
}

const ROWS_TRACED = 5_000;

/**
 * The balance after all of these rows, which are sorted by date and signed as money. `inOrder` says that they are
 * also in order within a day. Null where the rows leave it open.
 */
export function closingCents(rows: readonly (Step & { date: Day })[], inOrder: boolean): number | null {
  const last = rows.findLast(({ balanceCents }) => balanceCents !== null);
  if (!last) return null;
  const lastDay = rows.filter(({ date }) => date === last.date);
  const stated = new Set(lastDay.flatMap(({ balanceCents }) => balanceCents ?? []));
  const position = rows.lastIndexOf(last);
  // Some banks leave the balance off the newest rows.
  const later = rows.slice(position + 1).reduce((sum, { amountCents }) => sum + amountCents, 0);
  if (position < rows.length - 1 && rows[position + 1]?.date === last.date) {
    return inOrder && last.balanceCents !== null ? dayEndOrRunning(rows, position, later) : null;
  }

  const ends = [looseEnds(rows.slice(-ROWS_TRACED)), looseEnds(lastDay), [...stated]].find((each) => each.length === 1);
  const cents = ends?.[0] ?? (inOrder ? last.balanceCents : null);
  return cents === null ? null : cents + later;
}

/** A balance that is followed by blank ones on its own day either came before them or is the whole day's. */
function dayEndOrRunning(rows: readonly (Step & { date: Day })[], position: number, later: number): number | null {
  const last = rows[position];
  const earlier = rows.findLastIndex(({ balanceCents }, index) => index < position && balanceCents !== null);
  const from = rows[earlier];
  if (!last || last.balanceCents === null || !from || from.balanceCents === null) return null;
  const between = rows.slice(earlier + 1, position + 1).reduce((sum, { amountCents }) => sum + amountCents, 0);
  if (from.balanceCents + between === last.balanceCents) return last.balanceCents + later;
  return rows
    .filter(({ date }) => date > last.date)
    .reduce((sum, { amountCents }) => sum + amountCents, last.balanceCents);
}
