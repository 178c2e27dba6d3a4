import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { longDay, shortDay } from '../../../core/dayWords';
import type { Transaction, TransactionDetails } from '../../../core/inbox/api';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { unpostedWord } from '../../utils/transactionLook';

interface TransactionFactsProps {
  transaction: Transaction;
  paidBill: TransactionDetails['paidBill'];
}

export function TransactionFacts({ transaction, paidBill }: TransactionFactsProps): ReactElement {
  const today = useToday();
  const account = useSnapshot(({ accounts }) => accounts.find(({ id }) => id === transaction.accountId));
  const bank = useSnapshot(({ institutions }) => institutions.find(({ id }) => id === account?.institutionId)?.name);
  const status = unpostedWord(transaction) ?? 'Posted';
  const reviewed = transaction.state === 'reviewed' && !transaction.released;
  return (
    <RowGroup inset={SPACE.lg}>
      <Fact label="Date" value={longDay(transaction.date)} />
      {account && <Fact label="Account" value={account.mask ? `${account.name} ••${account.mask}` : account.name} />}
      {bank ? <Fact label="Bank" value={bank} /> : null}
      <Fact label="Status" value={reviewed ? `${status} · Reviewed` : status} />
      {paidBill && <Fact label="Bill paid" value={`${paidBill.name}, due ${shortDay(paidBill.dueDate, today)}`} />}
    </RowGroup>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Words variant="small" tone="secondary">
        {label}
      </Words>
      <Words variant="label" align="right" style={styles.value}>
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  value: { flex: 1 },
});
