// Every write raises the member's revision by one. When it rises by more than this device's own changes, all that is
// on screen is fetched again.
import { cachedEntries } from '../deviceStorage';
import type { MemberScope } from '../memberScope';
import { otherTabs } from '../otherTabs';
import { inFront } from './inFront';
import { oneAtATime } from './oneAtATime';
import { pause } from './pause';

const REVISION_ENTRY = 'revision';
/** News of a change can overtake the reply to it. */
const OWN_REPLY_MS = 300;
/** An accepted change that has not shown in the revision by then had nothing left to do. */
const OWN_CHANGE_MS = 2000;
const LONGEST_JOIN_MS = 1000;
const REST_MS = 400;

type Sources = Pick<MemberScope, 'member' | 'queue' | 'queries' | 'signal' | 'refresh'>;

export function followRevisions(scope: Sources): { hear(revision: number): void; stop(): void } {
  const { member, queue, queries, signal } = scope;
  const storage = cachedEntries(member.id);
  const ownChanges = countOwnChanges(scope);
  // The first screens were fetched after the stored revision was heard.
  const stored = storage.read<number>(REVISION_ENTRY);
  let followed: number | null = null;
  let heard = 0;

  const refresh = oneAtATime(async () => {
    // A first fetch cannot be restarted, and may have been answered before the change.
    const underWay = queries.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    await Promise.race([underWay, pause(LONGEST_JOIN_MS, signal)]);
    if (!signal.aborted) void scope.refresh();
    await pause(REST_MS, signal);
  });

  const follow = oneAtATime(async () => {
    followed ??= await stored;
    const revision = heard;
    if (revision === followed) return;
    if (queue.state.get().waiting.length) await pause(OWN_REPLY_MS, signal);
    const rise = revision - (followed ?? -Infinity);
    followed = revision;
    if (rise < 0 || ownChanges.take(rise) < rise) refresh();
  });

  function note(revision: number): void {
    heard = revision;
    follow();
  }

  const stopWatchingTabs = otherTabs.onStored(REVISION_ENTRY, async () => {
    const revision = await storage.read<number>(REVISION_ENTRY);
    if (revision !== null && inFront.get()) note(revision);
  });

  return {
    hear(revision) {
      // This is also how windows beside the one that listens hear of it.
      if (revision !== heard && !signal.aborted) storage.write(REVISION_ENTRY, revision).catch(() => undefined);
      note(revision);
    },
    stop() {
      stopWatchingTabs();
      ownChanges.stop();
    },
  };
}

/** `take` gives how many of a rise, at most, this device's accepted changes explain. Each explains one, once. */
function countOwnChanges({ queue }: Sources): { take(most: number): number; stop(): void } {
  let counted = queue.state.get().accepted.length;
  let acceptedAt: number[] = [];
  const stop = queue.state.subscribe(() => {
    for (; counted < queue.state.get().accepted.length; counted++) acceptedAt.push(performance.now());
  });
  return {
    take(most) {
      acceptedAt = acceptedAt.filter((at) => performance.now() - at < OWN_CHANGE_MS);
      return acceptedAt.splice(0, most).length;
    },
    stop,
  };
}
