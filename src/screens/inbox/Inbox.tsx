import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type { ReviewState, Transaction } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { TabPage } from '../../components/common/TabPage';
import { InboxList } from '../../components/lists/InboxList';
import type { RowAction } from '../../components/lists/InboxRow';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useKeys } from '../../hooks/device/useKeys';
import { useFirstUseHint } from '../../hooks/feedback/useFirstUseHint';
import { otherState, useReviewing } from '../../hooks/inbox/useReviewing';
import { useTransactionList } from '../../hooks/inbox/useTransactionList';
import { useLowWindow } from '../../hooks/look/useCramped';
import type { InboxFilter, InboxPageProps } from '../../navigation/types';
import { announce } from '../../utils/announce';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { RemindersList } from '../reminders/RemindersList';
import { Controls } from './Controls';
import { KeysHint, SwipeHint } from './Hints';
import { ListEndNote, NoRows } from './ListStates';
import { SelectionBar } from './SelectionBar';
import { useRowKeys } from './useRowKeys';
import { useSelection } from './useSelection';

const countWords = (count: number): string => (count ? `${groupDigits(count)} to review` : 'Nothing to review');

export function Inbox({ navigation, route }: InboxPageProps): ReactElement {
  const filter = route.params?.filter ?? 'toReview';
  const listed = filter !== 'reminders';
  const state: ReviewState = listed ? filter : 'toReview';
  const inbox = useSnapshot((snapshot) => snapshot.inbox);
  const [search, setSearch] = useState('');
  const [reminding, setReminding] = useState<Transaction | null>(null);
  const [currentId, point] = useState<string | null>(null);
  const { rows, end, loadMore, refresh } = useTransactionList(state, search);
  const { mark, reviewAll, undo } = useReviewing();
  const selection = useSelection(rows, filter);
  const swipeHint = useFirstUseHint('swipe');
  const low = useLowWindow();
  const searching = search.trim() !== '';
  const count = inbox && countWords(inbox.toReviewCount);

  const announced = useRef(count);
  useEffect(() => {
    if (count && announced.current && count !== announced.current && navigation.isFocused()) announce(count);
    announced.current = count;
  }, [count, navigation]);

  function act(action: RowAction, transaction: Transaction): void {
    const { id } = transaction;
    if (action === 'open') navigation.navigate('TransactionDetail', { id, walk: state === 'toReview' && !searching });
    else if (action === 'move') void mark([transaction], otherState(transaction.state));
    else if (action === 'remind') setReminding(transaction);
    else if (action === 'select') selection.toggle(transaction);
    else if (action === 'point') point(id);
  }

  async function moveSelected(): Promise<void> {
    if (await mark(selection.chosen, otherState(state))) selection.stop();
  }

  useRowKeys({ rows: listed ? rows : [], currentId, point, act, moveSelected: selection.ids && moveSelected });
  useKeys({ z: undo, escape: selection.ids ? selection.stop : undefined });

  function bandAction(): ReactElement | null {
    if (selection.ids) return <ActionButton variant="band" label="Cancel" onPress={selection.stop} />;
    // Beside search results, "all" could be read two ways.
    if (filter !== 'toReview' || searching || !inbox?.toReviewCount) return null;
    return <ActionButton variant="band" icon="checkmark-done" label="Review all" onPress={() => reviewAll(inbox)} />;
  }

  const show = useCallback((next: InboxFilter) => navigation.setParams({ filter: next }), [navigation]);
  const listState = { state, end, searching, onRetry: refresh };

  return (
    <TabPage
      title="Inbox"
      subtitle={selection.ids ? `${groupDigits(selection.chosen.length)} selected` : count}
      action={bandAction()}
      banner={<ConnectionBanner />}
      scroll={false}
      footer={selection.ids && <SelectionBar state={state} selection={selection} onMove={moveSelected} />}
    >
      <Controls
        filter={filter}
        onShow={show}
        searchable={listed && (rows.length > 0 || search !== '')}
        text={search}
        onChange={setSearch}
        onSelect={selection.ids ? undefined : selection.start}
      />
      {listed ? (
        <InboxList
          key={`${state} ${search.trim()}`}
          rows={rows}
          selectedIds={selection.ids}
          currentId={currentId}
          header={
            swipeHint.shown && state === 'toReview' && !searching ? <SwipeHint onDismiss={swipeHint.dismiss} /> : null
          }
          footer={<ListEndNote {...listState} />}
          empty={<NoRows {...listState} onClearSearch={() => setSearch('')} onShow={show} />}
          onAction={act}
          onSwiped={swipeHint.dismiss}
          onEndReached={loadMore}
          onRefresh={refresh}
        />
      ) : (
        <RemindersList />
      )}
      {listed && rows.length > 0 && !low && <KeysHint state={state} />}
      {reminding && <ReminderSheet transaction={reminding} onClose={() => setReminding(null)} />}
    </TabPage>
  );
}
