import { LIMITS_OF_USE } from '../../core/limits';
import type { Role } from '../../core/members/api';
import type { SupportReply, ThreadRequest } from '../../core/support/schemas';
import { newId } from '../db/ids';
import type { Db } from '../db/tables';
import { conflict } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { assertRoom } from '../members/limits';

/** Gives the thread's id. Staff see every member's threads, so that is the server's own and not the chosen one. */
export async function startThread({ tx, member }: MemberChange, request: ThreadRequest): Promise<string> {
  const { id: chosenId, category, institutionName, text } = request;
  const own = tx.selectFrom('threads').where('member_id', '=', member.id);
  const started = chosenId && (await own.select('id').where('chosen_id', '=', chosenId).executeTakeFirst());
  if (started) return started.id;

  const { threadsPerMember: limit } = LIMITS_OF_USE;
  await assertRoom(own, limit, `You can have up to ${limit} conversations. Reply in an earlier one and we’ll see it.`);
  const id = newId();
  const subject = { category, institution_name: institutionName?.trim() || null };
  await tx
    .insertInto('threads')
    .values({ id, chosen_id: chosenId, member_id: member.id, ...subject, status: 'open', updated_at: Date.now() })
    .execute();
  await addReply(tx, id, 'member', { text });
  return id;
}

export async function addReply(tx: Db, threadId: string, author: Role, { id, text }: SupportReply): Promise<void> {
  const messages = tx.selectFrom('thread_messages').where('thread_id', '=', threadId);
  const repeat = id && messages.select('id').where('chosen_id', '=', id).where('author_role', '=', author);
  if (repeat && (await repeat.executeTakeFirst())) return;

  const { messagesPerThread: limit } = LIMITS_OF_USE;
  await assertRoom(messages, limit, `A conversation can hold up to ${limit} messages. Please start a new one.`);
  const now = Date.now();
  await tx
    .insertInto('thread_messages')
    .values({
      id: newId(),
      chosen_id: id,
      thread_id: threadId,
      author_role: author,
      text: text.trim(),
      created_at: now,
    })
    .execute();
  await tx
    .updateTable('threads')
    .set(author === 'staff' ? { status: 'answered', unread: 1, updated_at: now } : { status: 'open', updated_at: now })
    .where('id', '=', threadId)
    .execute();
}

async function wroteAfter(tx: Db, threadId: string, author: Role, messageId: string): Promise<boolean> {
  const later = tx
    .selectFrom('thread_messages')
    .select('id')
    .where('thread_id', '=', threadId)
    .where('id', '>', messageId);
  return Boolean(await later.where('author_role', '=', author).limit(1).executeTakeFirst());
}

export async function markRead(tx: Db, threadId: string, seenMessageId: string): Promise<void> {
  if (await wroteAfter(tx, threadId, 'staff', seenMessageId)) return;
  await tx.updateTable('threads').set({ unread: 0 }).where('id', '=', threadId).execute();
}

export async function resolve(tx: Db, threadId: string, seenMessageId?: string): Promise<void> {
  if (seenMessageId && (await wroteAfter(tx, threadId, 'member', seenMessageId))) {
    throw conflict('They have just written again. Read that first.');
  }
  await tx
    .updateTable('threads')
    .set({ status: 'resolved', updated_at: Date.now() })
    .where('id', '=', threadId)
    .execute();
}
