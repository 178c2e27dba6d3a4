// Two accounts turn out to be one. The older keeps its id and all that the member did; the live one feeds it. Pure.
import { isSpendingType } from '../../core/accounts/counting';
import type { Day } from '../../core/days';
import type { AccountRow, SharedAccountRow } from '../db/tables/ledger';
import { isKeptByHand } from '../members/doubts';
import type { HoldingRows } from '../members/holdings';
import { withBalance } from './balances';
import { chargeOfRow, spanOf } from './charges';
import { arrivalOf, type Draft, draftOf, type FeedRow, firstDayToReview, revise } from './drafts';
import { pairHolds } from './holds';
import { takePairs } from './pairing';
import { type LedgerPlan, planOf } from './plan';
import { quietMidStream, shareOf } from './planAccounts';
import type { AccountPair } from './recognising';
import { pairRetold } from './retelling';
import { eachInTurns, setInTurns } from './turns';

export interface JoinInput extends AccountPair {
  holdings: HoldingRows;
  /** The older's login is about to be replaced by the newer's. */
  takesOver: boolean;
  newerRows: readonly FeedRow[];
  /** Not needed when the newer has none. */
  olderRows: readonly FeedRow[];
  today: Day;
}

export interface JoinPlan extends LedgerPlan {
  account: AccountRow;
  /** The logins that go on listing it without feeding it. */
  shares: SharedAccountRow[];
}

/** Higher is the better source of what comes next. */
function liveliness(account: AccountRow, { logins }: HoldingRows): number {
  if (account.closed) return 0;
  if (isKeptByHand(account)) return 1;
  return logins.some(({ id, status }) => id === account.institution_id && status === 'needsReauth') ? 2 : 3;
}

function feederOf({ older, newer, holdings, takesOver, newerRows }: JoinInput): AccountRow {
  const lead = takesOver ? 1 : liveliness(newer, holdings) - liveliness(older, holdings);
  if (lead !== 0) return lead > 0 ? newer : older;
  if (isKeptByHand(older)) return (newer.balance_at ?? 0) >= (older.balance_at ?? 0) ? newer : older;
  // A joint account stays with its first login, unless the second has begun to bring rows under its own ids.
  return newerRows.length || older.closed ? newer : older;
}

function fedByNewer({ older, newer, takesOver, today }: JoinInput): AccountRow {
  const { id, type_chosen, included, alerts_muted, appeared_at, unconfirmed } = older;
  const { debt, current_cents, available_cents, held_cents, overdraft_cents, balance_at } = older;
  const type = type_chosen && !newer.foreign_currency ? older.type : newer.type;
  const isMidStream = older.institution_id === newer.institution_id && !takesOver && newer.quiet_through !== null;
  return {
    ...newer,
    ...(newer.balance_cents === null && {
      debt,
      current_cents,
      available_cents,
      held_cents,
      overdraft_cents,
      balance_at,
    }),
    ...{ id, type, alerts_muted, appeared_at, unconfirmed },
    type_chosen: type_chosen || newer.type_chosen,
    included: isSpendingType(type) ? included : 0,
    linked_on: isKeptByHand(older) ? newer.linked_on : older.linked_on,
    quiet_through: isMidStream ? quietMidStream(older, today) : newer.quiet_through,
    generation: Math.max(older.generation, newer.generation) + 1,
  };
}

export async function planJoin(input: JoinInput): Promise<JoinPlan> {
  const { older, newer, holdings, takesOver } = input;
  const feeder = feederOf(input);
  const account = withBalance({
    ...(feeder === newer ? fedByNewer(input) : older),
    carried_cents: older.carried_cents ?? newer.carried_cents,
    apart_from: `${older.apart_from} ${newer.apart_from}`.trim(),
  });

  const other = feeder === newer ? older : newer;
  const stillLists = !other.closed && !isKeptByHand(other) && other.provider_account_id !== '' && !takesOver;
  const shares = [...holdings.shares, ...(stillLists ? [shareOf(other)] : [])]
    .filter(({ account_id }) => account_id === older.id || account_id === newer.id)
    .filter(({ institution_id }) => institution_id !== account.institution_id || !account.provider_account_id)
    .map((share) => ({ ...share, account_id: older.id }));
  return { ...(await planRows(input, account, feeder)), account, shares };
}

async function planRows(input: JoinInput, account: AccountRow, feeder: AccountRow): Promise<LedgerPlan> {
  const { older, newer, olderRows, newerRows } = input;
  const newerFeeds = feeder === newer;
  const chargesOf = async (rows: readonly FeedRow[]) => await setInTurns(rows, (row) => chargeOfRow(row, row, ''));
  const [past, live] = [
    await chargesOf(newerFeeds ? olderRows : newerRows),
    await chargesOf(newerFeeds ? newerRows : olderRows),
  ];
  const firstDay = spanOf(live)?.from ?? '';
  const idOf = ({ owner }: { owner: FeedRow }): string => owner.provider_txn_id;
  const pairs = [
    (await takePairs(past, live, idOf, idOf)).map(([one, other]) => [one.owner, other.owner] as const),
    await pairRetold(past, live, ({ date }) => date >= firstDay),
    await pairHolds(past, live),
  ].flat();

  const drafts: Draft[] = [];
  const merged: LedgerPlan['merged'] = [];
  const reviewFrom = firstDayToReview(newer);
  await eachInTurns(pairs, ([pastRow, liveRow]) => {
    const [kept, gone] = newerFeeds ? [pastRow, liveRow] : [liveRow, pastRow];
    const draft = draftOf(kept, account);
    if (newerFeeds && gone.released_from === null) revise(draft, arrivalOf(gone, account));
    // An older one arrived as reviewed, which says nothing of what the member has seen.
    if (gone.state === 'reviewed' && gone.released_from === null && gone.date >= reviewFrom)
      draft.row.state = 'reviewed';
    if (gone.alert_spent) draft.row.alert_spent = 1;
    drafts.push(draft);
    merged.push({ gone, keptId: kept.id });
  });
  await eachInTurns(newerFeeds ? live : past, ({ owner }) => {
    const draft = draftOf(owner, account);
    const isCurrent = newerFeeds && owner.generation === newer.generation;
    Object.assign(draft.row, { account_id: older.id, generation: account.generation - Number(!isCurrent) });
    drafts.push(draft);
  });
  return { ...(await planOf(drafts, { lastArrival: 0, newId: () => '', now: 0 })), merged };
}
