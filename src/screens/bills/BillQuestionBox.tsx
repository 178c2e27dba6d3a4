import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { BillQuestion } from '../../../core/bills/questions';
import { isPartOf } from '../../../core/bills/records';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { QuestionBox } from '../../components/common/QuestionBox';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { type BillDecisions, useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { paymentWords } from '../../utils/billWords';

type Wording = Omit<ComponentProps<typeof QuestionBox>, 'disabled' | 'style'>;

function wordingOf(
  { kind, entry }: BillQuestion,
  { accounts, today }: DatedLedger,
  answer: BillDecisions,
): Wording | null {
  const { bill, question, paidBy, part, newPrice, returned, paidCents, remainingCents, dueDate } = entry;
  if (kind === 'likely' && question) {
    return {
      question: `Was this ${bill.name}?`,
      detail: paymentWords(question, accounts),
      yesLabel: 'Yes, it’s paid',
      onYes: () => answer.markPaid(question),
      onNo: () => answer.reject(question),
      other: isPartOf(-question.amountCents, remainingCents)
        ? { label: 'It was a part of it', onPress: () => answer.markPart(question) }
        : undefined,
    };
  }
  if (kind === 'part' && part && paidBy) {
    return {
      question: `Was that all of ${bill.name}?`,
      detail: `You paid ${formatCents(paidCents)} of ${formatCents(part.ofCents)} ${entry.payments.length > 1 ? 'by' : 'on'} ${shortDay(paidBy.date)}.`,
      yesLabel: 'That was all',
      noLabel: 'More to pay',
      onYes: () => answer.markPaid(paidBy),
      onNo: () => (paidBy.id ? answer.markPart(paidBy) : answer.keepWaiting()),
    };
  }
  if (kind === 'returned' && returned) {
    const { amountCents, date } = returned.payment;
    return {
      question: `Your payment for ${bill.name} came back`,
      detail: `The ${formatCents(-amountCents)} from ${shortDay(date)} was returned, so this bill is unpaid again.`,
      yesLabel: 'Got it',
      noLabel: 'It’s paid',
      onYes: answer.noteReturn,
      onNo: () => answer.markPaid(),
    };
  }
  if (kind === 'overdue') {
    return {
      question: `Was ${bill.name} paid?`,
      detail: `We haven’t seen the ${formatCents(remainingCents || bill.amountCents)} due ${shortDay(dueDate, today)}.`,
      yesLabel: 'It’s paid',
      noLabel: 'It has stopped',
      onYes: () => answer.markPaid(),
      onNo: answer.stop,
      other:
        entry.state === 'waiting'
          ? { label: 'Not yet', onPress: answer.keepWaiting }
          : { label: 'Skip it', onPress: answer.skip },
    };
  }
  if (!newPrice) return null;
  const [from, to] = [formatCents(newPrice.fromCents), formatCents(newPrice.toCents)];
  if (kind === 'priceJump') {
    return {
      question: `Was ${to} for ${bill.name} only this once?`,
      detail: `It has been ${from}. Until you say, we set aside ${to}.`,
      yesLabel: 'Only this once',
      noLabel: 'It’s the new price',
      onYes: answer.keepOldPrice,
      onNo: answer.keepNewPrice,
    };
  }
  return {
    question: `${bill.name} costs ${newPrice.toCents > newPrice.fromCents ? 'more' : 'less'}`,
    detail: `It went from ${from} to ${to}, so that’s what we now set aside.`,
    yesLabel: 'Got it',
    noLabel: 'Undo',
    onYes: answer.keepNewPrice,
    onNo: answer.keepOldPrice,
  };
}

interface BillQuestionBoxProps {
  question: BillQuestion;
  ledger: DatedLedger;
  style?: StyleProp<ViewStyle>;
}

export function BillQuestionBox({ question, ledger, style }: BillQuestionBoxProps): ReactElement | null {
  const wording = wordingOf(question, ledger, useBillDecisions(question.entry));
  const online = useOnline();
  return wording && <QuestionBox {...wording} disabled={!online} style={style} />;
}
