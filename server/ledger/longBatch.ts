// SQLite has one writer, so a long batch is planned, and most of it written, before the transaction that makes it count.
import type { Context } from '../context';
import { isPostgres } from '../db/portable';
import { changeIfMember, changeInParts, type MemberChange, type Part } from '../members/changeMember';
import type { Batch } from './batch';
import { type DoneAhead, PlanOutdated } from './doneAhead';
import { FEED_COLUMNS, type FeedRow } from './drafts';
import { hasRoomForParts, notedErasure, noteErasure } from './erasing';
import type { LedgerPlan } from './plan';
import { planBatch } from './planBatch';
import { newsOf, writeRows } from './transactionStore';
import { eachInTurns, filterInTurns, rowsPerWrite, setInTurns, slicesInTurns } from './turns';

/** A shorter batch is saved in a few hundredths of a second. */
const ROWS_OF_A_LONG_BATCH = 2_000;

const ID_COLUMNS = ['provider_txn_id', 'hold_txn_id', 'generation'] as const;
const OTHER_COLUMNS = FEED_COLUMNS.filter((column) => !ID_COLUMNS.some((id) => id === column));

interface Saving<Result> {
  rowCount: number;
  /** The batch that `save` is expected to apply, if any. An account that is added here must be noted for erasure. */
  expect(change: MemberChange): Promise<Batch | undefined>;
  save(change: MemberChange, ahead?: DoneAhead): Promise<Result>;
  onProgress?(rowsSaved: number): void;
}

type InParts = (rows: FeedRow[], write: (change: MemberChange, some: FeedRow[]) => Promise<void>) => Promise<void>;

export const takesParts = ({ db }: Context, rowCount: number): boolean =>
  rowCount > ROWS_OF_A_LONG_BATCH && !isPostgres(db);

/** All or nothing. Gives nothing for a member who has been deleted. */
export async function saveBatch<Result>(
  context: Context,
  memberId: string,
  saving: Saving<Result>,
): Promise<Result | undefined> {
  const atOnce = (): Promise<Result | undefined> => changeIfMember(context, memberId, saving.save);
  if (!takesParts(context, saving.rowCount)) return atOnce();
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
  const start = await part(async (change) => ({ ...change, batch: await saving.expect(change) }));
  const ahead = start?.batch && (await workAhead(context, part, { ...saving, ...start, batch: start.batch }));
  return part((change) => saving.save(change, ahead));
}

type Work = Pick<MemberChange, 'member' | 'today'> & Pick<Saving<unknown>, 'onProgress'> & { batch: Batch };

async function workAhead(context: Context, part: Part, { member, today, batch, onProgress }: Work): Promise<DoneAhead> {
  const plan = await planBatch(context.reader.free(), member, batch);
  const inParts: InParts = (rows, write) =>
    slicesInTurns(
      rows,
      (some) => part((change) => write(change, some)),
      rowsPerWrite(member.last_arrival + plan.added.length),
    );
  await saveNewIds(inParts, plan);
  let rowsWritten = 0;
  if (await canWriteAhead(context, plan)) {
    await part((change) => noteNewRows(change, plan.added.length));
    await inParts(plan.added, async (change, some) => {
      await writeRows(change, some, []);
      rowsWritten += some.length;
      onProgress?.(rowsWritten);
    });
  }
  const unwritten = { ...plan, added: plan.added.slice(rowsWritten) };
  return { batch, plan: unwritten, rowsWritten, news: await newsOf(plan, today) };
}

const isOnlyRenumbered = ({ stored, row }: LedgerPlan['changed'][number]): boolean =>
  row.generation !== stored.generation &&
  !row.pending &&
  OTHER_COLUMNS.every((column) => row[column] === stored[column]);

/**
 * Takes out of the plan, and saves, the rows that only get a new connection's ids. No one can see those, and a sync
 * that is cut off finds the same rows by them.
 */
async function saveNewIds(inParts: InParts, plan: LedgerPlan): Promise<void> {
  const [renumbered, others]: [FeedRow[], LedgerPlan['changed']] = [[], []];
  await eachInTurns(plan.changed, (each) => (isOnlyRenumbered(each) ? renumbered.push(each.row) : others.push(each)));
  plan.changed = others;
  await inParts(renumbered, (change, some) => writeRows(change, some, ID_COLUMNS));
}

async function canWriteAhead(context: Context, { added, changed, merged }: LedgerPlan): Promise<boolean> {
  if (added.length <= ROWS_OF_A_LONG_BATCH || !hasRoomForParts(context, added.length)) return false;
  const giving = [...changed.map(({ stored }) => stored), ...merged.map(({ gone }) => gone)];
  const idsNotYetFree = await setInTurns(giving, (row) => row.provider_txn_id);
  return !(await filterInTurns(added, (row) => idsNotYetFree.has(row.provider_txn_id))).length;
}

/** They stay only if the last transaction calls this off. It commits before the first of them, so reads know to wait. */
function noteNewRows(change: MemberChange, count: number): Promise<void> {
  const last = change.member.last_arrival;
  return noteErasure(change, { ...notedErasure(change), arrivals: [[last + 1, last + count]] });
}
