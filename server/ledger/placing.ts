// The ways in which a sync's report finds the transaction that it is about, from the surest to the least sure. Pure.
import { type Day, daysBetween, earlierDay } from '../../core/days';
import { type Charge, chargeOfItem, chargeOfRow, merchantKey, twinKey } from './charges';
import { type Arrival, arrivalOf, type Draft, isInherited, newDraft, revise } from './drafts';
import { namedIds } from './foldChanges';
import { mayHavePostedAs, pairHolds, POSTING_DAYS } from './holds';
import { takePairs } from './pairing';
import type { LedgerPlan } from './plan';
import { pairRetold } from './retelling';
import { eachInTurns, filterInTurns, setInTurns } from './turns';

export interface Placing {
  arrivals: readonly Arrival[];
  /** The reports that have not found their transaction yet. */
  unplaced: Set<Arrival>;
  drafts: Draft[];
  removedIds: ReadonlySet<string>;
}

/** How long after its posting arrived a hold may linger. Seven days, whatever the time of day. */
const LINGERS_MS = 7.5 * 86_400_000;

/** An account that is closed, or has new ids, keeps its history when the bank takes the old ids back. */
export function isRemoved(draft: Draft, { removedIds }: Placing): boolean {
  const isHistory = !draft.row.pending && (draft.account.closed || isInherited(draft));
  return !isHistory && removedIds.has(draft.row.provider_txn_id);
}

const isReleased = ({ row }: Draft): boolean => row.released_from !== null;
const isJustRemovedHold = (draft: Draft, placing: Placing): boolean =>
  draft.row.pending === 1 && !isReleased(draft) && isRemoved(draft, placing);

const chargeOfDraft = (draft: Draft): Charge<Draft> => chargeOfRow(draft.row, draft);

function place({ unplaced }: Placing, draft: Draft, arrival: Arrival): void {
  revise(draft, arrival);
  unplaced.delete(arrival);
}

const placeAll = (placing: Placing, pairs: [Draft, Arrival][]): Promise<void> =>
  eachInTurns(pairs, ([draft, arrival]) => place(placing, draft, arrival));

async function unplacedCharges({ unplaced, removedIds }: Placing): Promise<Set<Charge<Arrival>>> {
  return await setInTurns(unplaced, (each) =>
    chargeOfItem(each.item, each, each.account.id, removedIds.has(each.item.id)),
  );
}

/** Reports that carry or name a known id. */
export async function placeById(placing: Placing): Promise<void> {
  const { unplaced, drafts } = placing;
  if (!drafts.length) return;
  const byId = new Map<string, Draft>();
  const byHoldId = new Map<string, Draft>();
  await eachInTurns(drafts, (draft) => {
    byId.set(draft.row.provider_txn_id, draft);
    if (draft.row.hold_txn_id) byHoldId.set(draft.row.hold_txn_id, draft);
  });

  await eachInTurns(unplaced, (arrival) => {
    const known = byId.get(arrival.item.id);
    if (known) place(placing, known, arrival);
    else if (arrival.item.pending && byHoldId.has(arrival.item.id)) unplaced.delete(arrival);
  });

  // One hold can post as several charges. Only the first takes its place, unless that one has since gone.
  const isVacant = (draft: Draft): boolean => isReleased(draft) || isRemoved(draft, placing) || isInherited(draft);
  await eachInTurns(unplaced, (arrival) => {
    const id = namedIds(arrival).find((each) => byId.has(each) || byHoldId.has(each)) ?? '';
    const named = byId.get(id) ?? byHoldId.get(id);
    if (named && ((named.row.pending && named.row.provider_txn_id === id) || isVacant(named))) {
      place(placing, named, arrival);
    }
  });
}

/** Rows that are known only under the ids of an earlier connection or account. */
export async function placeRetold(placing: Placing): Promise<void> {
  const olds = await setInTurns(await filterInTurns(placing.drafts, isInherited), chargeOfDraft);
  if (!olds.size) return;
  const news = await unplacedCharges(placing);

  // Once history is complete, a like row on another day is another purchase.
  const firstDays = new Map<string, Day>();
  await eachInTurns(placing.arrivals, ({ account, item: { date } }) => {
    if (account.quiet_through) firstDays.set(account.id, earlierDay(firstDays.get(account.id) ?? date, date));
  });
  const mayDrift = ({ accountId, date }: Charge): boolean => date >= (firstDays.get(accountId) ?? 'never');
  await placeAll(placing, await pairRetold(olds, news, mayDrift));

  /** Pairs those on one account, day and merchant that also agree in some detail. */
  async function pairOn(ofReport: (arrival: Arrival) => unknown, ofRow: (row: Draft['row']) => unknown): Promise<void> {
    const keyOf = ({ accountId, date, merchant }: Charge, detail: unknown): string =>
      `${accountId} ${date} ${detail} ${merchantKey(merchant)}`;
    const pairs = await takePairs(
      news,
      olds,
      (told) => keyOf(told, ofReport(told.owner)),
      (old) => keyOf(old, ofRow(old.owner.row)),
    );
    await eachInTurns(pairs, ([told, old]) => place(placing, old.owner, told.owner));
  }

  // One connection saw the hold, and the other sees it posted for another amount.
  await pairOn(
    ({ item, hold }) => (hold ?? (item.pending ? item : null))?.amountCents ?? 'no hold',
    (row) => (row.pending ? row.amount_cents : row.earlier_pending ? row.earlier_amount_cents : 'never held'),
  );
  // A day's history comes in one wave, so a posted row that is still alone was corrected while nobody was listening.
  await pairOn(
    ({ item, account }) => (!item.pending && item.date <= (account.quiet_through ?? '') ? item.amountCents < 0 : 'new'),
    (row) => (row.pending || row.released_from ? 'gone' : row.amount_cents < 0),
  );
}

/** An item that the bank removed, in this sync or before, and gives again with equal date, amount and merchant. */
export async function placeReissued(placing: Placing, kind: 'holds' | 'postings'): Promise<void> {
  const { unplaced, drafts, removedIds } = placing;
  const isVacant = (draft: Draft): boolean =>
    (kind === 'postings' || draft.row.pending === 1) && (isReleased(draft) || isRemoved(draft, placing));
  const vacant = new Map<string, Draft[]>();
  const offer = (draft: Draft): void => {
    const key = twinKey(chargeOfDraft(draft));
    if (!vacant.get(key)?.push(draft)) vacant.set(key, [draft]);
  };
  // They are taken from the end: the oldest of those just removed, and only then a released one.
  const removed = (await filterInTurns(drafts, isVacant)).reverse();
  await eachInTurns([...removed.filter(isReleased), ...removed.filter((draft) => !isReleased(draft))], offer);

  await eachInTurns(unplaced, (arrival) => {
    const { item, hold, account } = arrival;
    const told = kind === 'holds' ? (hold ?? item) : item;
    if (kind === 'holds' && !told.pending) return;
    let draft = vacant.size ? vacant.get(twinKey(chargeOfItem(told, arrival, account.id)))?.pop() : undefined;
    if (draft) place(placing, draft, arrival);
    else if (told === item) {
      drafts.push((draft = newDraft(arrival)));
      unplaced.delete(arrival);
    }
    // What came and went inside this sync can be given again like any other.
    if (draft && removedIds.has(item.id) && isVacant(draft)) offer(draft);
  });
}

/** Likeness counts only in the sync that removes a hold. In a later one, a like posting could be a new purchase. */
export async function placeOnHolds(placing: Placing): Promise<void> {
  const { drafts } = placing;
  const holds = await filterInTurns(drafts, ({ row }) => row.pending);
  const removed = holds.filter((draft) => isJustRemovedHold(draft, placing) && !isInherited(draft));
  const inherited = holds.filter(isInherited);
  if (!removed.length && !inherited.length) return;
  const postings = await unplacedCharges(placing);

  // A posting that names some other hold is not this one's, but a new connection cannot name an inherited hold.
  const mayPair = (_hold: Charge<Draft>, { owner }: Charge<Arrival>): boolean =>
    owner.item.pendingId === null && !owner.hold;
  const holdsOf = (some: Draft[]): Set<Charge<Draft>> => new Set(some.map(chargeOfDraft));
  await placeAll(placing, await pairHolds(holdsOf(removed), postings, { mayPair, justRemoved: true }));
  await placeAll(placing, await pairHolds(holdsOf(inherited), postings));
}

/** A hold that goes some syncs after its posting came takes that posting's place, if there is only one that fits. */
export function mergeLingeringHolds(placing: Placing, now: number): LedgerPlan['merged'] {
  const holds = placing.drafts.filter((draft) => draft.stored && isJustRemovedHold(draft, placing));
  if (!holds.length) return [];
  const postings = new Set(
    placing.drafts
      .filter(({ row, stored }) => stored && !row.pending && !row.hold_txn_id && now - row.created_at <= LINGERS_MS)
      .filter((draft) => !isReleased(draft) && !isRemoved(draft, placing))
      .map(chargeOfDraft),
  );

  const merged: LedgerPlan['merged'] = [];
  for (const hold of holds.map(chargeOfDraft)) {
    const { row } = hold.owner;
    const cameAfter = ({ date, owner }: Charge<Draft>): boolean =>
      owner.row.created_at >= row.created_at &&
      daysBetween(date, row.date) <= (owner.row.created_at > row.created_at ? POSTING_DAYS.before : 0);
    const [only, another] = [...postings].filter((posting) => mayHavePostedAs(hold, posting) && cameAfter(posting));
    if (!only?.owner.stored || another) continue;
    postings.delete(only);
    const posting = only.owner;
    revise(hold.owner, arrivalOf(posting.row, posting.account));
    if (posting.row.state === 'reviewed') row.state = 'reviewed';
    row.alert_spent = 1;
    placing.drafts.splice(placing.drafts.indexOf(posting), 1);
    merged.push({ gone: only.owner.stored, keptId: row.id });
  }
  return merged;
}
