import type { Transaction } from '../../../core/api';
import type { RowAction } from '../../components/lists/InboxRow';
import { useKeys } from '../../hooks/useKeys';

interface RowKeys {
  rows: Transaction[];
  /** An id and not a place, so that an arrival cannot put another row under the keys. */
  currentId: string | null;
  point: (id: string | null) => void;
  act: (action: RowAction, transaction: Transaction) => void;
  /** Given while selecting. */
  moveSelected: (() => unknown) | null;
}

export function useRowKeys({ rows, currentId, point, act, moveSelected }: RowKeys): void {
  const index = currentId ? rows.findIndex(({ id }) => id === currentId) : -1;
  const current = rows[index];

  const step = (by: number) => () => point((current ? (rows[index + by] ?? current) : rows[0])?.id ?? null);
  const onCurrent = (action: RowAction) => current && (() => act(action, current));

  function moveCurrent(): void {
    if (!current || current.released) return;
    act('move', current);
    point((rows[index + 1] ?? rows[index - 1] ?? current).id);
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
