import { newId } from '../db/ids';
import type { MemberChange } from '../members/changeMember';
import { followLedger } from '../members/following';
import { settingsOf } from '../members/memberRows';
import type { Trouble } from '../providers/bankProvider';
import { prepareAccounts, saveAccounts } from './accountStore';
import type { Fetched } from './fetchSync';
import type { FoldedChanges } from './foldChanges';
import { endLease, type Leased } from './leases';
import { newsOf } from './news';
import { planTransactions } from './planTransactions';
import { nextTryAt } from './retries';
import { IN_GOOD_STANDING, standingAfter } from './standing';
import { readCandidates, saveTransactions } from './transactionStore';

const SYNC_EVERY_MS = 4 * 3_600_000;
/** In case the webhook for the rest of the history is lost. */
const AWAITING_HISTORY_MS = 30 * 60_000;

/** Either the institution as it now stands, if the lease still held, or the accounts whose past must be fetched first. */
type Saved = { institution: Leased | undefined } | { joining: string[] };

export async function saveSync(
  change: MemberChange,
  leased: Leased,
  fetched: Omit<Fetched, 'changes'> & FoldedChanges,
): Promise<Saved> {
  const { cursor, historyComplete, connection, fromTheStart } = fetched;
  const work = await prepareAccounts(change, leased, fetched.listed);
  const { joining } = work;
  if (fromTheStart !== 'all' && joining.some((id) => !fromTheStart.includes(id))) return { joining };

  const now = Date.now();
  const institution = await endLease(change.tx, leased, {
    ...IN_GOOD_STANDING,
    cursor,
    last_sync_at: now,
    data_as_of: connection.dataAsOf ?? leased.data_as_of,
    next_sync_at: now + (historyComplete ? SYNC_EVERY_MS : AWAITING_HISTORY_MS),
  });
  if (!institution) return { institution };

  const accounts = work.rows.filter((row) => row.institution_id === leased.id && !row.foreign_currency);
  const settings = settingsOf(change.member);
  const stored = await readCandidates(change, accounts, fetched);
  const lastArrival = change.member.last_arrival;
  const plan = planTransactions({ ...fetched, accounts, stored, settings, lastArrival, newId });

  const rows = historyComplete ? work.rows.map((row) => ({ ...row, quiet_through: null })) : work.rows;
  await saveAccounts(change, { ...work, rows }, ({ id }) => plan.heldCents.get(id) ?? 0);
  await saveTransactions(change, plan);
  await followLedger(change, newsOf(plan, stored));
  return { institution };
}

export async function saveFailure({ tx }: MemberChange, leased: Leased, trouble: Trouble): Promise<Leased | undefined> {
  const current = await tx.selectFrom('institutions').selectAll().where('id', '=', leased.id).executeTakeFirst();
  if (!current) return undefined;
  const failures = current.failures + 1;
  const needsMember = trouble === 'loginExpired' || trouble === 'gone';
  return endLease(tx, leased, {
    ...standingAfter(trouble, current, failures),
    failures,
    next_sync_at: needsMember ? Date.now() + SYNC_EVERY_MS : nextTryAt(failures),
  });
}
