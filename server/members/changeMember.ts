import assert from 'node:assert';
import type { Day } from '../../core/days';
import type { Context } from '../context';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import { todayOf } from './clock';
import { noteTouched } from './ledgerJournal';

type FollowUp = (context: Context) => unknown;

export interface MemberChange {
  /** Use this and never the context's `db`, and make no network call while it is open. */
  tx: Db;
  /** The row as it was when the lock was taken. */
  member: Row<'members'>;
  today: Day;
  /**
   * Call it when transactions, accounts, bills or their marks change in a way that matching could see.
   * Naming every transaction that was added or altered spares the next snapshot from reading the others.
   */
  ledgerChanged(transactionIds?: readonly string[]): Promise<void>;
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
  const result = await context.db.transaction().execute((tx) => work((id) => lockMember(tx, id, followUps)));
  for (const followUp of followUps) context.jobs.inBackground('after commit', Promise.resolve(context).then(followUp));
  return result;
}

const raising = (tx: Db, memberId: string, column: 'revision' | 'ledger_revision') =>
  tx
    .updateTable('members')
    .set(column, (eb) => eb(column, '+', 1))
    .where('id', '=', memberId);

const raiseRevision = prepared((tx, { memberId }: OfMember) => raising(tx, memberId, 'revision').returningAll());
const raiseLedgerRevision = prepared((tx, { memberId }: OfMember) =>
  raising(tx, memberId, 'ledger_revision').returning('ledger_revision'),
);

async function lockMember(tx: Db, memberId: string, followUps: FollowUp[]): Promise<MemberChange | undefined> {
  const [member] = await raiseRevision(tx, { memberId });
  if (!member) return undefined;
  return {
    tx,
    member,
    today: todayOf(member),
    async ledgerChanged(transactionIds) {
      const [raised] = await raiseLedgerRevision(tx, { memberId });
      assert(raised);
      if (transactionIds) followUps.push(() => noteTouched(memberId, raised.ledger_revision, transactionIds));
    },
    afterCommit: (followUp) => void followUps.push(followUp),
  };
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
  return changeMembers(context, async (lock) => {
    const change = await lock(memberId);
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
  return changeMembers(context, async (lock) => {
    const change = await lock(memberId);
    return change && work(change);
  });
}
