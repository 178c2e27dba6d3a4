import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import type { RowAction } from '../../components/lists/InboxRow';
import { useLedger } from '../../hooks/balance/useLedger';
import { otherState, type Reviewing } from '../../hooks/inbox/useReviewing';
import { billIdBehind } from '../../utils/transactionBills';
import { ReminderSheet } from '../reminders/ReminderSheet';

interface RowActions {
  act: (action: RowAction, transaction: Transaction) => void;
  /** The reminder sheet, while it is open. */
  sheet: ReactElement | null;
}

/** What the rows of any list do. With `oneByOne`, a page that opens goes on to the next row to review. */
export function useRowActions({ mark }: Reviewing, oneByOne = false): RowActions {
  const navigation = useNavigation();
  const ledger = useLedger();
  const [reminding, setReminding] = useState<{ transaction: Transaction; refund: boolean } | null>(null);

  function act(action: RowAction, transaction: Transaction): void {
    const billId = action === 'bill' && billIdBehind(transaction, ledger);
    if (billId) navigation.navigate('BillPage', { billId });
    else if (action === 'open') navigation.navigate('TransactionDetail', { id: transaction.id, oneByOne });
    else if (action === 'move') void mark([transaction], otherState(transaction.state));
    else if (action === 'remind' || action === 'refund') setReminding({ transaction, refund: action === 'refund' });
  }

  return { act, sheet: reminding && <ReminderSheet {...reminding} onClose={() => setReminding(null)} /> };
}
