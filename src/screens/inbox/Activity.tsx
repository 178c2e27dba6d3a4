// The two lists that open from elsewhere: an account's activity, and a month's visits to one merchant.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { payeeName } from '../../../core/movements/payee';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { InboxList } from '../../components/lists/InboxList';
import { SPACE } from '../../constants/tokens';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useKeys } from '../../hooks/device/useKeys';
import { useFoundList } from '../../hooks/inbox/useFoundList';
import { type TransactionListing, usePages } from '../../hooks/inbox/usePages';
import { useReviewing } from '../../hooks/inbox/useReviewing';
import { useTransaction } from '../../hooks/inbox/useTransaction';
import type { RootPageProps } from '../../navigation/types';
import { ListEndNote, NoRows } from './ListStates';
import { SearchBar } from './SearchBar';
import { useRowActions } from './useRowActions';
import { visitWords } from './transactionWords';

interface ActivityListProps {
  listing: TransactionListing;
  searching?: boolean;
  ofOneAccount?: boolean;
}

function ActivityList({
  listing: { rows, end, loadMore, refresh },
  searching = false,
  ofOneAccount,
}: ActivityListProps): ReactElement {
  const reviewing = useReviewing();
  const { act, sheet } = useRowActions(reviewing);
  const listState = { end, searching, onRetry: refresh };
  useKeys({ z: reviewing.undo });
  return (
    <>
      <InboxList
        showState
        selectable={false}
        {...{ rows, ofOneAccount }}
        footer={<ListEndNote {...listState} />}
        empty={<NoRows {...listState} />}
        onAction={act}
        onEndReached={loadMore}
        onRefresh={refresh}
      />
      {sheet}
    </>
  );
}

export function AccountActivity({ route }: RootPageProps<'AccountActivity'>): ReactElement {
  const { accountId } = route.params;
  const name = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === accountId)?.name);
  const [search, setSearch] = useState('');
  const listing = useFoundList(search, accountId);
  return (
    <StackPage title={name ?? 'Account activity'} banner={<ConnectionBanner />} scroll={false}>
      <SearchBar text={search} onChange={setSearch} totals={listing.totals} />
      <ActivityList key={search.trim()} ofOneAccount listing={listing} searching={search.trim() !== ''} />
    </StackPage>
  );
}

export function Visits({ route }: RootPageProps<'Visits'>): ReactElement {
  const today = useToday();
  const lookup = useTransaction(route.params.id);
  const listing = usePages({ visitsOf: route.params.id }, true);
  const found = lookup.status === 'found' ? lookup : undefined;
  return (
    <StackPage
      title={found ? payeeName(found.transaction.merchant) : 'Visits'}
      banner={<ConnectionBanner />}
      scroll={false}
    >
      <View style={styles.total}>
        <Words variant="label">{found && visitWords(found.transaction, found.details, today)}</Words>
      </View>
      <ActivityList listing={listing} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md } });
