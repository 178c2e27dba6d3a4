import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Occurrence } from '../../../core/bills/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import type { Movement } from '../../../core/movements/api';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { TransactionRow } from '../../components/lists/TransactionRow';
import { SPACE } from '../../constants/tokens';
import { usePayments } from '../../hooks/bills/usePayments';

interface PaymentChooserProps {
  occurrences: readonly Occurrence[];
  onChoose: (payment: Movement) => void;
}

/** Recent money out that pays no other bill. */
export function PaymentChooser({ occurrences, onChoose }: PaymentChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const { payments, failed, retry } = usePayments(search);
  const free = payments?.filter(({ id }) => !occurrences.some(({ paidBy }) => paidBy?.id === id));

  return (
    <>
      <TextField
        hideLabel
        label="Search payments"
        icon="search-outline"
        placeholder="Search by merchant"
        autoCorrect={false}
        maxLength={LIMITS_OF_USE.searchLength}
        value={search}
        onChangeText={setSearch}
      />
      <View style={styles.list}>
        {!free && (failed ? <FailedView onRetry={retry} /> : <LoadingView />)}
        {free?.map((payment) => (
          <TransactionRow key={payment.id} showDate transaction={payment} onPress={() => onChoose(payment)} />
        ))}
        {free && (
          <Words variant="small" tone="secondary" align="center">
            {free.length ? 'Search to find an older one.' : 'No payment here. You can still mark the bill paid.'}
          </Words>
        )}
      </View>
    </>
  );
}

// Tall enough that the sheet does not jump as the list narrows.
const styles = StyleSheet.create({ list: { gap: SPACE.sm, minHeight: 280 } });
