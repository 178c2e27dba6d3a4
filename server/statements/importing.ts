import { type Day, earlierDay, laterDay, shiftDay } from '../../core/days';
import type { ImportOutcome } from '../../core/statements/api';
import { STATEMENT_LIMITS } from '../../core/statements/limits';
import { rangesOf } from '../../core/statements/ranges';
import type { ImportRequest } from '../../core/statements/schemas';
import { groupDigits } from '../../core/text';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Row } from '../db/tables';
import { limitReached, notSignedIn } from '../http/refusals';
import { saveAccount } from '../ledger/accountStore';
import { applyBatch } from '../ledger/applyBatch';
import type { FileBatch, Placed } from '../ledger/batch';
import type { DoneAhead } from '../ledger/doneAhead';
import { noteErasure } from '../ledger/erasing';
import { addKeptAccount, ownKeptAccount } from '../ledger/keptAccounts';
import { saveBatch } from '../ledger/longBatch';
import { planBatch } from '../ledger/planBatch';
import type { MemberChange } from '../members/changeMember';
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

interface Upload {
  reading: Reading;
  request: ImportRequest;
  /** For the account, if the file makes one. */
  newAccountId: string;
  onProgress(rowsSaved: number): void;
}

interface Target {
  account: Row<'accounts'>;
  earlier: ImportRow[];
  /** This very import, if it is sent again. */
  done: ImportRow | undefined;
}

interface SavedImport extends Omit<Target, 'earlier'> {
  placed: Placed[];
  balance: KeptBalance;
}

export async function saveImport(
  context: Context,
  memberId: string,
  reading: Reading,
  request: ImportRequest,
  onShare: (share: number) => void,
): Promise<ImportOutcome> {
  const rowCount = reading.statement.rows.length;
  const onProgress = (rowsSaved: number): void => onShare(rowsSaved / rowCount);
  const upload = { reading, request, newAccountId: newId(), onProgress };
  const saved = await saveBatch(context, memberId, {
    rowCount,
    onProgress,
    async expect(change) {
      const { account, earlier, done } = await openTarget(change, upload);
      if (account.id === upload.newAccountId) await noteErasure(change, { accountIds: [account.id] });
      return done ? undefined : batchOf(reading, account, earlier, change.today);
    },
    save: (change, ahead) => saveUpload(change, upload, ahead),
  });
  if (!saved) throw notSignedIn();
  const { account, done, placed, balance } = saved;
  const outcome = outcomeOf(
    { ...reading, destination: { ...reading.destination, id: account.id } },
    placed.map(({ added }) => added),
    balance,
  );
  return done ? { ...outcome, added: done.added, repeated: done.repeated } : outcome;
}

async function openTarget(change: MemberChange, { reading, request, newAccountId }: Upload): Promise<Target> {
  const { tx, member } = change;
  const { name, type, id } = reading.destination;
  const imports = await readImports(tx, { memberId: member.id });
  const done = imports.find((each) => each.id === request.importId);
  const accountId = done?.account_id ?? id;
  const account = accountId
    ? await ownKeptAccount(tx, member.id, accountId)
    : await addKeptAccount(change, { id: newAccountId, name, type, mask: reading.mask });
  return { account, earlier: importsInto(account.id, imports), done };
}

async function saveUpload(change: MemberChange, upload: Upload, ahead?: DoneAhead): Promise<SavedImport> {
  const { tx, today } = change;
  const { reading, request, onProgress } = upload;
  const { account, earlier, done } = await openTarget(change, upload);
  if (done) return { account, done, placed: [], balance: await workOutBalance(change, account, earlier) };

  let balance: KeptBalance = { latest: null, wanted: null };
  const placed = await applyBatch(change, batchOf(reading, account, earlier, today), {
    ahead,
    onProgress,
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
  return { account, done, placed, balance };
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
