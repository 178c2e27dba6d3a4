import { useEffect, useEffectEvent } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useTransactionList } from '../../hooks/inbox/useTransactionList';

/** More rows are asked for when this few are left below. */
const LOOKAHEAD = 10;

interface PlaceInInbox {
  /** "3 of 7". */
  words: string;
  above: Transaction | undefined;
  below: Transaction | undefined;
}

/** Null for a transaction that is not among those to review. */
export function usePlaceInInbox(id: string, enabled: boolean): PlaceInInbox | null {
  const { rows, loadMore } = useTransactionList('toReview', enabled);
  const count = useSnapshot(({ inbox }) => inbox.toReviewCount) ?? 0;
  const index = enabled ? rows.findIndex((row) => row.id === id || row.transferId === id) : -1;

  const nearEnd = index >= 0 && index >= rows.length - LOOKAHEAD;
  const lookAhead = useEffectEvent(loadMore);
  useEffect(() => {
    if (nearEnd) lookAhead();
  }, [nearEnd]);

  if (index < 0) return null;
  return {
    words: `${groupDigits(index + 1)} of ${groupDigits(Math.max(count, index + 1))}`,
    above: rows[index - 1],
    below: rows[index + 1],
  };
}
