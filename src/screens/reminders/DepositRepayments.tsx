import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { formatCents } from '../../../core/money';
import type { Deposit, Reminder, Repayment } from '../../../core/reminders/api';
import { claimedCents } from '../../../core/reminders/repayments';
import { ActionButton } from '../../components/common/ActionButton';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { LinkRow } from '../../components/common/SettingRows';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { useRepaidBy } from '../../hooks/reminders/usePastReminders';
import { useDepositQuestions } from '../../hooks/reminders/useQuestions';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useHeldDeposits } from '../../hooks/reminders/useReminders';
import { DepositQuestion } from './DepositQuestion';
import { PaidBackSheet } from './PaidBackSheet';
import { RepaymentRow } from './RepaymentRow';

export function DepositRepayments({ transaction }: { transaction: Transaction }): ReactElement {
  const { id, accountId, amountCents, merchant, date, released, transferId } = transaction;
  const repaid = useRepaidBy(id);
  const question = useDepositQuestions().find(({ deposit }) => deposit.id === id);
  const [choosing, setChoosing] = useState(false);
  const deposit: Deposit = useHeldDeposits().find((held) => held.id === id) ?? {
    ...{ id, accountId, amountCents, merchant, date },
    unclaimedCents: amountCents - claimedCents(repaid, id),
  };
  const { unclaimedCents } = deposit;

  return (
    <>
      {question && <DepositQuestion key={question.key} beside="deposit" question={question} />}
      {repaid.length > 0 && <SectionHeading quiet title="Paid you back for" />}
      {repaid.map((reminder) => (
        <RepaidCard key={reminder.id} reminder={reminder} depositId={id} />
      ))}
      {unclaimedCents > 0 && !released && !transferId && (
        <RowGroup>
          <LinkRow
            icon="return-down-back-outline"
            tone="green"
            label="This paid me back"
            hint={unclaimedCents < amountCents ? `${formatCents(unclaimedCents)} left to count` : undefined}
            onPress={() => setChoosing(true)}
          />
        </RowGroup>
      )}
      {choosing && <PaidBackSheet deposit={deposit} onClose={() => setChoosing(false)} />}
    </>
  );
}

function RepaidCard({ reminder, depositId }: { reminder: Reminder; depositId: string }): ReactElement {
  const navigation = useNavigation();
  const cramped = useCramped();
  const { markDone } = useReminderActions();
  const { transaction, shares, remainingCents } = reminder;
  const open = reminder.state === 'open';
  const stillOwed = remainingCents ? `${formatCents(remainingCents)} to go` : 'Nothing more is owed';

  function payerWords({ shareId }: Repayment): string {
    const { fromWhom } = shares.find(({ id }) => id === shareId) ?? reminder;
    return fromWhom ? `From ${fromWhom}` : 'From this deposit';
  }

  return (
    <Panel flush role="group" aria-label={`Repaid for ${transaction.merchant}`}>
      <ListRow
        icon="return-down-back-outline"
        iconTone="green"
        title={transaction.merchant}
        subtitle={open ? stillOwed : 'Marked done'}
        trailing={!cramped && <Icon name="chevron-forward" size={16} />}
        onPress={() => navigation.navigate('TransactionDetail', { id: transaction.id })}
      />
      <View style={styles.inset}>
        {reminder.repayments
          .filter(({ transactionId }) => transactionId === depositId)
          .map((repayment) => (
            <RepaymentRow key={repayment.id} reminder={reminder} repayment={repayment} detail={payerWords(repayment)} />
          ))}
        {open && remainingCents === 0 && (
          <ActionButton compact icon="checkmark" label="Done" onPress={() => markDone(reminder)} style={styles.done} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.lg }, done: { marginBottom: SPACE.md } });
