import { type Expression, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Bill, Movement } from '../../core/api';
import { matchingSpan, outflowsThatMatter } from '../../core/billMatching';
import { type Day, type Month, monthOf } from '../../core/days';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import { touchedBetween } from '../members/ledgerJournal';
import { MOST_MEMBERS_KEPT } from '../members/memberCache';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

interface Kept {
  /** Everything that chose these outflows, other than the transactions themselves. */
  basis: string;
  revision: number;
  outflows: Movement[];
}

const keptOutflows = new LRUCache<string, Kept>({ max: MOST_MEMBERS_KEPT });

interface Span extends OfMember {
  from: Day;
  through: Day;
  onlyIds?: string[];
}

const readOutflows = prepared((db, { memberId, from, through, onlyIds }: Span) => {
  const which: Expression<SqlBool>[] = onlyIds
    ? [isAnyOf(db, 'id', onlyIds), equalsUnindexed('member_id', memberId)]
    : [sql`member_id = ${memberId}`];
  return db
    .selectFrom('transactions')
    .select(MOVEMENT_COLUMNS)
    .where((eb) => eb.and([...which, eb.between('date', from, through)]))
    .where('amount_cents', '<', sql.lit(0))
    .where('released_from', 'is', null);
});

/** The outflows around a month that could pay one of these bills or raise a question. */
export async function outflowsAround(
  view: MemberView,
  bills: Bill[],
  month: Month,
  onlyIds?: string[],
): Promise<Movement[]> {
  const { tx, member, liveAccounts: accounts } = view;
  const rows = await readOutflows(tx, { memberId: member.id, ...matchingSpan(month), onlyIds });
  const liveIds = new Set(accounts.map(({ id }) => id));
  return outflowsThatMatter({
    bills,
    accounts,
    outflows: rows.filter((row) => liveIds.has(row.account_id)).map(movementOf),
  });
}

/** The same for this month. After a sync only the rows that it touched are read, however many the months hold. */
export async function currentOutflows(view: MemberView, bills: Bill[]): Promise<Movement[]> {
  const { id: memberId, ledger_revision: revision } = view.member;
  const month = monthOf(view.today);
  const basis = JSON.stringify([month, bills, view.liveAccounts.map(({ id, type }) => id + type)]);
  const kept = keptOutflows.get(memberId);
  const touched = kept?.basis === basis ? touchedBetween(memberId, kept.revision, revision) : undefined;
  const touchedIds = new Set(touched);
  const untouched = kept && touched ? kept.outflows.filter(({ id }) => !touchedIds.has(id)) : [];
  const outflows = [...untouched, ...(await outflowsAround(view, bills, month, touched))];
  keptOutflows.set(memberId, { basis, revision, outflows });
  return outflows;
}
