import type { ReactElement } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { SectionHeading } from '../../components/common/SectionHeading';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { DepositRepayments } from './DepositRepayments';
import { ReminderCard } from './ReminderCard';
import { useReminderSheets } from './useReminderSheets';

/** The detail's section: the open reminder and, on a deposit, what it may repay and has repaid. */
export function TransactionReminder({ transaction }: { transaction: Transaction }): ReactElement {
  const reminder = useReminderOn(transaction.id);
  const [sheet, openSheet] = useReminderSheets();
  return (
    <>
      {transaction.amountCents > 0 && <DepositRepayments depositId={transaction.id} />}
      {reminder && (
        <>
          <SectionHeading quiet title="Reminder" />
          <ReminderCard inDetail reminder={reminder} openSheet={openSheet} />
        </>
      )}
      {sheet}
    </>
  );
}
