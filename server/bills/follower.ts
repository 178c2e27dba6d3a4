import type { Bill } from '../../core/bills/api';
import { earliestPayment, upgradeRecords } from '../../core/bills/firstRelease';
import { isToPayeeOf, mayConcern } from '../../core/bills/naming';
import { isWithinOnePercent } from '../../core/bills/records';
import { isAnyOf } from '../db/portable';
import type { MemberChange } from '../members/changeMember';
import type { ChangeInView, Erasure, LedgerFollower, LedgerNews, Merger } from '../members/following';
import { viewOf } from '../members/readMember';
import { billOfRow, readBillRows } from './billRows';
import { moveLinks, rememberLinks, restoreLinks } from './formerLinks';
import { type Reach, readMovementsFrom } from './ledgerReads';
import { openRecords } from './recordStore';
import { momentOf, rematch, throughHistory, throughNews } from './revising';

/** More news than this is a download of history, which is not worth sifting first. */
const MOST_NEWS_TO_SIFT = 200;

export const billFollower: LedgerFollower = { follow, beforeMerger, beforeErasure };

async function follow(change: ChangeInView, news: LedgerNews): Promise<void> {
  const { tx, member, today } = change;
  const { added, changed, reshaped, upgraded } = news;
  if (!reshaped && !upgraded && added.length + changed.length === 0) return;
  const rows = await readBillRows(tx, { memberId: member.id });
  if (rows.length === 0) return;
  const relinked = await restoreLinks(change, rows);
  const everything = reshaped || upgraded || relinked || added.length + changed.length > MOST_NEWS_TO_SIFT;
  const reach = everything ? throughHistory(today) : await reachOf(change, news, rows.map(billOfRow));
  if (!reach) return;

  const stored = await openRecords(tx, member.id, relinked ? undefined : rows);
  let { records } = stored;
  if (upgraded) {
    const movements = await readMovementsFrom(change, earliestPayment(records, today));
    records = upgradeRecords(records, change.liveAccounts, movements, momentOf(change));
  }
  await stored.save(tx, await rematch(change, records, reach));
}

/** How far back this news calls for matching, or null if it has nothing to do with bills. */
async function reachOf(
  { tx, today }: ChangeInView,
  { added, changed }: LedgerNews,
  bills: readonly Bill[],
): Promise<Reach | null> {
  const entries = [...added, ...changed.flatMap(({ before, after }) => [before, after])];
  const concerning = entries.filter((entry) => bills.some((bill) => mayConcern(bill, entry)));
  if (concerning.length === 0) {
    const ids = changed.map(({ after }) => after.id);
    const tied =
      ids.length > 0 &&
      (await tx
        .selectFrom('bill_ties')
        .select('id')
        .where(isAnyOf(tx, 'transaction_id', ids))
        .limit(1)
        .executeTakeFirst());
    if (!tied) return null;
  }
  const amounts = concerning
    .filter((entry) =>
      bills.some((bill) => isToPayeeOf(bill, entry) && !isWithinOnePercent(-entry.amountCents, bill.amountCents)),
    )
    .map(({ amountCents }) => amountCents);
  const recent = throughNews(today);
  if (concerning.some(({ date }) => date < recent.since)) return { ...throughHistory(today), amounts };
  const onlyNewOutflows = changed.length === 0 && concerning.every(({ amountCents }) => amountCents < 0);
  return { ...recent, amounts, ...(onlyNewOutflows && { around: concerning }) };
}

async function beforeMerger(change: MemberChange, { accounts, transactions }: Merger): Promise<void> {
  const { tx, member } = change;
  for (const [goingId, stayingId] of accounts) {
    await moveLinks(change, goingId, stayingId);
    await tx.updateTable('bill_ties').set({ account_id: stayingId }).where('account_id', '=', goingId).execute();
  }
  if (transactions.size === 0) return;
  const ties = await tx
    .selectFrom('bill_ties')
    .select(['id', 'transaction_id', 'return_id', 'role', 'basis'])
    .where('member_id', '=', member.id)
    .execute();
  const paying = (id: string) => ties.filter(({ transaction_id, role }) => transaction_id === id && role === 'pays');
  for (const tie of ties) {
    const stayingId = transactions.get(tie.transaction_id ?? '');
    const returnId = transactions.get(tie.return_id ?? '');
    if (!stayingId && !returnId) continue;
    const moved = { transaction_id: stayingId, return_id: returnId };
    await tx.updateTable('bill_ties').set(moved).where('id', '=', tie.id).execute();
    // Each copy paid something, and one payment pays once: what the member said outranks what was matched.
    const twins = stayingId && tie.role === 'pays' ? paying(stayingId) : [];
    const losers = tie.basis === 'member' ? twins : twins.length > 0 ? [tie] : [];
    for (const { id } of losers) await tx.deleteFrom('bill_ties').where('id', '=', id).execute();
  }
}

/** A real payment stays on record when its bank is removed. One of an account that had stopped counting does not. */
async function beforeErasure(change: MemberChange, { accountIds }: Erasure): Promise<void> {
  if (accountIds.length === 0) return;
  const { tx } = change;
  const view = await viewOf(change);
  const going = view.liveAccounts.filter(({ id }) => accountIds.includes(id));
  await rememberLinks(view, going);
  const retiredIds = accountIds.filter((id) => !going.some((account) => account.id === id));
  await tx
    .deleteFrom('bill_ties')
    .where(isAnyOf(tx, 'account_id', retiredIds))
    .execute();
}
