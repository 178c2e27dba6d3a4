import type { FastifyInstance } from 'fastify';
import type { SignedIn } from '../../core/api';
import { normalEmail, signInSchema, signUpSchema } from '../../core/schemas';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import { Refused, unauthorized } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { assertTimeZone } from '../members/clock';
import { FIRST_SETTINGS, memberOf, settingsColumns } from '../members/memberRows';
import { PUBLIC } from './guard';
import { checkGuess } from './guessLimit';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

const EMAIL_TAKEN = 'There’s already an account with this email. Try signing in.';
const NO_MATCH = 'That email and password don’t match an account.';

async function signedIn(tx: Db, member: Row<'members'>): Promise<SignedIn> {
  return { token: await startSession(tx, member.id), role: member.role, member: memberOf(member) };
}

export function authRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.post('/auth/signup', PUBLIC, async (request): Promise<SignedIn> => {
    const { email, password, timeZone = FIRST_SETTINGS.timeZone } = validate(signUpSchema, request.body);
    assertTimeZone(timeZone);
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
      return signedIn(tx, member);
    });
  });

  app.post('/auth/login', PUBLIC, async (request): Promise<SignedIn> => {
    const { password, timeZone, ...typed } = validate(signInSchema, request.body);
    assertTimeZone(timeZone);
    const email = normalEmail(typed.email);
    const known = await db.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();
    const matches = await checkGuess(db, known?.password_hash, { email, password, address: request.ip });
    if (!known || !matches) throw unauthorized(NO_MATCH);
    return changeMember(context, known.id, async ({ tx, member }) => {
      // The password may have been changed while this one was being checked.
      if (member.password_hash !== known.password_hash) throw unauthorized(NO_MATCH);
      return signedIn(tx, member);
    });
  });
}
