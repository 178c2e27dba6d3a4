import { memo, type ReactElement, useEffect } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { focusById, focusCameByKeyboard } from '../../utils/keyboard';
import { type SwipeFace, SwipeRow, type SwipeRowProps } from './SwipeRow';
import { TransactionRow } from './TransactionRow';

/** `move` reviews a transaction, or moves a reviewed one back. `point` makes it the one that keys act on. */
export type RowAction = 'open' | 'move' | 'remind' | 'select' | 'point';

interface InboxRowProps extends Pick<SwipeRowProps, 'onGrab' | 'onRelease'> {
  transaction: Transaction;
  /** Undefined unless the member is selecting. */
  selected: boolean | undefined;
  current: boolean;
  onAction: (action: RowAction, transaction: Transaction) => void;
}

const REMIND: SwipeFace = { label: 'Remind me', icon: 'alarm-outline', ground: 'blue' };
const MOVES = {
  toReview: { face: { label: 'Reviewed', icon: 'checkmark-circle', ground: 'green' }, spoken: 'Mark reviewed' },
  reviewed: { face: { label: 'Move back', icon: 'arrow-undo', ground: 'blue' }, spoken: 'Move back to review' },
} as const;

export const focusRow = (id: string): void => focusById(`row-${id}`);

export const InboxRow = memo(function InboxRow(props: InboxRowProps): ReactElement {
  const { transaction, selected, current, onAction, ...swipe } = props;
  const { id, state, released } = transaction;
  const selecting = selected !== undefined;
  const move = released ? null : MOVES[state];

  useEffect(() => {
    if (current) focusRow(id);
  }, [current, id]);

  const spokenActions = [
    { name: 'move', label: move?.spoken },
    { name: 'remind', label: 'Remind me to get reimbursed' },
    { name: 'select', label: move ? 'Select' : undefined },
  ].filter(({ label }) => label);

  return (
    <SwipeRow id={id} enabled={!selecting} right={move?.face ?? null} left={REMIND} {...swipe}>
      <TransactionRow
        showDate
        id={`row-${id}`}
        {...{ transaction, selected, current }}
        disabled={selecting && released}
        onPress={() => onAction(selecting ? 'select' : 'open', transaction)}
        onLongPress={() => onAction('select', transaction)}
        onFocus={() => !current && focusCameByKeyboard() && onAction('point', transaction)}
        accessibilityActions={selecting ? undefined : spokenActions}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as RowAction, transaction)}
      />
    </SwipeRow>
  );
});
