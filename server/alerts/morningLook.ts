// At 9:00 the bills of the next days are checked, and so is the number, which a new day can move by itself.
import { oldestData } from '../../core/accounts/freshness';
import { shortfallAlert, shortfallsOf } from '../../core/alerts/headsUps';
import type { Ledger } from '../../core/balance/smartBalance';
import { compareText } from '../../core/text';
import { readLedger } from '../balance/readLedger';
import type { Context } from '../context';
import { insertMany } from '../db/insertMany';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { alertSettingsOf } from '../members/alertSettings';
import { changeMembers, type MemberChange } from '../members/changeMember';
import { todayOf } from '../members/clock';
import { type MemberView, viewOf } from '../members/readMember';
import { enqueueMessages, type MessageDraft } from '../push/outbox';
import { nextMorningLook, thisMorning, watchNumber } from './watching';

export const LOOK_LEASE_MS = 60_000;
const MEMBERS_PER_COMMIT = 10;
const TWO_DAYS_MS = 48 * 3_600_000;

export function morningLookJob(context: Context): Job<string[]> {
  const due = dueRows(context.db, {
    table: 'members',
    dueAt: 'morning_look_at',
    leaseMs: LOOK_LEASE_MS,
    longestWaitMs: TWO_DAYS_MS,
  });
  return {
    ...due,
    name: 'morning look',
    concurrency: 1,
    async claim() {
      const members = await due.claim(MEMBERS_PER_COMMIT);
      return members.length ? [members.map(({ id }) => id).sort(compareText)] : [];
    },
    run: (memberIds) =>
      changeMembers(context, async (lock) => {
        for (const memberId of memberIds) {
          const change = await lock(memberId);
          if (change) await look(change);
        }
      }),
  };
}

async function look(change: MemberChange): Promise<void> {
  const view = await viewOf(change);
  const ledger = await readLedger(view);
  const { headsUps } = await watchNumber(view, ledger, nextMorningLook(view, ledger));
  // A look that was missed yesterday waits for today's 9:00.
  const wanted = view.member.notify_shortfall && thisMorning(view) <= Date.now();
  await enqueueMessages(change, [...(wanted ? await newShortfalls(view, ledger) : []), ...headsUps]);
}

async function newShortfalls({ tx, member, today }: MemberView, ledger: Ledger): Promise<MessageDraft[]> {
  const shortfalls = shortfallsOf(ledger, today);
  if (!shortfalls.length) return [];
  await tx.deleteFrom('shortfall_warnings').where('member_id', '=', member.id).where('due_date', '<', today).execute();
  const told = await tx.selectFrom('shortfall_warnings').selectAll().where('member_id', '=', member.id).execute();
  const untold = shortfalls.filter(
    ({ entry }) => !told.some(({ bill_id, due_date }) => bill_id === entry.billId && due_date === entry.dueDate),
  );
  const rows = untold.map(({ entry }) => ({ member_id: member.id, bill_id: entry.billId, due_date: entry.dueDate }));
  await insertMany(tx, 'shortfall_warnings', rows);
  const notUpdating = ledger.institutions.filter(({ status }) => status !== 'active');
  return untold.map((shortfall) => {
    const balanceAt = oldestData(notUpdating, shortfall.accounts);
    const balanceOn = balanceAt ? todayOf(member, Date.parse(balanceAt)) : today;
    return { ...shortfallAlert(shortfall, today, alertSettingsOf(member), balanceOn), billId: shortfall.entry.billId };
  });
}
