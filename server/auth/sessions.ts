import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';

const HOUR_MS = 3_600_000;
export const SESSION_MS = 30 * 24 * HOUR_MS;

export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');

export async function startSession(tx: Db, memberId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ token_hash: digest(token), member_id: memberId, last_used_at: Date.now() })
    .execute();
  return token;
}

/** The member whom this sign-in belongs to, while it lasts. */
export async function memberOfSession(
  { db, reader, jobs }: Context,
  tokenHash: string,
): Promise<Row<'members'> | undefined> {
  const now = Date.now();
  // Written out, since it runs for every request and building it would take longer than running it.
  const { rows } = await sql<Row<'members'> & Pick<Row<'sessions'>, 'last_used_at'>>`
    select members.*, last_used_at from sessions join members on members.id = member_id
    where token_hash = ${tokenHash}`.execute(reader.free());
  const [found] = rows;
  if (!found || found.last_used_at < now - SESSION_MS) return undefined;
  if (found.last_used_at < now - HOUR_MS) {
    // Apart from the request, so that reading still works on a full disk.
    const recording = db.updateTable('sessions').set({ last_used_at: now }).where('token_hash', '=', tokenHash);
    jobs.inBackground('record a use', recording.execute());
  }
  return found;
}

/** Also ends every sign-in but the one named. */
export async function replacePassword(
  tx: Db,
  memberId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  await tx.updateTable('members').set({ password_hash: passwordHash }).where('id', '=', memberId).execute();
  await tx.deleteFrom('sessions').where('member_id', '=', memberId).where('token_hash', '!=', keptTokenHash).execute();
}
