import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { type Side, SLIDE_MS, type SwipeRowProps } from './SwipeRow';

interface SwipeHandlers {
  onSwipe: (transaction: Transaction, side: Side) => void;
  /** Once the list has closed up after a swipe. */
  onSwiped?: () => void;
}

interface SwipeHold extends Pick<SwipeRowProps, 'onGrab' | 'onRelease'> {
  still: boolean;
  isHeld: () => boolean;
}

/** Keeps the list still from the start of a swipe until its row has slid away, so that nothing moves under the finger. */
export function useSwipeHold(rows: Transaction[], handlers: SwipeHandlers): SwipeHold {
  const [still, setStill] = useState(false);
  const putBacks = useRef<(() => void)[]>([]);
  const latest = useRef({ rows, ...handlers });
  const touched = useRef<Transaction | undefined>(undefined);
  const holding = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    latest.current = { rows, ...handlers };
  });
  useLayoutEffect(() => {
    if (!still) for (const putBack of putBacks.current.splice(0)) putBack();
  }, [still]);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onGrab = useCallback((id: string) => {
    clearTimeout(timer.current);
    holding.current = true;
    touched.current = latest.current.rows.find((row) => row.id === id);
    setStill(true);
  }, []);

  const onRelease = useCallback((id: string, side: Side | null, putBack: () => void) => {
    const { rows: now, onSwipe, onSwiped } = latest.current;
    putBacks.current.push(putBack);
    if (side && touched.current?.id === id) onSwipe(now.find((row) => row.id === id) ?? touched.current, side);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      holding.current = false;
      setStill(false);
      if (side) onSwiped?.();
    }, SLIDE_MS);
  }, []);

  const isHeld = useCallback(() => holding.current, []);
  return { still, isHeld, onGrab, onRelease };
}
