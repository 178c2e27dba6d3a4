import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BillPayment } from '../../../core/bills/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { LIMITS_OF_USE } from '../../../core/limits';
import type { Movement } from '../../../core/movements/api';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { Words } from '../../components/common/Words';
import { TextField } from '../../components/forms/TextField';
import { TransactionRow } from '../../components/lists/TransactionRow';
import { SPACE } from '../../constants/tokens';
import { usePayments } from '../../hooks/bills/usePayments';

interface PaymentChooserProps {
  entry: CalendarEntry;
  today: Day;
  onChoose: (payment: Movement) => void;
}

function heldWords({ billName, dueDate, returned }: BillPayment, today: Day): string {
  if (returned) return 'This payment came back';
  return `Already pays ${billName}, due ${shortDay(dueDate, today)}`;
}

/** Recent money out, saying of each which bill already holds it. */
export function PaymentChooser({ entry, today, onChoose }: PaymentChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const { choices, failed, retry } = usePayments(search);
  const others = choices?.filter(({ payment }) => !entry.payments.some(({ id }) => id === payment.id));

  return (
    <>
      <TextField
        hideLabel
        label="Search payments"
        icon="search-outline"
        placeholder="Search by name or amount"
        autoCorrect={false}
        maxLength={LIMITS_OF_USE.searchLength}
        value={search}
        onChangeText={setSearch}
      />
      {others?.some(({ held }) => held && !held.returned) && (
        <Words variant="caption" tone="secondary">
          One that already pays a bill moves here if you choose it.
        </Words>
      )}
      <View style={styles.list}>
        {!others && (failed ? <FailedView onRetry={retry} /> : <LoadingView />)}
        {others?.map(({ payment, held }) => (
          <View key={payment.id}>
            <TransactionRow showDate transaction={payment} onPress={() => onChoose(payment)} />
            {held && (
              <Words variant="caption" tone="secondary" style={styles.held}>
                {heldWords(held, today)}
              </Words>
            )}
          </View>
        ))}
        {others && (
          <Words variant="small" tone="secondary" align="center">
            {others.length ? 'Search to find an older one.' : 'No payment here. You can still mark the bill paid.'}
          </Words>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the sheet does not jump as the list narrows.
  list: { gap: SPACE.sm, minHeight: 280 },
  held: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
