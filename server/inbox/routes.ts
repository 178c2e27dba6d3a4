import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { chosenIdSchema, searchText } from '../../core/fields';
import type { Transaction, TransactionDetails, TransactionPage } from '../../core/inbox/api';
import { reviewAllSchema, reviewSchema, transactionChangeSchema } from '../../core/inbox/schemas';
import { billPaidBy } from '../bills/matching';
import type { Context } from '../context';
import { givenValues, type WithParams } from '../http/params';
import { notFound } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { findTransaction } from '../transactions/transactionRows';
import { transactionsCsv } from './csvExport';
import { listTransactions } from './listing';
import { changeTransaction, reviewAll, reviewSeveral, undoReviewAll } from './reviewing';

const listSchema = transactionChangeSchema.pick(['state']).concat(object({ q: searchText, cursor: string() }));

export function transactionRoutes(app: FastifyInstance, context: Context): void {
  const { db, reader } = context;

  app.get('/transactions', async ({ member, query }): Promise<TransactionPage> => {
    return listTransactions(reader.free(), member.id, validate(listSchema, givenValues(query)));
  });

  app.get<WithParams>('/transactions/:id', async ({ member, params }): Promise<TransactionDetails> => {
    return readMember(context, member.id, async (view) => {
      const transaction = await findTransaction(view.tx, member.id, params.id);
      if (!transaction) throw notFound('transaction');
      return { ...transaction, paidBill: await billPaidBy(view, transaction) };
    });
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
    return reply.send(transactionsCsv(db, member.id));
  });
}
