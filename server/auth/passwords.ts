import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize('NFC');

let lastInLine: Promise<unknown> = Promise.resolve();

/** One at a time, so that a burst of sign-ins takes one core and leaves the rest to members who are signed in. */
function inLine<Result>(work: () => Promise<Result>): Promise<Result> {
  const done = lastInLine.then(work);
  lastInLine = done.catch(() => undefined);
  return done;
}

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => inLine(() => hash(composed(password)));

/** With no stored hash it does the same work, so that the time taken does not show which emails have accounts. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return inLine(() => verify(stored, composed(password)));
  await hashPassword(password);
  return false;
}
