import type { FastifyInstance } from 'fastify';
import type { Snapshot } from '../../core/api';
import { smartBalanceOf } from '../../core/smartBalance';
import { digest } from '../auth/sessions';
import { readBills } from '../bills/billRows';
import { currentOccurrences } from '../bills/matching';
import type { Context } from '../context';
import { todayOf } from '../members/clock';
import { createMemberCache } from '../members/memberCache';
import { memberOf, settingsOf } from '../members/memberRows';
import { type MemberView, readMember } from '../members/readMember';
import { readKnownPayers, readReminders } from '../reminders/reading';
import { withLikelyRepayments } from '../reminders/suggestions';
import { listTransactions } from '../transactions/listing';
import { readSettlingPayments } from './settlingPayments';

async function snapshotOf(view: MemberView): Promise<Snapshot> {
  const { tx, member, today, institutions, accounts } = view;
  const bills = await readBills(tx, member.id);
  const ledger = {
    settings: settingsOf(member),
    institutions,
    accounts,
    bills,
    occurrences: await currentOccurrences(view, bills),
    settlingPayments: await readSettlingPayments(view),
  };
  const newest = await listTransactions(tx, member.id, { state: 'toReview' });
  return {
    today,
    member: memberOf(member),
    ...ledger,
    smartBalance: smartBalanceOf(ledger, today)?.balance ?? null,
    inbox: { ...newest, toReviewCount: member.to_review_count, lastArrival: member.last_arrival },
    reminders: await withLikelyRepayments(view, await readReminders(tx, member.id, { open: true })),
    knownPayers: await readKnownPayers(tx, member.id),
  };
}

export function snapshotRoutes(app: FastifyInstance, context: Context): void {
  const kept = createMemberCache<{ json: Buffer; etag: string }>();

  app.get('/snapshot', async ({ member, headers }, reply) => {
    const { json, etag } = await kept(member.id, `${member.revision} ${todayOf(member)}`, async () => {
      const text = JSON.stringify(await readMember(context, member.id, snapshotOf));
      // Of the content, since a restored backup can use a revision number again.
      return { json: Buffer.from(text), etag: `W/"${digest(text)}"` };
    });
    reply.header('etag', etag);
    if (headers['if-none-match']?.includes(etag.slice(2))) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(json);
  });
}
