import { sql } from 'kysely';
import type { InboxPart } from '../../core/inbox/api';
import { INBOX_LIMITS } from '../../core/inbox/limits';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberView } from '../members/readMember';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';
import { listTransactions } from './listing';

const toReviewWith = (db: Db, column: 'flag' | 'transfer_id', { memberId }: OfMember) =>
  db
    .selectFrom('transactions')
    .where('member_id', '=', memberId)
    .where('state', '=', 'toReview')
    .where(column, 'is not', null);

export const readOpenLooks = prepared((db, member: OfMember) =>
  toReviewWith(db, 'flag', member)
    .select(TRANSACTION_COLUMNS)
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(INBOX_LIMITS.looksShown)),
);

const readCounts = prepared((db, member: OfMember) => {
  const count = sql<number>`count(*)`.as('count');
  return db.selectNoFrom([
    toReviewWith(db, 'flag', member).select(count).as('looks'),
    toReviewWith(db, 'transfer_id', member).select(count).as('transferSides'),
  ]);
});

export async function readInboxPart({ tx, member }: MemberView): Promise<InboxPart> {
  const memberId = member.id;
  const newest = await listTransactions(tx, memberId, { state: 'toReview' });
  const [counts] = await readCounts(tx, { memberId });
  const worthALookCount = counts?.looks ?? 0;
  return {
    inbox: {
      ...newest,
      toReviewCount: member.to_review_count - Math.floor((counts?.transferSides ?? 0) / 2),
      worthALook: worthALookCount ? (await readOpenLooks(tx, { memberId })).map(transactionOf) : [],
      worthALookCount,
      lastArrival: member.last_arrival,
    },
  };
}
