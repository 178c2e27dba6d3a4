import { useSyncExternalStore } from 'react';
import type { Instant } from '../../../core/api';
import type { Day } from '../../../core/days';
import type { LiveSnapshot, SnapshotView } from '../../services/snapshotStore';
import { deviceDay } from '../../utils/deviceClock';
import { failedWith } from '../../utils/requestFailure';
import { useMemberScope } from '../members/useSession';

/** The whole snapshot with its age and any failure. It redraws on every change. */
export function useSnapshotView(): SnapshotView {
  const { view } = useMemberScope().snapshots;
  return useSyncExternalStore(view.subscribe, view.get);
}

/** Redraws only when that part changes. `pick` must return a part of the snapshot or a plain value, never a new object. */
export function useSnapshot<Part>(pick: (snapshot: LiveSnapshot) => Part): Part | undefined {
  const { view } = useMemberScope().snapshots;
  return useSyncExternalStore(view.subscribe, () => {
    const { snapshot } = view.get();
    return snapshot ? pick(snapshot) : undefined;
  });
}

export const useToday = (): Day => useSnapshot(({ today }) => today) ?? deviceDay(new Date());

/** How old the snapshot is, and whether the server is being slow or failing to give a newer one. */
export function useSnapshotLag(): { fetchedAt: Instant | null; lagging: boolean; tooOld: boolean } {
  const { fetchedAt, slow, failure } = useSnapshotView();
  return { fetchedAt, lagging: slow || failure !== null, tooOld: failedWith(failure, 426) };
}
