// Whether two accounts have had the same transactions lately.
import { shiftDay } from '../../core/days';
import { remembering } from '../../core/text';
import type { AccountRow } from '../db/tables/ledger';
import type { MemberChange } from '../members/changeMember';
import { todayOf } from '../members/clock';
import { areOfOneType } from '../members/doubts';
import { readAccountDays } from './candidates';
import { type Charge, chargeOfItem, chargeOfRow, spanOf } from './charges';
import type { FeedRow } from './drafts';
import type { Report } from './foldChanges';
import type { AccountPair, Overlap } from './recognising';
import { DRIFT_DAYS, pairRetold } from './retelling';

const RECENT = { days: 90, rows: 30 };
const FEWEST_SHARED = 3;
/** Two tellings of one account can differ by a hold or a correction. Two accounts with like habits differ by more. */
const LEAST_SHARE = 0.9;
const NO_OVERLAP: Overlap = { shared: 0, same: false };

/** Compares them over the days that both cover. */
async function overlapOf(olds: readonly Charge[], news: readonly Charge[]): Promise<Overlap> {
  const [oldSpan, newSpan] = [spanOf(olds), spanOf(news)];
  if (!oldSpan || !newSpan) return NO_OVERLAP;
  const [from, through] = [shiftDay(oldSpan.from, -DRIFT_DAYS), shiftDay(oldSpan.through, DRIFT_DAYS)];
  const oldLeft = new Set(olds.filter(({ date }) => date >= newSpan.from));
  const newLeft = new Set(news.filter(({ date }) => date >= from && date <= through));
  const shared = (await pairRetold(oldLeft, newLeft, () => true)).length;
  const unshared = [...oldLeft, ...[...newLeft].filter(({ date }) => date > oldSpan.from && date < oldSpan.through)];
  const differing = unshared.filter(({ pending }) => !pending).length;
  return { shared, same: shared >= FEWEST_SHARED && shared >= (shared + differing) * LEAST_SHARE };
}

/** A new account's transactions are those stored and those in the `reports` that are about to be. */
export async function readOverlaps(
  { tx, member }: MemberChange,
  candidates: readonly AccountPair[],
  reports: readonly Report[],
): Promise<(older: AccountRow, newer: AccountRow) => Overlap> {
  const pairs = candidates.filter(({ older, newer }) => areOfOneType(older, newer));
  const lastHeard = spanOf(pairs.map(({ older }) => ({ date: todayOf(member, older.balance_at ?? older.updated_at) })));
  // Rows that were written ahead are in the reports too.
  const counts = (row: FeedRow): boolean => row.released_from === null && row.arrival <= member.last_arrival;
  const overlaps = new Map<string, Overlap>();
  if (lastHeard) {
    const days = { from: shiftDay(lastHeard.from, -RECENT.days), through: shiftDay(lastHeard.through, DRIFT_DAYS) };
    const chargesOn = remembering(async (account: AccountRow): Promise<Charge[]> => {
      const stored = (await readAccountDays(tx, account, days)).filter(counts);
      const storedIds = new Set(stored.map((row) => row.provider_txn_id));
      const coming = reports.filter(
        ({ item }) => item.accountId === account.provider_account_id && item.date >= days.from,
      );
      return [
        ...stored.map((row) => chargeOfRow(row, null, '')),
        ...coming.flatMap(({ item }) => (storedIds.has(item.id) ? [] : chargeOfItem(item, null, ''))),
      ];
    });
    for (const { older, newer } of pairs) {
      const news = await chargesOn(newer);
      const olds = news.length ? (await chargesOn(older)).slice(-RECENT.rows) : [];
      overlaps.set(`${older.id} ${newer.id}`, await overlapOf(olds, news));
    }
  }
  return (older, newer) => overlaps.get(`${older.id} ${newer.id}`) ?? NO_OVERLAP;
}
