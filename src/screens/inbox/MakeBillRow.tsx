import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isSpendingType } from '../../../core/accounts';
import type { Transaction } from '../../../core/api';
import { dayOfMonth } from '../../../core/days';
import { LIMITS_OF_USE } from '../../../core/limits';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { useSnapshot } from '../../hooks/useSnapshot';

/** Offered on money that left. */
export function MakeBillRow({ transaction }: { transaction: Transaction }): ReactElement | null {
  const navigation = useNavigation();
  const { accountId, merchant, amountCents, date, released } = transaction;
  const account = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === accountId));
  if (amountCents >= 0 || released) return null;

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
        label="Make this a monthly bill"
        onPress={() => navigation.navigate('BillEditor', { draft })}
      />
    </RowGroup>
  );
}
