// The snapshot as screens see it: the last one fetched or stored, with the member's changes and today's date.
import { type QueryClient, type QueryKey, QueryObserver, replaceEqualDeep } from '@tanstack/react-query';
import type { Instant } from '../../core/api';
import { daysBetween, isDay, shiftDay } from '../../core/days';
import type { RemindersPart } from '../../core/reminders/api';
import { type Snapshot, SNAPSHOT_FORMAT } from '../../core/snapshot';
import type { Change, Fetched } from '../types/changes';
import { deviceDay } from '../utils/deviceClock';
import { createStore, type Readable } from '../utils/store';
import { getSnapshot, type TaggedSnapshot } from './api/snapshot';
import { changesSince, type QueueState } from './changes/changeQueue';
import { overlayRemindersPart } from './changes/overlayReminders';
import { overlayInbox } from './changes/overlayTransactions';
import type { StoredEntries } from './deviceStorage';
import type { Http } from './http';
import { inCurrentFormat } from './upgrades/snapshot';

export const SNAPSHOT_KEY: QueryKey = ['snapshot'];
const ENTRY = 'snapshot';
const SLOW_MS = 3000;
/** In case word of a change is missed. An unchanged snapshot costs only its headers. */
const REFRESH_MS = 60_000;
const REFRESH_AFTER_FAILURE_MS = 5000;
const DAY_CHECK_MS = 10_000;

/** The stored number may be yesterday's, so screens work it out again from the rest. */
export type LiveSnapshot = Omit<Snapshot, 'smartBalance'>;

/** What the number is made from. A swipe or a reminder leaves it as it is. */
export type LiveLedger = Omit<LiveSnapshot, 'inbox' | keyof RemindersPart>;

export interface SnapshotView {
  snapshot: LiveSnapshot | null;
  ledger: LiveLedger | null;
  fetchedAt: Instant | null;
  /** Why the last fetch failed. */
  failure: Error | null;
  slow: boolean;
}

interface StoredSnapshot extends TaggedSnapshot {
  fetchedAt: number;
}

interface SnapshotSources {
  http: Http;
  queries: QueryClient;
  storage: StoredEntries;
  queue: Readable<QueueState>;
  signal: AbortSignal;
}

export class SnapshotStore {
  readonly view = createStore<SnapshotView>({
    snapshot: null,
    ledger: null,
    fetchedAt: null,
    failure: null,
    slow: false,
  });
  private readonly observer: QueryObserver<Fetched<StoredSnapshot>>;
  private slow = false;

  constructor(private readonly sources: SnapshotSources) {
    this.observer = new QueryObserver(sources.queries, {
      queryKey: SNAPSHOT_KEY,
      queryFn: () => this.fetch(),
      gcTime: Infinity,
      refetchInterval: ({ state }) => (state.error ? REFRESH_AFTER_FAILURE_MS : REFRESH_MS),
    });
  }

  /** Shows what is stored, then keeps it fresh until the sign-in ends. */
  async start(): Promise<void> {
    const { queries, storage, queue, signal } = this.sources;
    const stored = await storage.read<StoredSnapshot>(ENTRY);
    if (signal.aborted) return;
    if (isReadable(stored)) {
      const body = { ...stored, snapshot: inCurrentFormat(stored.snapshot) };
      queries.setQueryData(SNAPSHOT_KEY, { body, acceptedBefore: 0 }, { updatedAt: 0 });
    }

    let saved = this.fetched();
    const stopObserving = this.observer.subscribe(({ data }) => {
      this.publish();
      // The server still has it, so a full disk loses nothing here.
      if (data !== saved) this.save().catch(() => undefined);
      saved = data;
    });
    queue.subscribe(() => this.publish());
    const dayCheck = setInterval(() => this.publish(), DAY_CHECK_MS);
    signal.addEventListener('abort', () => {
      stopObserving();
      clearInterval(dayCheck);
    });
    this.publish();
  }

  /** Stores the snapshot with the changes that the server has accepted since, which are about to leave the queue. */
  async save(): Promise<void> {
    const { storage, queue, signal } = this.sources;
    const fetched = this.fetched();
    if (!fetched || signal.aborted) return;
    const { body, acceptedBefore } = fetched;
    const accepted = queue.get().accepted.slice(acceptedBefore);
    await storage.write(
      ENTRY,
      accepted.length ? { ...body, etag: null, snapshot: overlaid(body.snapshot, accepted) } : body,
    );
  }

  private fetched(): Fetched<StoredSnapshot> | undefined {
    return this.sources.queries.getQueryData(SNAPSHOT_KEY);
  }

  private async fetch(): Promise<Fetched<StoredSnapshot>> {
    const acceptedBefore = this.sources.queue.get().accepted.length;
    const slowTimer = setTimeout(() => {
      this.slow = true;
      this.publish();
    }, SLOW_MS);
    try {
      const tagged = await getSnapshot(this.sources.http, this.fetched()?.body);
      return { body: { ...tagged, fetchedAt: Date.now() }, acceptedBefore };
    } finally {
      clearTimeout(slowTimer);
      this.slow = false;
    }
  }

  private publish(): void {
    const fetched = this.fetched();
    const { error, failureReason } = this.observer.getCurrentResult();
    const snapshot = fetched
      ? live(fetched.body, changesSince(this.sources.queue.get(), fetched.acceptedBefore))
      : null;
    const next: SnapshotView = {
      snapshot,
      ledger: snapshot && ledgerOf(snapshot),
      fetchedAt: fetched ? new Date(fetched.body.fetchedAt).toISOString() : null,
      failure: error ?? failureReason,
      slow: this.slow,
    };
    // Parts that did not change keep their identity, so a swipe redraws only what shows the inbox.
    const before = this.view.get();
    const shared = replaceEqualDeep(before, next);
    if (shared === before) return;
    // That goes by position, and would make a copy of every row below the one that left.
    if (shared.snapshot && next.snapshot && shared.snapshot.inbox !== before.snapshot?.inbox) {
      shared.snapshot.inbox = next.snapshot.inbox;
    }
    this.view.set(shared);
  }
}

function overlaid(snapshot: Snapshot, changes: readonly Change[]): Snapshot {
  return {
    ...snapshot,
    inbox: overlayInbox(snapshot.inbox, changes),
    ...overlayRemindersPart(snapshot, changes),
  };
}

/** Today is the server's, moved on by the midnights since the fetch, so a device's wrong date cannot change the number. */
function live({ snapshot, fetchedAt }: StoredSnapshot, changes: readonly Change[]): LiveSnapshot {
  const midnights = Math.max(daysBetween(deviceDay(new Date(fetchedAt)), deviceDay(new Date())), 0);
  return { ...overlaid(snapshot, changes), today: shiftDay(snapshot.today, midnights) };
}

const ledgerOf = ({
  inbox,
  reminders,
  doneReminders,
  reminderDeposits,
  knownPayers,
  ...ledger
}: LiveSnapshot): LiveLedger => ledger;

function isReadable(stored: StoredSnapshot | null): stored is StoredSnapshot {
  if (!stored?.snapshot || typeof stored.fetchedAt !== 'number') return false;
  const { format = 1, today, member, settings, inbox, ...rest } = stored.snapshot;
  const lists = [
    inbox?.items,
    rest.institutions,
    rest.accounts,
    rest.bills,
    rest.occurrences,
    rest.settlingPayments,
    rest.reminders,
  ];
  return format <= SNAPSHOT_FORMAT && isDay(today) && Boolean(member && settings) && lists.every(Array.isArray);
}
