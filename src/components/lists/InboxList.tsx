import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { longDay, nearDay } from '../../../core/dayWords';
import type { Transaction } from '../../../core/inbox/api';
import type { ListedTransaction } from '../../../core/inbox/order';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { useLatest } from '../../hooks/inbox/useLatest';
import { SectionHeading } from '../common/SectionHeading';
import { InboxRow, type InboxRowProps, type RowAction } from './InboxRow';
import { type ListEntry, underHeadings, WORTH_A_LOOK } from './listEntries';
import { useSwipeHold } from './useSwipeHold';

interface RowsProps extends Pick<InboxRowProps, 'showState' | 'ofOneAccount' | 'selectable' | 'onAction'> {
  rows: ListedTransaction[];
  /** How many of the first rows are the group that is worth a look. */
  lookCount?: number;
  /** Given while the member is selecting. */
  selected?: ReadonlyMap<string, unknown> | null;
  currentId?: string | null;
  header?: ReactElement | null;
  footer: ReactElement | null;
  /** In place of the list when it has no rows. */
  empty: ReactElement;
  onEndReached: () => void;
  onRefresh: () => Promise<void>;
}

const keyOf = ({ key }: ListEntry): string => key;
const kindOf = (entry: ListEntry): string => ('row' in entry ? 'row' : 'heading');
/** Left on, a new first row would land out of sight. */
const NO_ANCHOR = { disabled: true };

/** Swipeable rows under day headings. */
export function InboxList({ onSwiped, ...props }: RowsProps & { onSwiped?: () => void }): ReactElement {
  const { still, isHeld, onGrab, onRelease } = useSwipeHold(props.rows, {
    onSwipe: (transaction, side) => props.onAction(side === 'right' ? 'move' : 'remind', transaction),
    onSwiped,
  });

  // A swipe with a mouse ends in a click.
  const onAction = useLatest((action: RowAction, transaction: Transaction) => {
    if (!isHeld()) props.onAction(action, transaction);
  });

  return <RowsUnlessStill {...props} {...{ still, onAction, onGrab, onRelease }} />;
}

function Rows(props: RowsProps & Pick<InboxRowProps, 'onGrab' | 'onRelease'> & { still: boolean }): ReactElement {
  const {
    rows,
    lookCount = 0,
    selected,
    currentId,
    showState,
    ofOneAccount,
    selectable,
    onAction,
    onGrab,
    onRelease,
  } = props;
  const today = useToday();
  const list = useRef<FlashListRef<ListEntry>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const entries = useMemo(() => underHeadings(rows, lookCount), [rows, lookCount]);

  const bringIntoView = useEffectEvent((id: string) => {
    const index = entries.findIndex(({ key }) => key === id);
    const inView = list.current?.computeVisibleIndices();
    if (index < 0 || !inView || (index > inView.startIndex && index < inView.endIndex - 1)) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (currentId) bringIntoView(currentId);
  }, [currentId]);

  const renderItem = useCallback<ListRenderItem<ListEntry>>(
    ({ item }) =>
      'row' in item ? (
        <InboxRow
          transaction={item.row}
          place={item.place}
          selected={selected?.has(item.key)}
          current={item.key === currentId}
          {...{ showState, ofOneAccount, selectable, onAction, onGrab, onRelease }}
        />
      ) : (
        <Heading title={item.heading === WORTH_A_LOOK ? 'Worth a look' : nearDay(item.heading, today, longDay)} />
      ),
    [today, selected, currentId, showState, ofOneAccount, selectable, onAction, onGrab, onRelease],
  );

  function refresh(): void {
    setRefreshing(true);
    void props.onRefresh().finally(() => setRefreshing(false));
  }

  if (!entries.length) return props.empty;
  return (
    <GestureHandlerRootView style={styles.filled}>
      <FlashList
        ref={list}
        testID="transactions"
        data={entries}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListHeaderComponent={props.header}
        ListFooterComponent={props.footer}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={3}
        refreshing={refreshing}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

/** Spares the list the redraw that changes the count. `useDeferredValue` would too, but FlashList cannot be interrupted. */
const RowsUnlessStill = memo(Rows, (_before, next) => next.still);

const Heading = memo(function Heading({ title }: { title: string }) {
  return (
    <View style={styles.heading}>
      <SectionHeading quiet title={title} />
    </View>
  );
});

const styles = StyleSheet.create({
  filled: { flex: 1 },
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  // The last row can scroll clear of a toast.
  content: { paddingBottom: SPACE.xxxl + SPACE.lg },
});
