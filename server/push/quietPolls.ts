// Nearly all that an open app costs is its polls that find nothing, and most of such a poll's cost is the framework.
// So they wait ahead of it. Here they can only be told "nothing yet": for anything else they go on to the route.
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { LIMITS_OF_USE } from '../../core/limits';
import { tokenHashOf, wasUsedLately } from '../auth/sessions';
import type { ServerSettings } from '../environment';
import { plainJsonHeaders } from '../http/safeguards';
import type { OutboxChannel, Poll } from './outboxChannel';
import { CURSOR, emptyPage, isBehind, POLL_PATH } from './polls';

const { pollSeconds } = LIMITS_OF_USE;
const AS_THE_APP_ASKS = new RegExp(`^${POLL_PATH}\\?after=(${CURSOR})&wait=${pollSeconds}$`);

export function holdQuietPolls(app: FastifyInstance, settings: ServerSettings, channel: OutboxChannel): void {
  const headers = Object.entries(plainJsonHeaders(settings)).flatMap(([name, value]) => [name, String(value)]);

  async function quietPollOf(request: IncomingMessage, after: string): Promise<Poll | undefined> {
    const tokenHash = tokenHashOf(request);
    const asOf = performance.now();
    const device = await channel.findDevice(tokenHash);
    if (!device || !wasUsedLately(device) || isBehind(after, device)) return undefined;
    return { memberId: device.member_id, tokenHash, after: device.last_message, asOf, seconds: pollSeconds };
  }

  async function hold(request: IncomingMessage, reply: ServerResponse, after: string): Promise<void> {
    try {
      const poll = await quietPollOf(request, after);
      if (poll) {
        // From here on, "now" means the moment that the wait began.
        request.url = `${POLL_PATH}?after=${poll.after}&wait=${pollSeconds}`;
        if (!(await channel.waitForMessage(poll, reply))) {
          const body = JSON.stringify(emptyPage(poll.after));
          return void reply.writeHead(200, [...headers, 'content-length', body.length]).end(body);
        }
      }
    } catch {
      // The route meets the same refusal or failure, and knows how to answer it.
    }
    app.routing(request, reply);
  }

  const { server } = app;
  server.off('request', app.routing).on('request', (request, reply) => {
    const after = request.method === 'GET' && server.listening && AS_THE_APP_ASKS.exec(request.url ?? '')?.[1];
    if (after) void hold(request, reply, after);
    else app.routing(request, reply);
  });
}
