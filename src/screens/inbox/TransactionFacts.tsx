import type { ReactElement } from 'react';
import type { AccountsPart } from '../../../core/accounts/api';
import type { Day } from '../../../core/days';
import { longDay, shortDay } from '../../../core/dayWords';
import type { Transaction } from '../../../core/inbox/api';
import { SPENDING_KIND_NAMES, spendingKindOf } from '../../../core/inbox/spendingKinds';
import { FactCard, type Facts } from '../../components/common/FactCard';
import { useLedger } from '../../hooks/balance/useLedger';
import { useToday } from '../../hooks/data/useSnapshot';
import type { Details } from '../../hooks/inbox/useTransaction';
import { unpostedWord } from '../../utils/transactionLook';

function whereabouts({ accountId }: Transaction, held: AccountsPart | null): { account?: string; bank?: string } {
  const account = held?.accounts.find(({ id }) => id === accountId);
  const bank = held?.institutions.find(({ id }) => id === account?.institutionId)?.name;
  return { account: account?.mask ? `${account.name} ••${account.mask}` : account?.name, bank };
}

function statusOf(transaction: Transaction): string {
  const status = unpostedWord(transaction) ?? 'Posted';
  return transaction.state === 'reviewed' && !transaction.released ? `${status} · Reviewed` : status;
}

function factsOf(
  transaction: Transaction,
  { paidBill, returnedBill }: Details,
  held: AccountsPart | null,
  today: Day,
): Facts {
  const { account, bank } = whereabouts(transaction, held);
  const kind = transaction.amountCents < 0 && spendingKindOf(transaction);
  const due = (bill: Details['returnedBill']): string | null =>
    bill && `${bill.name}, due ${shortDay(bill.dueDate, today)}`;
  return {
    Date: longDay(transaction.date),
    Account: account,
    Bank: bank,
    Status: statusOf(transaction),
    Kind: kind && SPENDING_KIND_NAMES[kind],
    'Bill paid': due(paidBill),
    'Came back for': due(returnedBill),
    'Bank’s text': transaction.bankText,
  };
}

function sideFacts(side: Transaction, held: AccountsPart | null): Facts {
  return {
    [side.amountCents < 0 ? 'From' : 'To']: whereabouts(side, held).account,
    Date: longDay(side.date),
    Status: statusOf(side),
    'Bank’s text': side.bankText ?? side.merchant,
  };
}

/** A transfer has a card for each side. */
export function TransactionFacts({
  transaction,
  details,
}: {
  transaction: Transaction;
  details: Details;
}): ReactElement {
  const today = useToday();
  const held = useLedger();
  const { otherSide } = details;
  if (!otherSide) return <FactCard facts={factsOf(transaction, details, held, today)} />;
  const [outflow, inflow] = transaction.amountCents < 0 ? [transaction, otherSide] : [otherSide, transaction];
  return (
    <>
      <FactCard facts={sideFacts(outflow, held)} />
      <FactCard facts={sideFacts(inflow, held)} />
    </>
  );
}
