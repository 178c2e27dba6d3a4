import { sql } from 'kysely';
import { countOf } from '../../core/text';
import type { Db } from '../db/tables';
import { tooMany } from '../http/refusals';
import { digest } from '../secrets/digest';
import { passwordMatches } from './passwords';

const MOST_FAILURES = 20;
const WINDOW_MS = 15 * 60_000;

interface Guess {
  email: string;
  /** Counted apart for each address, so that a stranger cannot lock a member out. */
  address: string;
  password: string;
}

/** Each guess is counted as a failure before it is checked, so guesses sent together cannot slip past the limit. */
export async function checkGuess(db: Db, stored: string | undefined, guess: Guess): Promise<boolean> {
  const now = Date.now();
  const source = { email_hash: digest(guess.email), address_hash: digest(guess.address) };
  const lapsed = sql`sign_in_failures.expires_at <= ${now}`;
  const counted = await db
    .insertInto('sign_in_failures')
    .values({ ...source, failures: 1, expires_at: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.columns(['email_hash', 'address_hash']).doUpdateSet({
        failures: sql`case when ${lapsed} then 1 else sign_in_failures.failures + 1 end`,
        // The window runs from the latest guess that was checked, so that none can straddle two windows.
        expires_at: sql`case when ${lapsed} or sign_in_failures.failures < ${MOST_FAILURES}
          then excluded.expires_at else sign_in_failures.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counted.failures > MOST_FAILURES) {
    const seconds = Math.ceil((counted.expires_at - now) / 1000);
    throw tooMany(`That’s a lot of tries. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`, seconds);
  }
  if (!(await passwordMatches(stored, guess.password))) return false;
  await db
    .deleteFrom('sign_in_failures')
    .where((eb) => eb.and(source))
    .execute();
  return true;
}

export async function forgetGuessesAt(tx: Db, email: string): Promise<void> {
  await tx.deleteFrom('sign_in_failures').where('email_hash', '=', digest(email)).execute();
}

/** Also those counted by a clock that has since been put back. */
export async function forgetLapsedGuesses(db: Db): Promise<void> {
  const now = Date.now();
  await db
    .deleteFrom('sign_in_failures')
    .where((eb) => eb('expires_at', '<', now).or('expires_at', '>', now + 2 * WINDOW_MS))
    .execute();
}
