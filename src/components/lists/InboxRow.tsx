import { memo, type ReactElement, useEffect } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import type { ListedTransaction } from '../../../core/inbox/order';
import { focusById, focusCameByKeyboard } from '../../utils/keyboard';
import { openReason } from '../../utils/transactionLook';
import { NextStep, type Step } from './NextStep';
import { type SwipeFace, SwipeRow, type SwipeRowProps } from './SwipeRow';
import { PLACE_CORNERS, type RowPlace, TransactionRow } from './TransactionRow';

/** `move` reviews a transaction, or moves a reviewed one back. `point` makes it the one that keys act on. */
export type RowAction = 'open' | 'move' | 'remind' | 'select' | 'point' | Step;

export interface InboxRowProps extends Pick<SwipeRowProps, 'onGrab' | 'onRelease'> {
  transaction: ListedTransaction;
  place: RowPlace;
  showState?: boolean;
  ofOneAccount?: boolean;
  /** False in a list that has no selecting. */
  selectable?: boolean;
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
  const { selectable = true, onAction, onGrab, onRelease, ...row } = props;
  const { transaction, place, selected, current } = row;
  const { id, state, released } = transaction;
  const selecting = selected !== undefined;
  const move = released ? null : MOVES[state];

  useEffect(() => {
    if (current) focusRow(id);
  }, [current, id]);

  const spokenActions = [
    { name: 'move', label: move?.spoken },
    { name: 'remind', label: 'Remind me to get reimbursed' },
    { name: 'select', label: move && selectable ? 'Select' : undefined },
  ].filter(({ label }) => label);

  return (
    <SwipeRow
      id={id}
      enabled={!selecting}
      right={move?.face ?? null}
      left={REMIND}
      corners={PLACE_CORNERS[place]}
      {...{ onGrab, onRelease }}
    >
      <TransactionRow
        showDate
        id={`row-${id}`}
        {...row}
        nextStep={
          !selecting &&
          openReason(transaction) && (
            <NextStep transaction={transaction} onTake={(step) => onAction(step, transaction)} />
          )
        }
        disabled={selecting && released}
        onPress={() => onAction(selecting ? 'select' : 'open', transaction)}
        onLongPress={selectable ? () => onAction('select', transaction) : undefined}
        onFocus={() => !current && focusCameByKeyboard() && onAction('point', transaction)}
        accessibilityActions={selecting ? undefined : spokenActions}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as RowAction, transaction)}
      />
    </SwipeRow>
  );
});
