import type { FastifyInstance } from 'fastify';
import type { Listing } from '../../core/api';
import type { Bill, BillPayment, Occurrence } from '../../core/bills/api';
import { billOf } from '../../core/bills/lessons';
import { billChangeSchema, billDecisionSchema, billSchema, paymentsQuerySchema } from '../../core/bills/schemas';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { WithParams } from '../http/params';
import { validate } from '../http/validate';
import { readMember } from '../members/readMember';
import { deciding } from './decisions';
import { adding, deleting, editing } from './editing';
import { readBillPayments } from './reading';
import { ownRecord, reviseBills } from './revising';
import { readBillHistory } from './snapshotPart';

export function billRoutes(app: FastifyInstance, context: Context): void {
  app.post('/bills', async ({ member, body }): Promise<Bill> => {
    const fields = validate(billSchema, body);
    const { id = newId() } = fields;
    return billOf(ownRecord(await reviseBills(context, member.id, adding(id, fields)), id));
  });

  app.patch<WithParams>('/bills/:id', async ({ member, params, body }): Promise<Bill> => {
    const fields = validate(billChangeSchema, body);
    return billOf(ownRecord(await reviseBills(context, member.id, editing(params.id, fields)), params.id));
  });

  app.delete<WithParams>('/bills/:id', async ({ member, params }, reply) => {
    await reviseBills(context, member.id, deleting(params.id));
    return reply.code(204).send();
  });

  app.get('/bills/payments', async ({ member, query }): Promise<Record<string, BillPayment>> => {
    const ids = validate(paymentsQuerySchema, query).ids.split(',');
    return Object.fromEntries(await readMember(context, member.id, ({ tx }) => readBillPayments(tx, member.id, ids)));
  });

  app.get<WithParams>('/bills/:id/occurrences', async ({ member, params }): Promise<Listing<Occurrence>> => {
    return { items: await readMember(context, member.id, (view) => readBillHistory(view, params.id)) };
  });

  app.put<WithParams<'id' | 'dueDate'>>('/bills/:id/occurrences/:dueDate', async ({ member, params, body }, reply) => {
    const decision = validate(billDecisionSchema, body);
    await reviseBills(context, member.id, deciding(params.id, params.dueDate, decision));
    return reply.code(204).send();
  });
}
