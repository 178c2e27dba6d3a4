import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { failureMessage } from '../../utils/requestFailure';

/** What a page shows until its conversations have come. */
export function ThreadsPending({ threads }: { threads: UseQueryResult }): ReactElement | null {
  if (threads.data) return null;
  return threads.error ? (
    <FailedView message={failureMessage(threads.error)} onRetry={threads.refetch} />
  ) : (
    <LoadingView />
  );
}
