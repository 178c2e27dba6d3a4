import { useMemo } from 'react';
import { countedCards, wholeCards } from '../../../core/balance/cards';
import { billQuestions } from '../../../core/bills/questions';
import { whyBillStaysOut } from '../../../core/bills/setAside';
import { useLedger } from '../../hooks/balance/useLedger';
import type { HomeQuestion } from '../../types/questions';
import { hasSeenPast } from '../../utils/seenPast';
import { BillQuestionBox } from './BillQuestionBox';

/** A bill that is not in the number keeps its questions on its own page, unless a payment came back. */
export function useBillQuestions(): HomeQuestion[] {
  const ledger = useLedger();
  return useMemo(() => {
    if (!ledger) return [];
    const cards = wholeCards(countedCards(ledger, ledger.today));
    return billQuestions(ledger, ledger.today).flatMap((question) => {
      const { kind, entry, stakeCents } = question;
      if (kind !== 'returned' && whyBillStaysOut(entry.bill, cards)) return [];
      if (kind === 'overdue' && !hasSeenPast(ledger, entry.bill.accountId, entry.dueDate)) return [];
      const key = `bill ${entry.billId} ${entry.dueDate} ${kind} ${entry.question?.id ?? ''}`;
      return { key, stakeCents, box: <BillQuestionBox question={question} ledger={ledger} /> };
    });
  }, [ledger]);
}
