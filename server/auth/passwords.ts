import { hash, verify } from '@node-rs/argon2';
import { createLines } from '../jobs/inLine';

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize('NFC');

// One at a time, so that a burst of sign-ins takes one core and leaves the rest to members who are signed in.
const inLine = createLines();

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => inLine(() => hash(composed(password)));

/** With no stored hash it does the same work, so that the time taken does not show which emails have accounts. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return inLine(() => verify(stored, composed(password)));
  await hashPassword(password);
  return false;
}
