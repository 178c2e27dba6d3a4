// A sync is three steps: fetch from the provider, plan, and save all or nothing.
import type { Context } from '../context';
import type { Job } from '../jobs/runner';
import { foldChanges } from '../ledger/foldChanges';
import { changeIfMember } from '../members/changeMember';
import { BankTrouble, troubleOf } from '../providers/bankProvider';
import { fetchSync } from './fetchSync';
import {
  dueInstitutions,
  type Leased,
  leaseOrRequestRerun,
  RENEW_EVERY_MS,
  renewLease,
  type WhichInstitutions,
} from './leases';
import { saveFailure, saveSync } from './saveSync';
import { logTrouble } from './connectionHealth';

export const SYNC_JOB = 'sync';
const MOST_FETCHES = 3;

export function syncJob(context: Context): Job<Leased> {
  return {
    name: SYNC_JOB,
    concurrency: 64,
    ...dueInstitutions(context),
    run: (leased) => syncWhileWanted(context, leased),
  };
}

/** Starts at once, ahead of any queue or back-off. Resolves when the request is on disk. */
export async function syncNow(context: Context, which: WhichInstitutions): Promise<void> {
  for (const leased of await leaseOrRequestRerun(context, which)) {
    context.jobs.inBackground(SYNC_JOB, syncWhileWanted(context, leased));
  }
}

async function syncWhileWanted(context: Context, first: Leased): Promise<void> {
  let next: Leased | undefined = first;
  while (next?.lease_id) {
    const leased: Leased = next;
    next = await holdingLease(context, leased, (signal) => syncOnce(context, leased, signal)).catch(
      (error: unknown) => {
        logTrouble(context.log, SYNC_JOB, error);
        return changeIfMember(context, leased.member_id, (change) => saveFailure(change, leased, troubleOf(error)));
      },
    );
  }
}

/** Keeps the lease for as long as the work takes, and calls the work off if the lease is lost. */
async function holdingLease<Result>(
  { db, jobs }: Context,
  leased: Leased,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const wanted = new AbortController();
  const renew = async (): Promise<unknown> => (await renewLease(db, leased)) || wanted.abort();
  const timer = setInterval(() => jobs.inBackground('renew a lease', renew()), RENEW_EVERY_MS);
  try {
    return await work(wanted.signal);
  } catch (error) {
    // One call's failure ends the others that were under way.
    wanted.abort();
    throw error;
  } finally {
    clearInterval(timer);
  }
}

async function syncOnce(context: Context, leased: Leased, signal: AbortSignal): Promise<Leased | undefined> {
  const { provider, sealer } = context;
  const source = { provider, accessToken: sealer.unseal(leased.sealed_token), cursor: leased.cursor, signal };
  let joining: string[] = [];
  for (let fetches = 0; fetches < MOST_FETCHES; fetches++) {
    const { changes, ...rest } = await fetchSync(source, joining);
    const saved = await saveSync(context, leased, { ...rest, ...(await foldChanges(changes)) });
    if (!saved || 'institution' in saved) return saved?.institution;
    joining = saved.joining;
  }
  throw new BankTrouble('hiccup', 'ACCOUNTS_KEEP_CHANGING');
}
