import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { type Look, lookAt } from '../../../core/balance/looks';
import { type Reason, reasonsSince } from '../../../core/balance/reasons';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { getArrivedSince } from '../../services/api/balance';
import { LookRecord } from '../../services/lookRecord';
import { useSnapshot } from '../data/useSnapshot';
import { useMemberScope } from '../members/useSession';
import type { DatedLedger } from './useLedger';

const isInFront = (): boolean => focusManager.isFocused();

interface LastLook {
  /** What the member saw on their last visit, or when this first one began. */
  earlier: Look | null;
  /** The member has read the reasons, so what moves next is told from here. */
  catchUp(): void;
}

/** `settled` is false while bills are still being found, when the first number is not yet one to compare with. */
export function useLastLook(ledger: DatedLedger, picture: BalancePicture, settled: boolean): LastLook {
  const { member, signal } = useMemberScope();
  const [record] = useState(() => new LookRecord(member.id, signal));
  const lastArrival = useSnapshot(({ inbox }) => inbox.lastArrival) ?? 0;
  const inFront = useSyncExternalStore(focusManager.subscribe, isInFront);
  const inView = useIsFocused() && inFront;

  useEffect(() => {
    if (!inView) return;
    void record.see(lookAt(ledger, picture, lastArrival), settled);
  }, [record, inView, ledger, picture, lastArrival, settled]);

  return { earlier: useSyncExternalStore(record.earlier.subscribe, record.earlier.get), catchUp: record.catchUp };
}

/** Null while the transactions are being fetched. Without them the reasons are coarser, and still add up. */
export function useReasons(
  then: Look,
  ledger: DatedLedger,
  totalCents: number,
): { reasons: Reason[] | null; itemised: boolean } {
  const { http } = useMemberScope();
  const { data, isPending } = useQuery({
    queryKey: ['arrivedSince', then.day, then.lastArrival],
    queryFn: () => getArrivedSince(http, then),
    gcTime: 0,
    retry: false,
  });
  const reasons = useMemo(
    () => (isPending ? null : reasonsSince(then, ledger, totalCents, data ?? null)),
    [isPending, then, ledger, totalCents, data],
  );
  return { reasons, itemised: data !== undefined };
}
