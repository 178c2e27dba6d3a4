import { type Expression, sql, type SqlBool } from 'kysely';
import { PAGE_SIZE } from '../../core/limits';
import { normalEmail } from '../../core/members/schemas';
import type { SupportPart, Thread, ThreadPage } from '../../core/support/api';
import type { ThreadQuery } from '../../core/support/schemas';
import { toInstant } from '../db/columns';
import { holdsText } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberView } from '../members/readMember';

const MESSAGES_IN_A_LIST = 5;

/** Who is looking: the member with this id, who sees their own threads, or staff, who see all. */
export type Viewer = OfMember | 'staff';

export type ThreadRow = Row<'threads'> & { email: string };

function threadsSeenBy(db: Db, viewer: Viewer) {
  const threads = db
    .selectFrom('threads')
    .innerJoin('members', 'members.id', 'member_id')
    .selectAll('threads')
    .select('email');
  return viewer === 'staff' ? threads : threads.where('member_id', '=', viewer.memberId);
}

/** A member can also name a thread by the id that their app chose for it. */
export async function findThread(db: Db, viewer: Viewer, id: string): Promise<ThreadRow> {
  const named = viewer === 'staff' ? sql<SqlBool>`threads.id = ${id}` : sql<SqlBool>`${id} in (threads.id, chosen_id)`;
  const row = await threadsSeenBy(db, viewer).where(named).executeTakeFirst();
  if (!row) throw notFound('conversation');
  return row;
}

export async function threadOf(
  db: Db,
  viewer: Viewer,
  row: ThreadRow,
  { before, most = PAGE_SIZE }: { before?: string; most?: number } = {},
): Promise<Thread> {
  const all = db.selectFrom('thread_messages').selectAll().where('thread_id', '=', row.id);
  const newest = await (before ? all.where('id', '<', before) : all)
    .orderBy('id', 'desc')
    .limit(most + 1)
    .execute();
  const messages = newest.slice(0, most).reverse();
  return {
    id: row.id,
    category: row.category,
    institutionName: row.institution_name,
    status: row.status,
    unread: row.unread === 1,
    updatedAt: toInstant(row.updated_at),
    messages: messages.map(({ id, author_role, text, created_at }) => ({
      id,
      authorRole: author_role,
      text,
      createdAt: toInstant(created_at),
    })),
    nextCursor: (newest.length > most && messages[0]?.id) || null,
    ...(viewer === 'staff' && { memberEmail: row.email }),
  };
}

function filtersOf(db: Db, viewer: Viewer, { status, email, cursor }: ThreadQuery): Expression<SqlBool>[] {
  const filters: Expression<SqlBool>[] = [];
  // Spelled out, so that they fit the partial indexes.
  if (status === 'resolved') filters.push(sql`status = 'resolved'`);
  else if (status || viewer === 'staff') filters.push(sql`status <> 'resolved'`);
  if (status) filters.push(sql`status = ${status}`);
  if (email?.trim()) filters.push(holdsText(db, 'email', normalEmail(email)));
  const [updatedAt, id = ''] = cursor?.split('.') ?? [];
  if (updatedAt) filters.push(sql`(updated_at, threads.id) < (${Number.parseInt(updatedAt, 10) || 0}, ${id})`);
  return filters;
}

/** Latest activity first. Staff get resolved threads only by asking for them. */
export async function listThreads(db: Db, viewer: Viewer, query: ThreadQuery): Promise<ThreadPage> {
  const rows = await threadsSeenBy(db, viewer)
    .where((eb) => eb.and(filtersOf(db, viewer, query)))
    .orderBy('updated_at', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items: Thread[] = [];
  for (const row of rows.slice(0, PAGE_SIZE)) items.push(await threadOf(db, viewer, row, { most: MESSAGES_IN_A_LIST }));
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items, nextCursor: last ? `${last.updated_at}.${last.id}` : null };
}

const readUnread = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('threads').select('id').where('member_id', '=', memberId).where('unread', '=', 1),
);

export async function readSupportPart({ tx, member }: MemberView): Promise<SupportPart> {
  return { unreadThreads: (await readUnread(tx, { memberId: member.id })).length };
}
