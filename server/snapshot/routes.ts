import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { smartBalanceOf } from '../../core/balance/smartBalance';
import { type Snapshot, SNAPSHOT_FORMAT } from '../../core/snapshot';
import { readLedger } from '../balance/readLedger';
import type { Context } from '../context';
import { readFindingPart } from '../finding/snapshotPart';
import { readInboxPart } from '../inbox/snapshotPart';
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

export function snapshotRoutes(app: FastifyInstance, context: Context): void {
  // The server's one cache of a member's records. Every write raises the revision, so nothing has to clear it.
  const kept = new LRUCache<string, { stamp: string; json: Buffer; etag: string }>({
    maxSize: MOST_BYTES_KEPT,
    sizeCalculation: ({ json }) => json.length,
  });

  app.get('/snapshot', async ({ member, headers }, reply) => {
    const stamp = `${member.revision} ${todayOf(member)}`;
    let latest = kept.get(member.id);
    if (latest?.stamp !== stamp) {
      const json = snapshotJson(await readMember(context, member.id, snapshotOf));
      // The tag is of the content, since a restored backup can use a revision number again.
      latest = { stamp, json, etag: `W/"${digest(json)}"` };
      kept.set(member.id, latest);
    }
    reply.header('etag', latest.etag);
    if (headers['if-none-match']?.includes(latest.etag.slice(2))) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(latest.json);
  });
}
