// A new connection to a known account tells its whole history again, under ids of its own.
import { type Arrival, type Draft, isInherited, revise } from './ledgerDraft';
import { takePairs } from './pairing';

const keyOf = (accountId: string, date: string, merchant: string, detail: string | number): string =>
  `${accountId} ${date} ${detail} ${merchant.toLowerCase()}`;

/** Gives inherited rows their new ids, one to one, and takes the reports that it used out of `unplaced`. */
export function pairTwins(unplaced: Set<Arrival>, drafts: Draft[], removedIds: ReadonlySet<string>): void {
  const inherited = new Set(drafts.filter(isInherited));

  /** Pairs those on one account, day and merchant that also agree in some detail. */
  function pairOn(
    ofReport: (arrival: Arrival) => string | number,
    ofRow: (row: Draft['row']) => string | number,
  ): void {
    const pairs = takePairs(
      unplaced,
      inherited,
      (arrival) => keyOf(arrival.account.id, arrival.item.date, arrival.item.merchant, ofReport(arrival)),
      ({ row }) => keyOf(row.account_id, row.date, row.merchant, ofRow(row)),
    );
    for (const [arrival, draft] of pairs) revise(draft, arrival);
  }

  // Exact twins go first, so that a hold and a like posted charge each find their own.
  pairOn(
    ({ item }) => `${item.amountCents} ${item.pending} ${removedIds.has(item.id)}`,
    (row) => `${row.amount_cents} ${row.pending === 1} ${row.released_from !== null}`,
  );
  pairOn(
    ({ item }) => item.amountCents,
    (row) => row.amount_cents,
  );
  // One connection saw the hold, and the other sees it posted for another amount.
  pairOn(
    ({ item, hold }) => (hold ?? (item.pending ? item : null))?.amountCents ?? 'no hold',
    (row) => (row.pending ? row.amount_cents : row.earlier_pending ? Number(row.earlier_amount_cents) : 'never held'),
  );
  // A day's history comes in one wave, so a posted row that is still alone was corrected while nobody was listening.
  pairOn(
    ({ item, account }) => (item.pending || !account.quiet_through ? 'new' : Math.sign(item.amountCents)),
    (row) => (row.pending || row.released_from ? 'gone' : Math.sign(row.amount_cents)),
  );
}
