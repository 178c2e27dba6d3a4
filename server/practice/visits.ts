// The addresses at which the practice bank's pages open. Each holds a token that lasts a short while.
import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { digest } from '../secrets/digest';

export const LINK_PATH = '/practice/link';
export const CONTROL_PATH = '/practice/bank';

const LINK_LASTS_MS = 30 * 60_000;
const CONTROL_LASTS_MS = 2 * 3_600_000;
const MOST_VISITS_KEPT = 100;

export type Visit = Row<'practice_visits'>;
export type PracticeBasics = Pick<Context, 'db' | 'settings'>;

export async function openVisit(
  { db, settings }: PracticeBasics,
  visit: Omit<Visit, 'token_hash' | 'expires_at'>,
): Promise<{ token: string; url: string }> {
  const [path, lasts] = visit.purpose === 'control' ? [CONTROL_PATH, CONTROL_LASTS_MS] : [LINK_PATH, LINK_LASTS_MS];
  const token = randomBytes(24).toString('base64url');
  const now = Date.now();
  const newest = db
    .selectFrom('practice_visits')
    .select('token_hash')
    .where('member_id', '=', visit.member_id)
    .orderBy('expires_at', 'desc')
    .limit(MOST_VISITS_KEPT - 1);
  await db
    .deleteFrom('practice_visits')
    .where('member_id', '=', visit.member_id)
    .where('token_hash', 'not in', newest)
    .execute();
  await db
    .insertInto('practice_visits')
    .values({ ...visit, token_hash: digest(token), expires_at: now + lasts })
    .execute();
  return { token, url: `${settings.publicUrl}${path}?token=${token}` };
}

export async function openControlPage(basics: PracticeBasics, memberId: string, connectionId: string): Promise<string> {
  const visit = { member_id: memberId, connection_id: connectionId, bank_id: null };
  return (await openVisit(basics, { ...visit, purpose: 'control', state: 'open' })).url;
}

export function findVisit(db: Db, token: string): Promise<Visit | undefined> {
  return db.selectFrom('practice_visits').selectAll().where('token_hash', '=', digest(token)).executeTakeFirst();
}
