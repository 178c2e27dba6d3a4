// Deleting a member: the sign-in goes at once, and the history in short transactions, so that no one waits for it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { forgetGuessesAt } from '../auth/guessLimit';
import { replacePassword } from '../auth/sessions';
import { queueMemberRevocations } from '../banks/revocations';
import type { Context } from '../context';
import { markForScrub, scrub } from '../db/scrub';
import { deleteOldestTransactions } from '../ledger/erasing';
import { changeIfMember, changeMember, type MemberChange } from '../members/changeMember';

/** The email is free for a new account from here on. */
async function shutOut({ tx, member }: MemberChange): Promise<void> {
  await replacePassword(tx, member.id, '');
  await forgetGuessesAt(tx, member.email);
  const nobody = { leaving: 1, email: member.id, push_token: null } as const;
  await tx.updateTable('members').set(nobody).where('id', '=', member.id).execute();
}

/** Gives true while there is more to erase. */
async function eraseSome(change: MemberChange): Promise<boolean> {
  const { tx, member } = change;
  if (await deleteOldestTransactions(change)) return true;
  await queueMemberRevocations(change);
  await tx.deleteFrom('members').where('id', '=', member.id).execute();
  await markForScrub(tx);
  return false;
}

async function erase(context: Context, memberId: string): Promise<void> {
  while (await changeIfMember(context, memberId, eraseSome)) await nextTurn();
}

/** Finishes the deletions that a crash or a full disk cut off. */
export async function eraseLeavers(context: Context): Promise<void> {
  const leavers = await context.db.selectFrom('members').select('id').where('leaving', '=', sql.lit(1)).execute();
  for (const { id } of leavers) await erase(context, id);
}

export function leavingRoutes(app: FastifyInstance, context: Context): void {
  app.delete('/me', async ({ member, log }, reply) => {
    await changeMember(context, member.id, shutOut);
    // The member is gone either way, and the marks stay until this has worked.
    await erase(context, member.id)
      .then(() => scrub(context.db, { serving: true }))
      .catch((err: unknown) => log.error({ err }, 'Erasing a member failed'));
    return reply.code(204).send();
  });
}
