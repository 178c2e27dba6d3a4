import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Account } from '../../../core/accounts/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { paymentWords } from './occurrenceWords';

interface BillQuestionProps {
  entry: CalendarEntry;
  accounts: readonly Account[];
  style?: StyleProp<ViewStyle>;
}

/** "Was this Glow Electric?", when a payment has the bill's name but not its amount or account. */
export function BillQuestion({ entry, accounts, style }: BillQuestionProps): ReactElement | null {
  const { markPaid, reject } = useBillDecisions(entry);
  const online = useOnline();
  const { bill, question } = entry;
  if (!question) return null;
  return (
    <QuestionBox
      question={`Was this ${bill.name}?`}
      detail={paymentWords(question, accounts)}
      yesLabel="Yes, it’s paid"
      onYes={() => markPaid(question)}
      onNo={() => reject(question)}
      disabled={!online}
      style={style}
    />
  );
}
