import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import type { Reminder } from '../../../core/reminders/api';
import { ActionButton } from '../../components/common/ActionButton';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { useRepaidBy } from '../../hooks/reminders/useDeposits';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminderOn, useReminders } from '../../hooks/reminders/useReminders';
import { DepositQuestion } from './DepositQuestion';
import { RepaymentRow } from './RepaymentRow';

export function DepositRepayments({ depositId }: { depositId: string }): ReactElement {
  const today = useToday();
  const repaid = useRepaidBy(depositId);
  const questions = (useReminders() ?? []).flatMap((reminder) =>
    reminder.likelyRepayments.filter(({ id }) => id === depositId).map((deposit) => ({ reminder, deposit })),
  );
  const owedFor = ({ remainingCents, transaction }: Reminder): string =>
    `You’re owed ${formatCents(remainingCents)} for ${transaction.merchant} on ${shortDay(transaction.date, today)}.`;

  return (
    <>
      {questions.map(({ reminder, deposit }) => (
        <DepositQuestion key={reminder.id} reminder={reminder} deposit={deposit} detail={owedFor(reminder)} />
      ))}
      {repaid.length > 0 && <SectionHeading quiet title="Paid you back for" />}
      {repaid.map((reminder) => (
        <RepaidCard key={reminder.id} repaid={reminder} />
      ))}
    </>
  );
}

function RepaidCard({ repaid }: { repaid: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { markDone } = useReminderActions();
  const latest = useReminderOn(repaid.transactionId);
  const open = latest?.id === repaid.id ? latest : undefined;
  const standing = open?.remainingCents ? `${formatCents(open.remainingCents)} to go` : 'Nothing more is owed';

  return (
    <Panel flush role="group" aria-label={`Repaid for ${repaid.transaction.merchant}`}>
      <ListRow
        icon="return-down-back-outline"
        iconTone="green"
        title={repaid.transaction.merchant}
        subtitle={open ? standing : 'Marked done'}
        trailing={<Icon name="chevron-forward" size={16} />}
        onPress={() => navigation.navigate('TransactionDetail', { id: repaid.transactionId })}
      />
      <View style={styles.inset}>
        {repaid.repayments.map((repayment) => (
          <RepaymentRow
            key={repayment.id}
            reminder={open ?? repaid}
            repayment={repayment}
            detail={repaid.fromWhom ? `From ${repaid.fromWhom}` : 'From this deposit'}
          />
        ))}
        {open?.remainingCents === 0 && (
          <ActionButton compact icon="checkmark" label="Done" onPress={() => markDone(open)} style={styles.done} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.lg }, done: { marginBottom: SPACE.md } });
