import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { useToday } from '../../hooks/data/useSnapshot';
import { useNotATransfer } from '../../hooks/inbox/useNotATransfer';
import type { Details } from '../../hooks/inbox/useTransaction';
import { visitWords } from './transactionWords';

/** Leads to the month's other visits, when there are any. */
export function VisitsRow({
  transaction,
  details,
}: {
  transaction: Transaction;
  details: Details;
}): ReactElement | null {
  const navigation = useNavigation();
  const words = visitWords(transaction, details, useToday());
  if (!words || (details.visits?.count ?? 0) < 2) return null;
  return (
    <RowGroup>
      <LinkRow
        icon="storefront-outline"
        label={words}
        onPress={() => navigation.navigate('Visits', { id: transaction.id })}
      />
    </RowGroup>
  );
}

export function NotATransferRow({ id, transferId }: { id: string; transferId: string }): ReactElement {
  const part = useNotATransfer();
  return (
    <RowGroup>
      <LinkRow
        icon="git-branch-outline"
        label="This isn’t a transfer"
        hint="Show them as two transactions"
        onPress={() => void part(id, transferId)}
      />
    </RowGroup>
  );
}
