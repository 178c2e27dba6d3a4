// The device's end of the channel that reads the server's outbox.
import { onlineManager } from '@tanstack/react-query';
import type { MessagePage, PushMessage } from '../../../core/alerts/api';
import type { PushHandler, PushReceiver } from '../../../core/alerts/pushChannel';
import { LIMITS_OF_USE, MESSAGES_PER_PAGE } from '../../../core/limits';
import { getMessages } from '../api/push';
import { cachedEntries } from '../deviceStorage';
import type { MemberScope } from '../memberScope';
import { otherTabs } from '../otherTabs';
import { inFront } from './inFront';
import { inTurn } from './inTurn';
import { pause } from './pause';

const CURSOR_ENTRY = 'messageCursor';
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface Reader extends Pick<MemberScope, 'member' | 'http' | 'signal'> {
  /** Hears the member's revision from every reply, before its messages are handed over. */
  onRevision?(revision: number): void;
}

interface Waiting {
  wait?: number;
  revision?: number;
  interrupt?: AbortSignal;
}

const readCursor = (memberId: string): Promise<string | null> => cachedEntries(memberId).read(CURSOR_ENTRY);

export const writeCursor = (memberId: string, cursor: string): Promise<void> =>
  cachedEntries(memberId).write(CURSOR_ENTRY, cursor);

/** Hands over all that is new in one call, and only then moves the cursor. With a `wait`, it waits for news. */
export async function readOutbox(
  { member, http, signal, onRevision }: Reader,
  handler: PushHandler,
  { wait = 0, revision, interrupt = signal }: Waiting = {},
): Promise<MessagePage> {
  const stored = await readCursor(member.id);
  let page = await getMessages(http, { after: stored ?? 'now', wait: stored ? wait : 0, revision }, interrupt);
  const messages: PushMessage[] = [...page.messages];
  while (page.messages.length === MESSAGES_PER_PAGE) {
    page = await getMessages(http, { after: page.cursor, wait: 0 }, interrupt);
    messages.push(...page.messages);
  }
  onRevision?.(page.revision);
  if (messages.length) await handler(messages, !wait);
  if (page.cursor === stored) return page;
  await inTurn(async () => {
    // Another reader may have gone further while these waited to be seen.
    if ((await readCursor(member.id)) === stored && !signal.aborted) await writeCursor(member.id, page.cursor);
  });
  return page;
}

export function createOutboxReceiver(reader: Reader): PushReceiver {
  return {
    // Every device reads the same outbox, so there is no address to give.
    register: async () => 'outbox',
    // A browser gives all of its tabs six connections to a server, and each wait takes one.
    onReceive: (handler) => otherTabs.share(`mindful-outbox-${reader.member.id}`, () => keepReading(reader, handler)),
  };
}

function keepReading(reader: Reader, handler: PushHandler): () => void {
  let stopped = reader.signal.aborted;
  let attempt = new AbortController();

  // A request that was waiting while the device slept or changed network may never be answered.
  const startOver = (possible: boolean): void => void (possible && attempt.abort());
  const watchers = [onlineManager.subscribe(startOver), inFront.subscribe(() => startOver(inFront.get()))];
  function stop(): void {
    stopped = true;
    attempt.abort();
    watchers.forEach((unwatch) => unwatch());
    reader.signal.removeEventListener('abort', stop);
  }
  reader.signal.addEventListener('abort', stop);

  async function read(): Promise<void> {
    let wait = 0;
    let revision: number | undefined;
    let retryMs = FIRST_RETRY_MS;
    while (!stopped) {
      attempt = new AbortController();
      try {
        ({ revision } = await readOutbox(reader, handler, { wait, revision, interrupt: attempt.signal }));
        // Only a wait that works ends the back-off, since a server can answer a catch-up and refuse to hold a wait.
        if (wait) retryMs = FIRST_RETRY_MS;
        wait = LIMITS_OF_USE.pollSeconds;
      } catch {
        wait = 0;
        // Uneven, so that the devices of a restarted server do not all return at once.
        await pause(retryMs * (0.5 + Math.random() / 2), attempt.signal);
        retryMs = attempt.signal.aborted ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
      }
    }
  }
  void read();
  return stop;
}
