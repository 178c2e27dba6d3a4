// A visit to the provider's hosted page, from opening it to learning how it ended.
import type { LinkProgress, LinkStarted, LinkStatus } from '../../core/accounts/api';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { isAnyOf } from '../db/portable';
import type { Db, Row } from '../db/tables';
import type { VisitState } from '../db/tables/ledger';
import { limitReached } from '../http/refusals';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { changeIfMember, changeMember } from '../members/changeMember';
import { type LinkVisit, troubleOf } from '../providers/bankProvider';
import { digest } from '../secrets/digest';
import { makeDue } from '../sync/accountStore';
import { IN_GOOD_STANDING, logTrouble } from '../sync/standing';
import { SYNC_JOB } from '../sync/syncing';
import { hasRoomForInstitution } from './attach';
import { GRANT_JOB } from './grants';
import { areSynced, waitUntil } from './waiting';

type Link = Row<'links'>;

const PAGE_LASTS_MS = 30 * 60_000;
/** Well inside the half hour for which a public token is good, in case both the webhook and the app go quiet. */
const CHECK_EVERY_MS = 5 * 60_000;
const FORGET_AFTER_MS = 48 * 3_600_000;
const HOLD_REPLY_MS = 2_000;

const hasExpired = (link: Link): boolean => Date.now() >= link.created_at + PAGE_LASTS_MS;

/** `repairing` is the institution to sign in to again. */
export async function startLink(
  context: Context,
  memberId: string,
  { bankId, repairing }: { bankId?: string | null; repairing?: Row<'institutions'> },
): Promise<LinkStarted> {
  const { db, provider, sealer } = context;
  if (!repairing && !(await hasRoomForInstitution(db, memberId))) {
    throw limitReached(`You can link up to ${LIMITS_OF_USE.institutionsPerMember} banks. Remove one to add another.`);
  }
  const accessToken = repairing && sealer.unseal(repairing.sealed_token);
  // A connection that the provider has lost cannot be repaired, and a new one will take its place.
  const repair = accessToken
    ? await provider.startLink({ memberId, accessToken }).catch((error: unknown) => {
        if (troubleOf(error) !== 'gone') throw error;
      })
    : undefined;
  const { linkToken, url } = repair ?? (await provider.startLink({ memberId, bankId }));
  const link: Link = {
    id: newId(),
    member_id: memberId,
    provider: provider.name,
    token_hash: digest(linkToken),
    sealed_token: sealer.seal(linkToken),
    institution_id: repair && repairing ? repairing.id : null,
    state: 'open',
    due_at: Date.now() + CHECK_EVERY_MS,
    created_at: Date.now(),
  };
  await changeMember(context, memberId, ({ tx }) => tx.insertInto('links').values(link).execute());
  return { id: link.id, url };
}

/** A late word is still taken, since the member did connect a bank. */
export async function hearVisitEnded(context: Context, linkToken: string, publicTokens: string[]): Promise<void> {
  const links = context.db.selectFrom('links').selectAll();
  const link = await links.where('token_hash', '=', digest(linkToken)).executeTakeFirst();
  if (!link) return;
  if (publicTokens.length && !link.institution_id)
    await recordVisit(context, link, { state: 'finished', publicTokens });
  else context.jobs.inBackground('check a link', checkLink(context, link));
}

async function checkLink(context: Context, link: Link): Promise<void> {
  if (link.state === 'finished' || link.provider !== context.provider.name) return;
  const visit = await askAboutVisit(context, link).catch((error: unknown): LinkVisit => {
    logTrouble(context.log, 'check a link', error);
    return { state: troubleOf(error) === 'gone' ? 'cancelled' : link.state, publicTokens: [] };
  });
  const state = visit.state === 'open' && hasExpired(link) ? 'cancelled' : visit.state;
  if (state !== link.state || visit.publicTokens.length) await recordVisit(context, link, { ...visit, state });
}

async function askAboutVisit({ db, provider, sealer }: Context, link: Link): Promise<LinkVisit> {
  const visit = await provider.readLink(sealer.unseal(link.sealed_token));
  if (!link.institution_id) return visit;
  if (visit.state !== 'finished') return { state: visit.state, publicTokens: [] };

  // A repair exchanges nothing, and only the connection itself can say that it worked.
  const institutions = db.selectFrom('institutions').select('sealed_token');
  const { sealed_token } = await institutions.where('id', '=', link.institution_id).executeTakeFirstOrThrow();
  const state = await provider.describe(sealer.unseal(sealed_token)).then(
    (): VisitState => 'finished',
    (error: unknown): VisitState => (troubleOf(error) === 'hiccup' ? 'open' : 'unavailable'),
  );
  return { state, publicTokens: [] };
}

async function recordVisit(context: Context, link: Link, { state, publicTokens }: LinkVisit): Promise<void> {
  const now = Date.now();
  const grants = publicTokens.map((publicToken) => ({
    id: digest(publicToken),
    link_id: link.id,
    member_id: link.member_id,
    provider: link.provider,
    sealed_token: context.sealer.seal(publicToken),
    state: 'waiting' as const,
    due_at: now,
    failures: 0,
    created_at: now,
  }));
  await changeIfMember(context, link.member_id, async ({ tx }) => {
    const unfinished = tx.updateTable('links').where('id', '=', link.id).where('state', '!=', 'finished');
    const { numUpdatedRows } = await unfinished.set({ state }).executeTakeFirst();
    if (numUpdatedRows && state === 'finished' && link.institution_id) {
      const repaired = tx.updateTable('institutions').set({ ...IN_GOOD_STANDING, expiring: 0 });
      await repaired.where('id', '=', link.institution_id).execute();
      await makeDue(tx, link.institution_id);
    }
    if (!grants.length) return;
    await tx
      .insertInto('link_grants')
      .values(grants)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  context.jobs.wake(link.institution_id ? SYNC_JOB : GRANT_JOB);
}

/** Waits a moment for work that is under way, so that `linked` usually comes with the first transactions. */
export async function linkProgress(context: Context, link: Link): Promise<LinkProgress> {
  const { db } = context;
  let asking = link.state === 'open' || !hasExpired(link);
  if (asking) {
    const check = checkLink(context, link).finally(() => (asking = false));
    context.jobs.inBackground('check a link', check);
  }
  await waitUntil(async () => {
    if (asking) return false;
    const { working, institutionIds } = await readOutcome(db, link);
    return !working && areSynced(db, institutionIds);
  }, HOLD_REPLY_MS);

  const { status, institutionIds } = await readOutcome(db, link);
  if (status !== 'linked') return { status, accountIds: [] };
  const accounts = db
    .selectFrom('accounts')
    .select('id')
    .where(isAnyOf(db, 'institution_id', institutionIds));
  // Ids sort by when they were made.
  const accountIds = (await accounts.execute()).map(({ id }) => id).filter((id) => id > link.id);
  return { status, accountIds: accountIds.sort() };
}

interface Outcome {
  status: LinkStatus;
  working: boolean;
  institutionIds: string[];
}

async function readOutcome(db: Db, { id, institution_id: repaired }: Link): Promise<Outcome> {
  const link = await db.selectFrom('links').select('state').where('id', '=', id).executeTakeFirst();
  const grants = await db.selectFrom('link_grants').selectAll().where('link_id', '=', id).execute();
  const state = link?.state ?? 'cancelled';
  const working = grants.some((grant) => grant.state === 'waiting');
  const institutionIds =
    repaired && state === 'finished' ? [repaired] : grants.flatMap((grant) => grant.institution_id ?? []);
  let status: LinkStatus = grants.length || state === 'unavailable' ? 'unavailable' : 'cancelled';
  if (institutionIds.length) status = 'linked';
  return { status: working || state === 'open' ? 'waiting' : status, working, institutionIds };
}

/** Follows up links that nobody is asking about, and forgets old ones. */
export function linkJob(context: Context): Job<Link> {
  const { db } = context;
  return {
    name: 'check a link',
    concurrency: 16,
    ...dueRows(db, { table: 'links', dueAt: 'due_at', leaseMs: CHECK_EVERY_MS }),
    async run(link) {
      const forgetAt = link.created_at + FORGET_AFTER_MS;
      if (Date.now() < forgetAt) {
        await checkLink(context, link);
        if (link.state !== 'finished' && !hasExpired(link)) return;
        await db.updateTable('links').set({ due_at: forgetAt }).where('id', '=', link.id).execute();
        return;
      }
      const inUse = db.selectFrom('link_grants').select('id').where('link_id', '=', link.id);
      await db
        .deleteFrom('links')
        .where('id', '=', link.id)
        .where(({ not, exists }) => not(exists(inUse.where('due_at', 'is not', null))))
        .execute();
    },
  };
}
