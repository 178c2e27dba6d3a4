import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Day } from '../../../core/days';
import { longDay, nearDay } from '../../../core/dayWords';
import type { Transaction } from '../../../core/inbox/api';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { SectionHeading } from '../common/SectionHeading';
import { InboxRow, type RowAction } from './InboxRow';
import { useSwipeHold } from './useSwipeHold';

interface InboxListProps {
  rows: Transaction[];
  /** Null unless the member is selecting. */
  selectedIds: ReadonlySet<string> | null;
  currentId: string | null;
  header: ReactElement | null;
  footer: ReactElement | null;
  /** In place of the list when it has no rows. */
  empty: ReactElement;
  onAction: (action: RowAction, transaction: Transaction) => void;
  onSwiped: () => void;
  onEndReached: () => void;
  onRefresh: () => Promise<void>;
}

type Entry = Day | Transaction;

const keyOf = (entry: Entry): string => (typeof entry === 'string' ? entry : entry.id);
const kindOf = (entry: Entry): string => (typeof entry === 'string' ? 'day' : 'row');
/** Left on, a new first row would land out of sight. */
const NO_ANCHOR = { disabled: true };

function underDays(rows: Transaction[]): Entry[] {
  const entries: Entry[] = [];
  rows.forEach((row, index) => {
    if (row.date !== rows[index - 1]?.date) entries.push(row.date);
    entries.push(row);
  });
  return entries;
}

/** Spares the list the redraw that changes the count. `useDeferredValue` would too, but FlashList cannot be interrupted. */
const Frozen = memo(
  function Frozen({ children }: { when: boolean; children: ReactElement }) {
    return children;
  },
  (_before, next) => next.when,
);

/** Swipeable rows under day headings. */
export function InboxList(props: InboxListProps): ReactElement {
  const { rows, selectedIds, currentId, header, footer, empty, onSwiped, onEndReached, onRefresh } = props;
  const today = useToday();
  const list = useRef<FlashListRef<Entry>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const { shown, still, isHeld, onGrab, onRelease } = useSwipeHold(rows, {
    onSwipe: (transaction, side) => props.onAction(side === 'right' ? 'move' : 'remind', transaction),
    onSwiped,
  });
  const entries = useMemo(() => underDays(shown), [shown]);

  // Rows get one function for life, so that a change to one row redraws no other.
  const latestAction = useRef(props.onAction);
  useLayoutEffect(() => {
    latestAction.current = props.onAction;
  });
  const onAction = useCallback(
    (action: RowAction, transaction: Transaction) => {
      // A swipe with a mouse ends in a click.
      if (!isHeld()) latestAction.current(action, transaction);
    },
    [isHeld],
  );

  const bringIntoView = useEffectEvent((id: string) => {
    const index = entries.findIndex((entry) => keyOf(entry) === id);
    const inView = list.current?.computeVisibleIndices();
    if (index < 0 || !inView || (index > inView.startIndex && index < inView.endIndex - 1)) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (currentId) bringIntoView(currentId);
  }, [currentId]);

  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item }) =>
      typeof item === 'string' ? (
        <View style={styles.day}>
          <SectionHeading quiet title={nearDay(item, today, longDay)} />
        </View>
      ) : (
        <InboxRow
          transaction={item}
          selected={selectedIds?.has(item.id)}
          current={item.id === currentId}
          {...{ onAction, onGrab, onRelease }}
        />
      ),
    [today, selectedIds, currentId, onAction, onGrab, onRelease],
  );

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  if (!entries.length) return empty;
  return (
    <GestureHandlerRootView style={styles.filled}>
      <Frozen when={still}>
        <FlashList
          ref={list}
          testID="transactions"
          data={entries}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={kindOf}
          maintainVisibleContentPosition={NO_ANCHOR}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          onEndReached={onEndReached}
          onEndReachedThreshold={3}
          refreshing={refreshing}
          onRefresh={refresh}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </Frozen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  day: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  // The last row can scroll clear of a toast.
  content: { paddingBottom: SPACE.xxxl + SPACE.lg },
});
