import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxHead } from '../../../core/inbox/api';
import { inReviewOrder } from '../../../core/inbox/order';
import { groupDigits } from '../../../core/text';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { placeAmong, TransactionRow } from '../../components/lists/TransactionRow';
import { SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import type { HomePageProps } from '../../navigation/types';

const SHOWN = 3;

export function ToReview(): ReactElement | null {
  // Home stays mounted under the inbox, where a swipe should not wait for it.
  const inbox = useDeferredValue(useSnapshot((snapshot) => snapshot.inbox));
  return inbox ? <Newest inbox={inbox} /> : null;
}

const Newest = memo(function Newest({ inbox }: { inbox: InboxHead }) {
  const { navigate } = useNavigation<HomePageProps<'Home'>['navigation']>();
  const { toReviewCount } = inbox;
  const rows = inReviewOrder(inbox).slice(0, SHOWN);
  const seeAll = {
    label: toReviewCount > 1 ? `See all ${groupDigits(toReviewCount)}` : 'See all',
    onPress: () => navigate('InboxTab', { screen: 'Inbox', params: { filter: 'toReview' } }),
  };

  return (
    <View style={styles.section}>
      <SectionHeading title="To review" link={toReviewCount ? seeAll : undefined} />
      {rows.length > 0 && (
        <View>
          {rows.map((transaction, index) => (
            <TransactionRow
              key={transaction.id}
              showDate
              place={placeAmong(index, rows.length)}
              transaction={transaction}
              onPress={() => navigate('TransactionDetail', { id: transaction.id, oneByOne: true })}
            />
          ))}
        </View>
      )}
      {!toReviewCount && (
        <Panel flush>
          <ListRow
            icon="checkmark"
            iconTone="green"
            title="Nothing to review"
            subtitle="New transactions will show here."
          />
        </Panel>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
