import { type RawBuilder, sql } from 'kysely';
import type { ReviewState, Transaction } from '../../core/inbox/api';
import { foldText } from '../../core/text';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Row } from '../db/tables';
import { notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

interface Marking {
  state: RawBuilder<ReviewState>;
  released_from: RawBuilder<ReviewState | null>;
  review_batch: null;
}

/** A released item stays under Reviewed, and the mark applies if its successor arrives. */
function marking(state: ReviewState): Marking {
  return {
    state: sql`case when released_from is null then ${state} else state end`,
    released_from: sql`case when released_from is not null then ${state} end`,
    review_batch: null,
  };
}

interface Edit extends OfMember, Partial<Pick<Row<'transactions'>, 'state' | 'note' | 'note_folded'>> {
  id: string;
}

const editTransaction = prepared((db, { id, memberId, state, ...note }: Edit) =>
  db
    .updateTable('transactions')
    // An update must set something, even when the request names nothing.
    .set({ ...(state ? marking(state) : { pending: sql.ref('pending') }), ...note })
    .where('id', '=', id)
    .where('member_id', '=', memberId)
    .returning(TRANSACTION_COLUMNS),
);

export async function changeTransaction(
  { tx, member }: MemberChange,
  id: string,
  { state, note }: { state?: ReviewState; note?: string | null },
): Promise<Transaction> {
  const kept = note?.trim() ? note : null;
  const noted = note !== undefined && { note: kept, note_folded: kept && foldText(kept) };
  const [row] = await editTransaction(tx, { id, memberId: member.id, state, ...noted });
  if (!row) throw notFound('transaction');
  return transactionOf(row);
}

export async function reviewSeveral({ tx, member }: MemberChange, ids: string[], state: ReviewState): Promise<void> {
  await tx
    .updateTable('transactions')
    .set(marking(state))
    .where(isAnyOf(tx, 'id', ids))
    .where(equalsUnindexed('member_id', member.id))
    .execute();
}

export async function reviewAll({ tx, member }: MemberChange, batchId: string, throughArrival: number): Promise<void> {
  await tx
    .updateTable('transactions')
    .set({ state: 'reviewed', review_batch: batchId })
    .where('member_id', '=', member.id)
    .where('state', '=', 'toReview')
    .where('arrival', '<=', throughArrival)
    .execute();
}

export async function undoReviewAll({ tx, member }: MemberChange, batchId: string): Promise<void> {
  await tx
    .updateTable('transactions')
    .set(marking('toReview'))
    .where('member_id', '=', member.id)
    .where('review_batch', '=', batchId)
    .execute();
}
