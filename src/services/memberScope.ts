// Everything that belongs to one sign-in. Nothing here is shared, so nothing of one member's can reach the next.
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Member } from '../../core/members/api';
import { deviceZone } from '../utils/deviceClock';
import { failedWith } from '../utils/requestFailure';
import { putSettings } from './api/settings';
import { ChangeQueue } from './changes/changeQueue';
import { sendChange } from './changes/sendChange';
import { cachedEntries, unsentEntries } from './deviceStorage';
import { createHttp, type Http } from './http';
import { SNAPSHOT_KEY, SnapshotStore } from './snapshotStore';
import type { StoredSession } from './storedSession';

export const TRANSACTIONS_KEY = ['transactions'];

export interface MemberScope {
  member: Member;
  http: Http;
  queries: QueryClient;
  queue: ChangeQueue;
  snapshots: SnapshotStore;
  /** Aborts when the sign-in ends. */
  signal: AbortSignal;
  /** Fetches again all that is on screen. It resolves also when that fails, as each query shows its own failure. */
  refresh(): Promise<void>;
  /** With `keepsUnsent`, what a screen saves as it closes is still stored, for the next sign-in to send. */
  close(ending?: { keepsUnsent: boolean }): void;
}

function createQueries(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always tried, since only a reply can show that the server is back.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) =>
          failures < 2 && onlineManager.isOnline() && !failedWith(error, 400, 401, 403, 404, 426),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function openScope({ token, member }: StoredSession, onUnauthorized: () => void): Promise<MemberScope> {
  const ending = new AbortController();
  const { signal } = ending;
  const http = createHttp({ token, signal, onUnauthorized });
  const queries = createQueries();

  const queue: ChangeQueue = new ChangeQueue({
    storage: unsentEntries(member.id),
    signal,
    send: (change) => sendChange(http, change),
    onAccepted: () => snapshots.save(),
    onSettled(changes) {
      void queries.invalidateQueries({ queryKey: SNAPSHOT_KEY });
      // Long lists already show the changes. Only a whole batch moves rows that the device has never seen.
      const refetchType = changes.some((change) => 'batch' in change) ? 'active' : 'none';
      void queries.invalidateQueries({ queryKey: TRANSACTIONS_KEY, refetchType });
    },
  });
  const snapshots = new SnapshotStore({ http, queries, storage: cachedEntries(member.id), queue: queue.state, signal });
  await queue.load();
  await snapshots.start();

  const scope: MemberScope = {
    member,
    http,
    queries,
    queue,
    snapshots,
    signal,
    refresh: () => queries.invalidateQueries(),
    close({ keepsUnsent } = { keepsUnsent: true }) {
      if (!keepsUnsent) queue.storeNoMore();
      ending.abort();
      queries.clear();
    },
  };
  catchUpWheneverPossible(scope);
  return scope;
}

/** A fetch that fails is not tried again until the app is in front, and alerts must not wait for that. */
export function tryToRefresh({ snapshots: { view }, refresh }: MemberScope): Promise<void> {
  return new Promise((resolve) => {
    const stop = view.subscribe(() => (view.get().failure || view.get().slow) && goOn());
    function goOn(): void {
      stop();
      resolve();
    }
    void refresh().then(goOn);
  });
}

/** Now, on reconnecting and on coming to the front. */
function catchUpWheneverPossible(scope: MemberScope): void {
  const catchUp = (possible: boolean): void => {
    if (!possible) return;
    void scope.queue.flush();
    // The next chance to catch up tries again.
    followDeviceZone(scope).catch(() => undefined);
  };
  const stops = [onlineManager.subscribe(catchUp), focusManager.subscribe(catchUp)];
  scope.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  catchUp(true);
}

async function followDeviceZone({ http, queries, snapshots, refresh }: MemberScope): Promise<void> {
  await queries.refetchQueries({ queryKey: SNAPSHOT_KEY }, { cancelRefetch: false });
  const known = snapshots.view.get().snapshot?.settings.timeZone;
  if (!known || known === deviceZone()) return;
  await putSettings(http, { timeZone: deviceZone() });
  await refresh();
}
