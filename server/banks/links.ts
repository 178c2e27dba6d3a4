// A visit to the provider's hosted page, and learning how it ended.
import type { Context } from '../context';
import type { Row } from '../db/tables';
import type { VisitState } from '../db/tables/ledger';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { makeDue } from '../ledger/accountStore';
import { changeIfMember } from '../members/changeMember';
import { type LinkVisit, troubleOf } from '../providers/bankProvider';
import { digest } from '../secrets/digest';
import { HEALTHY, logTrouble } from '../sync/connectionHealth';
import { SYNC_JOB } from '../sync/syncing';
import { GRANT_JOB } from './grants';

export type Link = Row<'links'>;

const PAGE_LASTS_MS = 30 * 60_000;
/** Well inside the half hour for which a public token is good, in case both the webhook and the app go quiet. */
export const CHECK_EVERY_MS = 5 * 60_000;
const FORGET_AFTER_MS = 48 * 3_600_000;

export const hasExpired = (link: Link): boolean => Date.now() >= link.created_at + PAGE_LASTS_MS;

/** A late word is still taken, since the member did connect a bank. */
export async function hearVisitEnded(context: Context, linkToken: string, publicTokens: string[]): Promise<void> {
  const links = context.db.selectFrom('links').selectAll();
  const link = await links.where('token_hash', '=', digest(linkToken)).executeTakeFirst();
  if (!link) return;
  if (publicTokens.length && !link.institution_id)
    await recordVisit(context, link, { state: 'finished', publicTokens });
  else context.jobs.inBackground('check a link', checkLink(context, link));
}

export async function checkLink(context: Context, link: Link): Promise<void> {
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
    const { numUpdatedRows } = await unfinished.set({ state, asked_at: now }).executeTakeFirst();
    if (numUpdatedRows && state === 'finished' && link.institution_id) {
      const repaired = tx.updateTable('institutions').set({ ...HEALTHY, expiring: 0, offers_accounts: 0 });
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

/** Follows up links that nobody is asking about, and forgets old ones. */
export function linkJob(context: Context): Job<Link> {
  const { db } = context;
  return {
    name: 'check a link',
    concurrency: 16,
    ...dueRows(db, { table: 'links', dueAt: 'due_at', leaseMs: CHECK_EVERY_MS, longestWaitMs: FORGET_AFTER_MS }),
    async run(link) {
      const forgetAt = Math.min(link.created_at, Date.now()) + FORGET_AFTER_MS;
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
