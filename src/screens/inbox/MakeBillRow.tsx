import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isSpendingType } from '../../../core/accounts/counting';
import { billBehind } from '../../../core/bills/matching';
import { dayOfMonth } from '../../../core/days';
import type { Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { useLedger } from '../../hooks/balance/useLedger';

interface MakeBillRowProps {
  transaction: Transaction;
  paidBillId: string | undefined;
}

/** Offered on money that left. One that is a bill already leads to that bill, since a second would count twice. */
export function MakeBillRow({ transaction, paidBillId }: MakeBillRowProps): ReactElement | null {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { id, accountId, merchant, amountCents, date, released } = transaction;
  if (!ledger || amountCents >= 0 || released) return null;

  const knownId = paidBillId ?? ledger.occurrences.find(({ question }) => question?.id === id)?.billId;
  const bill = ledger.bills.find((each) => each.id === knownId) ?? billBehind(transaction, ledger);
  const account = ledger.accounts.find((each) => each.id === accountId);
  const draft = {
    name: [...merchant].slice(0, LIMITS_OF_USE.nameLength).join('').trim(),
    amountCents: -amountCents,
    dueDay: dayOfMonth(date),
    accountId: account && isSpendingType(account.type) && !account.closed ? accountId : null,
  };
  return (
    <RowGroup>
      <LinkRow
        icon="calendar-outline"
        label={bill ? 'Edit this monthly bill' : 'Make this a monthly bill'}
        hint={bill?.name}
        onPress={() => navigation.navigate('BillEditor', bill ? { billId: bill.id } : { draft })}
      />
    </RowGroup>
  );
}
