// What the app is told while it waits for a link.
import type { LinkProgress, LinkStatus } from '../../core/accounts/api';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { confirmAccounts } from '../ledger/editAccount';
import { changeMember } from '../members/changeMember';
import { readHoldingRows } from '../members/holdings';
import { checkLink, hasExpired, type Link } from './links';
import { areSynced, waitUntil } from './waiting';

const HOLD_REPLY_MS = 2_000;
/** However often the app asks us. */
const ASK_PROVIDER_EVERY_MS = 2_000;

interface Outcome {
  status: LinkStatus;
  /** The visit has ended, and the server is still at work on what it brought. */
  working: boolean;
  institutionIds: string[];
  reason?: string;
}

async function takeTurnToAsk(db: Db, link: Link): Promise<boolean> {
  const now = Date.now();
  const isOver = link.state === 'finished' || (link.state !== 'open' && hasExpired(link));
  if (isOver || Math.abs(now - link.asked_at) < ASK_PROVIDER_EVERY_MS) return false;
  const unasked = db.updateTable('links').where('id', '=', link.id).where('asked_at', '=', link.asked_at);
  return (await unasked.set({ asked_at: now }).executeTakeFirst()).numUpdatedRows > 0;
}

/** Waits a moment for work that is under way, so that `linked` usually comes with the first transactions. */
export async function linkProgress(context: Context, link: Link): Promise<LinkProgress> {
  const { db } = context;
  let asking = await takeTurnToAsk(db, link);
  if (asking) {
    const check = checkLink(context, link).finally(() => (asking = false));
    context.jobs.inBackground('check a link', check);
  }
  await waitUntil(async () => {
    if (asking) return false;
    const { working, institutionIds } = await readOutcome(db, link);
    return !working && areSynced(db, institutionIds);
  }, HOLD_REPLY_MS);

  const { status, institutionIds, reason } = await readOutcome(db, link);
  if (status !== 'linked') return { status, accountIds: [], reason };
  const { accounts } = await readHoldingRows(db, link.member_id);
  const linked = accounts.filter(({ institution_id }) => institutionIds.includes(institution_id));
  const added = linked.filter(({ appeared_at }) => appeared_at >= link.created_at);
  const accountIds = added.map(({ id }) => id);
  // The app shows their types next. Had it stopped asking, Home would.
  if (added.some(({ unconfirmed }) => unconfirmed)) {
    await changeMember(context, link.member_id, (change) => confirmAccounts(change, accountIds));
  }
  const closedIds = linked.flatMap(({ id, closed_at }) => ((closed_at ?? 0) >= link.created_at ? id : []));
  return { status, accountIds, ...(closedIds.length > 0 && { closedIds }) };
}

async function readOutcome(db: Db, { id }: Link): Promise<Outcome> {
  const link = await db.selectFrom('links').selectAll().where('id', '=', id).executeTakeFirst();
  const state = link?.state ?? 'cancelled';
  if (link?.institution_id && state === 'finished') return readRepair(db, link.institution_id, link.asked_at);

  const grants = await db.selectFrom('link_grants').selectAll().where('link_id', '=', id).execute();
  const working = grants.some((grant) => grant.state === 'waiting');
  const institutionIds = grants.flatMap((grant) => grant.institution_id ?? []);
  let status: LinkStatus = grants.length || state === 'unavailable' ? 'unavailable' : 'cancelled';
  if (institutionIds.length) status = 'linked';
  const reason = grants.find(({ refusal }) => refusal)?.refusal ?? undefined;
  return { status: working || state === 'open' ? 'waiting' : status, working, institutionIds, reason };
}

/** Signing in again has worked only once a sync has. */
async function readRepair(db: Db, institutionId: string, signedInAt: number): Promise<Outcome> {
  const institutions = db.selectFrom('institutions').select(['status', 'last_sync_at']);
  const login = await institutions.where('id', '=', institutionId).executeTakeFirst();
  if (login?.status !== 'active') return { status: 'unavailable', working: false, institutionIds: [] };
  const working = (login.last_sync_at ?? 0) < signedInAt;
  return { status: working ? 'waiting' : 'linked', working, institutionIds: [institutionId] };
}
