import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { isInRanges } from '../../core/statements/ranges';
import { countOf } from '../../core/text';
import { equalsUnindexed } from '../db/portable';
import type { Db } from '../db/tables';
import { conflict, notFound, Refused } from '../http/refusals';
import { eraseSomeTransactions } from '../ledger/erasing';
import { ownKeptAccount } from '../ledger/keptAccounts';
import type { MemberChange } from '../members/changeMember';
import { followLedger } from '../members/following';
import { deleteImport, type ImportRow, importsInto, readArrivals, readImports } from './importRows';
import { saveBalance } from './keptBalance';

const ROWS_PER_READ = 5_000;

/** Removes the rows that only this import brought, and works the balance out without it. */
export async function undoImport(
  change: MemberChange,
  accountId: string,
  importId: string,
  force: boolean,
): Promise<{ removed: number }> {
  const { tx, member } = change;
  const account = await ownKeptAccount(tx, member.id, accountId);
  const imports = importsInto(account.id, await readImports(tx, { memberId: member.id }));
  const undone = imports.find(({ id }) => id === importId);
  if (!undone) throw notFound('import');
  if (!undone.can_undo) throw conflict('This import can no longer be undone.');
  const others = imports.filter((each) => each !== undone);

  const rows = await rowsOnlyOf(tx, undone, others);
  if (!force) await assertNothingWritten(change, rows);
  await eraseSomeTransactions(
    change,
    rows.map(({ id }) => id),
  );
  await deleteImport(tx, undone);
  await saveBalance(change, account, others);
  await followLedger(change, { reshaped: true });
  return { removed: rows.length };
}

interface Brought {
  id: string;
  date: string;
  arrival: number;
  note: string | null;
}

async function rowsOnlyOf(tx: Db, undone: ImportRow, others: readonly ImportRow[]): Promise<Brought[]> {
  const [own, shared] = [await readArrivals(tx, [undone]), await readArrivals(tx, others)];
  const rows: Brought[] = [];
  for (let last: Pick<Brought, 'date' | 'arrival'> | undefined = { date: '', arrival: 0 }; last; await nextTurn()) {
    const page: Brought[] = await tx
      .selectFrom('transactions')
      .select(['id', 'date', 'arrival', 'note'])
      .where('member_id', '=', undone.member_id)
      .where(equalsUnindexed('account_id', undone.account_id))
      .where(sql<boolean>`(date, arrival) > (${last.date}, ${last.arrival})`)
      .orderBy('date')
      .orderBy('arrival')
      .limit(ROWS_PER_READ)
      .execute();
    rows.push(...page.filter(({ arrival }) => isInRanges(own, arrival) && !isInRanges(shared, arrival)));
    last = page[ROWS_PER_READ - 1];
  }
  return rows;
}

async function assertNothingWritten({ tx, member }: MemberChange, rows: readonly Brought[]): Promise<void> {
  const reminders = await tx
    .selectFrom('reminders')
    .select('transaction_id')
    .where('member_id', '=', member.id)
    .execute();
  const reminded = new Set(reminders.map(({ transaction_id }) => transaction_id));
  const count = rows.filter(({ id, note }) => note || reminded.has(id)).length;
  if (!count) return;
  const message = `${countOf(count, 'transaction')} from this file ${count === 1 ? 'has' : 'have'} a note or a reminder, which would go too.`;
  throw new Refused(409, { code: 'hasNotes', message });
}
