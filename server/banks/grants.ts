// From a public token to an institution. Each step is stored, so that a crash or an outage only delays the next.
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { Refused } from '../http/refusals';
import { dueRows, type DueWork } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { queueRevocation } from '../ledger/logins';
import { changeIfMember } from '../members/changeMember';
import { troubleOf } from '../providers/bankProvider';
import { LONGEST_RETRY_MS, nextTryAt } from '../sync/retries';
import { logTrouble } from '../sync/connectionHealth';
import { syncNow } from '../sync/syncing';
import { attachConnection, findLostLogins } from './attach';

export const GRANT_JOB = 'link a bank';
const LEASE_MS = 2 * 60_000;
const GIVE_UP_AFTER_MS = 24 * 3_600_000;
/** After this many the member is told, though the tries go on. */
const HICCUPS_BEFORE_UNAVAILABLE = 5;
const ENDED = { sealed_token: null, due_at: null };

type Grant = Row<'link_grants'> & { sealed_token: string };
type Exchanged = Grant & { provider_item_id: string };

export function grantJob(context: Context): Job<Grant> {
  const { db, provider } = context;
  const due = dueRows(db, {
    table: 'link_grants',
    dueAt: 'due_at',
    leaseMs: LEASE_MS,
    longestWaitMs: LONGEST_RETRY_MS,
    only: (eb) => eb('provider', '=', provider.name),
  });
  return {
    name: GRANT_JOB,
    concurrency: 64,
    ...(due as DueWork<Grant>),
    async run(claimed) {
      let grant = claimed;
      try {
        if (!grant.provider_item_id) grant = await exchange(context, grant);
        if (grant !== claimed && !(await keep(context, grant))) return await queueRevocation(db, grant);
        await attach(context, grant as Exchanged);
      } catch (error) {
        if (!(error instanceof Refused)) logTrouble(context.log, GRANT_JOB, error);
        await recordFailure(context, grant, error);
      }
    },
  };
}

async function exchange({ provider, sealer }: Context, grant: Grant): Promise<Exchanged> {
  const { accessToken, itemId } = await provider.exchange(sealer.unseal(grant.sealed_token));
  return { ...grant, sealed_token: sealer.seal(accessToken), provider_item_id: itemId };
}

/** False if the member was deleted meanwhile. */
async function keep(context: Context, { id, member_id, sealed_token, provider_item_id, due_at }: Grant) {
  const kept = await changeIfMember(context, member_id, ({ tx }) =>
    tx.updateTable('link_grants').set({ sealed_token, provider_item_id, due_at }).where('id', '=', id).execute(),
  );
  return kept !== undefined;
}

async function attach(context: Context, grant: Exchanged): Promise<void> {
  const { provider, provider_item_id, sealed_token } = grant;
  const accessToken = context.sealer.unseal(sealed_token);
  const [connection, listed] = await Promise.all([
    context.provider.describe(accessToken),
    context.provider.listAccounts(accessToken),
  ]);
  const lostIds = await findLostLogins(context, grant.member_id, connection);
  const institutionId = await changeIfMember(context, grant.member_id, async (change) => {
    const updating = change.tx.updateTable('link_grants').where('id', '=', grant.id);
    const { numUpdatedRows } = await updating.set(ENDED).where('due_at', 'is not', null).executeTakeFirst();
    if (!numUpdatedRows) return null;
    const id = await attachConnection(
      change,
      { provider, provider_item_id, sealed_token },
      { connection, listed, lostIds },
    );
    await updating.set({ state: 'linked', institution_id: id }).execute();
    return id;
  });
  if (institutionId) await syncNow(context, { unleasedId: institutionId });
}

async function recordFailure(context: Context, grant: Grant, error: unknown): Promise<void> {
  const { id, sealed_token, provider_item_id } = grant;
  const trouble = troubleOf(error);
  const failures = grant.failures + 1;
  const mayPass = trouble === 'hiccup' || trouble === 'outage' || trouble === 'misconfigured';
  const refusal = error instanceof Refused ? error.refusal.message : null;
  const hopeless = refusal !== null || !mayPass || Date.now() - grant.created_at > GIVE_UP_AFTER_MS;
  const state = trouble === 'hiccup' && failures < HICCUPS_BEFORE_UNAVAILABLE ? 'waiting' : 'unavailable';
  await changeIfMember(context, grant.member_id, async ({ tx }) => {
    const { numUpdatedRows } = await tx
      .updateTable('link_grants')
      .set(
        hopeless
          ? { ...ENDED, state: 'unavailable', refusal }
          : { sealed_token, provider_item_id, state, failures, due_at: nextTryAt(failures) },
      )
      .where('id', '=', id)
      .where('due_at', 'is not', null)
      // A slower try that never got the access token must not overwrite it.
      .$if(!provider_item_id, (update) => update.where('provider_item_id', 'is', null))
      .executeTakeFirst();
    if (numUpdatedRows && hopeless && provider_item_id) await queueRevocation(tx, grant);
  });
}
