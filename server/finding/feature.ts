import type { FastifyInstance } from 'fastify';
import type { Suggestions } from '../../core/finding/api';
import { billsToOffer, payToOffer } from '../../core/finding/offers';
import { acceptanceSchema, dismissalSchema } from '../../core/finding/schemas';
import { readLedger } from '../balance/readLedger';
import type { Context } from '../context';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { acceptOffers, dismissOffers } from './answering';
import { readFindings } from './findings';
import { catchUp, lookJob } from './follower';

export async function addFinding(app: FastifyInstance, context: Context): Promise<void> {
  app.get('/bills/suggestions', async ({ member }): Promise<Suggestions> => {
    await catchUp(context, member.id);
    return readMember(context, member.id, async (view) => {
      const findings = await readFindings(view.tx, member.id);
      return {
        items: billsToOffer(findings, await readLedger(view), view.today),
        pay: payToOffer(findings, view.today),
      };
    });
  });

  app.post('/bills/suggestions/accept', async ({ member, body }, reply) => {
    const acceptance = validate(acceptanceSchema, body);
    await catchUp(context, member.id);
    await acceptOffers(context, member.id, acceptance);
    return reply.code(204).send();
  });

  app.post('/bills/suggestions/dismiss', async ({ member, body }, reply) => {
    const { ids } = validate(dismissalSchema, body);
    await changeMember(context, member.id, (change) => dismissOffers(change, ids));
    return reply.code(204).send();
  });

  context.jobs.add(lookJob(context));
}
