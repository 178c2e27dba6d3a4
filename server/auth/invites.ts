import { randomBytes } from 'node:crypto';
import type { Db } from '../db/tables';
import { Refused } from '../http/refusals';
import { digest } from '../secrets/digest';

export const INVITE_DAYS = 14;
const NEEDED = 'An account here needs an invite code. Ask the person who runs this service for one.';
const NO_MATCH = 'That code isn’t the one for this email, or it has run out.';

/** Spaces, dashes and letter case are not part of a code. */
const hashOf = (code: string): string => digest(code.replace(/[^a-z\d]/gi, '').toLowerCase());

/** Takes the place of any earlier code for this email. */
export async function newInviteCode(db: Db, email: string): Promise<string> {
  const code = Array.from({ length: 3 }, () => randomBytes(2).toString('hex')).join('-');
  const terms = { code_hash: hashOf(code), expires_at: Date.now() + INVITE_DAYS * 24 * 3_600_000 };
  await db
    .insertInto('invites')
    .values({ email_hash: digest(email), ...terms })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(terms))
    .execute();
  return code;
}

export async function spendInvite(tx: Db, email: string, code = ''): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('invites')
    .where('email_hash', '=', digest(email))
    .where('code_hash', '=', hashOf(code))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (numDeletedRows) return;
  const message = code.trim() ? NO_MATCH : NEEDED;
  throw new Refused(403, { code: 'inviteNeeded', message, fields: { inviteCode: message } });
}
