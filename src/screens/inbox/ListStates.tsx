import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReviewState } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyView, FailedView, LoadingView } from '../../components/common/PageStates';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import type { ListEnd } from '../../hooks/inbox/usePages';
import { CaughtUp } from './CaughtUp';

interface ListState {
  end: ListEnd;
  searching: boolean;
  onRetry: () => Promise<void>;
}

interface NoRowsProps extends ListState {
  /** Left out for a list that holds both states. */
  state?: ReviewState;
}

const LOCAL_SEARCH = 'While you’re offline, search covers only what’s on this device.';
const WHEN_ONLINE = 'when you’re back online.';

/** Under the last row, when the list does not really end there. */
export function ListEndNote({ end, searching, onRetry }: ListState): ReactElement | null {
  // A spinner has frames drawn for it even when it is out of sight.
  if (end === 'complete' || end === 'more') return null;
  if (end === 'loading') return <LoadingView label="Loading more" />;
  const offlineWords = searching ? LOCAL_SEARCH : `The rest will load ${WHEN_ONLINE}`;
  return (
    <View style={styles.note}>
      <Words variant="small" tone="secondary" align="center">
        {end === 'offline' ? offlineWords : 'The rest didn’t load.'}
      </Words>
      {end === 'failed' && <ActionButton compact variant="secondary" label="Try again" onPress={onRetry} />}
    </View>
  );
}

export function NoRows(props: NoRowsProps): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <WhyNoRows {...props} />
    </ScrollView>
  );
}

function WhyNoRows({ state, end, searching, onRetry }: NoRowsProps): ReactElement {
  const navigation = useNavigation();
  const waiting = useSnapshot(({ inbox }) => inbox.toReviewCount);
  const nothingLinked = useSnapshot(({ accounts }) => accounts.length === 0);

  if (end === 'loading' || end === 'more') return <LoadingView />;
  if (end === 'failed') return <FailedView message="Nothing is lost. Try again in a moment." onRetry={onRetry} />;
  if (searching && end === 'offline') {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="Nothing on this device has that."
        message={`Search will look through the rest ${WHEN_ONLINE}`}
      />
    );
  }
  if (searching)
    return <EmptyView icon="search" title="No matches." message="Try fewer words, or an amount like 12.50." />;
  if (end === 'offline') {
    const more = state === 'toReview' && waiting;
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title={more ? 'That’s all on this device.' : 'Nothing on this device yet.'}
        message={`${more ? `${groupDigits(more)} more` : 'Your transactions'} will load ${WHEN_ONLINE}`}
      />
    );
  }
  if (!state) return <EmptyView icon="file-tray" title="Nothing here yet." message="New activity will show up here." />;
  if (state === 'reviewed') {
    return <EmptyView icon="file-tray" title="Nothing reviewed yet." message="What you review is kept here." />;
  }
  if (nothingLinked) {
    return (
      <EmptyView
        icon="checkmark"
        title="All caught up."
        message="Once you add an account, new activity will show up here."
      >
        <ActionButton
          variant="quiet"
          label="Go to Accounts"
          onPress={() => navigation.navigate('Tabs', { screen: 'AccountsTab' })}
        />
      </EmptyView>
    );
  }
  return <CaughtUp />;
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  empty: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
