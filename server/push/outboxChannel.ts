import type { ServerResponse } from 'node:http';
import type { PushSender } from '../../core/alerts/pushChannel';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Context } from '../context';
import { notSignedIn, tooMany } from '../http/refusals';
import { createProgressFinder, type Progress } from './devices';
import { listenToPostgres, type NewsListener, watchSqlite } from './otherProcesses';

interface Poll {
  memberId: string;
  tokenHash: string;
  /** The position of the last message that the device has. */
  after: number;
  /** The revision that the device has, if it wants to hear of every change and not only of messages. */
  revision?: number;
  /** `performance.now()` when the sign-in held and there was no news. */
  asOf: number;
  seconds: number;
}

/** The channel that phones read over HTTP. Its messages are already in the outbox, so sending only wakes devices. */
export interface OutboxChannel extends PushSender {
  /** Makes the member's waiting devices, on every process, look again. */
  wake(memberId: string): Promise<void>;
  /** Gives nothing when the wait is over or the device hangs up. Throws 401 if the sign-in ends. */
  waitForNews(poll: Poll, reply: ServerResponse): Promise<Progress | undefined>;
  /** Releases every waiting device. */
  close(): Promise<void>;
}

interface Waiter extends Poll {
  wake(): void;
}

export const isNewsTo = ({ after, revision }: Pick<Poll, 'after' | 'revision'>, progress: Progress): boolean =>
  progress.last_message > after || (revision !== undefined && revision !== progress.revision);

const BEAT_MS = 2500;

/** Long waits end together, a little early, since a request among many costs far less than one that wakes the process. */
function endingOnBeat(waitMs: number): number {
  return waitMs < 5 * BEAT_MS ? waitMs : waitMs - ((performance.now() + waitMs) % BEAT_MS);
}

export function createOutboxChannel({
  db,
  reader,
  settings,
  jobs,
}: Pick<Context, 'db' | 'reader' | 'settings' | 'jobs'>): OutboxChannel {
  const findProgress = createProgressFinder(reader);
  const waiting = new Map<string, Set<Waiter>>();
  let closed = false;
  let lastNewsAt = 0;

  const everyone = (): Waiter[] => [...waiting.values()].flatMap((waiters) => [...waiters]);

  function wakeHere(memberId: string): void {
    lastNewsAt = performance.now();
    waiting.get(memberId)?.forEach((waiter) => waiter.wake());
  }

  async function wakeIfNews(waiter: Waiter): Promise<void> {
    const progress = await findProgress(waiter.tokenHash);
    if (!progress || isNewsTo(waiter, progress)) waiter.wake();
  }

  function wakeThoseWithNews(): Promise<unknown> {
    lastNewsAt = performance.now();
    return Promise.all(everyone().map(wakeIfNews));
  }

  const listener: NewsListener = {
    onNewsFor: wakeHere,
    onPossibleNewsForAnyone: () => jobs.inBackground('push', wakeThoseWithNews()),
  };
  const others = settings.databaseUrl
    ? listenToPostgres(db, settings.databaseUrl, listener)
    : watchSqlite(db, listener);

  async function wake(memberId: string): Promise<void> {
    wakeHere(memberId);
    await others.tell(memberId);
  }

  function enrol(waiter: Waiter): () => void {
    const waiters = waiting.get(waiter.memberId) ?? new Set();
    if (waiters.size >= LIMITS_OF_USE.waitingPollsPerMember) {
      throw tooMany('Too many of your devices are listening at once.', LIMITS_OF_USE.pollSeconds);
    }
    waiting.set(waiter.memberId, waiters.add(waiter));
    return () => {
      waiters.delete(waiter);
      if (!waiters.size) waiting.delete(waiter.memberId);
    };
  }

  async function waitForNews(poll: Poll, reply: ServerResponse): Promise<Progress | undefined> {
    const waiter: Waiter = { ...poll, wake: () => {} };
    const leave = enrol(waiter);
    let over = reply.destroyed;
    const end = (): void => {
      over = true;
      waiter.wake();
    };
    const timer = setTimeout(end, endingOnBeat(poll.seconds * 1000));
    reply.on('close', end);
    try {
      while (!over && !closed) {
        // Made before looking, so that news which lands during the look is not slept through.
        const woken = new Promise<void>((resolve) => (waiter.wake = resolve));
        if (lastNewsAt >= poll.asOf) {
          const progress = await findProgress(poll.tokenHash);
          if (!progress) throw notSignedIn();
          if (isNewsTo(poll, progress)) return progress;
        }
        await woken;
      }
      return undefined;
    } finally {
      clearTimeout(timer);
      leave();
    }
  }

  return {
    send: ({ memberId }) => wake(memberId),
    wake,
    waitForNews,
    async close() {
      closed = true;
      for (const waiter of everyone()) waiter.wake();
      await others.close();
    },
  };
}
