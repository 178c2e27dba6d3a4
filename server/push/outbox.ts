import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PushMessage } from '../../core/alerts/api';
import { MOST_MESSAGES_KEPT } from '../../core/alerts/limits';
import { groupBy } from '../../core/groupBy';
import type { Context } from '../context';
import { toInstant } from '../db/columns';
import { newId } from '../db/ids';
import { insertMany } from '../db/insertMany';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import type { MemberChange } from '../members/changeMember';

const RESEND_AFTER_MS = 30_000;
const MEMBERS_PER_RESEND = 20;
const GATHER_MS = 50;

type OutboxRow = Row<'outbox'>;

interface HandedOver {
  memberId: string;
  positions: number[];
}

const unrecorded = new WeakMap<Db, HandedOver[]>();

export type MessageDraft = Pick<PushMessage, 'kind' | 'body'> & Partial<Omit<PushMessage, 'createdAt'>>;

export function messageOf(row: OutboxRow): PushMessage {
  const { id, kind, body, detail, transaction_id: transactionId, bill_id: billId } = row;
  return { id, kind, body, detail, transactionId, billId, createdAt: toInstant(row.created_at) };
}

const takePositions = prepared((db, { memberId, count }: OfMember & { count: number }) =>
  db
    .updateTable('members')
    .set('last_message', (eb) => eb('last_message', '+', count))
    .where('id', '=', memberId)
    .returning('last_message'),
);

const dropOldest = prepared((db, { memberId, lastDropped }: OfMember & { lastDropped: number }) =>
  db.deleteFrom('outbox').where('member_id', '=', memberId).where('position', '<=', lastDropped),
);

/** The messages commit with the change that caused them, in this order, and then go to the push channel. */
export async function enqueueMessages(change: MemberChange, drafts: readonly MessageDraft[]): Promise<PushMessage[]> {
  if (!drafts.length) return [];
  const { tx, member } = change;
  const [taken] = await takePositions(tx, { memberId: member.id, count: drafts.length });
  assert(taken);
  const now = Date.now();
  const rows = drafts.map(
    ({ id = newId(), kind, body, detail = null, transactionId = null, billId = null }, index) => ({
      member_id: member.id,
      position: taken.last_message - drafts.length + index + 1,
      id,
      kind,
      body,
      detail,
      transaction_id: transactionId,
      bill_id: billId,
      created_at: now,
      send_at: now + RESEND_AFTER_MS,
    }),
  );
  await insertMany(tx, 'outbox', rows);
  const lastDropped = taken.last_message - MOST_MESSAGES_KEPT;
  if (lastDropped > 0) await dropOldest(tx, { memberId: member.id, lastDropped });
  change.afterCommit((context) => handOver(context, member, rows));
  return rows.map(messageOf);
}

async function handOver(
  { db, push }: Context,
  member: Pick<Row<'members'>, 'id' | 'push_token'>,
  rows: readonly OutboxRow[],
): Promise<void> {
  await push.send({ memberId: member.id, pushToken: member.push_token }, rows.map(messageOf));
  await recordHandOver(db, { memberId: member.id, positions: rows.map(({ position }) => position) });
}

/** Waits a moment, so that devices are answered first and many hand-overs share one write to the disk. */
async function recordHandOver(db: Db, handedOver: HandedOver): Promise<void> {
  const gathering = unrecorded.get(db);
  if (gathering) return void gathering.push(handedOver);
  const batch = [handedOver];
  unrecorded.set(db, batch);
  await sleep(GATHER_MS);
  unrecorded.delete(db);
  await db.transaction().execute(async (tx) => {
    for (const { memberId, positions } of batch) {
      const theirs = tx.updateTable('outbox').set({ send_at: null }).where('member_id', '=', memberId);
      await theirs.where(isAnyOf(tx, 'position', positions)).execute();
    }
  });
}

/** Hands over the messages that a crash or a failing channel left behind. */
export function resendJob(context: Context): Job<OutboxRow[]> {
  const { db } = context;
  const due = dueRows(db, {
    table: 'outbox',
    key: ['member_id', 'position'],
    dueAt: 'send_at',
    leaseMs: RESEND_AFTER_MS,
    longestWaitMs: RESEND_AFTER_MS,
  });
  return {
    name: 'resend',
    concurrency: MEMBERS_PER_RESEND,
    firstDue: due.firstDue,
    async claim(room) {
      const rows = (await due.claim(room)).sort((one, other) => one.position - other.position);
      return [...groupBy(rows, (row) => row.member_id).values()];
    },
    async run(rows) {
      const owner = db.selectFrom('members').select(['id', 'push_token']);
      const member = await owner.where('id', '=', rows[0]?.member_id ?? '').executeTakeFirst();
      if (member) await handOver(context, member, rows);
    },
  };
}
