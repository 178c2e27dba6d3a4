import type { Transaction } from '../../../core/inbox/api';
import { focusRow, type RowAction } from '../../components/lists/InboxRow';
import { useKeys } from '../../hooks/device/useKeys';

interface RowKeys {
  rows: Transaction[];
  /** An id and not a place, so that an arrival cannot put another row under the keys. */
  currentId: string | null;
  point: (id: string) => void;
  act: (action: RowAction, transaction: Transaction) => void;
  /** Given while selecting. */
  moveSelected: (() => unknown) | null;
}

export function useRowKeys({ rows, currentId, point, act, moveSelected }: RowKeys): void {
  const index = currentId ? rows.findIndex(({ id }) => id === currentId) : -1;
  const current = rows[index];

  function goTo(row: Transaction | undefined): void {
    if (!row) return;
    point(row.id);
    // Enter follows the focus, and may come before the list is drawn again.
    focusRow(row.id);
  }

  const step = (by: number) => () => goTo(current ? rows[index + by] : rows[0]);
  const onCurrent = (action: RowAction) => current && (() => act(action, current));

  function moveCurrent(): void {
    if (!current || current.released) return;
    act('move', current);
    goTo(rows[index + 1] ?? rows[index - 1]);
  }

  useKeys(
    rows.length
      ? {
          j: step(1),
          k: step(-1),
          arrowdown: step(1),
          arrowup: step(-1),
          e: moveSelected ?? moveCurrent,
          o: onCurrent('open'),
          r: onCurrent('remind'),
          x: onCurrent('select'),
        }
      : {},
  );
}
