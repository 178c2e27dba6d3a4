import { newInviteCode } from '../auth/invites';
import { clientOf, signUp } from './client';
import { createFaults } from './faults';
import type { ScriptedAccounts, ScriptedBank } from './scriptedBank';
import { startScriptedServer } from './scriptedServer';
import { startTestServer, type TestServerOptions } from './testServer';
import { travel } from './time';

/** The zone of every test device and member. */
export const TEST_ZONE = 'America/Los_Angeles';
/** 10:00 on Wednesday 10 March 2027 there. */
const TEST_NOW = '2027-03-10T18:00:00Z';

export interface StandInOptions extends TestServerOptions {
  now?: string;
}

async function withFaultsAndClock<Server extends { url: string; stop(): Promise<void> }>(
  start: (options: TestServerOptions) => Promise<Server>,
  { now = TEST_NOW, ...options }: StandInOptions,
) {
  const faults = createFaults();
  const cleanUps: (() => unknown)[] = [];
  const moveClock = travel({ after: (cleanUp) => cleanUps.push(cleanUp) }, now);
  const server = await start({ ...options, prepare: faults.install });
  return {
    ...server,
    faults,
    moveClock,
    now: () => Date.now(),
    memberWith: (token: string) => clientOf(server, token),
    newMember: (email?: string) => signUp(server, { timeZone: TEST_ZONE, ...(email && { email }) }),
    async stop() {
      faults.clear();
      await server.stop();
      for (const cleanUp of cleanUps) cleanUp();
    },
  };
}

/** What the app's tests talk to: the real server in memory, with scripted banks, a movable clock and faults. */
export async function startStandIn(options: StandInOptions = {}) {
  const server = await withFaultsAndClock(startScriptedServer, options);
  const bank = (name?: string, accounts?: ScriptedAccounts) =>
    Object.assign(server.bank(name, accounts), { timeZone: TEST_ZONE });

  /** A member linked to Pine Bank, by default with $1,200 in `checking` and $300 owed on `card`. */
  async function linkedMember({
    accounts,
    history,
  }: { accounts?: ScriptedAccounts; history?: (pine: ScriptedBank) => unknown } = {}) {
    const me = await server.newMember();
    const pine = bank('Pine Bank', accounts);
    history?.(pine);
    await server.link(me, pine);
    return { me, pine };
  }

  return { ...server, bank, linkedMember, inviteCode: (email: string) => newInviteCode(server.context.db, email) };
}

/** The same with the practice bank, as `npm start` has it. */
export const startPracticeStandIn = (options: StandInOptions = {}) => withFaultsAndClock(startTestServer, options);

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
