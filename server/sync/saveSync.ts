import type { Context } from '../context';
import type { AccountRow } from '../db/tables/ledger';
import { applyBatch } from '../ledger/applyBatch';
import type { DoneAhead } from '../ledger/doneAhead';
import type { FoldedChanges } from '../ledger/foldChanges';
import { changesShape, fedBy, joinRecognised, planListing, saveListing } from '../ledger/listings';
import { saveBatch, takesParts } from '../ledger/longBatch';
import { changeIfMember, type MemberChange } from '../members/changeMember';
import { followLedger } from '../members/following';
import { isRetired, readHoldingRows } from '../members/holdings';
import type { Trouble } from '../providers/bankProvider';
import { healthAfter, HEALTHY } from './connectionHealth';
import type { Fetched } from './fetchSync';
import { endLease, type Leased } from './leases';
import { nextLookForHistoryAt, nextTryAt, SYNC_EVERY_MS } from './retries';

/** Either the institution as it now stands, if the lease still held, or the accounts whose past must be fetched first. */
type Saved = { institution: Leased | undefined } | { joining: string[] };

type Folded = Omit<Fetched, 'changes'> & FoldedChanges;

/** Gives nothing for a member who has been deleted. */
export async function saveSync(context: Context, leased: Leased, fetched: Folded): Promise<Saved | undefined> {
  const { reports, removedIds, historyComplete } = fetched;
  const rowCount = reports.length + removedIds.size;
  const joined =
    takesParts(context, rowCount) &&
    (await changeIfMember(context, leased.member_id, (change) => joinFirst(change, leased, fetched)));
  if (joined) return { institution: joined };
  return saveBatch(context, leased.member_id, {
    rowCount,
    async expect(change) {
      const accounts = await accountsFedBy(change, leased);
      const asExpected = { freshIds: new Set<string>(), reshaped: false };
      return accounts && { source: 'feed', accounts, ...asExpected, reports, removedIds, historyComplete };
    },
    save: (change, ahead) => saveTogether(change, leased, fetched, ahead),
  });
}

/** Nothing if the sync has lost its lease, as it then tells of a connection that may have been replaced. */
async function accountsFedBy({ tx, member }: MemberChange, leased: Leased): Promise<AccountRow[] | undefined> {
  const { logins, accounts } = await readHoldingRows(tx, member.id);
  const isOurs = logins.some(({ id, lease_id }) => id === leased.id && lease_id === leased.lease_id);
  return isOurs ? fedBy(leased, accounts) : undefined;
}

/** Accounts that a long history shows to be old ones are joined alone. The sync keeps its lease, and starts again. */
async function joinFirst(change: MemberChange, leased: Leased, { listed, reports }: Folded): Promise<Leased | null> {
  if (!(await accountsFedBy(change, leased))) return null;
  const plan = await planListing(change, { login: leased, listed, asOf: Date.now() });
  const survivor = changesShape(plan) ? null : await joinRecognised(change, leased, reports);
  if (survivor) await followLedger(change, { reshaped: true });
  return survivor;
}

async function saveTogether(change: MemberChange, leased: Leased, fetched: Folded, ahead?: DoneAhead): Promise<Saved> {
  const { cursor, historyComplete, connection, fromTheStart, listed, reports, removedIds } = fetched;
  const now = Date.now();
  const plan = await planListing(change, { login: leased, listed, asOf: connection.dataAsOf ?? now });
  const { joining } = plan;
  if (isRetired(leased, plan.before.logins, change.installation)) return { institution: undefined };
  if (fromTheStart !== 'all' && joining.some((id) => !fromTheStart.includes(id))) return { joining };

  const awaitedSince = historyComplete ? null : Math.min(leased.history_awaited_since ?? now, now);
  const institution = await endLease(change.tx, leased, {
    ...HEALTHY,
    cursor,
    last_sync_at: now,
    data_as_of: connection.dataAsOf ?? leased.data_as_of,
    history_awaited_since: awaitedSince,
    next_sync_at: awaitedSince === null ? now + SYNC_EVERY_MS : nextLookForHistoryAt(awaitedSince),
  });
  if (!institution) return { institution };

  const { login, ...accounts } = await saveListing(change, institution, plan, reports);
  await applyBatch(change, { source: 'feed', ...accounts, reports, removedIds, historyComplete }, { ahead });
  return { institution: login };
}

export async function saveFailure({ tx }: MemberChange, leased: Leased, trouble: Trouble): Promise<Leased | undefined> {
  const current = await tx.selectFrom('institutions').selectAll().where('id', '=', leased.id).executeTakeFirst();
  if (!current) return undefined;
  const failures = current.failures + 1;
  const needsMember = trouble === 'loginExpired' || trouble === 'gone';
  return endLease(tx, leased, {
    ...healthAfter(trouble, current, failures),
    failures,
    next_sync_at: needsMember ? Date.now() + SYNC_EVERY_MS : nextTryAt(failures),
  });
}
