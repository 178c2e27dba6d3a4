import { useMemo, useRef } from 'react';
import type { InboxHead, ReviewState, Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { countOf } from '../../../core/text';
import type { ReviewChange } from '../../types/inboxChanges';
import { newId } from '../../utils/newId';
import { useMakeChange } from '../data/useChanges';
import { useShowToast } from '../feedback/useShowToast';

export interface Reviewing {
  /** Resolves to whether it was stored. `onUndone` runs if the member takes it back. */
  mark: (transactions: Transaction[], state: ReviewState, onUndone?: () => void) => Promise<boolean>;
  /** `inbox` is the one whose count the member is looking at. What is worth a look stays. */
  reviewAll: (inbox: InboxHead) => Promise<boolean>;
  undo: () => void;
}

export const otherState = (state: ReviewState): ReviewState => (state === 'toReview' ? 'reviewed' : 'toReview');

const titleOf = ({ merchant, transferId }: Transaction): string => (transferId ? 'Transfer' : merchant);

/** Reviews and moves back, each with an Undo toast. It all works offline. */
export function useReviewing(): Reviewing {
  const makeChange = useMakeChange();
  const showToast = useShowToast();
  const lastUndo = useRef<(() => Promise<void>) | null>(null);

  return useMemo(() => {
    async function makeAll(changes: ReviewChange[]): Promise<boolean> {
      for (const change of changes) if (!(await makeChange(change))) return false;
      return true;
    }

    function undo(): void {
      void lastUndo.current?.();
      lastUndo.current = null;
    }

    async function act(message: string, changes: ReviewChange[], onUndone?: () => void): Promise<boolean> {
      if (!changes.length || !(await makeAll(changes))) return false;
      lastUndo.current = async () => {
        if (!(await makeAll(changes.map(reversed)))) return;
        showToast({ icon: 'arrow-undo-outline', message: 'Undone' });
        onUndone?.();
      };
      showToast({ message, action: { label: 'Undo', onPress: undo } });
      return true;
    }

    return {
      mark(chosen, state, onUndone) {
        const transactions = chosen.filter((each) => !each.released && each.state !== state);
        const what =
          transactions.length === 1 ? titleOf(transactions[0]!) : countOf(transactions.length, 'transaction');
        const changes = inLots(transactions).map((lot) => ({ kind: 'review' as const, transactions: lot, state }));
        return act(`${what} ${state === 'reviewed' ? 'reviewed' : 'moved back'}`, changes, onUndone);
      },
      reviewAll({ items, lastArrival, toReviewCount, worthALookCount }) {
        const count = toReviewCount - worthALookCount;
        const batch = { id: newId(), throughArrival: lastArrival, count, head: items.filter(({ flag }) => !flag) };
        return act(`${countOf(count, 'transaction')} reviewed`, [{ kind: 'reviewAll', batch }]);
      },
      undo,
    };
  }, [makeChange, showToast]);
}

function reversed(change: ReviewChange): ReviewChange {
  if (change.kind !== 'review') return { kind: 'undoReviewAll', batch: change.batch };
  const transactions = change.transactions.map((transaction) => ({ ...transaction, state: change.state }));
  return { kind: 'review', transactions, state: otherState(change.state) };
}

function inLots(transactions: Transaction[]): Transaction[][] {
  const size = LIMITS_OF_USE.idsPerReview;
  return Array.from({ length: Math.ceil(transactions.length / size) }, (_, lot) =>
    transactions.slice(lot * size, (lot + 1) * size),
  );
}
