// The stored result of looking through a member's history.
import type { Findings } from '../../core/finding/offers';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export interface StoredFindings extends Findings {
  rowsSeen: number;
  changes: number;
  /** The ledger has changed since. */
  outdated: boolean;
  /** And by a whole history, so that there may be much more to find. */
  behind: boolean;
}

const readRow = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('findings').selectAll().where('member_id', '=', memberId),
);

export async function readFindings(db: Db, memberId: string): Promise<StoredFindings> {
  const [row] = await readRow(db, { memberId });
  return {
    bills: JSON.parse(row?.bills ?? '[]') as Findings['bills'],
    pay: JSON.parse(row?.pay ?? 'null') as Findings['pay'],
    dismissed: JSON.parse(row?.dismissed ?? '[]') as Findings['dismissed'],
    dismissedPayer: row?.dismissed_payer ?? null,
    rowsSeen: row?.rows_seen ?? 0,
    changes: row?.changes ?? 0,
    outdated: typeof row?.due_at === 'number',
    behind: row?.behind === 1,
  };
}

export async function saveLook(
  tx: Db,
  memberId: string,
  { bills, pay, rowsSeen }: Pick<StoredFindings, 'bills' | 'pay' | 'rowsSeen'>,
): Promise<void> {
  await writeLook(tx, { memberId, bills: JSON.stringify(bills), pay: JSON.stringify(pay), rowsSeen });
}

const writeLook = prepared((tx, look: OfMember & { bills: string; pay: string; rowsSeen: number }) =>
  tx
    .updateTable('findings')
    .set({ bills: look.bills, pay: look.pay, rows_seen: look.rowsSeen, due_at: null, behind: 0 })
    .where('member_id', '=', look.memberId),
);

/** Gives how many transactions the last look saw. A look that was due sooner stays so. */
export const askForLook = prepared((tx, { memberId, dueAt, behind }: OfMember & { dueAt: number; behind: 0 | 1 }) =>
  tx
    .insertInto('findings')
    .values({ member_id: memberId, due_at: dueAt, behind })
    .onConflict((conflict) =>
      conflict.column('member_id').doUpdateSet((eb) => ({
        changes: eb('findings.changes', '+', 1),
        due_at: eb
          .case()
          .when('findings.due_at', '<', eb.ref('excluded.due_at'))
          .then(eb.ref('findings.due_at'))
          .else(eb.ref('excluded.due_at'))
          .end(),
        behind: eb
          .case()
          .when('findings.behind', '=', 1)
          .then(eb.ref('findings.behind'))
          .else(eb.ref('excluded.behind'))
          .end(),
      })),
    )
    .returning('rows_seen'),
);

export async function saveDismissals(
  tx: Db,
  memberId: string,
  { dismissed, dismissedPayer }: Pick<Findings, 'dismissed' | 'dismissedPayer'>,
): Promise<void> {
  await tx
    .updateTable('findings')
    .set({ dismissed: JSON.stringify(dismissed), dismissed_payer: dismissedPayer })
    .where('member_id', '=', memberId)
    .execute();
}
