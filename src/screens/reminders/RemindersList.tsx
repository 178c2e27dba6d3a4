import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { debtKey, debtsIn, groupByPayer, owedCents, type PayerGroup } from '../../../core/reminders/debts';
import { isAbout, type Question } from '../../../core/reminders/questions';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { EmptyView } from '../../components/common/PageStates';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TextLink } from '../../components/common/TextLink';
import { Total } from '../../components/common/Total';
import { SPACE } from '../../constants/tokens';
import { useMemberScope } from '../../hooks/members/useSession';
import { useDepositQuestions, useFallenShort } from '../../hooks/reminders/useQuestions';
import { useDoneReminders, useReminders } from '../../hooks/reminders/useReminders';
import { DepositQuestion } from './DepositQuestion';
import { DoneCard } from './DoneCard';
import { ReminderCard } from './ReminderCard';
import { ReopenQuestion } from './ReopenQuestion';
import { useReminderSheets } from './useReminderSheets';

/** The inbox's Reminders filter. */
export function RemindersList(): ReactElement {
  const reminders = useReminders();
  const questions = useDepositQuestions();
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
    key: `:${group.key}`,
    data: group.debts,
  }));
  const single = questions.filter(({ debts }) => debts.length === 1);
  // One that is about several charges or people is asked once, above the first of them.
  const sharedIn = ({ debts }: PayerGroup): Question | undefined =>
    questions.find(({ debts: [first, second] }) => first && second && debts.map(debtKey).includes(debtKey(first)));
  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={debtKey}
        extraData={questions}
        refreshing={refreshing}
        onRefresh={pull}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<Head cents={reminders.length ? owedCents(debtsIn(reminders)) : undefined} />}
        ListFooterComponent={DoneList}
        ListEmptyComponent={NoReminders}
        renderSectionHeader={({ section }) => <PayerHeading group={section} question={sharedIn(section)} />}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <ReminderCard
              place="list"
              debt={item}
              question={single.find((question) => isAbout(question, item))}
              openSheet={openSheet}
            />
          </View>
        )}
      />
      {sheet}
    </>
  );
}

function Head({ cents }: { cents: number | undefined }): ReactElement {
  const [fallenShort] = useFallenShort();
  return (
    <View style={styles.stack}>
      {cents !== undefined && (
        <Panel style={styles.total}>
          <Total label="Owed to you" cents={cents} aside={['Not part of your', 'smart balance']} />
        </Panel>
      )}
      {fallenShort && <ReopenQuestion reminders={fallenShort} />}
    </View>
  );
}

function PayerHeading({ group, question }: { group: PayerGroup; question?: Question }): ReactElement {
  return (
    <View style={[styles.heading, styles.stack]}>
      <SectionHeading
        quiet
        title={group.name ?? 'No name given'}
        trailing={<Amount variant="small" weight="regular" tone="secondary" cents={group.owedCents} />}
      />
      {question && <DepositQuestion key={question.key} question={question} />}
    </View>
  );
}

function DoneList(): ReactElement | null {
  const done = useDoneReminders();
  const [showing, setShowing] = useState(false);
  if (!done.length) return null;
  if (!showing) return <TextLink label="Show done reminders" onPress={() => setShowing(true)} style={styles.heading} />;
  return (
    <View style={[styles.heading, styles.stack]}>
      <SectionHeading quiet title="Done lately" link={{ label: 'Hide', onPress: () => setShowing(false) }} />
      {done.map((reminder) => (
        <DoneCard key={reminder.id} reminder={reminder} />
      ))}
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
  stack: { gap: SPACE.sm },
  spaced: { marginTop: SPACE.sm },
});
