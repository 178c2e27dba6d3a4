// Connections made in Plaid's sandbox hold invented money, and mean nothing to its production service.
import type { Context } from '../context';
import { toFlag } from '../db/columns';
import { troubleOf } from '../providers/bankProvider';

const isSandboxToken = ({ sealer }: Context, sealed: string): boolean =>
  sealer.unseal(sealed).startsWith('access-sandbox-');

/** The first release did not record where a connection was made, but its token says. */
export async function markSandboxLogins(context: Context): Promise<void> {
  const { db } = context;
  const unmarked = db.selectFrom('institutions').select(['id', 'sealed_token']).where('sandbox', 'is', null);
  const logins = await unmarked.where('provider', '=', 'plaid').execute();
  if (!logins.length) return;
  await db.transaction().execute(async (tx) => {
    for (const { id, sealed_token } of logins) {
      const sandbox = toFlag(isSandboxToken(context, sealed_token));
      await tx.updateTable('institutions').set({ sandbox }).where('id', '=', id).execute();
    }
  });
}

/** Production refuses such a token for ever, and nobody is billed for it. */
export const isLeftInSandbox = (context: Context, sealedToken: string, error: unknown): boolean =>
  context.settings.plaid?.env === 'production' &&
  troubleOf(error) === 'misconfigured' &&
  isSandboxToken(context, sealedToken);
