import type { Member } from '../../core/api';
import { createStore } from '../utils/store';
import { inTurn } from './alerts/inTurn';
import { notifier } from './alerts/notifier';
import { cacheShelf, deviceShelf } from './deviceStorage';
import { otherTabs } from './otherTabs';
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

export const onSessionFromAnotherTab = (listener: (signedIn: boolean) => void): (() => void) =>
  otherTabs.onStored(ENTRY, listener);

/** Tells work that the app did not start, such as the background task, that its sign-in is over. */
export const lastForgottenToken = createStore<string | null>(null);

/** Removes a sign-in and everything that was fetched or shown with it. Unsent changes stay. */
export function forgetSession({ token, member }: StoredSession): Promise<void> {
  lastForgottenToken.set(token);
  // In turn, so that an alert on its way to the screen cannot land afterwards.
  return inTurn(async () => {
    // Trouble with the system's notifications must not keep a member signed in.
    await Promise.all([notifier.clear().catch(() => undefined), cacheShelf(member.id).clear()]);
    // Another browser tab may have signed someone in since.
    if ((await tokenVault.read()) !== token) return;
    await deviceShelf.remove(ENTRY);
    await tokenVault.clear();
  });
}
