import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { smartBalanceOf } from '../../core/balance/smartBalance';
import { type Snapshot, SNAPSHOT_FORMAT } from '../../core/snapshot';
import { readLedger } from '../balance/readLedger';
import type { Context } from '../context';
import { readFindingPart } from '../finding/snapshotPart';
import { readInboxPart } from '../inbox/snapshotPart';
import { createLines } from '../jobs/inLine';
import { todayOf } from '../members/clock';
import { memberOf } from '../members/memberRows';
import { type MemberView, readMember } from '../members/readMember';
import { readRemindersPart } from '../reminders/snapshotPart';
import { digest } from '../secrets/digest';
import { readStatementsPart } from '../statements/snapshotPart';
import { readSupportPart } from '../support/reading';
import { snapshotJson } from './fitting';

const MOST_BYTES_KEPT = 16 * 1024 * 1024;

async function snapshotOf(view: MemberView): Promise<Snapshot> {
  const { member, today } = view;
  const ledger = await readLedger(view);
  return {
    format: SNAPSHOT_FORMAT,
    today,
    member: memberOf(member),
    ...ledger,
    smartBalance: smartBalanceOf(ledger, today)?.balance ?? null,
    ...(await readFindingPart(view, ledger)),
    ...(await readStatementsPart(view)),
    ...(await readInboxPart(view)),
    ...(await readRemindersPart(view)),
    ...(await readSupportPart(view)),
  };
}

interface Kept {
  stamp: string;
  json: Buffer;
  etag: string;
}

export function snapshotRoutes(app: FastifyInstance, context: Context): void {
  // The server's one cache of a member's records. Every write raises the revision, so nothing has to clear it.
  const kept = new LRUCache<string, Kept>({ maxSize: MOST_BYTES_KEPT, sizeCalculation: ({ json }) => json.length });
  // A change wakes all of a member's devices at once, and the first one's snapshot serves the rest.
  const inLine = createLines();

  async function latestOf(memberId: string, stamp: string): Promise<Kept> {
    const known = kept.get(memberId);
    if (known?.stamp === stamp) return known;
    const json = snapshotJson(await readMember(context, memberId, snapshotOf));
    // The tag is of the content, since a restored backup can use a revision number again.
    const latest = { stamp, json, etag: `W/"${digest(json)}"` };
    kept.set(memberId, latest);
    return latest;
  }

  app.get('/snapshot', async ({ member, headers }, reply) => {
    const stamp = `${member.revision} ${todayOf(member)}`;
    const latest = await inLine(() => latestOf(member.id, stamp), `${member.id} ${stamp}`);
    reply.header('etag', latest.etag);
    if (headers['if-none-match']?.includes(latest.etag.slice(2))) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(latest.json);
  });
}
