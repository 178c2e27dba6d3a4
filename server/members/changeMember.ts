import type { Day } from '../../core/days';
import type { Context } from '../context';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import { createLines } from '../jobs/inLine';
import { todayOf } from './clock';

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

/** Locks a member for the rest of the transaction, and gives nothing for one who has been deleted. */
type LockMember = (memberId: string) => Promise<MemberChange | undefined>;

/** One transaction for several members. Lock them in the order of their ids, so that two of these never deadlock. */
export async function changeMembers<Result>(
  context: Context,
  work: (lock: LockMember) => Promise<Result>,
): Promise<Result> {
  const followUps: FollowUp[] = [];
  const result = await context.db.transaction().execute((tx) => work((id) => lockMember(context, tx, id, followUps)));
  for (const followUp of followUps) context.jobs.inBackground('after commit', Promise.resolve(context).then(followUp));
  return result;
}

const raiseRevision = prepared((tx, { memberId }: OfMember) =>
  tx
    .updateTable('members')
    .set('revision', (eb) => eb('revision', '+', 1))
    .where('id', '=', memberId)
    .returningAll(),
);

async function lockMember(
  installation: Installation,
  tx: Db,
  memberId: string,
  followUps: FollowUp[],
): Promise<MemberChange | undefined> {
  const [member] = await raiseRevision(tx, { memberId });
  if (!member) return undefined;
  followUps.push(({ wakeDevices }) => wakeDevices(memberId));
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

function changeOne<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange | undefined) => Promise<Result>,
): Promise<Result> {
  return inLine(() => changeMembers(context, async (lock) => work(await lock(memberId))), memberId);
}

/**
 * Every write to a member's records goes through here: one transaction, and one at a time for each member.
 * For a member who has been deleted it throws the 401 refusal.
 */
export function changeMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return changeOne(context, memberId, (change) => {
    if (!change) throw notSignedIn();
    return work(change);
  });
}

/** For background work, which simply ends when its member has been deleted. */
export function changeIfMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result | undefined> {
  return changeOne(context, memberId, async (change) => change && work(change));
}
