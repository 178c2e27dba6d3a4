// Decides which stored transaction each of the bank's reports is about, and what follows from it. Pure.
import type { AlertSettings } from '../../core/alerts/api';
import { deservesAlert } from '../../core/alerts/movements';
import { toFlag } from '../db/columns';
import {
  type Arrival,
  byPosition,
  type Draft,
  draftOf,
  type FedAccount,
  type FeedRow,
  firstDayToReview,
  isInherited,
  isQuiet,
  release,
} from './drafts';
import type { FoldedChanges } from './foldChanges';
import { isRemoved, mergeLingeringHolds, placeById, placeOnHolds, placeReissued, placeRetold } from './placing';
import { type LedgerPlan, type Numbering, planOf } from './plan';
import { eachInTurns } from './turns';

interface FeedInput extends FoldedChanges, Numbering {
  historyComplete: boolean;
  accounts: readonly FedAccount[];
  /** At least the open holds, and the rows that the reports name or could be. */
  stored: readonly FeedRow[];
  settings: AlertSettings;
}

export interface FeedPlan extends LedgerPlan {
  /** Pending money out, as a positive sum, by account id. */
  heldCents: Map<string, number>;
}

export async function planFeed(input: FeedInput): Promise<FeedPlan> {
  const { removedIds, historyComplete, settings } = input;
  const [drafts, arrivals] = [await draftsOf(input), await arrivalsOf(input)];
  const placing = { arrivals, unplaced: new Set(arrivals), drafts, removedIds };
  await placeById(placing);
  await placeRetold(placing);
  await placeReissued(placing, 'holds');
  await placeOnHolds(placing);
  await placeReissued(placing, 'postings');
  const merged = mergeLingeringHolds(placing, input.now);

  const alerting: Draft[] = [];
  const heldCents = new Map<string, number>();
  await eachInTurns(drafts, (draft) => {
    const { row, account } = draft;
    const vanished = historyComplete && row.pending && isInherited(draft);
    if (vanished || isRemoved(draft, placing)) release(draft);
    if (spendAlert(draft, settings)) alerting.push(draft);
    if (row.pending && row.released_from === null && row.amount_cents < 0) {
      heldCents.set(account.id, (heldCents.get(account.id) ?? 0) - row.amount_cents);
    }
  });
  const alerts = alerting.sort(byPosition).map(({ row }) => row);
  return { ...(await planOf(drafts, input)), merged, alerts, heldCents };
}

async function draftsOf({ stored, accounts }: FeedInput): Promise<Draft[]> {
  const accountOf = new Map(accounts.map((account) => [account.id, account]));
  // Whole-number keys come out in order, with no sort to keep others waiting.
  const byArrival: Record<number, Draft> = {};
  await eachInTurns(stored, (row) => {
    const account = accountOf.get(row.account_id);
    if (account) byArrival[row.arrival] = draftOf(row, account);
  });
  return Object.values(byArrival);
}

async function arrivalsOf({ reports, accounts }: FeedInput): Promise<Arrival[]> {
  const accountOf = new Map(
    accounts.map((account) => [account.provider_account_id, { account, reviewFrom: firstDayToReview(account) }]),
  );
  const arrivals: Arrival[] = [];
  await eachInTurns(reports, ({ item, hold, position }) => {
    const fed = accountOf.get(item.accountId);
    if (fed) arrivals.push({ item, hold, position, account: fed.account, reviewFrom: fed.reviewFrom });
  });
  return arrivals;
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
