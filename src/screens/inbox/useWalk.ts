import { useEffect, useEffectEvent } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useTransactionList } from '../../hooks/inbox/useTransactionList';

/** More rows are asked for when this few are left below. */
const LOOKAHEAD = 10;

interface Walk {
  /** "3 of 7". */
  place: string;
  above: Transaction | undefined;
  below: Transaction | undefined;
}

/** Where a transaction stands among those to review. Null when it is not one of them, or `walking` is off. */
export function useWalk(id: string, walking: boolean): Walk | null {
  const { rows, loadMore } = useTransactionList('toReview', '', walking);
  const count = useSnapshot(({ inbox }) => inbox.toReviewCount) ?? 0;
  const index = walking ? rows.findIndex((row) => row.id === id) : -1;

  const nearEnd = index >= 0 && index >= rows.length - LOOKAHEAD;
  const lookAhead = useEffectEvent(loadMore);
  useEffect(() => {
    if (nearEnd) lookAhead();
  }, [nearEnd]);

  if (index < 0) return null;
  return {
    place: `${groupDigits(index + 1)} of ${groupDigits(Math.max(count, index + 1))}`,
    above: rows[index - 1],
    below: rows[index + 1],
  };
}
