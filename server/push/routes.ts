import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { object, string } from 'yup';
import type { MessagePage, PushMessage } from '../../core/alerts/api';
import { sampleAlert } from '../../core/alerts/movements';
import type { Listing } from '../../core/api';
import { LIMITS_OF_USE, MESSAGES_PER_PAGE, PAGE_SIZE } from '../../core/limits';
import type { Context } from '../context';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { givenValues } from '../http/params';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { settingsOf } from '../members/memberRows';
import { enqueueMessages, messageOf } from './outbox';
import type { OutboxChannel } from './outboxChannel';
import { CURSOR, emptyPage, isBehind, POLL_PATH } from './polls';
import { holdQuietPolls } from './quietPolls';

const pollSchema = object({
  after: string().matches(new RegExp(`^(${CURSOR})$`), 'That cursor isn’t one we can read.'),
  wait: string().matches(/^\d+(\.\d+)?$/, 'This should be a number of seconds.'),
});

const outboxOf = (db: Db, memberId: string) => db.selectFrom('outbox').selectAll().where('member_id', '=', memberId);

const readNewer = prepared((db, { memberId, position }: OfMember & { position: number }) =>
  outboxOf(db, memberId).where('position', '>', position).orderBy('position').limit(sql.lit(MESSAGES_PER_PAGE)),
);

export function pushRoutes(app: FastifyInstance, context: Context, channel: OutboxChannel): void {
  async function pageAfter(memberId: string, position: number, cursorIfNone: number): Promise<MessagePage> {
    const rows = await readNewer(context.db, { memberId, position });
    return { messages: rows.map(messageOf), cursor: String(rows.at(-1)?.position ?? cursorIfNone) };
  }

  holdQuietPolls(app, context.settings, channel);

  app.get(POLL_PATH, async ({ member, memberReadAt, tokenHash, query }, reply): Promise<MessagePage> => {
    const { after = '0', wait = '0' } = validate(pollSchema, givenValues(query));
    const last = member.last_message;
    const page = isBehind(after, member) ? await pageAfter(member.id, Number(after), last) : emptyPage(last);
    const seconds = Math.min(Number(wait), LIMITS_OF_USE.pollSeconds);
    if (page.messages.length || !seconds) return page;

    const poll = { memberId: member.id, tokenHash, after: last, asOf: memberReadAt, seconds };
    return (await channel.waitForMessage(poll, reply.raw)) ? pageAfter(member.id, last, last) : page;
  });

  app.get('/push/recent', async ({ member }): Promise<Listing<PushMessage>> => {
    const rows = await outboxOf(context.db, member.id).orderBy('position', 'desc').limit(PAGE_SIZE).execute();
    return { items: rows.map(messageOf) };
  });

  app.post('/push/test', async ({ member }): Promise<PushMessage | undefined> => {
    const [message] = await changeMember(context, member.id, (change) =>
      enqueueMessages(change, [{ kind: 'test', body: sampleAlert(settingsOf(change.member)), transactionId: null }]),
    );
    return message;
  });
}
