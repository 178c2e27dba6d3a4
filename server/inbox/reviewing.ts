import { type RawBuilder, sql } from 'kysely';
import { characters } from '../../core/fields';
import type { ReviewState, Transaction } from '../../core/inbox/api';
import { editedNote } from '../../core/inbox/notes';
import type { TransactionChange } from '../../core/inbox/schemas';
import { LIMITS_OF_USE } from '../../core/limits';
import { foldText } from '../../core/text';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { conflict, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { readKeptIds } from '../transactions/mergedIds';
import { findTransaction, TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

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
    .where(equalsUnindexed('member_id', memberId))
    .returning(TRANSACTION_COLUMNS),
);

interface Marks extends OfMember {
  ids: string[];
  state: ReviewState;
}

const marks = (db: Db, { memberId, state }: Marks) =>
  db.updateTable('transactions').set(marking(state)).where(equalsUnindexed('member_id', memberId));

const markByIds = prepared((db, wanted: Marks) =>
  marks(db, wanted)
    .where(isAnyOf(db, 'id', wanted.ids))
    .returning('id'),
);
const markOtherSides = prepared((db, wanted: Marks) =>
  marks(db, wanted)
    .where('transfer_id', 'is not', null)
    .where(isAnyOf(db, 'transfer_id', wanted.ids)),
);

async function noteAfter(
  { tx, member }: MemberChange,
  id: string,
  typed: string | null,
  replaces?: string[],
): Promise<string | null> {
  const current = replaces && (await findTransaction(tx, member.id, id))?.note;
  const note = editedNote(current ?? null, typed, replaces);
  if (!note || characters(note) <= LIMITS_OF_USE.noteLength) return note;
  throw conflict('This note was also changed on another device, and the two are too long to keep together.');
}

export async function changeTransaction(
  change: MemberChange,
  id: string,
  edit: TransactionChange,
): Promise<Transaction> {
  const { tx, member } = change;
  const { state } = edit;
  const note = edit.note === undefined ? undefined : await noteAfter(change, id, edit.note, edit.replaces);
  const [row] = await editTransaction(tx, {
    id,
    memberId: member.id,
    state,
    note,
    note_folded: note && foldText(note),
  });
  if (!row) {
    const [keptId] = await readKeptIds(tx, member.id, [id]);
    if (!keptId) throw notFound('transaction');
    return changeTransaction(change, keptId, edit);
  }
  if (state && row.transfer_id) await markOtherSides(tx, { memberId: member.id, ids: [id], state });
  return transactionOf(row);
}

export async function reviewSeveral(change: MemberChange, ids: string[], state: ReviewState): Promise<void> {
  const { tx, member } = change;
  const marked = await markByIds(tx, { memberId: member.id, ids, state });
  await markOtherSides(tx, { memberId: member.id, ids, state });
  const keptIds = marked.length < ids.length ? await readKeptIds(tx, member.id, ids) : [];
  if (keptIds.length) await reviewSeveral(change, keptIds, state);
}

/** Leaves what is worth a look. A transfer goes with its first side. */
export async function reviewAll({ tx, member }: MemberChange, batchId: string, throughArrival: number): Promise<void> {
  const firstSideSeen = sql<boolean>`(select arrival from transactions as other where other.id = transactions.transfer_id) <= ${throughArrival}`;
  await tx
    .updateTable('transactions')
    .set({ state: 'reviewed', review_batch: batchId })
    .where('member_id', '=', member.id)
    .where('state', '=', 'toReview')
    .where('flag', 'is', null)
    .where((eb) => eb.or([eb('arrival', '<=', throughArrival), firstSideSeen]))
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
