import type { FastifyInstance } from 'fastify';
import type { Listing } from '../../core/api';
import { chosenIdSchema } from '../../core/fields';
import type { FoundTotals, Transaction, TransactionDetails, TransactionPage, WeekSummary } from '../../core/inbox/api';
import {
  listFilterSchema,
  pageRequestSchema,
  reviewAllSchema,
  reviewSchema,
  transactionChangeSchema,
} from '../../core/inbox/schemas';
import type { Context } from '../context';
import { givenValues, type WithParams } from '../http/params';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { transactionsCsv } from './csvExport';
import { listVisits, readDetails } from './details';
import { listTransactions, totalTransactions } from './listing';
import { changeTransaction, reviewAll, reviewSeveral, undoReviewAll } from './reviewing';
import { refuseTransfer } from './transfers';
import { readWeek } from './week';

export function transactionRoutes(app: FastifyInstance, context: Context): void {
  const { reader } = context;

  app.get('/transactions', async ({ member, query }): Promise<TransactionPage> => {
    return listTransactions(reader.free(), member.id, validate(pageRequestSchema, givenValues(query)));
  });

  app.get('/transactions/totals', async ({ member, query }): Promise<FoundTotals> => {
    return totalTransactions(reader.free(), member.id, validate(listFilterSchema, givenValues(query)));
  });

  app.get('/transactions/week', async ({ member }): Promise<WeekSummary> => readMember(context, member.id, readWeek));

  app.get<WithParams>('/transactions/:id', async ({ member, params }): Promise<TransactionDetails> => {
    return readMember(context, member.id, (view) => readDetails(view, params.id));
  });

  app.get<WithParams>('/transactions/:id/visits', async ({ member, params }): Promise<Listing<Transaction>> => {
    return { items: await listVisits(reader.free(), member.id, params.id) };
  });

  app.route<WithParams<'id' | 'otherId'>>({
    method: ['PUT', 'DELETE'],
    url: '/transactions/:id/not-transfers/:otherId',
    async handler({ member, params: { id, otherId }, method }, reply) {
      await changeMember(context, member.id, (change) => refuseTransfer(change, [id, otherId], method === 'PUT'));
      return reply.code(204).send();
    },
  });

  app.patch<WithParams>('/transactions/:id', async ({ member, params, body }): Promise<Transaction> => {
    const changes = validate(transactionChangeSchema, body);
    return changeMember(context, member.id, (change) => changeTransaction(change, params.id, changes));
  });

  app.post('/transactions/review', async ({ member, body }, reply) => {
    const { ids, state } = validate(reviewSchema, body);
    await changeMember(context, member.id, (change) => reviewSeveral(change, ids, state));
    return reply.code(204).send();
  });

  app.put<WithParams>('/review-batches/:id', async ({ member, params, body }, reply) => {
    const { id } = validate(chosenIdSchema, params);
    const { throughArrival } = validate(reviewAllSchema, body);
    await changeMember(context, member.id, (change) => reviewAll(change, id, throughArrival));
    return reply.code(204).send();
  });

  app.delete<WithParams>('/review-batches/:id', async ({ member, params }, reply) => {
    await changeMember(context, member.id, (change) => undoReviewAll(change, params.id));
    return reply.code(204).send();
  });

  app.get('/me/transactions.csv', async ({ member }, reply) => {
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="transactions.csv"');
    return reply.send(transactionsCsv(context, member.id));
  });
}
