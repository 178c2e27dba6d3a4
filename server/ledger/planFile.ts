// Decides which of a statement's rows the account has already. Pure.
import { type Day, shiftDay } from '../../core/days';
import type { FileBatch, Placed } from './batch';
import { type Charge, chargeOfItem, chargeOfRow, spanOf } from './charges';
import { type Arrival, type Draft, draftOf, type FeedRow, newDraft, release, revise } from './drafts';
import { pairHolds, POSTING_DAYS } from './holds';
import { type LedgerPlan, type Numbering, planOf } from './plan';
import { pairRetold } from './retelling';
import { eachInTurns, mapInTurns, setInTurns } from './turns';

/** `stored` holds the account's rows from ten days before the file's first to ten days after its last. */
export async function planFile(
  { account, rows, reviewFrom, covered = [] }: FileBatch,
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

  const isInFile = (day: Day): boolean => day >= from && day <= through;
  const wasInAFile = (...days: Day[]): boolean =>
    covered.some((file) => days.every((day) => day >= file.from && day <= file.through));
  // A file can stop partway through a day, so a stored row of its first or last may simply not be in it.
  const mayDrift = ({ date }: Charge, toldOn: Day): boolean =>
    (date > from && date < through) || (isInFile(date) && (toldOn === date || wasInAFile(date, toldOn)));
  // A posting from before a hold is another purchase, unless the hold's own file would have listed that one.
  const listing = (hasDay: (day: Day) => boolean) => ({
    mayPair: (hold: Charge, posting: Charge): boolean => posting.date >= hold.date || hasDay(posting.date),
  });

  const pairs = (await pairRetold(olds, news, mayDrift)).concat(
    await pairHolds<FeedRow, Arrival>(olds, news, listing(wasInAFile)),
    (await pairHolds<Arrival, FeedRow>(news, olds, listing(isInFile))).map(([arrival, row]): [FeedRow, Arrival] => [
      row,
      arrival,
    ]),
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
