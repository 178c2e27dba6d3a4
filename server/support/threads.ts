import { type Expression, sql, type SqlBool } from 'kysely';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Role } from '../../core/members/api';
import type { StaffThread, SupportCategory, SupportMessage, Thread } from '../../core/support/api';
import { toInstant } from '../db/columns';
import { newId } from '../db/ids';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { assertRoom } from '../members/limits';

export const UNRESOLVED = sql<SqlBool>`status <> 'resolved'`;
export const ofMember = (memberId: string): Expression<SqlBool> => sql`member_id = ${memberId}`;

export const withoutEmail = ({ memberEmail: _email, ...thread }: StaffThread): Thread => thread;

/** Newest first, each with its messages oldest first. */
export async function readThreads(db: Db, which: Expression<SqlBool>): Promise<StaffThread[]> {
  const threads = await db
    .selectFrom('threads')
    .innerJoin('members', 'members.id', 'member_id')
    .select([
      'threads.id',
      'category',
      'institution_name as institutionName',
      'status',
      'updated_at',
      'email as memberEmail',
    ])
    .where(which)
    .orderBy('updated_at', 'desc')
    .orderBy('threads.id', 'desc')
    .execute();
  const messagesOf = new Map(threads.map(({ id }): [string, SupportMessage[]] => [id, []]));
  const rows = await db
    .selectFrom('thread_messages')
    .selectAll()
    .where(isAnyOf(db, 'thread_id', [...messagesOf.keys()]))
    .orderBy('id')
    .execute();
  for (const { id, thread_id, author_role, text, created_at } of rows) {
    messagesOf.get(thread_id)?.push({ id, authorRole: author_role, text, createdAt: toInstant(created_at) });
  }
  return threads.map(({ updated_at, ...thread }) => ({
    ...thread,
    updatedAt: toInstant(updated_at),
    messages: messagesOf.get(thread.id) ?? [],
  }));
}

export async function ownerOfThread(db: Db, id: string): Promise<string> {
  const thread = await db.selectFrom('threads').select('member_id').where('id', '=', id).executeTakeFirst();
  if (!thread) throw notFound('conversation');
  return thread.member_id;
}

export async function startThread(
  change: MemberChange,
  { category, institutionName, text }: { category: SupportCategory; institutionName?: string | null; text: string },
): Promise<StaffThread> {
  const { tx, member } = change;
  const { threadsPerMember: limit } = LIMITS_OF_USE;
  const whenFull = `You can have up to ${limit} conversations. Reply in an earlier one and we’ll see it.`;
  await assertRoom(tx.selectFrom('threads').where(ofMember(member.id)), limit, whenFull);
  const id = newId();
  const subject = { category, institution_name: institutionName?.trim() || null };
  await tx
    .insertInto('threads')
    .values({ id, member_id: member.id, ...subject, status: 'open', updated_at: Date.now() })
    .execute();
  return addReply(change, id, 'member', text);
}

export async function addReply(
  change: MemberChange,
  threadId: string,
  author: Role,
  text: string,
): Promise<StaffThread> {
  const { tx } = change;
  const { messagesPerThread: limit } = LIMITS_OF_USE;
  const whenFull = `A conversation can hold up to ${limit} messages. Please start a new one.`;
  await assertRoom(tx.selectFrom('thread_messages').where('thread_id', '=', threadId), limit, whenFull);
  await tx
    .insertInto('thread_messages')
    .values({ id: newId(), thread_id: threadId, author_role: author, text: text.trim(), created_at: Date.now() })
    .execute();
  return setStatus(change, threadId, author === 'staff' ? 'answered' : 'open');
}

export async function setStatus({ tx }: MemberChange, id: string, status: Thread['status']): Promise<StaffThread> {
  await tx.updateTable('threads').set({ status, updated_at: Date.now() }).where('id', '=', id).execute();
  const [thread] = await readThreads(tx, isAnyOf(tx, 'threads.id', [id]));
  if (!thread) throw notFound('conversation');
  return thread;
}
