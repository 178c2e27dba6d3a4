import type { FastifyBaseLogger } from 'fastify';
import type { Millis } from '../db/columns';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { DueWork } from './dueRows';

const LOOK_EVERY_MS = 750;
const RECALL_EVERY_MS = 60_000;

/** Due work lives in database rows, so a restart loses none, and `run` must be safe to repeat. */
export interface Job<Due> extends DueWork<Due> {
  name: string;
  /** How many `run` calls may be under way at once in this process. */
  concurrency: number;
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

export function createJobRunner(db: Db, log: FastifyBaseLogger): JobRunner {
  const jobs = new Map<string, Pick<Job<unknown>, 'firstDue' | 'recall'> & { wake(): void }>();
  const inHand = new Set<Promise<unknown>>();
  let timer: NodeJS.Timeout | undefined;
  let readingFirstDue = false;
  let recalledAt = 0;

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

  // One read for all the jobs, so that an idle server does next to nothing and takes no write lock.
  const readFirstDue = prepared((from) =>
    from
      .selectNoFrom([...jobs].flatMap(([name, { firstDue }]) => firstDue?.as(name) ?? []))
      .$castTo<Record<string, Millis | null>>(),
  );

  async function wakeThoseDue(): Promise<void> {
    // Also as soon as the clock is put back.
    if (Math.abs(Date.now() - recalledAt) > RECALL_EVERY_MS) {
      recalledAt = Date.now();
      for (const { recall } of jobs.values()) await recall?.();
    }
    if (readingFirstDue) return;
    readingFirstDue = true;
    const [dueAt = {}] = await readFirstDue(db, {}).finally(() => (readingFirstDue = false));
    for (const [name, { firstDue, wake }] of jobs) if (!firstDue || (dueAt[name] ?? Infinity) <= Date.now()) wake();
  }

  return {
    add: (job) => void jobs.set(job.name, { firstDue: job.firstDue, recall: job.recall, wake: wakerOf(job) }),
    wake: (name) => jobs.get(name)?.wake(),
    inBackground,
    start() {
      timer = setInterval(() => inBackground('look for due work', wakeThoseDue()), LOOK_EVERY_MS);
      for (const { wake } of jobs.values()) wake();
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      while (inHand.size) await Promise.all(inHand);
    },
  };
}
