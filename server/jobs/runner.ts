import type { FastifyBaseLogger } from 'fastify';

const LOOK_EVERY_MS = 750;

/** Due work lives in database rows, so a restart loses none, and `run` must be safe to repeat. */
export interface Job<Due> {
  name: string;
  /** How many `run` calls may be under way at once in this process. */
  concurrency: number;
  /** Takes up to `room` due items under a lease, in one statement whose subquery uses `skipLocked`. */
  claim(room: number): Promise<Due[]>;
  /** A failure is logged, and the item comes due again when its lease ends. */
  run(due: Due): Promise<void>;
}

export interface JobRunner {
  add<Due>(job: Job<Due>): void;
  /** Looks for this job's due work now. */
  wake(name: string): void;
  /** Work that a reply need not wait for, but that stopping does. */
  inBackground(name: string, work: Promise<unknown>): void;
  start(): void;
  /** Claims nothing more, and resolves when the work in hand is finished. */
  stop(): Promise<void>;
}

export function createJobRunner(log: FastifyBaseLogger): JobRunner {
  const wakers = new Map<string, () => void>();
  const inHand = new Set<Promise<unknown>>();
  let timer: NodeJS.Timeout | undefined;

  function inBackground(name: string, work: Promise<unknown>): void {
    const tracked = work
      .catch((err: unknown) => log.error({ err, job: name }, 'Background work failed'))
      .finally(() => inHand.delete(tracked));
    inHand.add(tracked);
  }

  function wakerOf<Due>(job: Job<Due>): () => void {
    let running = 0;
    let looking = false;
    let wanted = false;

    async function runOne(due: Due): Promise<void> {
      running++;
      try {
        await job.run(due);
      } finally {
        running--;
        wake();
      }
    }

    async function look(): Promise<void> {
      looking = true;
      try {
        while (wanted) {
          // SQLite answers without yielding, so a backlog would otherwise keep requests waiting.
          await new Promise((resolve) => setImmediate(resolve));
          wanted = false;
          if (!timer || running >= job.concurrency) return;
          for (const due of await job.claim(job.concurrency - running)) inBackground(job.name, runOne(due));
        }
      } finally {
        looking = false;
      }
    }

    function wake(): void {
      wanted = true;
      if (timer && !looking) inBackground(job.name, look());
    }

    return wake;
  }

  const wakeAll = (): void => wakers.forEach((wake) => wake());

  return {
    add: (job) => void wakers.set(job.name, wakerOf(job)),
    wake: (name) => wakers.get(name)?.(),
    inBackground,
    start() {
      timer = setInterval(wakeAll, LOOK_EVERY_MS);
      wakeAll();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      while (inHand.size) await Promise.all(inHand);
    },
  };
}
