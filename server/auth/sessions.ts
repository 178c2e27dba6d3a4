import { randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { digest } from '../secrets/digest';

const HOUR_MS = 3_600_000;
export const SESSION_MS = 30 * 24 * HOUR_MS;

/** Empty for a request that carries no sign-in. */
export function tokenHashOf({ headers }: IncomingMessage): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  return token ? digest(token) : '';
}

/** Past the limit, the sign-in that has gone longest unused ends. */
export async function startSession(tx: Db, memberId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ token_hash: digest(token), member_id: memberId, last_used_at: Date.now() })
    .execute();
  const kept = tx
    .selectFrom('sessions')
    .select('token_hash')
    .where('member_id', '=', memberId)
    .orderBy((eb) => eb('token_hash', '=', digest(token)), 'desc')
    .orderBy('last_used_at', 'desc')
    .limit(LIMITS_OF_USE.signInsPerMember);
  await tx.deleteFrom('sessions').where('member_id', '=', memberId).where('token_hash', 'not in', kept).execute();
  return token;
}

/** Such a sign-in has not lapsed, and another use of it need not be recorded. */
const wasUsedLately = ({ last_used_at }: Pick<Row<'sessions'>, 'last_used_at'>): boolean =>
  last_used_at >= Date.now() - HOUR_MS;

const findSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'member_id')
    .selectAll('members')
    .select('last_used_at')
    .where('token_hash', '=', tokenHash),
);

/** The member whom this sign-in belongs to, while it lasts. */
export async function memberOfSession(
  { db, reader, jobs }: Context,
  tokenHash: string,
): Promise<Row<'members'> | undefined> {
  const now = Date.now();
  const [found] = await findSession(reader.free(), { tokenHash });
  if (!found || found.last_used_at < now - SESSION_MS) return undefined;
  if (!wasUsedLately(found)) {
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

export async function notePasswordChange(tx: Db, tokenHash: string, changeHash: string): Promise<void> {
  const session = tx.updateTable('sessions').where('token_hash', '=', tokenHash);
  await session.set({ password_change_hash: changeHash }).execute();
}

export async function lastPasswordChange(db: Db, tokenHash: string): Promise<string | undefined> {
  const session = db.selectFrom('sessions').select('password_change_hash').where('token_hash', '=', tokenHash);
  return (await session.executeTakeFirst())?.password_change_hash ?? undefined;
}
