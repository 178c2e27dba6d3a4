import type { FastifyInstance } from 'fastify';
import { forgetGuessesAt } from '../auth/guessLimit';
import { queueMemberRevocations } from '../banks/revocations';
import type { Context } from '../context';
import { markForScrub, scrub } from '../db/scrub';
import { eraseTransactions } from '../ledger/erasing';
import { changeMember } from '../members/changeMember';

export function leavingRoutes(app: FastifyInstance, context: Context): void {
  app.delete('/me', async ({ member, log }, reply) => {
    await changeMember(context, member.id, async (change) => {
      await queueMemberRevocations(change);
      await eraseTransactions(change.tx, 'member_id', member.id);
      await change.tx.deleteFrom('members').where('id', '=', member.id).execute();
      await forgetGuessesAt(change.tx, member.email);
      await markForScrub(change.tx);
    });
    // The member is gone either way, and the mark stays until this has worked.
    await scrub(context.db, { serving: true }).catch((err: unknown) => log.error({ err }, 'Scrubbing failed'));
    return reply.code(204).send();
  });
}
