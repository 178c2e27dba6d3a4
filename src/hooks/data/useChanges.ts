import { useCallback, useSyncExternalStore } from 'react';
import type { QueueState } from '../../services/changes/changeQueue';
import type { Change } from '../../types/changes';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';

export function useQueueState(): QueueState {
  const { state } = useMemberScope().queue;
  return useSyncExternalStore(state.subscribe, state.get);
}

/** Makes a change that works offline. Resolves to false, having said so, if the device could not store it. */
export function useMakeChange(): (change: Change) => Promise<boolean> {
  const { queue } = useMemberScope();
  const showToast = useShowToast();
  return useCallback(
    async (change) => {
      try {
        await queue.add(change);
        return true;
      } catch {
        showToast({
          icon: 'information-circle-outline',
          message: 'That wasn’t saved. This device may be out of space.',
        });
        return false;
      }
    },
    [queue, showToast],
  );
}

export function useDismissRefusal(): (key: string) => Promise<void> {
  const { queue } = useMemberScope();
  return (key) => queue.dismiss(key);
}
