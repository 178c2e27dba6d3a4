import { isInRanges, numbersIn, type Ranges, rangesOf } from '../../core/statements/ranges';
import { countOf } from '../../core/text';
import { conflict, notFound, Refused } from '../http/refusals';
import { erase } from '../ledger/erasing';
import { ownKeptAccount } from '../ledger/keptAccounts';
import type { MemberChange } from '../members/changeMember';
import { deleteImport, importsInto, readArrivals, readImports } from './importRows';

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

  const [own, shared] = [await readArrivals(tx, [undone]), await readArrivals(tx, others)];
  const going = numbersIn(own).filter((arrival) => !isInRanges(shared, arrival));
  const arrivals = rangesOf(going);
  if (!force) await assertNothingWritten(change, arrivals);
  await deleteImport(tx, undone);
  await erase(change, { accountIds: [], arrivals, fromAccountId: account.id });
  return { removed: going.length };
}

async function assertNothingWritten({ tx, member }: MemberChange, arrivals: Ranges): Promise<void> {
  const transactions = tx.selectFrom('transactions').select('arrival');
  const reminded = tx.selectFrom('reminders').select('transaction_id').where('member_id', '=', member.id);
  const writtenOn = await transactions
    .where('member_id', '=', member.id)
    .where('note_folded', 'is not', null)
    .union(transactions.where('id', 'in', reminded))
    .execute();
  const count = writtenOn.filter(({ arrival }) => isInRanges(arrivals, arrival)).length;
  if (!count) return;
  const message = `${countOf(count, 'transaction')} from this file ${count === 1 ? 'has' : 'have'} a note or a reminder, which would go too.`;
  throw new Refused(409, { code: 'hasNotes', message });
}
