import type { FastifyInstance } from 'fastify';
import type { Listing } from '../../core/api';
import type { StaffThread, Thread } from '../../core/support/api';
import { supportReplySchema, threadChangeSchema, threadSchema } from '../../core/support/schemas';
import type { Context } from '../context';
import { STAFF_ONLY } from '../http/access';
import type { WithParams } from '../http/params';
import { notFound } from '../http/refusals';
import { validate } from '../http/validate';
import { changeIfMember, changeMember, type MemberChange } from '../members/changeMember';
import {
  addReply,
  ofMember,
  ownerOfThread,
  readThreads,
  setStatus,
  startThread,
  UNRESOLVED,
  withoutEmail,
} from './threads';

export function supportRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/support/threads', async ({ member }): Promise<Listing<Thread>> => {
    return { items: (await readThreads(db, ofMember(member.id))).map(withoutEmail) };
  });

  app.post('/support/threads', async ({ member, body }): Promise<Thread> => {
    const fields = validate(threadSchema, body);
    return withoutEmail(await changeMember(context, member.id, (change) => startThread(change, fields)));
  });

  app.post<WithParams>('/support/threads/:id/messages', async ({ member, params, body }): Promise<Thread> => {
    const { text } = validate(supportReplySchema, body);
    if ((await ownerOfThread(db, params.id)) !== member.id) throw notFound('conversation');
    return withoutEmail(
      await changeMember(context, member.id, (change) => addReply(change, params.id, 'member', text)),
    );
  });

  async function asStaff(threadId: string, work: (change: MemberChange) => Promise<StaffThread>): Promise<StaffThread> {
    const thread = await changeIfMember(context, await ownerOfThread(db, threadId), work);
    if (!thread) throw notFound('conversation');
    return thread;
  }

  app.get('/staff/threads', STAFF_ONLY, async (): Promise<Listing<StaffThread>> => {
    return { items: await readThreads(db, UNRESOLVED) };
  });

  app.post<WithParams>('/staff/threads/:id/messages', STAFF_ONLY, async ({ params, body }) => {
    const { text } = validate(supportReplySchema, body);
    return asStaff(params.id, (change) => addReply(change, params.id, 'staff', text));
  });

  app.patch<WithParams>('/staff/threads/:id', STAFF_ONLY, async ({ params, body }) => {
    const { status } = validate(threadChangeSchema, body);
    return asStaff(params.id, (change) => setStatus(change, params.id, status));
  });
}
