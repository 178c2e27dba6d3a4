// Decides which stored transaction each of the bank's reports is about, and what follows from it. Pure.
import type { AlertSettings } from '../../core/alerts/api';
import { deservesAlert } from '../../core/alerts/movements';
import { compareText } from '../../core/text';
import { toFlag } from '../db/columns';
import { type FoldedChanges, namedIds } from './foldChanges';
import {
  type Arrival,
  type Draft,
  type FedAccount,
  FEED_COLUMNS,
  type FeedRow,
  firstDayToReview,
  isInherited,
  isQuiet,
  newDraft,
  release,
  revise,
} from './ledgerDraft';
import { pairByLikeness } from './likeness';
import { pairTwins } from './twins';

interface PlanInput extends FoldedChanges {
  historyComplete: boolean;
  /** The accounts that this connection feeds. Reports about any other are passed over. */
  accounts: readonly FedAccount[];
  /** At least the rows that the reports name, the holds, and the inherited rows on the reports' dates. */
  stored: readonly FeedRow[];
  settings: AlertSettings;
  lastArrival: number;
  newId: () => string;
}

export interface TransactionPlan {
  /** By date, with ids in that order too, which is the quickest way into the indexes. */
  added: FeedRow[];
  changed: FeedRow[];
  changedColumns: Set<(typeof FEED_COLUMNS)[number]>;
  /** In the bank's order. */
  alerts: { row: FeedRow; account: FedAccount }[];
  /** Pending money out, as a positive sum, by account id. */
  heldCents: Map<string, number>;
}

export function planTransactions(input: PlanInput): TransactionPlan {
  const { removedIds, historyComplete } = input;
  const drafts = draftsOf(input);
  const unplaced = placeById(arrivalsOf(input), drafts, removedIds);
  pairTwins(unplaced, drafts, removedIds);

  // A hold that came and went inside this sync can be settled like any other.
  for (const arrival of unplaced) {
    if (!arrival.item.pending) continue;
    drafts.push(newDraft(arrival));
    unplaced.delete(arrival);
  }
  settleGoneHolds(unplaced, drafts, removedIds);
  for (const arrival of unplaced) drafts.push(newDraft(arrival));

  for (const draft of drafts) {
    const vanished = historyComplete && draft.row.pending && isInherited(draft);
    if (vanished || removedIds.has(draft.row.provider_txn_id)) release(draft);
  }
  return conclude(drafts, input);
}

function draftsOf({ stored, accounts }: PlanInput): Draft[] {
  const accountOf = new Map(accounts.map((account) => [account.id, account]));
  const drafts: Draft[] = [];
  for (const row of stored) {
    const account = accountOf.get(row.account_id);
    if (account) drafts.push({ row: { ...row }, stored: row, account, position: Number.MAX_SAFE_INTEGER });
  }
  return drafts.sort((one, other) => one.row.arrival - other.row.arrival);
}

function arrivalsOf({ reports, accounts }: PlanInput): Arrival[] {
  const accountOf = new Map(
    accounts.map((account) => [account.provider_account_id, { account, reviewFrom: firstDayToReview(account) }]),
  );
  const arrivals: Arrival[] = [];
  for (const { item, hold, position } of reports) {
    const fed = accountOf.get(item.accountId);
    if (fed) arrivals.push({ item, hold, position, account: fed.account, reviewFrom: fed.reviewFrom });
  }
  return arrivals;
}

/** Applies the reports that carry or name a known id, and returns the rest. */
function placeById(arrivals: Arrival[], drafts: Draft[], removedIds: ReadonlySet<string>): Set<Arrival> {
  const byId = new Map<string, Draft>();
  const byHoldId = new Map<string, Draft>();
  for (const draft of drafts) {
    byId.set(draft.row.provider_txn_id, draft);
    if (draft.row.hold_txn_id) byHoldId.set(draft.row.hold_txn_id, draft);
  }

  const unplaced = new Set<Arrival>();
  for (const arrival of arrivals) {
    const known = byId.get(arrival.item.id);
    if (known) revise(known, arrival);
    else if (!arrival.item.pending || !byHoldId.has(arrival.item.id)) unplaced.add(arrival);
  }

  // One hold can post as several charges. Only the first takes its place, unless that one has since gone.
  const isVacant = (draft: Draft): boolean =>
    draft.row.released_from !== null || removedIds.has(draft.row.provider_txn_id) || isInherited(draft);
  for (const arrival of unplaced) {
    const id = namedIds(arrival).find((each) => byId.has(each) || byHoldId.has(each)) ?? '';
    const named = byId.get(id) ?? byHoldId.get(id);
    if (!named || (named.row.provider_txn_id !== id && !isVacant(named))) continue;
    revise(named, arrival);
    unplaced.delete(arrival);
  }
  return unplaced;
}

/** Likeness counts only in the sync that removes a hold. In a later one, a like posting could be a new purchase. */
function settleGoneHolds(unplaced: Set<Arrival>, drafts: Draft[], removedIds: ReadonlySet<string>): void {
  const holds = drafts.flatMap((draft) => {
    const { row } = draft;
    if (!row.pending) return [];
    const { account_id: accountId, amount_cents: amountCents, merchant, date } = row;
    const justRemoved = row.released_from === null && removedIds.has(row.provider_txn_id);
    return justRemoved || isInherited(draft) ? [{ accountId, amountCents, merchant, date, justRemoved, draft }] : [];
  });
  if (!holds.length) return;
  const postings = [...unplaced]
    .filter(({ item }) => !removedIds.has(item.id))
    .map((arrival) => ({ ...arrival.item, accountId: arrival.account.id, arrival }));

  // A posting that names some other hold is not this one's, but a new connection cannot name an inherited hold.
  const pairs = pairByLikeness(
    holds,
    postings,
    ({ draft }, { pendingId, arrival }) => isInherited(draft) || (pendingId === null && !arrival.hold),
  );
  for (const [{ draft }, { arrival }] of pairs) {
    revise(draft, arrival);
    unplaced.delete(arrival);
  }
}

function conclude(drafts: Draft[], { settings, lastArrival, newId }: PlanInput): TransactionPlan {
  const plan: TransactionPlan = { added: [], changed: [], changedColumns: new Set(), alerts: [], heldCents: new Map() };
  for (const draft of drafts.sort((one, other) => one.position - other.position)) {
    const { row, stored, account } = draft;
    if (spendAlert(draft, settings)) plan.alerts.push(draft);
    if (!stored) row.arrival = lastArrival + plan.added.push(row);
    const differing = stored ? FEED_COLUMNS.filter((column) => row[column] !== stored[column]) : [];
    if (differing.length) plan.changed.push(row);
    for (const column of differing) plan.changedColumns.add(column);
    if (row.pending && row.released_from === null && row.amount_cents < 0) {
      plan.heldCents.set(account.id, (plan.heldCents.get(account.id) ?? 0) - row.amount_cents);
    }
  }
  for (const row of plan.added.sort((one, other) => compareText(one.date, other.date))) row.id = newId();
  return plan;
}

/** A transaction has one chance to alert, when it first shows. Only a hold that is too small keeps it for posting. */
function spendAlert({ row, stored, account }: Draft, settings: AlertSettings): boolean {
  if (row.alert_spent || row.released_from !== null) return false;
  const shows = !stored || stored.released_from !== null;
  if (!shows && row.pending) return false;
  const tooSmall = Math.abs(row.amount_cents) < Math.max(settings.notifyMinAmountCents, 1);
  row.alert_spent = toFlag(!(row.pending && tooSmall));
  const alertsMuted = Boolean(account.alerts_muted);
  return !isQuiet(account, row.date) && deservesAlert(row.amount_cents, { alertsMuted }, settings);
}
