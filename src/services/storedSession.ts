import type { Member } from '../../core/api';
import { cacheShelf, deviceShelf } from './deviceStorage';
import { tokenVault } from './tokenVault';

const ENTRY = 'session';

export interface StoredSession {
  token: string;
  member: Member;
  /** True from sign-up until the member finishes or skips the first steps. */
  onboarding: boolean;
}

export async function readSession(): Promise<StoredSession | null> {
  const [entry, token] = await Promise.all([deviceShelf.read<Omit<StoredSession, 'token'>>(ENTRY), tokenVault.read()]);
  // iOS keeps the keychain after an uninstall, so a token by itself is someone's leftover.
  if (token && !entry) await tokenVault.clear();
  return token && entry ? { ...entry, token } : null;
}

export async function writeSession({ token, ...entry }: StoredSession): Promise<void> {
  await tokenVault.write(token);
  await deviceShelf.write(ENTRY, entry);
}

/** Removes a sign-in and everything that was fetched with it. Unsent changes stay. */
export async function forgetSession({ token, member }: StoredSession): Promise<void> {
  await cacheShelf(member.id).clear();
  // Another browser tab may have signed someone in since.
  if ((await tokenVault.read()) !== token) return;
  await deviceShelf.remove(ENTRY);
  await tokenVault.clear();
}
