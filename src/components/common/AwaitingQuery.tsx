import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { failureMessage } from '../../utils/requestFailure';
import { FailedView, LoadingView } from './PageStates';

/** What a page shows until a query's answer has come. */
export function AwaitingQuery({ query: { data, error, refetch } }: { query: UseQueryResult }): ReactElement | null {
  if (data) return null;
  return error ? <FailedView message={failureMessage(error)} onRetry={refetch} /> : <LoadingView />;
}
