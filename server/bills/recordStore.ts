import type { BillRecord } from '../../core/bills/records';
import { groupBy } from '../../core/groupBy';
import { newId } from '../db/ids';
import { insertMany } from '../db/insertMany';
import { isAnyOf } from '../db/portable';
import type { Db, Row } from '../db/tables';
import { billColumns, readBillRows, termsOfRow } from './billRows';
import { readTiesAndMarks, tieColumns, tieOfRow } from './tieRows';

export interface StoredRecords {
  records: readonly BillRecord[];
  /** Writes what differs. */
  save(tx: Db, records: readonly BillRecord[]): Promise<void>;
}

export async function openRecords(db: Db, memberId: string, justRead?: Row<'bills'>[]): Promise<StoredRecords> {
  const rows = justRead ?? (await readBillRows(db, { memberId }));
  const known = await readTiesAndMarks(db, { memberId });
  const records = rows.map((row) => ({ terms: termsOfRow(row), ...known.of(row.id) }));
  return {
    records,
    async save(tx, after) {
      await saveBills(tx, memberId, rows, after);
      await saveMarks(tx, memberId, records, after);
      await saveTies(tx, memberId, known.tieRows, after);
    },
  };
}

async function saveBills(tx: Db, memberId: string, rows: readonly Row<'bills'>[], after: readonly BillRecord[]) {
  const gone = new Map(rows.map((row) => [row.id, row as Record<string, unknown>]));
  const added = [];
  for (const record of after) {
    const columns = billColumns(memberId, record);
    const stored = gone.get(columns.id);
    gone.delete(columns.id);
    if (!stored) added.push(columns);
    else if (Object.entries(columns).some(([name, value]) => stored[name] !== value)) {
      await tx
        .updateTable('bills')
        .set(columns)
        .where('member_id', '=', memberId)
        .where('id', '=', columns.id)
        .execute();
    }
  }
  await insertMany(tx, 'bills', added);
  if (gone.size === 0) return;
  await tx
    .deleteFrom('bills')
    .where('member_id', '=', memberId)
    .where(isAnyOf(tx, 'id', [...gone.keys()]))
    .execute();
}

async function saveMarks(tx: Db, memberId: string, before: readonly BillRecord[], after: readonly BillRecord[]) {
  const stored = new Map(before.map(({ terms, marks }) => [terms.id, String([...marks])]));
  for (const { terms, marks } of after) {
    if ((stored.get(terms.id) ?? '') === String([...marks])) continue;
    await tx.deleteFrom('bill_marks').where('member_id', '=', memberId).where('bill_id', '=', terms.id).execute();
    const rows = [...marks].map(([dueDate, mark]) => ({
      member_id: memberId,
      bill_id: terms.id,
      due_date: dueDate,
      mark,
    }));
    await insertMany(tx, 'bill_marks', rows);
  }
}

async function saveTies(tx: Db, memberId: string, rows: readonly Row<'bill_ties'>[], after: readonly BillRecord[]) {
  const contentOf = (columns: object): string => JSON.stringify(Object.values(columns));
  const stored = groupBy(rows, (row) => contentOf(tieColumns(row.bill_id, tieOfRow(row))));
  const added = after
    .flatMap(({ terms, ties }) => ties.map((tie) => tieColumns(terms.id, tie)))
    .filter((columns) => !stored.get(contentOf(columns))?.pop());
  const goneIds = [...stored.values()].flat().map(({ id }) => id);
  if (goneIds.length > 0)
    await tx
      .deleteFrom('bill_ties')
      .where(isAnyOf(tx, 'id', goneIds))
      .execute();
  await insertMany(
    tx,
    'bill_ties',
    added.map((columns) => ({ id: newId(), member_id: memberId, ...columns })),
  );
}
