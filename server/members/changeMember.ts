import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Day } from '../../core/days';
import type { Context } from '../context';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import { createLines } from '../jobs/inLine';
import { todayOf } from './clock';
import { findMember } from './memberRows';

/** What a change may know of the server. The database is left out, since only `tx` is safe to use. */
export type Installation = Pick<Context, 'provider' | 'settings' | 'followers'>;

type FollowUp = (context: Context) => unknown;

export interface MemberChange {
  /** Use this and never the context's `db`, and make no network call while it is open. */
  tx: Db;
  /** The row as it was when the lock was taken. */
  member: Row<'members'>;
  today: Day;
  installation: Installation;
  /** Runs in the background once the change is committed. */
  afterCommit(work: FollowUp): void;
}

interface Locking extends OfMember {
  /** Passes over a member who has a change half done, and leaves that change undisturbed. */
  ifWhole?: true;
}

/** Locks a member for the rest of the transaction, and gives nothing for one who has been deleted. */
type Lock<Whom> = (whom: Whom) => Promise<MemberChange | undefined>;

async function inTransaction<Result>(
  context: Context,
  work: (lock: Lock<Locking>) => Promise<Result>,
): Promise<Result> {
  const followUps: FollowUp[] = [];
  const result = await context.db
    .transaction()
    .execute((tx) => work((whom) => lockMember(context, tx, whom, followUps)));
  for (const followUp of followUps) context.jobs.inBackground('after commit', Promise.resolve(context).then(followUp));
  return result;
}

/**
 * One transaction for several members. Lock them in the order of their ids, so that two of these never deadlock.
 * A lock also gives nothing for one who has a change half done, so keep their work under a lease.
 */
export function changeMembers<Result>(
  context: Context,
  work: (lock: Lock<string>) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, (lock) => work((memberId) => lock({ memberId, ifWhole: true })));
}

const raiseRevision = prepared((tx, { memberId, ifWhole }: Locking) =>
  tx
    .updateTable('members')
    .set('revision', (eb) => eb('revision', '+', 1))
    .where('id', '=', memberId)
    .$if(!!ifWhole, (update) => update.where('erasure', 'is', null))
    .returningAll(),
);

async function lockMember(
  installation: Installation,
  tx: Db,
  whom: Locking,
  followUps: FollowUp[],
): Promise<MemberChange | undefined> {
  const [member] = await raiseRevision(tx, whom);
  if (!member) return undefined;
  followUps.push(({ wakeDevices }) => wakeDevices(member.id));
  return {
    tx,
    member,
    today: todayOf(member),
    installation,
    afterCommit: (followUp) => void followUps.push(followUp),
  };
}

// A member's writes wait here and not at the database, where they would take up every connection.
const inLine = createLines();

/** One transaction. It gives nothing for a member who has been deleted. */
export type Part = <Result>(work: (change: MemberChange) => Promise<Result>) => Promise<Result | undefined>;

/**
 * Several transactions, with none of this process's other writes for the member between them. An erasure that someone
 * else left noted is finished before a part, and one that `work` leaves noted is finished before this ends.
 */
export function changeInParts<Result>(
  context: Context,
  memberId: string,
  work: (part: Part) => Promise<Result>,
): Promise<Result> {
  let committed: Row<'members'> | undefined;
  const isLeftOver = ({ member }: MemberChange): boolean =>
    member.erasure !== null && member.revision - 1 !== committed?.revision;

  const part: Part = async (some) => {
    for (; ; await nextTurn()) {
      const done = await inTransaction(context, async (lock) => {
        const change = await lock({ memberId });
        if (change && isLeftOver(change)) return context.erasePart(change).then(() => undefined);
        return { member: change?.member, result: change && (await some(change)) };
      });
      committed = done?.member;
      if (done) return done.result;
    }
  };
  async function finishErasure(): Promise<void> {
    if (!committed?.erasure) return;
    committed = undefined;
    await nextTurn();
    await part(async () => {});
  }
  return inLine(() => work(part).finally(finishErasure), memberId);
}

/**
 * Every write to a member's records goes through here: all or nothing, and one at a time for each member.
 * For a member who has been deleted it throws the 401 refusal.
 */
export async function changeMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  const done = await changeIfMember(context, memberId, async (change) => ({ result: await work(change) }));
  if (!done) throw notSignedIn();
  return done.result;
}

/** For background work, which simply ends when its member has been deleted. */
export function changeIfMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result | undefined> {
  return changeInParts(context, memberId, (part) => part(work));
}

/** For a read that found a change half done. It waits for the change or, if that was cut off, clears up after it. */
export function untilWhole(context: Context, memberId: string): Promise<void> {
  return changeInParts(context, memberId, async (part) => {
    const [member] = await findMember(context.reader.free(), { memberId });
    if (member?.erasure) await part(async () => {});
  });
}
