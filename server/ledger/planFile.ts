// Decides which of a statement's rows the account has already. Pure.
import { shiftDay } from '../../core/days';
import type { FileBatch, Placed } from './batch';
import { chargeOfItem, chargeOfRow, spanOf } from './charges';
import { type Arrival, type Draft, draftOf, type FeedRow, newDraft, release, revise } from './drafts';
import { pairHolds, POSTING_DAYS } from './holds';
import { type LedgerPlan, type Numbering, planOf } from './plan';
import { pairRetold } from './retelling';
import { eachInTurns, mapInTurns, setInTurns } from './turns';

/** `stored` holds the account's rows from ten days before the file's first to ten days after its last. */
export async function planFile(
  { account, rows, reviewFrom }: FileBatch,
  stored: readonly FeedRow[],
  numbering: Numbering,
): Promise<{ plan: LedgerPlan; placed: Placed[] }> {
  const { from = '', through = '' } = spanOf(rows) ?? {};
  let position = 0;
  const arrivals = await mapInTurns(rows, (row): Arrival => {
    const item = { id: '', accountId: '', pendingId: null, ...row };
    return { item, hold: null, position: position++, account, reviewFrom };
  });
  const news = await setInTurns(arrivals, (arrival) => chargeOfItem(arrival.item, arrival, account.id));
  const olds = await setInTurns(stored, (row) => chargeOfRow(row, row));

  const pairs = (await pairRetold(olds, news, ({ date }) => date >= from && date <= through)).concat(
    await pairHolds(olds, news),
    (await pairHolds(news, olds)).map(([arrival, row]): [FeedRow, Arrival] => [row, arrival]),
  );

  const drafts: Draft[] = [];
  const became: FeedRow[] = new Array<FeedRow>(rows.length);
  await eachInTurns(pairs, ([row, arrival]) => {
    became[arrival.position] = row;
    if (!row.pending || arrival.item.pending) return;
    const draft = draftOf(row, account);
    revise(draft, { ...arrival, item: { ...arrival.item, id: row.provider_txn_id } });
    drafts.push(draft);
  });
  await eachInTurns(olds, ({ pending, date, owner }) => {
    if (!pending || date < from || shiftDay(date, POSTING_DAYS.after) > through) return;
    const lapsed = draftOf(owner, account);
    release(lapsed);
    drafts.push(lapsed);
  });
  await eachInTurns(news, ({ owner: arrival }) => {
    const draft = newDraft(arrival);
    draft.row.alert_spent = 1;
    became[arrival.position] = draft.row;
    drafts.push(draft);
  });

  const plan = await planOf(drafts, numbering);
  return {
    plan,
    placed: await mapInTurns(became, ({ id, arrival }) => ({ id, arrival, added: arrival > numbering.lastArrival })),
  };
}
