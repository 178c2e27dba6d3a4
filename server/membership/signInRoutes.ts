import type { FastifyInstance } from 'fastify';
import type { SignedIn } from '../../core/members/api';
import { normalEmail, passwordChangeSchema, signInSchema, signUpSchema } from '../../core/members/schemas';
import { checkGuess } from '../auth/guessLimit';
import { spendInvite } from '../auth/invites';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { lastPasswordChange, notePasswordChange, replacePassword, startSession } from '../auth/sessions';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import { PUBLIC } from '../http/access';
import { invalid, Refused, unauthorized } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { isTimeZone } from '../members/clock';
import { FIRST_SETTINGS, memberOf, settingsColumns } from '../members/memberRows';
import { saveSettings } from './settings';

const EMAIL_TAKEN = 'There’s already an account with this email. Try signing in.';
const NO_MATCH = 'That email and password don’t match an account.';

async function signedIn(tx: Db, member: Row<'members'>): Promise<SignedIn> {
  const token = await startSession(tx, member.id);
  return { token, role: member.role, member: memberOf(member), messageCursor: String(member.last_message) };
}

export function authRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const signUps = { max: context.settings.perMinute.signUps, timeWindow: 60_000 };

  app.post('/auth/signup', { config: { ...PUBLIC.config, rateLimit: signUps } }, async (request): Promise<SignedIn> => {
    const {
      email,
      password,
      inviteCode,
      timeZone = FIRST_SETTINGS.timeZone,
    } = validate(signUpSchema, request.body, { isTimeZone });
    const identity = { id: newId(), email: normalEmail(email), password_hash: await hashPassword(password) };
    return db.transaction().execute(async (tx) => {
      const member = await tx
        .insertInto('members')
        .values({
          ...identity,
          role: 'member',
          created_at: Date.now(),
          ...settingsColumns({ ...FIRST_SETTINGS, timeZone }),
        })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!member) throw new Refused(409, { code: 'emailTaken', message: EMAIL_TAKEN, fields: { email: EMAIL_TAKEN } });
      if (context.settings.signUps === 'invite') await spendInvite(tx, member.email, inviteCode);
      return signedIn(tx, member);
    });
  });

  app.post('/auth/login', PUBLIC, async (request): Promise<SignedIn> => {
    const { password, timeZone, ...typed } = validate(signInSchema, request.body, { isTimeZone });
    const email = normalEmail(typed.email);
    const known = await db.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();
    const matches = await checkGuess(db, known?.password_hash, { email, password, address: request.ip });
    if (!known || !matches) throw unauthorized(NO_MATCH);
    return changeMember(context, known.id, async (change) => {
      const { tx, member } = change;
      // The password may have been changed while this one was being checked.
      if (member.password_hash !== known.password_hash) throw unauthorized(NO_MATCH);
      if (timeZone) await saveSettings(change, { timeZone });
      return signedIn(tx, member);
    });
  });

  app.post('/auth/logout', async ({ member, tokenHash }, reply) => {
    await changeMember(context, member.id, async ({ tx }) => {
      await tx.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    });
    return reply.code(204).send();
  });

  app.put('/me/password', async ({ member, tokenHash, body, ip }, reply) => {
    const { currentPassword: password, newPassword } = validate(passwordChangeSchema, body);
    const notCurrent = invalid({ currentPassword: 'That isn’t your current password.' });
    const bothPasswords = JSON.stringify([password, newPassword]);
    if (!(await checkGuess(db, member.password_hash, { email: member.email, password, address: ip }))) {
      // This very change has been made already, by a request whose reply was lost.
      if (await passwordMatches(await lastPasswordChange(db, tokenHash), bothPasswords)) return reply.code(204).send();
      throw notCurrent;
    }
    const [passwordHash, changeHash] = [await hashPassword(newPassword), await hashPassword(bothPasswords)];
    await changeMember(context, member.id, async (change) => {
      if (change.member.password_hash !== member.password_hash) throw notCurrent;
      await replacePassword(change.tx, member.id, passwordHash, tokenHash);
      await notePasswordChange(change.tx, tokenHash, changeHash);
    });
    return reply.code(204).send();
  });
}
