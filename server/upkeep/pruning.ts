import { forgetLapsedGuesses } from '../auth/guessLimit';
import { SESSION_MS } from '../auth/sessions';
import type { Context } from '../context';
import type { Millis } from '../db/columns';
import { scrub } from '../db/scrub';
import { removeOldUpgradeCopy } from '../db/upgradeCopy';
import type { Job } from '../jobs/runner';
import { finishErasures } from '../ledger/erasing';
import { eraseLeavers } from '../membership/leaving';

const EVERY_MS = 60_000;
const OUTBOX_MS = 30 * 24 * 3_600_000;

/** Deletes what has lapsed. It needs no lease, since any process may do it at any time. */
export function pruningJob(context: Context): Job<Millis> {
  const {
    db,
    settings: { dataDir },
  } = context;
  let lastRun = 0;
  return {
    name: 'pruning',
    concurrency: 1,
    async claim() {
      const now = Date.now();
      if (Math.abs(now - lastRun) < EVERY_MS) return [];
      lastRun = now;
      return [now];
    },
    async run(now) {
      await db
        .deleteFrom('outbox')
        .where('created_at', '<', now - OUTBOX_MS)
        .execute();
      await db
        .deleteFrom('sessions')
        .where('last_used_at', '<', now - SESSION_MS)
        .execute();
      await db.deleteFrom('invites').where('expires_at', '<', now).execute();
      await forgetLapsedGuesses(db);
      await finishErasures(context);
      await eraseLeavers(context);
      if (dataDir) removeOldUpgradeCopy(dataDir);
      await scrub(db, { serving: true });
    },
  };
}
