// Most news changes no payment, and matching it among the few transactions that it can touch is enough to tell.
import { payeeOf, namesPayee, type PayeeKey, type Worded } from '../movements/payee';
import type { BillRecord, Tie } from './records';

/**
 * Whether a transaction could be one of these outflows, or speak for or against one. The rest of the ledger lost at
 * the last match, and can only win once a tie has changed.
 */
export function bearsOn(news: readonly Worded[], records: readonly BillRecord[]): (other: Worded) => boolean {
  const outflows = [...news, ...records.flatMap(({ ties }) => ties.map(({ payment }) => payment))];
  const merchants = new Set(outflows.map(({ merchant }) => merchant));
  const keys = [...new Set<PayeeKey | null>(outflows.map(payeeOf))];
  return (other) => merchants.has(other.merchant) || keys.some((key) => namesPayee(other, key));
}

const isQuestion = ({ role }: Tie): boolean => role === 'question';

/** Whether every payment is as it was, and every occurrence that asked a question still asks one. */
export function onlyAsksMore(before: readonly BillRecord[], after: readonly BillRecord[]): boolean {
  const settled = (ties: readonly Tie[]): string => JSON.stringify(ties.filter((tie) => !isQuestion(tie)));
  return before.every(({ ties }, index) => {
    const now = after[index]?.ties ?? [];
    const asked = new Set(now.filter(isQuestion).map(({ dueDate }) => dueDate));
    return settled(ties) === settled(now) && ties.filter(isQuestion).every(({ dueDate }) => asked.has(dueDate));
  });
}
