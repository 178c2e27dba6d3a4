import type { FastifyInstance } from 'fastify';
import type { Thread, ThreadPage } from '../../core/support/api';
import {
  supportReplySchema,
  threadChangeSchema,
  threadQuerySchema,
  threadReadSchema,
  threadSchema,
} from '../../core/support/schemas';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { STAFF_ONLY } from '../http/access';
import type { WithParams } from '../http/params';
import { notFound } from '../http/refusals';
import { validate } from '../http/validate';
import { changeIfMember, changeMember } from '../members/changeMember';
import { findThread, listThreads, threadOf, type Viewer } from './reading';
import { addReply, markRead, resolve, startThread } from './writing';

const SIDES = [
  { path: '/support/threads', role: 'member', options: {} },
  { path: '/staff/threads', role: 'staff', options: STAFF_ONLY },
] as const;

async function readThread(db: Db, viewer: Viewer, id: string, before?: string): Promise<Thread> {
  return threadOf(db, viewer, await findThread(db, viewer, id), { before });
}

export function supportRoutes(app: FastifyInstance, context: Context): void {
  const { reader } = context;

  /** As a change to the thread's member, whoever makes it, so that their devices hear of it. */
  async function changeThread(viewer: Viewer, named: string, work: (tx: Db, id: string) => Promise<void>) {
    const { id, member_id } = await findThread(reader.free(), viewer, named);
    const thread = await changeIfMember(context, member_id, ({ tx }) =>
      work(tx, id).then(() => readThread(tx, viewer, id)),
    );
    if (!thread) throw notFound('conversation');
    return thread;
  }

  for (const { path, role, options } of SIDES) {
    const viewerOf = (memberId: string): Viewer => (role === 'staff' ? role : { memberId });

    app.get(path, options, async ({ member, query }): Promise<ThreadPage> => {
      return listThreads(reader.free(), viewerOf(member.id), validate(threadQuerySchema, query));
    });

    app.get<WithParams>(`${path}/:id`, options, async ({ member, params, query }): Promise<Thread> => {
      return readThread(reader.free(), viewerOf(member.id), params.id, validate(threadQuerySchema, query).cursor);
    });

    app.post<WithParams>(`${path}/:id/messages`, options, async ({ member, params, body }): Promise<Thread> => {
      const reply = validate(supportReplySchema, body);
      return changeThread(viewerOf(member.id), params.id, (tx, id) => addReply(tx, id, role, reply));
    });
  }

  app.post('/support/threads', async ({ member, body }): Promise<Thread> => {
    const request = validate(threadSchema, body);
    return changeMember(context, member.id, async (change) =>
      readThread(change.tx, { memberId: member.id }, await startThread(change, request)),
    );
  });

  app.post<WithParams>('/support/threads/:id/read', async ({ member, params, body }): Promise<Thread> => {
    const { seenMessageId } = validate(threadReadSchema, body);
    return changeThread({ memberId: member.id }, params.id, (tx, id) => markRead(tx, id, seenMessageId));
  });

  app.patch<WithParams>('/staff/threads/:id', STAFF_ONLY, async ({ params, body }): Promise<Thread> => {
    const { seenMessageId } = validate(threadChangeSchema, body);
    return changeThread('staff', params.id, (tx, id) => resolve(tx, id, seenMessageId));
  });
}
