import { type ReactElement, useState } from 'react';
import { type Debt, debtKey, debtsIn } from '../../../core/reminders/debts';
import { useReminders } from '../../hooks/reminders/useReminders';
import { MessageSheet } from './MessageSheet';
import { ReminderSheet } from './ReminderSheet';
import { RepaymentSheet } from './RepaymentSheet';

type Opened = { sheet: 'edit' | 'repay'; debt: Debt } | { sheet: 'message'; message: string };

export type OpenSheet = (opened: Opened) => void;

/** The sheet is drawn apart from its card, so what is typed survives the card moving or leaving the list. */
export function useReminderSheets(): [ReactElement | null, OpenSheet] {
  const [opened, open] = useState<Opened | null>(null);
  return [opened && <OpenedSheet opened={opened} onClose={() => open(null)} />, open];
}

function OpenedSheet({ opened, onClose }: { opened: Opened; onClose: () => void }): ReactElement {
  const debts = debtsIn(useReminders() ?? []);
  if (opened.sheet === 'message') return <MessageSheet message={opened.message} onClose={onClose} />;
  const debt = debts.find((latest) => debtKey(latest) === debtKey(opened.debt)) ?? opened.debt;
  if (opened.sheet === 'repay') return <RepaymentSheet debt={debt} onClose={onClose} />;
  return <ReminderSheet transaction={debt.reminder.transaction} onClose={onClose} />;
}
