import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupByPayer, owedCents, type PayerGroup } from '../../../core/reminders/reminders';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { EmptyView } from '../../components/common/PageStates';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Total } from '../../components/common/Total';
import { SPACE } from '../../constants/tokens';
import { useMemberScope } from '../../hooks/members/useSession';
import { useReminders } from '../../hooks/reminders/useReminders';
import { ReminderCard } from './ReminderCard';
import { useReminderSheets } from './useReminderSheets';

/** The inbox's Reminders filter. */
export function RemindersList(): ReactElement {
  const reminders = useReminders();
  const { refresh } = useMemberScope();
  const [refreshing, setRefreshing] = useState(false);
  const [sheet, openSheet] = useReminderSheets();
  if (!reminders) return <AwaitingSnapshot />;

  function pull(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  const sections = groupByPayer(reminders).map((group) => ({
    ...group,
    key: `:${group.name ?? ''}`,
    data: group.reminders,
  }));
  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={({ transactionId }) => transactionId}
        refreshing={refreshing}
        onRefresh={pull}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={reminders.length ? <Owed cents={owedCents(reminders)} /> : null}
        ListEmptyComponent={NoReminders}
        renderSectionHeader={({ section }) => <PayerHeading group={section} />}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <ReminderCard reminder={item} openSheet={openSheet} />
          </View>
        )}
      />
      {sheet}
    </>
  );
}

function Owed({ cents }: { cents: number }): ReactElement {
  return (
    <Panel style={styles.total}>
      <Total label="Owed to you" cents={cents} aside={['Not part of your', 'smart balance']} />{' '}
    </Panel>
  );
}

function PayerHeading({ group }: { group: PayerGroup }): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionHeading
        quiet
        title={group.name ?? 'No name given'}
        trailing={<Amount variant="small" weight="regular" tone="secondary" cents={group.owedCents} />}
      />
    </View>
  );
}

function NoReminders(): ReactElement {
  const navigation = useNavigation();
  const showInbox = (): void =>
    navigation.navigate('Tabs', { screen: 'InboxTab', params: { screen: 'Inbox', params: { filter: 'toReview' } } });
  return (
    <EmptyView
      icon="alarm-outline"
      title="No reminders."
      message="Paid for someone? Swipe that transaction left, and we’ll remind you to get it back."
    >
      <ActionButton variant="quiet" label="See your transactions" onPress={showInbox} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  // The foot lets the last card's actions scroll clear of a toast.
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: 72 },
  total: { paddingVertical: SPACE.md },
  heading: { marginTop: SPACE.md },
  spaced: { marginTop: SPACE.sm },
});
