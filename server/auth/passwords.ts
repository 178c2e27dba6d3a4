import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize('NFC');

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(composed(password));

/** With no stored hash it does the same work, so that the time taken does not show which emails have accounts. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, composed(password));
  await hashPassword(password);
  return false;
}
