import { useSyncExternalStore } from 'react';
import type { QueueState } from '../services/changes/changeQueue';
import { useMemberScope } from './useSession';

export function useQueueState(): QueueState {
  const { state } = useMemberScope().queue;
  return useSyncExternalStore(state.subscribe, state.get);
}
