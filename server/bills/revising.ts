import { onlyAsksMore } from '../../core/bills/amongFew';
import { lessonsOf } from '../../core/bills/lessons';
import { matchBills } from '../../core/bills/matching';
import type { BillRecord, Moment } from '../../core/bills/records';
import { type Day, shiftDay } from '../../core/days';
import type { Context } from '../context';
import { notFound } from '../http/refusals';
import { inTurns } from '../jobs/inTurns';
import type { MemberChange } from '../members/changeMember';
import { readThenChange } from '../members/following';
import { type MemberView, viewOf } from '../members/readMember';
import { type Reach, readMatchingLedger } from './ledgerReads';
import { openRecords } from './recordStore';

/** Enough for half a year of a monthly bill's payments. */
const DAYS_OF_HISTORY = 190;
const DAYS_OF_NEWS = 45;

export const throughHistory = (today: Day): Reach => ({
  since: shiftDay(today, -DAYS_OF_HISTORY),
  withRareBills: true,
  amounts: [],
});
export const throughNews = (today: Day): Reach => ({
  since: shiftDay(today, -DAYS_OF_NEWS),
  withRareBills: false,
  amounts: [],
});

export const momentOf = ({ member, today }: MemberView): Moment => ({ today, arrival: member.last_arrival });

const payeesOf = (records: readonly BillRecord[]): string =>
  records.map((record) => lessonsOf(record).payee?.key).join();

/** A bill that has just learned its payee looks back for that payee's earlier payments. */
export async function rematch(view: MemberView, records: readonly BillRecord[], reach: Reach): Promise<BillRecord[]> {
  if (records.length === 0) return [];
  const ledger = await readMatchingLedger(view, records, reach);
  const matched = await inTurns(matchBills(records, ledger));
  const { around, ...whole } = reach;
  if (around) return onlyAsksMore(records, matched) ? matched : rematch(view, records, whole);
  const learned = !reach.withRareBills && payeesOf(matched) !== payeesOf(records);
  return learned ? rematch(view, matched, throughHistory(view.today)) : matched;
}

/** Every write to bills: revise the records, match again, and save what differs. */
export interface Revision {
  /** It only reads. Giving the records back as they are saves nothing. */
  revise(records: readonly BillRecord[], view: MemberView): readonly BillRecord[] | Promise<readonly BillRecord[]>;
  reachOn?(today: Day): Reach;
  /** What else belongs in the same transaction. */
  alsoSave?(change: MemberChange): Promise<void>;
}

type Saving = (change: MemberChange) => Promise<readonly BillRecord[]>;

export async function workOut(view: MemberView, revision: Revision): Promise<Saving> {
  const { revise, reachOn = throughHistory, alsoSave } = revision;
  const stored = await openRecords(view.tx, view.member.id);
  const revised = await revise(stored.records, view);
  const matched = revised === stored.records ? revised : await rematch(view, revised, reachOn(view.today));
  return async (change) => {
    if (matched !== stored.records) await stored.save(change.tx, matched);
    await alsoSave?.(change);
    return matched;
  };
}

export const reviseBills = (context: Context, memberId: string, revision: Revision): Promise<readonly BillRecord[]> =>
  readThenChange(context, memberId, (view) => workOut(view, revision));

/** For a revision that is one step of a larger change. */
export async function reviseWithin(change: MemberChange, revision: Revision): Promise<void> {
  const save = await workOut(await viewOf(change), revision);
  await save(change);
}

export function ownRecord(records: readonly BillRecord[], id: string): BillRecord {
  const record = records.find(({ terms }) => terms.id === id);
  if (!record) throw notFound('bill');
  return record;
}
