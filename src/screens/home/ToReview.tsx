import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupDigits } from '../../../core/text';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TransactionRow } from '../../components/lists/TransactionRow';
import { SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { HomePageProps } from '../../navigation/types';

const SHOWN = 3;

export function ToReview(): ReactElement | null {
  const { navigate } = useNavigation<HomePageProps<'Home'>['navigation']>();
  const inbox = useSnapshot((snapshot) => snapshot.inbox);
  if (!inbox) return null;
  const { items, toReviewCount } = inbox;
  const seeAll = {
    label: toReviewCount > 1 ? `See all ${groupDigits(toReviewCount)}` : 'See all',
    onPress: () => navigate('InboxTab', { screen: 'Inbox', params: { filter: 'toReview' } }),
  };

  return (
    <View style={styles.section}>
      <SectionHeading title="To review" link={toReviewCount ? seeAll : undefined} />
      {items.slice(0, SHOWN).map((transaction) => (
        <TransactionRow
          key={transaction.id}
          showDate
          transaction={transaction}
          onPress={() => navigate('TransactionDetail', { id: transaction.id, walk: true })}
        />
      ))}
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
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
