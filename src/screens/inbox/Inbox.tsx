import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type { ReviewState, Transaction } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { TabPage } from '../../components/common/TabPage';
import { InboxList } from '../../components/lists/InboxList';
import type { RowAction } from '../../components/lists/InboxRow';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useBackButton } from '../../hooks/device/useBackButton';
import { useKeys } from '../../hooks/device/useKeys';
import { useFirstUseHint } from '../../hooks/feedback/useFirstUseHint';
import { useFoundList } from '../../hooks/inbox/useFoundList';
import { otherState, useReviewing } from '../../hooks/inbox/useReviewing';
import { useLatest } from '../../hooks/inbox/useLatest';
import { useTransactionList } from '../../hooks/inbox/useTransactionList';
import { useLowWindow } from '../../hooks/look/useCramped';
import type { InboxFilter, InboxPageProps } from '../../navigation/types';
import { announce } from '../../utils/announce';
import { RemindersList } from '../reminders/RemindersList';
import { BandActions } from './BandActions';
import { Controls } from './Controls';
import { KeysHint, ToReviewHeader } from './Hints';
import { ListEndNote, NoRows } from './ListStates';
import { SearchBar } from './SearchBar';
import { SelectionBar } from './SelectionBar';
import { useRowActions } from './useRowActions';
import { useRowKeys } from './useRowKeys';
import { useSelection } from './useSelection';

const BANNER = <ConnectionBanner />;
const countWords = (count: number): string => (count ? `${groupDigits(count)} to review` : 'Nothing to review');

export function Inbox({ navigation, route }: InboxPageProps): ReactElement {
  const filter = route.params?.filter ?? 'toReview';
  const state: ReviewState = filter === 'reviewed' ? filter : 'toReview';
  const inbox = useSnapshot((snapshot) => snapshot.inbox);
  // Null while the field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const [currentId, point] = useState<string | null>(null);
  const q = search?.trim() ?? '';
  const listed = q !== '' || filter !== 'reminders';
  const clearing = q === '' && filter === 'toReview';

  const inState = useTransactionList(state);
  const found = useFoundList(q);
  const listing = q ? found : inState;
  const { rows, end, refresh } = listing;
  const reviewing = useReviewing();
  const rowActions = useRowActions(reviewing, clearing);
  const selection = useSelection(listing, q ? { q } : { state }, filter);
  const swipeHint = useFirstUseHint('swipe');
  const low = useLowWindow();
  const selecting = selection.byId !== null;
  const count = inbox && countWords(inbox.toReviewCount);

  const announced = useRef(count);
  useEffect(() => {
    if (count && announced.current && count !== announced.current && navigation.isFocused()) announce(count);
    announced.current = count;
  }, [count, navigation]);

  function act(action: RowAction, transaction: Transaction): void {
    if (action === 'select') selection.toggle(transaction);
    else if (action === 'point') point(transaction.id);
    else rowActions.act(action, transaction);
  }

  // A search can select in both states, and then those to review are the ones that move.
  const from = selection.chosen.find((row) => row.state === 'toReview')?.state ?? selection.chosen[0]?.state ?? state;
  async function moveSelected(): Promise<void> {
    if (await reviewing.mark(selection.chosen, otherState(from))) selection.stop();
  }

  const openSearch = useCallback(() => setSearch(''), []);
  const closeSearch = search === null ? undefined : () => setSearch(null);
  const show = useCallback((next: InboxFilter) => navigation.setParams({ filter: next }), [navigation]);
  const reviewAll = useLatest(() => inbox && reviewing.reviewAll(inbox));
  useRowKeys({ rows: listed ? rows : [], currentId, point, act, moveSelected: selecting ? moveSelected : null });
  useKeys({
    z: reviewing.undo,
    escape: selecting ? selection.stop : closeSearch,
    '/': closeSearch ? undefined : openSearch,
  });
  useBackButton(selecting ? undefined : closeSearch);

  // Beside search results, "all" could be read two ways.
  const reviewable = clearing && inbox ? inbox.toReviewCount - inbox.worthALookCount : 0;
  const onSelect = listed && rows.length > 0 && !selecting ? selection.start : undefined;
  const listState = { end, searching: q !== '', onRetry: refresh };

  return (
    <TabPage
      title="Inbox"
      subtitle={selecting ? `${groupDigits(selection.chosen.length)} selected` : count}
      action={
        <BandActions
          onSearch={closeSearch ? undefined : openSearch}
          onCancel={selecting ? selection.stop : undefined}
          reviewable={reviewable}
          leavesSome={Boolean(inbox?.worthALookCount)}
          onReviewAll={reviewAll}
        />
      }
      banner={BANNER}
      scroll={false}
      footer={selecting && <SelectionBar from={from} selection={selection} onMove={moveSelected} />}
    >
      {search === null ? (
        <Controls filter={filter} onShow={show} onSelect={onSelect} />
      ) : (
        <SearchBar text={search} onChange={setSearch} totals={found.totals} onClose={closeSearch} onSelect={onSelect} />
      )}
      {listed ? (
        <InboxList
          key={q ? `found ${q}` : state}
          rows={rows}
          lookCount={q ? 0 : inState.lookCount}
          showState={q !== ''}
          selected={selection.byId}
          currentId={currentId}
          header={
            clearing ? (
              <ToReviewHeader asks={!selecting} onHideHint={swipeHint.shown ? swipeHint.dismiss : undefined} />
            ) : null
          }
          footer={<ListEndNote {...listState} />}
          empty={<NoRows {...listState} state={state} />}
          onAction={act}
          onSwiped={swipeHint.dismiss}
          onEndReached={listing.loadMore}
          onRefresh={refresh}
        />
      ) : (
        <RemindersList />
      )}
      {listed && rows.length > 0 && !low && <KeysHint state={state} />}
      {rowActions.sheet}
    </TabPage>
  );
}
