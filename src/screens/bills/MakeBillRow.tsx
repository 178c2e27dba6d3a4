import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isSpendingType } from '../../../core/accounts/counting';
import { billBehind } from '../../../core/bills/naming';
import { dayOfMonth } from '../../../core/days';
import type { Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { payeeName } from '../../../core/movements/payee';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import type { BillDraft } from '../../hooks/bills/typedBill';

function draftFrom(transaction: Transaction, { accounts, institutions }: DatedLedger): BillDraft {
  const { id, accountId, transferAccountId, merchant, amountCents, date } = transaction;
  const account = accounts.find((each) => each.id === accountId);
  const retired = institutions.some((each) => each.id === account?.institutionId && each.retired);
  return {
    name: [...payeeName(merchant)].slice(0, LIMITS_OF_USE.nameLength).join('').trim(),
    amountCents: -amountCents,
    dueDay: dayOfMonth(date),
    dueOn: date,
    accountId: account && isSpendingType(account.type) && !account.closed && !retired ? accountId : null,
    paysCardId: accounts.find((each) => each.id === transferAccountId && each.type === 'creditCard')?.id,
    transactionId: retired ? undefined : id,
  };
}

interface MakeBillRowProps {
  transaction: Transaction;
  paidBillId: string | undefined;
}

/** Offered on money that left. One that is a bill already leads to that bill, since a second would count twice. */
export function MakeBillRow({ transaction, paidBillId }: MakeBillRowProps): ReactElement | null {
  const navigation = useNavigation();
  const ledger = useLedger();
  if (!ledger || transaction.amountCents >= 0 || transaction.released) return null;

  const { bills, occurrences } = ledger;
  const knownId = paidBillId ?? occurrences.find(({ question }) => question?.id === transaction.id)?.billId;
  const bill =
    bills.find(({ id }) => id === knownId) ??
    bills.find(({ paysCardId }) => paysCardId === transaction.transferAccountId) ??
    billBehind(transaction, bills);
  return (
    <RowGroup>
      <LinkRow
        icon="calendar-outline"
        label={bill ? 'See this bill' : 'Make this a bill'}
        hint={bill?.name}
        onPress={() =>
          bill
            ? navigation.navigate('BillPage', { billId: bill.id })
            : navigation.navigate('BillEditor', { draft: draftFrom(transaction, ledger) })
        }
      />
    </RowGroup>
  );
}
