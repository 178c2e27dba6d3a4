import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshotView } from '../../hooks/data/useSnapshot';
import { useMemberScope } from '../../hooks/members/useSession';
import { failureMessage } from '../../utils/requestFailure';
import { FailedView, LoadingView } from './PageStates';

/** In place of a page's content until this device has its first snapshot. */
export function AwaitingSnapshot(): ReactElement {
  const { failure } = useSnapshotView();
  const { refresh } = useMemberScope();
  const online = useOnline();
  if (!failure) return <LoadingView />;
  return <FailedView message={online ? failureMessage(failure) : undefined} onRetry={refresh} />;
}
