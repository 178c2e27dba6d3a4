import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { WithParams } from '../http/params';
import { changeMember } from '../members/changeMember';
import { declineOffer } from './interestOffers';

export async function addBalance(app: FastifyInstance, context: Context): Promise<void> {
  app.delete<WithParams>('/accounts/:id/pay-down-offer', async ({ member, params }, reply) => {
    await changeMember(context, member.id, (change) => declineOffer(change, params.id));
    return reply.code(204).send();
  });
}
