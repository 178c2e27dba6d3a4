import { type Expression, sql, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Bill, Movement } from '../../core/api';
import { type Candidates, candidatesAmong, matchingSpan } from '../../core/billMatching';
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
  candidates: Candidates;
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
): Promise<Candidates> {
  const { tx, member, liveAccounts: accounts } = view;
  const rows = await readOutflows(tx, { memberId: member.id, ...matchingSpan(month), onlyIds });
  const liveIds = new Set(accounts.map(({ id }) => id));
  return candidatesAmong(rows.filter((row) => liveIds.has(row.account_id)).map(movementOf), { bills, accounts });
}

/** The same for this month. After a sync only the rows that it touched are read, however many the months hold. */
export async function currentOutflows(view: MemberView, bills: Bill[]): Promise<Candidates> {
  const { id: memberId, ledger_revision: revision } = view.member;
  const month = monthOf(view.today);
  const basis = JSON.stringify([month, bills, view.liveAccounts.map(({ id, type }) => id + type)]);
  const kept = keptOutflows.get(memberId);
  const touched = kept?.basis === basis ? touchedBetween(memberId, kept.revision, revision) : undefined;
  const read = await outflowsAround(view, bills, month, touched);
  const candidates = kept && touched ? replacing(kept.candidates, new Set(touched), read) : read;
  keptOutflows.set(memberId, { basis, revision, candidates });
  return candidates;
}

/** The older ones are left as they are, since another request may be matching with them. */
function replacing(older: Candidates, touchedIds: ReadonlySet<string>, newer: Candidates): Candidates {
  const isTouched = ({ id }: Movement): boolean => touchedIds.has(id);
  const untouched = (outflows: readonly Movement[]): readonly Movement[] =>
    outflows.some(isTouched) ? outflows.filter((outflow) => !isTouched(outflow)) : outflows;
  const named = new Map([...older.named].map(([day, outflows]) => [day, untouched(outflows)]));
  for (const [day, outflows] of newer.named) named.set(day, [...(named.get(day) ?? []), ...outflows]);
  return { paying: [...untouched(older.paying), ...newer.paying], named };
}
