import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reminder } from '../../../core/reminders/api';
import { arrivalWords, dueWords } from '../../../core/reminders/words';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { DepositQuestion } from './DepositQuestion';
import { ReminderActionBar } from './ReminderActionBar';
import { RepaymentProgress } from './RepaymentProgress';
import type { OpenSheet } from './useReminderSheets';

interface ReminderCardProps {
  reminder: Reminder;
  /** On its transaction's own page, the card names the person and lists every repayment. */
  inDetail?: boolean;
  openSheet: OpenSheet;
}

export const ReminderCard = memo(function ReminderCard({
  reminder,
  inDetail = false,
  openSheet,
}: ReminderCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { transaction, fromWhom, dueDate, remainingCents } = reminder;
  const [deposit] = reminder.likelyRepayments;
  const accountName = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === deposit?.accountId)?.name);
  const paidBack = remainingCents === 0;
  const person = fromWhom ? `From ${fromWhom}` : 'Owed to you';

  return (
    <Panel flush role="group" aria-label={`Reminder for ${transaction.merchant}`}>
      <ListRow
        icon={paidBack ? 'checkmark' : dueDate < today ? 'hourglass-outline' : 'alarm-outline'}
        iconTone={paidBack ? 'green' : 'blue'}
        title={inDetail ? person : transaction.merchant}
        subtitle={paidBack ? 'Nothing more is owed' : dueWords(dueDate, today)}
        trailing={<Amount cents={remainingCents} />}
        onPress={inDetail ? undefined : () => navigation.navigate('TransactionDetail', { id: transaction.id })}
      />
      {transaction.released && (
        <View style={styles.released}>
          <Icon name="information-circle-outline" tone="amber" />
          <Words variant="small" tone="secondary" style={styles.wording}>
            The bank released this hold, so you may not have been charged.
          </Words>
        </View>
      )}
      {reminder.repayments.length > 0 && <RepaymentProgress reminder={reminder} startOpen={inDetail} />}
      {deposit && (
        <DepositQuestion
          reminder={reminder}
          deposit={deposit}
          detail={arrivalWords(deposit, accountName, today)}
          style={styles.question}
        />
      )}
      <ReminderActionBar reminder={reminder} openSheet={openSheet} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  released: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  wording: { flex: 1 },
  question: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
});
