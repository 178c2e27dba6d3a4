// What follows from a change to the ledger is stored in the same transaction, so that reads only read.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ReviewState } from '../../core/inbox/api';
import type { Movement } from '../../core/movements/api';
import type { Ranges } from '../../core/statements/ranges';
import type { Context } from '../context';
import { notSignedIn } from '../http/refusals';
import { changeInParts, changeMember, type MemberChange } from './changeMember';
import { type MemberView, viewOf, viewWithin } from './readMember';

export interface LedgerEntry extends Movement {
  pending: boolean;
  released: boolean;
  state: ReviewState;
}

export interface LedgerNews {
  added: LedgerEntry[];
  /** Posted, corrected, released or come back. */
  changed: { before: LedgerEntry; after: LedgerEntry }[];
  /** Those that have their one alert now, in the bank's order. */
  alerting: LedgerEntry[];
  /** Accounts came, went, were joined or retyped, or transactions were erased, so any row may count differently. */
  reshaped: boolean;
  /** The member's records were written by an earlier release, and no follower has seen them yet. */
  upgraded: boolean;
}

/** The id that stays, by the id that is about to go. */
export interface Merger {
  accounts: ReadonlyMap<string, string>;
  transactions: ReadonlyMap<string, string>;
}

export interface Erasure {
  /** Their transactions and alerts go with them, and their bills are left without an account. */
  accountIds: readonly string[];
  loginId?: string;
  /** The transactions that go, if they are not just those of the accounts. */
  arrivals?: Ranges;
  /** The account kept by hand that those are taken from. */
  fromAccountId?: string;
}

/** A change under way, with the member's row and accounts as they now stand. */
export type ChangeInView = MemberChange & MemberView;

export interface LedgerFollower {
  /** Moves its records to what stays. */
  beforeMerger?(change: MemberChange, merger: Merger): Promise<void>;
  beforeErasure?(change: MemberChange, erasure: Erasure): Promise<void>;
  afterErasure?(change: MemberChange, erasure: Erasure): Promise<void>;
  /** Also runs, with no news, after the member changes an account, a bill or a setting. */
  follow(change: ChangeInView, news: LedgerNews): Promise<void>;
}

const MOST_NEWS_IN_ONE_TURN = 20_000;
const NO_NEWS: LedgerNews = { added: [], changed: [], alerting: [], reshaped: false, upgraded: false };

export async function followLedger(change: MemberChange, news: Partial<LedgerNews> = {}): Promise<void> {
  const inView = { ...change, ...(await viewOf(change)) };
  for (const follower of change.installation.followers) {
    if ((news.added?.length ?? 0) > MOST_NEWS_IN_ONE_TURN) await nextTurn();
    await follower.follow(inView, { ...NO_NEWS, ...news });
  }
}

/** `changeMember`, for a write that can move the number. */
export function changeAndFollow<Result>(
  context: Context,
  memberId: string,
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return changeMember(context, memberId, async (change) => {
    const result = await work(change);
    await followLedger(change);
    return result;
  });
}

/**
 * `changeAndFollow`, for a change that takes long to work out. `read` runs with no transaction open and gives the step
 * that saves. It runs again under the lock if another process has changed the member meanwhile.
 */
export async function readThenChange<Result>(
  context: Context,
  memberId: string,
  read: (view: MemberView) => Promise<(change: MemberChange) => Promise<Result>>,
): Promise<Result> {
  const done = await changeInParts(context, memberId, async (part) => {
    const view = await viewWithin(context.reader.free(), context, memberId);
    const ahead = view.member.erasure ? undefined : await read(view);
    return part(async (change) => {
      const isCurrent = change.member.revision === view.member.revision + 1;
      const save = (isCurrent && ahead) || (await read(await viewOf(change)));
      const result = await save(change);
      await followLedger(change);
      return { result };
    });
  });
  if (!done) throw notSignedIn();
  return done.result;
}
