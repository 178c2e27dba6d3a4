import type { Member } from '../../core/members/api';
import { createStore } from '../utils/store';
import { withRecord } from './alerts/alertRecord';
import { inTurn } from './alerts/inTurn';
import { notifier } from './alerts/notifier';
import { ringsAheadOfServer } from './alerts/ringSchedule';
import { discardExports } from './csvFile';
import { cachedEntries, deviceEntries } from './deviceStorage';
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
  const [entry, token] = await Promise.all([
    deviceEntries.read<Omit<StoredSession, 'token'>>(ENTRY),
    tokenVault.read(),
  ]);
  // iOS keeps the keychain after an uninstall, so a token by itself is someone's leftover.
  if (token && !entry) await tokenVault.clear();
  return token && entry ? { ...entry, token } : null;
}

export async function writeSession({ token, ...entry }: StoredSession): Promise<void> {
  await tokenVault.write(token);
  await deviceEntries.write(ENTRY, entry);
}

export const onSessionFromAnotherTab = (listener: (signedIn: boolean) => void): (() => void) =>
  otherTabs.onStored(ENTRY, listener);

/** Tells work that the app did not start, such as the background task, that its sign-in is over. */
export const lastForgottenToken = createStore<string | null>(null);

/**
 * Removes a sign-in and everything that was fetched or shown with it. Unsent changes stay and, if it has `expired`,
 * so does the note of which reminders they must not ring again.
 */
export function forgetSession({ token, member }: StoredSession, expired: boolean): Promise<void> {
  lastForgottenToken.set(token);
  discardExports();
  // In turn, so that an alert on its way to the screen cannot land afterwards.
  return inTurn(async () => {
    const storage = cachedEntries(member.id);
    // Trouble with the system's notifications, or a full disk, must not keep a member signed in.
    const rings = expired ? await ringsAheadOfServer(storage).catch(() => []) : [];
    await Promise.all([notifier.clear().catch(() => undefined), storage.clear()]);
    await withRecord(storage, async (record) => void (record.rung = rings)).catch(() => undefined);
    // Another browser tab may have signed someone in since.
    if ((await tokenVault.read()) !== token) return;
    await deviceEntries.remove(ENTRY);
    await tokenVault.clear();
  });
}
