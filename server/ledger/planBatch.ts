// Reads what a batch could touch, and plans it. It writes nothing.
import { shiftDay } from '../../core/days';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import { settingsOf } from '../members/memberRows';
import type { Batch, BatchPlan, FeedBatch, FileBatch } from './batch';
import { readAccountDays, readCandidates } from './candidates';
import { spanOf } from './charges';
import { POSTING_DAYS } from './holds';
import type { Numbering } from './plan';
import { planFeed } from './planFeed';
import { planFile } from './planFile';

type Member = Row<'members'>;

const numberingFor = (member: Member): Numbering => ({ lastArrival: member.last_arrival, newId, now: Date.now() });

async function readAndPlanFile(db: Db, member: Member, batch: FileBatch): Promise<BatchPlan> {
  const span = spanOf(batch.rows);
  const reach = POSTING_DAYS.after;
  const near = span && { from: shiftDay(span.from, -reach), through: shiftDay(span.through, reach) };
  const stored = near ? await readAccountDays(db, batch.account, near) : [];
  const { plan, placed } = await planFile(batch, stored, numberingFor(member));
  return { ...plan, placed, heldCents: new Map() };
}

async function readAndPlanFeed(db: Db, member: Member, batch: FeedBatch): Promise<BatchPlan> {
  const stored = member.last_arrival > 0 ? await readCandidates(db, batch) : [];
  const plan = await planFeed({ ...batch, ...numberingFor(member), stored, settings: settingsOf(member) });
  return { ...plan, placed: [] };
}

export const planBatch = (db: Db, member: Member, batch: Batch): Promise<BatchPlan> =>
  batch.source === 'file' ? readAndPlanFile(db, member, batch) : readAndPlanFeed(db, member, batch);
