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
import { otherState } from '../../hooks/inbox/useReviewing';
import type { ListEnd } from '../../hooks/inbox/useTransactionList';

interface ListState {
  state: ReviewState;
  end: ListEnd;
  searching: boolean;
  onRetry: () => Promise<void>;
}

interface NoRowsProps extends ListState {
  onClearSearch: () => void;
  onShow: (state: ReviewState) => void;
}

const PLACES: Record<ReviewState, string> = { toReview: 'To review', reviewed: 'Reviewed' };
const LOCAL_SEARCH = 'While you’re offline, search covers only what’s on this device.';
const WHEN_ONLINE = 'when you’re back online.';

/** Under the last row, when the list does not really end there. */
export function ListEndNote({ end, searching, onRetry }: ListState): ReactElement | null {
  if (end === 'complete') return null;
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
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <WhyNoRows {...props} />
    </ScrollView>
  );
}

function WhyNoRows({ state, end, searching, onRetry, onClearSearch, onShow }: NoRowsProps): ReactElement {
  const navigation = useNavigation();
  const waiting = useSnapshot(({ inbox }) => inbox.toReviewCount);
  const nothingLinked = useSnapshot(({ institutions }) => institutions.length === 0);

  if (end === 'loading') return <LoadingView />;
  if (end === 'failed') return <FailedView message="Nothing is lost. Try again in a moment." onRetry={onRetry} />;
  if (searching) {
    const other = otherState(state);
    const message = end === 'offline' ? LOCAL_SEARCH : `No merchant or note under ${PLACES[state]} has those words.`;
    return (
      <EmptyView icon="search" title="No matches." message={message}>
        <ActionButton variant="secondary" label={`Look under ${PLACES[other]}`} onPress={() => onShow(other)} />
        <ActionButton variant="quiet" label="Stop searching" onPress={onClearSearch} />
      </EmptyView>
    );
  }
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
  if (state === 'reviewed') {
    return <EmptyView icon="file-tray" title="Nothing reviewed yet." message="What you review is kept here." />;
  }
  if (nothingLinked) {
    return (
      <EmptyView
        icon="checkmark"
        title="All caught up."
        message="Once you link an account, new activity will show up here."
      >
        <ActionButton
          variant="quiet"
          label="Go to Accounts"
          onPress={() => navigation.navigate('Tabs', { screen: 'AccountsTab' })}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="checkmark"
      title="All caught up."
      message={'Nothing needs you right now.\nNew activity will show up here.'}
    >
      <ActionButton variant="quiet" label="See what you reviewed" onPress={() => onShow('reviewed')} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  empty: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
