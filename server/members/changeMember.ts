import type { Day } from '../../core/days';
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { notSignedIn, Refused } from '../http/refusals';
import { todayOf } from './clock';
import { noteTouched } from './ledgerJournal';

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
  afterCommit(work: (context: Context) => unknown): void;
}

/**
 * Every write to a member's records goes through here: one transaction, and one at a time for each member.
 * For a member who has been deleted it throws the 401 refusal.
 */
export async function changeMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  const followUps: ((context: Context) => unknown)[] = [];
  const result = await context.db.transaction().execute(async (tx) => {
    const raise = (column: 'revision' | 'ledger_revision') =>
      tx
        .updateTable('members')
        .set(column, (eb) => eb(column, '+', 1))
        .where('id', '=', memberId);
    const member = await raise('revision').returningAll().executeTakeFirst();
    if (!member) throw notSignedIn();
    return work({
      tx,
      member,
      today: todayOf(member),
      async ledgerChanged(transactionIds) {
        const raised = await raise('ledger_revision').returning('ledger_revision').executeTakeFirstOrThrow();
        if (transactionIds) followUps.push(() => noteTouched(memberId, raised.ledger_revision, transactionIds));
      },
      afterCommit: (followUp) => void followUps.push(followUp),
    });
  });
  for (const followUp of followUps) context.jobs.inBackground('after commit', Promise.resolve(context).then(followUp));
  return result;
}

/** For background work, which simply ends when its member has been deleted. */
export function changeIfMember<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result | undefined> {
  return changeMember(context, memberId, work).catch((error: unknown) => {
    if (error instanceof Refused && error.status === 401) return undefined;
    throw error;
  });
}
