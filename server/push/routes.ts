import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { object, string } from 'yup';
import type { MessagePage, PushMessage } from '../../core/alerts/api';
import { sampleAlert } from '../../core/alerts/movements';
import type { Listing } from '../../core/api';
import { id as chosenId } from '../../core/fields';
import { LIMITS_OF_USE, MESSAGES_PER_PAGE, PAGE_SIZE } from '../../core/limits';
import type { Context } from '../context';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { givenValues } from '../http/params';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { settingsOf } from '../members/memberRows';
import type { Progress } from './devices';
import { enqueueMessages, messageOf } from './outbox';
import { isNewsTo, type OutboxChannel } from './outboxChannel';

const pollSchema = object({
  after: string().matches(/^(now|\d{1,15})$/, 'That cursor isn’t one we can read.'),
  revision: string().matches(/^\d{1,15}$/, 'This should be the revision of an earlier reply.'),
  wait: string().matches(/^\d+(\.\d+)?$/, 'This should be a number of seconds.'),
});

const testSchema = object({ id: chosenId });

/** What stands between `reminder_` and the date in a reminder's message id. */
const REMINDER_ID = sql<string>`substr(outbox.id, 10, length(outbox.id) - 20)`;

const outboxOf = (db: Db, memberId: string) => db.selectFrom('outbox').selectAll().where('member_id', '=', memberId);

/** A reminder's message is held back for as long as the reminder is done. */
const readNewer = prepared((db, { memberId, position }: OfMember & { position: number }) =>
  outboxOf(db, memberId)
    .where('position', '>', position)
    .where((eb) =>
      eb('kind', '!=', 'reminder').or(
        eb.not(
          eb.exists(
            eb
              .selectFrom('reminders')
              .select('reminders.id')
              .where('reminders.member_id', '=', memberId)
              .where('reminders.id', '=', REMINDER_ID)
              .where('reminders.state', '=', 'done'),
          ),
        ),
      ),
    )
    .orderBy('position')
    .limit(sql.lit(MESSAGES_PER_PAGE)),
);

export function pushRoutes(app: FastifyInstance, context: Context, channel: OutboxChannel): void {
  /** A cursor from ahead of the outbox, as after a restored backup, goes on from its end. */
  async function pageAfter(memberId: string, position: number, progress: Progress): Promise<MessagePage> {
    const { last_message: last, revision } = progress;
    const rows = position < last ? await readNewer(context.reader.free(), { memberId, position }) : [];
    const reached = rows.at(-1)?.position ?? 0;
    const cursor = rows.length === MESSAGES_PER_PAGE ? reached : Math.max(reached, last);
    return { messages: rows.map(messageOf), cursor: String(cursor), revision };
  }

  app.get('/push/messages', async ({ member, memberReadAt, tokenHash, query }, reply): Promise<MessagePage> => {
    const { after = '0', revision, wait = '0' } = validate(pollSchema, givenValues(query));
    const page = await pageAfter(member.id, after === 'now' ? Infinity : Number(after), member);
    const known = { after: member.last_message, revision: revision ? Number(revision) : undefined };
    const seconds = Math.min(Number(wait), LIMITS_OF_USE.pollSeconds);
    if (page.messages.length || !seconds || isNewsTo(known, member)) return page;

    const poll = { ...known, memberId: member.id, tokenHash, asOf: memberReadAt, seconds };
    const progress = await channel.waitForNews(poll, reply.raw);
    return progress ? pageAfter(member.id, known.after, progress) : page;
  });

  app.get('/push/recent', async ({ member }): Promise<Listing<PushMessage>> => {
    const rows = await outboxOf(context.reader.free(), member.id)
      .orderBy('position', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    return { items: rows.map(messageOf) };
  });

  app.post('/push/test', async ({ member, body }): Promise<PushMessage | undefined> => {
    const { id: named } = validate(testSchema, body ?? {});
    const id = named && `test_${named}`;
    return changeMember(context, member.id, async (change) => {
      const sent = id && (await outboxOf(change.tx, member.id).where('id', '=', id).executeTakeFirst());
      if (sent) return messageOf(sent);
      const [message] = await enqueueMessages(change, [
        { ...sampleAlert(settingsOf(change.member)), kind: 'test', id },
      ]);
      return message;
    });
  });
}
