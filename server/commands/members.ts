import { randomBytes } from 'node:crypto';
import type { Role } from '../../core/members/api';
import { normalEmail, signUpSchema } from '../../core/members/schemas';
import { forgetGuessesAt } from '../auth/guessLimit';
import { INVITE_DAYS, newInviteCode } from '../auth/invites';
import { hashPassword } from '../auth/passwords';
import { replacePassword } from '../auth/sessions';
import { isUpToDate } from '../db/migrate';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';

async function memberWithEmail(db: Db, email: string): Promise<{ id: string; email: string }> {
  const named = db.selectFrom('members').select(['id', 'email']).where('email', '=', normalEmail(email));
  const member = await named.executeTakeFirst();
  if (!member) throw new OperatorError(`No member has the email ${email}. They need to sign up first.`);
  return member;
}

export async function setRole(db: Db, typedEmail: string, role: Role): Promise<string> {
  const { id, email } = await memberWithEmail(db, typedEmail);
  await db
    .updateTable('members')
    .set((eb) => ({ role, revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .execute();
  return role === 'staff' ? `${email} is now support staff.` : `${email} is no longer support staff.`;
}

export async function resetPassword(db: Db, typedEmail: string): Promise<string> {
  const { id, email } = await memberWithEmail(db, typedEmail);
  const password = Array.from({ length: 4 }, () => randomBytes(3).toString('hex')).join('-');
  const passwordHash = await hashPassword(password);
  await db.transaction().execute((tx) => replacePassword(tx, id, passwordHash));
  await forgetGuessesAt(db, email);
  return `New password: ${password}\nSend it only to ${email}. All of their sign-ins have ended.`;
}

export async function invite(db: Db, typedEmail: string): Promise<string> {
  const email = normalEmail(typedEmail);
  if (!signUpSchema.pick(['email']).isValidSync({ email }))
    throw new OperatorError(`${typedEmail} is not an email address.`);
  if (!(await isUpToDate(db)))
    throw new OperatorError('Start this version of the server first, to upgrade the database.');
  if (await db.selectFrom('members').select('id').where('email', '=', email).executeTakeFirst()) {
    throw new OperatorError(`${email} already has an account.`);
  }
  return `Invite code: ${await newInviteCode(db, email)}\nIt works once, for ${email}, within ${INVITE_DAYS} days.`;
}
