import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Role } from '../../../core/members/api';
import type { Thread } from '../../../core/support/api';
import type { SupportReply, ThreadQuery, ThreadRequest } from '../../../core/support/schemas';
import {
  getThread,
  getThreads,
  postReply,
  postThread,
  postThreadRead,
  resolveThread,
} from '../../services/api/support';
import { useServerAction } from '../data/useServerAction';
import { useMemberScope } from '../members/useSession';

/** A member's devices are told of a reply. Staff read other people's threads, and have to look. */
const REFRESH_MS = { member: false, staff: 2500 } as const;

const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

/** Latest activity first. */
export function useThreads(reader: Role, filter: ThreadQuery = {}): UseInfiniteQueryResult<Thread[]> {
  const { http } = useMemberScope();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['threads', reader, filter],
    queryFn: ({ pageParam: cursor }) => getThreads(http, reader, { ...filter, cursor }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: filter.email ? keepPreviousData : undefined,
    refetchInterval: REFRESH_MS[reader],
    subscribed: useIsFocused(),
  });
}

/** With the messages loaded so far. A reply counts as read once it is on the member's screen. */
export function useThread(reader: Role, id: string): UseInfiniteQueryResult<Thread | undefined> {
  const { http } = useMemberScope();
  const inView = useIsFocused();
  const markRead = useServerAction(postThreadRead);
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['thread', reader, id],
    queryFn: ({ pageParam }) => getThread(http, reader, id, pageParam),
    select: ({ pages }) =>
      pages[0] && { ...pages[0], messages: [...pages].reverse().flatMap(({ messages }) => messages) },
    refetchInterval: REFRESH_MS[reader],
    subscribed: inView,
  });

  const justSeen = inView && reader === 'member' && query.data?.unread ? query.data.messages.at(-1)?.id : undefined;
  useEffect(() => {
    // If this fails the mark stays, until the next visit.
    if (justSeen) markRead(id, justSeen).catch(() => undefined);
  }, [id, justSeen, markRead]);
  return query;
}

interface ThreadActions {
  start(request: ThreadRequest): Promise<void>;
  reply(reader: Role, id: string, reply: SupportReply): Promise<void>;
  resolve(id: string, seenMessageId: string): Promise<void>;
}

export function useThreadActions(): ThreadActions {
  return {
    start: useServerAction(postThread),
    reply: useServerAction(postReply),
    resolve: useServerAction(resolveThread),
  };
}
