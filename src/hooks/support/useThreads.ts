import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Thread } from '../../../core/support/api';
import {
  type Desk,
  getThreads,
  postReply,
  postThread,
  resolveThread,
  type ThreadAt,
  type ThreadRequest,
} from '../../services/api/support';
import { useMemberScope } from '../members/useSession';

const REFRESH_MS = 5000;

const keyOf = (desk: Desk): string[] => ['threads', desk];

/** Newest first, and kept fresh while the screen is in view. */
export function useThreads<At extends Desk>(desk: At): UseQueryResult<ThreadAt[At][]> {
  const { http } = useMemberScope();
  return useQuery({
    queryKey: keyOf(desk),
    queryFn: () => getThreads(http, desk),
    refetchInterval: REFRESH_MS,
    subscribed: useIsFocused(),
  });
}

interface ThreadActions {
  start(request: ThreadRequest): Promise<Thread>;
  reply(id: string, text: string): Promise<Thread>;
  resolve(id: string): Promise<void>;
}

export function useThreadActions(desk: Desk): ThreadActions {
  const { http, queries } = useMemberScope();
  const queryKey = keyOf(desk);

  async function show(id: string, latest: Thread[]): Promise<void> {
    // A list that was asked for before the change would undo it on screen.
    await queries.cancelQueries({ queryKey });
    queries.setQueryData<Thread[]>(
      queryKey,
      (known) => known && [...latest, ...known.filter((each) => each.id !== id)],
    );
  }

  async function shown(thread: Thread): Promise<Thread> {
    await show(thread.id, [thread]);
    return thread;
  }

  return {
    start: (request) => postThread(http, request).then(shown),
    reply: (id, text) => postReply(http, desk, id, text).then(shown),
    resolve: (id) => resolveThread(http, id).then(() => show(id, [])),
  };
}
