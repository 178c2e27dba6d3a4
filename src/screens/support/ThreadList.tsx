import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Thread } from '../../../core/support/api';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ThreadRow } from './ThreadRow';

interface ThreadListProps {
  threads: UseInfiniteQueryResult<Thread[]>;
  whenEmpty: ReactElement;
  onOpen(id: string): void;
}

export function ThreadList({ threads, whenEmpty, onOpen }: ThreadListProps): ReactElement {
  return (
    <>
      <AwaitingQuery query={threads} />
      {threads.data?.length === 0 && whenEmpty}
      {threads.data?.map((thread) => (
        <ThreadRow key={thread.id} thread={thread} onPress={() => onOpen(thread.id)} />
      ))}
      {threads.hasNextPage && <ActionButton variant="secondary" label="Show more" onPress={threads.fetchNextPage} />}
    </>
  );
}
