// SQLite has one writer, so a long batch is planned, and most of it written, before the transaction that makes it count.
import fs from 'node:fs';
import type { Context } from '../context';
import { isPostgres } from '../db/portable';
import { changeIfMember, changeInParts, type MemberChange, type Part } from '../members/changeMember';
import type { Batch } from './batch';
import { FEED_COLUMNS } from './drafts';
import { notedErasure, noteErasure } from './erasing';
import type { LedgerPlan } from './plan';
import { planBatch } from './planBatch';
import { type DoneAhead, PlanOutdated } from './doneAhead';
import { newsOf, writeRows } from './transactionStore';
import { eachInTurns, ROWS_PER_TRANSACTION, setInTurns, slicesInTurns } from './turns';

/** A shorter batch is saved in a few hundredths of a second. */
const ROWS_OF_A_LONG_BATCH = 2_000;
/** With its indexes, its copy in the log and as much again to spare. */
const BYTES_PER_ROW = 4_000;

const ID_COLUMNS = ['provider_txn_id', 'hold_txn_id', 'generation'] as const;
const OTHER_COLUMNS = FEED_COLUMNS.filter((column) => !ID_COLUMNS.some((id) => id === column));

interface Saving<Result> {
  rowCount: number;
  /** The batch that `save` is expected to apply, if any. An account that is added here must be noted for erasure. */
  expect(change: MemberChange): Promise<Batch | undefined>;
  save(change: MemberChange, ahead?: DoneAhead): Promise<Result>;
  onProgress?(rowsSaved: number): void;
}

/** All or nothing. Gives nothing for a member who has been deleted. */
export async function saveBatch<Result>(
  context: Context,
  memberId: string,
  saving: Saving<Result>,
): Promise<Result | undefined> {
  const atOnce = (): Promise<Result | undefined> => changeIfMember(context, memberId, saving.save);
  if (saving.rowCount <= ROWS_OF_A_LONG_BATCH || isPostgres(context.db)) return atOnce();
  return changeInParts(context, memberId, (part) => saveInParts(context, undisturbed(part), saving)).catch(
    (error: unknown) => (error instanceof PlanOutdated ? atOnce() : Promise.reject(error as Error)),
  );
}

/** Another process, or a job that serves many members at once, can still come between two parts. */
function undisturbed(part: Part): Part {
  let expected: number | undefined;
  return (work) =>
    part((change) => {
      const { revision } = change.member;
      if (revision !== (expected ?? revision)) throw new PlanOutdated();
      expected = revision + 1;
      return work(change);
    });
}

async function saveInParts<Result>(context: Context, part: Part, saving: Saving<Result>): Promise<Result | undefined> {
  const { member, today, batch } = {
    ...(await part(async (change) => ({ ...change, batch: await saving.expect(change) }))),
  };
  if (!member || !today || !batch) return part(saving.save);
  const plan = await planBatch(context.reader.free(), member, batch);
  await saveNewIds(part, plan);
  const rowsWritten = hasRoomFor(context, plan.added.length) ? await writeNewRows(part, plan, saving) : 0;
  const ahead = { batch, plan, rowsWritten, news: await newsOf(plan, today) };
  return part((change) => saving.save(change, ahead));
}

const isOnlyRenumbered = ({ stored, row }: LedgerPlan['changed'][number]): boolean =>
  row.generation !== stored.generation &&
  !row.pending &&
  OTHER_COLUMNS.every((column) => row[column] === stored[column]);

/**
 * Takes out of the plan, and saves, the rows that only get a new connection's ids. No one can see those, and a sync
 * that is cut off finds the same rows by them.
 */
async function saveNewIds(part: Part, plan: LedgerPlan): Promise<void> {
  const [renumbered, others]: [LedgerPlan['added'], LedgerPlan['changed']] = [[], []];
  await eachInTurns(plan.changed, (each) => (isOnlyRenumbered(each) ? renumbered.push(each.row) : others.push(each)));
  plan.changed = others;
  const save = (some: LedgerPlan['added']): Promise<void> => part((change) => writeRows(change, some, ID_COLUMNS));
  await slicesInTurns(renumbered, save, ROWS_PER_TRANSACTION);
}

/** Rows written ahead could not be taken back on a full disk, and would keep their member from reading. */
function hasRoomFor({ settings: { dataDir } }: Context, rowCount: number): boolean {
  if (!dataDir) return true;
  const { bavail, bsize } = fs.statfsSync(dataDir);
  return bavail * bsize > rowCount * BYTES_PER_ROW;
}

/** They are noted for erasure first, so they stay only if the last transaction calls that off. Gives their number. */
async function writeNewRows(part: Part, plan: LedgerPlan, { onProgress }: Saving<unknown>): Promise<number> {
  const { added, changed, merged } = plan;
  const leaving = [...changed.map(({ stored }) => stored), ...merged.map(({ gone }) => gone)];
  const idsInUse = await setInTurns(leaving, (row) => row.provider_txn_id);
  if (added.length <= ROWS_OF_A_LONG_BATCH || added.some((row) => idsInUse.has(row.provider_txn_id))) return 0;

  await part((change) => {
    const last = change.member.last_arrival;
    return noteErasure(change, { ...notedErasure(change), arrivals: [[last + 1, last + added.length]] });
  });
  let written = 0;
  const save = async (some: LedgerPlan['added']): Promise<void> => {
    await part((change) => writeRows(change, some, []));
    onProgress?.((written += some.length));
  };
  await slicesInTurns(added, save, ROWS_OF_A_LONG_BATCH);
  return added.length;
}
