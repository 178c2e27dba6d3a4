import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Day, earlierDay, laterDay, shiftDay } from '../../core/days';
import type { ImportOutcome } from '../../core/statements/api';
import { STATEMENT_LIMITS } from '../../core/statements/limits';
import { rangesOf } from '../../core/statements/ranges';
import type { ImportRequest } from '../../core/statements/schemas';
import { groupDigits } from '../../core/text';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Row } from '../db/tables';
import { limitReached } from '../http/refusals';
import { saveAccount } from '../ledger/accountStore';
import { applyBatch } from '../ledger/applyBatch';
import type { FileBatch } from '../ledger/batch';
import { addKeptAccount, ownKeptAccount } from '../ledger/keptAccounts';
import { planAhead, type PlannedAhead } from '../ledger/planAhead';
import { planBatch } from '../ledger/planBatch';
import { changeMember, type MemberChange } from '../members/changeMember';
import { todayOf } from '../members/clock';
import type { Reading } from './destination';
import { foldOldest, type ImportRow, importsInto, readImports } from './importRows';
import { type KeptBalance, saveBalance, workOutBalance } from './keptBalance';
import { outcomeOf } from './outcome';
import { cleanText } from './reading/wording';

const DAYS_TO_REVIEW = 7;
const NO_ACCOUNT = { id: '', typed_cents: null, typed_on: null, typed_at: null };

/** The last week's rows are news, and so is all that is later than the account's earlier files. */
function batchOf(
  { statement }: Reading,
  account: Row<'accounts'>,
  earlier: readonly ImportRow[],
  today: Day,
): FileBatch {
  const lastWeek = shiftDay(today, -DAYS_TO_REVIEW);
  const covered = earlier.map(({ from_day, through_day }) => ({ from: from_day, through: through_day }));
  const latest = covered.map(({ through }) => through).reduce(laterDay, '');
  const reviewFrom = latest ? earlierDay(lastWeek, shiftDay(latest, 1)) : lastWeek;
  return { source: 'file', account, rows: statement.rows, reviewFrom, covered };
}

function importRowOf(
  { statement, layout, asker }: Reading,
  request: ImportRequest,
  { member, today }: Pick<MemberChange, 'member' | 'today'>,
): ImportRow {
  const { rows, closing } = statement;
  return {
    member_id: member.id,
    id: request.importId ?? newId(),
    account_id: '',
    position: 0,
    file_name: cleanText(request.fileName ?? '') || null,
    layout,
    memory: JSON.stringify(asker.memory),
    from_day: rows[0]?.date ?? today,
    through_day: rows.at(-1)?.date ?? today,
    added: 0,
    repeated: 0,
    closing_cents: closing?.cents ?? null,
    closing_on: closing?.date ?? null,
    closing_rows: closing && rows.filter(({ date, pending }) => date === closing.date && !pending).length,
    can_undo: 1,
    imported_on: today,
    created_at: Date.now(),
  };
}

/** It holds no transaction open, since on SQLite a long one would keep others waiting. */
export async function previewImport(
  context: Context,
  member: Row<'members'>,
  reading: Reading,
): Promise<ImportOutcome> {
  const { account, statement } = reading;
  const viewer = { tx: context.reader.free(), member, today: todayOf(member) };
  const earlier = importsInto(account?.id, await readImports(viewer.tx, { memberId: member.id }));
  const { placed = [] } = account
    ? await planBatch(viewer.tx, member, batchOf(reading, account, earlier, viewer.today))
    : {};
  const unsaved = statement.rows.map((row, index) => ({
    row,
    storedId: placed[index]?.added === false ? placed[index].id : null,
  }));
  const balance = await workOutBalance(
    viewer,
    account ?? NO_ACCOUNT,
    [...earlier, importRowOf(reading, {}, viewer)],
    unsaved,
  );
  return outcomeOf(
    reading,
    unsaved.map(({ storedId }) => !storedId),
    balance,
  );
}

/** A new account has no rows to pair with, so only a file for one that is there takes long to plan. */
async function planImport(context: Context, memberId: string, reading: Reading): Promise<PlannedAhead | undefined> {
  const { account, statement } = reading;
  if (!account) return undefined;
  return planAhead(context, memberId, statement.rows.length, async (db, member) => {
    const earlier = importsInto(account.id, await readImports(db, { memberId }));
    return batchOf(reading, account, earlier, todayOf(member));
  });
}

export async function saveImport(
  context: Context,
  memberId: string,
  reading: Reading,
  request: ImportRequest,
  onProgress: (share: number) => void,
): Promise<ImportOutcome> {
  const ahead = await planImport(context, memberId, reading);
  return changeMember(context, memberId, async (change) => {
    const { tx, today } = change;
    const imports = await readImports(tx, { memberId });
    const done = imports.find(({ id }) => id === request.importId);
    const accountId = done?.account_id ?? reading.destination.id;
    const account = accountId
      ? await ownKeptAccount(tx, memberId, accountId)
      : await addKeptAccount(change, {
          name: reading.destination.name,
          type: reading.destination.type,
          mask: reading.mask,
        });
    const placedIn = { ...reading, destination: { ...reading.destination, id: account.id } };
    const earlier = importsInto(account.id, imports);
    if (done) {
      const outcome = outcomeOf(placedIn, [], await workOutBalance(change, account, earlier));
      return { ...outcome, added: done.added, repeated: done.repeated };
    }

    let balance: KeptBalance = { latest: null, wanted: null };
    const placed = await applyBatch(change, batchOf(reading, account, earlier, today), {
      ahead,
      onProgress: (rowsSaved) => onProgress(rowsSaved / reading.statement.rows.length),
      async beforeFollowing(rows) {
        const added = rows.filter((row) => row.added).length;
        const position = (earlier.at(-1)?.position ?? 0) + 1;
        const record = {
          ...importRowOf(reading, request, change),
          account_id: account.id,
          position,
          added,
          repeated: rows.length - added,
        };
        const all = [...earlier, record];
        await assertRoomForRows(change, account.id, all);
        const arrivals = JSON.stringify(rangesOf(rows.map(({ arrival }) => arrival)));
        await tx
          .insertInto('imports')
          .values({ ...record, arrivals })
          .execute();
        const numbered = await saveAccount(tx, account, { ...account, mask: account.mask ?? reading.statement.mask });
        balance = await saveBalance(change, numbered, all);
        await foldOldest(tx, all);
      },
    });
    const outcome = outcomeOf(
      placedIn,
      placed.map(({ added }) => added),
      balance,
    );
    // Committing a long file is a pause in itself.
    await nextTurn();
    return outcome;
  });
}

async function assertRoomForRows(
  { tx, member }: MemberChange,
  accountId: string,
  imports: readonly ImportRow[],
): Promise<void> {
  const limit = STATEMENT_LIMITS.rowsPerAccount;
  if (imports.reduce((sum, { added, repeated }) => sum + added + repeated, member.last_arrival) <= limit) return;
  const { total } = await tx
    .selectFrom('transactions')
    .where('account_id', '=', accountId)
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  if (total > limit)
    throw limitReached(`An account can hold ${groupDigits(limit)} transactions. Download a shorter range of dates.`);
}
