import type { Context } from '../context';
import type { Row } from '../db/tables';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { queueRevocation } from '../ledger/logins';
import type { MemberChange } from '../members/changeMember';
import { createPracticeProvider } from '../practice/practiceProvider';
import { troubleOf } from '../providers/bankProvider';
import { LONGEST_RETRY_MS, nextTryAt } from '../sync/retries';
import { isLeftInSandbox } from './sandbox';
import { logTrouble } from '../sync/connectionHealth';

const LEASE_MS = 2 * 60_000;

/** Queues the revoking of every connection that the member has. Called just before their row is deleted. */
export async function queueMemberRevocations({ tx, member }: MemberChange): Promise<void> {
  const linked = tx.selectFrom('institutions').select(['provider', 'sealed_token']).where('member_id', '=', member.id);
  const halfLinked = tx
    .selectFrom('link_grants')
    .select(['provider', 'sealed_token'])
    .where('member_id', '=', member.id)
    .where('provider_item_id', 'is not', null)
    .where('sealed_token', 'is not', null)
    .$narrowType<{ sealed_token: string }>();
  for (const connection of await linked.unionAll(halfLinked).execute()) await queueRevocation(tx, connection);
}

export function revocationJob(context: Context): Job<Row<'revocations'>> {
  const { db, provider, sealer, log } = context;
  // The practice bank can always be reached. Plaid's tokens wait for its keys.
  const practice = createPracticeProvider(context);
  const reachable = [provider.name, practice.name];
  return {
    name: 'revoke',
    concurrency: 16,
    ...dueRows(db, {
      table: 'revocations',
      dueAt: 'due_at',
      leaseMs: LEASE_MS,
      longestWaitMs: LONGEST_RETRY_MS,
      only: (eb) => eb('provider', 'in', reachable),
    }),
    async run({ id, ...revocation }) {
      try {
        const holder = revocation.provider === provider.name ? provider : practice;
        await holder.revoke(sealer.unseal(revocation.sealed_token));
      } catch (error) {
        if (troubleOf(error) !== 'gone' && !isLeftInSandbox(context, revocation.sealed_token, error)) {
          logTrouble(log, 'revoke', error);
          const failures = revocation.failures + 1;
          const retry = { failures, due_at: nextTryAt(failures) };
          return void (await db.updateTable('revocations').set(retry).where('id', '=', id).execute());
        }
      }
      await db.deleteFrom('revocations').where('id', '=', id).execute();
    },
  };
}
