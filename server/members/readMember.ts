import type { Account } from '../../core/api';
import type { Day } from '../../core/days';
import { type Holdings, readHoldings } from '../banks/holdings';
import type { Context } from '../context';
import { readTogether } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import { todayOf } from './clock';

/** One member's records at one moment. */
export interface MemberView extends Holdings {
  tx: Db;
  member: Row<'members'>;
  today: Day;
  /** Those of institutions that are not retired. Only their transactions pay bills or repay reminders. */
  liveAccounts: Account[];
  /** The same for as long as the day, the live accounts, the bills and what the banks have sent are. */
  ledgerStamp: string;
}

const findMember = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('members').selectAll().where('id', '=', memberId),
);

export function readMember<Result>(
  { reader, provider }: Context,
  memberId: string,
  read: (view: MemberView) => Promise<Result>,
): Promise<Result> {
  return readTogether(reader.free(), async (tx) => {
    const [member] = await findMember(tx, { memberId });
    if (!member) throw notSignedIn();
    const today = todayOf(member);
    const { institutions, accounts } = await readHoldings(tx, memberId, provider.name);
    const retiredIds = new Set(institutions.filter(({ retired }) => retired).map(({ id }) => id));
    const liveAccounts = accounts.filter(({ institutionId }) => !retiredIds.has(institutionId));
    const ledgerStamp = [member.ledger_revision, today, ...liveAccounts.map(({ id, type }) => id + type)].join();
    return read({ tx, member, today, institutions, accounts, liveAccounts, ledgerStamp });
  });
}
