import type { ReactElement } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { debtsIn } from '../../../core/reminders/debts';
import { isAbout } from '../../../core/reminders/questions';
import { SectionHeading } from '../../components/common/SectionHeading';
import { useDoneOn } from '../../hooks/reminders/usePastReminders';
import { useDepositQuestions, useFallenShort } from '../../hooks/reminders/useQuestions';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { DepositRepayments } from './DepositRepayments';
import { DoneCard } from './DoneCard';
import { ReminderCard } from './ReminderCard';
import { ReopenQuestion } from './ReopenQuestion';
import { useReminderSheets } from './useReminderSheets';

/** The detail's section: its reminders, open and done, and on a deposit what it may repay and has repaid. */
export function TransactionReminder({ transaction }: { transaction: Transaction }): ReactElement {
  const { id } = transaction;
  const open = useReminderOn(id);
  const done = useDoneOn(id);
  const questions = useDepositQuestions();
  const fallenShort = useFallenShort().find((reminders) =>
    reminders.some((reminder) => [reminder, ...reminder.repayments].some(({ transactionId }) => transactionId === id)),
  );
  const [sheet, openSheet] = useReminderSheets();
  const debts = debtsIn(open ? [open] : []);

  return (
    <>
      {fallenShort && <ReopenQuestion reminders={fallenShort} />}
      {transaction.amountCents > 0 && <DepositRepayments transaction={transaction} />}
      {(open || done.length > 0) && <SectionHeading quiet title="Reminder" />}
      {open?.split && debts[0] && <ReminderCard place="whole" debt={debts[0]} openSheet={openSheet} />}
      {debts.map((debt) => (
        <ReminderCard
          key={debt.share.id}
          place={debt.reminder.split ? 'share' : 'detail'}
          debt={debt}
          question={questions.find((question) => isAbout(question, debt))}
          openSheet={openSheet}
        />
      ))}
      {done.map((reminder) => (
        <DoneCard key={reminder.id} inDetail reminder={reminder} />
      ))}
      {sheet}
    </>
  );
}
