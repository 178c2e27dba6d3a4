import type { Credentials } from '../../core/members/schemas';
import { RequestFailure } from '../utils/requestFailure';
import { createStore } from '../utils/store';
import { writeCursor } from './alerts/outboxReceiver';
import { endToken, type Entrance, postCredentials } from './api/auth';
import { deleteMember, isSignInOver } from './api/member';
import { reportCrashesAs } from './crashReports';
import { unsentEntries } from './deviceStorage';
import { type MemberScope, openScope } from './memberScope';
import { forgetSession, onSessionFromAnotherTab, readSession, type StoredSession, writeSession } from './storedSession';

export type SessionState =
  | { status: 'starting' }
  /** `expiredEmail` is set when the server, not the member, ended the sign-in. */
  | { status: 'signedOut'; expiredEmail?: string; deleted?: boolean }
  | { status: 'signedIn'; session: StoredSession; scope: MemberScope };

/** Who is signed in on this device, and the moves between signed in and out. */
export class SessionKeeper {
  readonly state = createStore<SessionState>({ status: 'starting' });
  private deleting = false;
  /** A deletion got no reply, so a 401 now means that it went through. */
  private perhapsDeleted = false;

  async resume(): Promise<void> {
    const session = await readSession().catch(() => null);
    if (session) await this.open(session);
    else this.state.set({ status: 'signedOut' });
  }

  async enter(
    entrance: Entrance,
    credentials: Credentials,
    { onboarding = entrance === 'signup' } = {},
  ): Promise<void> {
    const { token, member, messageCursor } = await postCredentials(entrance, credentials);
    const session = { token, member, onboarding };
    await writeCursor(member.id, messageCursor);
    await writeSession(session);
    await this.open(session);
  }

  async finishOnboarding(): Promise<void> {
    const state = this.state.get();
    if (state.status !== 'signedIn') return;
    const session = { ...state.session, onboarding: false };
    this.state.set({ ...state, session });
    await writeSession(session);
  }

  /** Clears the device, unsent changes included. Offline, the server's token is left to run out. */
  async signOut(): Promise<void> {
    const session = await this.leave({ deleted: false });
    if (session) endToken(session.token).catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    const state = this.state.get();
    if (state.status !== 'signedIn') return;
    // Other requests are refused before this one is answered, which must not pass for an expired sign-in.
    this.deleting = true;
    try {
      await deleteMember(state.scope.http);
    } catch (error) {
      this.perhapsDeleted ||= error instanceof RequestFailure && error.status === null;
      if (!this.perhapsDeleted || !(await isSignInOver(state.scope.http))) throw error;
    } finally {
      this.deleting = false;
    }
    await this.leave({ deleted: true });
  }

  /** Tabs of one browser sign in and out together. Returns the function that stops it. */
  followOtherTabs(): () => void {
    return onSessionFromAnotherTab((signedIn) => {
      if (this.deleting || this.state.get().status !== (signedIn ? 'signedOut' : 'signedIn')) return;
      void this.forget().then(() => this.resume());
    });
  }

  /** Stops all work and leaves storage as it is, as when the app is closed. */
  suspend(): void {
    const state = this.state.get();
    if (state.status === 'signedIn') state.scope.close();
  }

  private async open(session: StoredSession): Promise<void> {
    reportCrashesAs(session.member.id);
    const scope = await openScope(session, () => void this.expire());
    this.state.set({ status: 'signedIn', session, scope });
  }

  private async expire(): Promise<void> {
    if (this.deleting) return;
    if (this.perhapsDeleted) return void (await this.leave({ deleted: true }));
    const session = await this.forget({ expired: true });
    if (session) this.state.set({ status: 'signedOut', expiredEmail: session.member.email });
  }

  private async leave({ deleted }: { deleted: boolean }): Promise<StoredSession | null> {
    const session = await this.forget();
    if (!session) return null;
    await unsentEntries(session.member.id).clear();
    this.state.set({ status: 'signedOut', deleted });
    return session;
  }

  private async forget({ expired = false } = {}): Promise<StoredSession | null> {
    const state = this.state.get();
    if (state.status !== 'signedIn') return null;
    state.scope.close({ keepsUnsent: expired });
    this.perhapsDeleted = false;
    reportCrashesAs(undefined);
    this.state.set({ status: 'starting' });
    await forgetSession(state.session, expired);
    return state.session;
  }
}
