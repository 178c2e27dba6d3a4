import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { monthName } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { paymentWords, stateWords } from './occurrenceWords';
import { PaymentChooser } from './PaymentChooser';

interface OccurrenceSheetProps {
  entry: CalendarEntry;
  ledger: DatedLedger;
  onClose: () => void;
}

/** Everything that can be done with one month of a bill. */
export function OccurrenceSheet({ entry, ledger, onClose }: OccurrenceSheetProps): ReactElement {
  const { bill, state, paidBy, dueDate } = entry;
  const navigation = useNavigation();
  const { markPaid, skip } = useBillDecisions(entry);
  const offline = !useOnline();
  const [choosing, setChoosing] = useState(false);
  const open = state !== 'paid' && state !== 'skipped';
  const paidFrom = ledger.accounts.find(({ id }) => id === bill.accountId);

  function closeAnd(act: () => unknown): void {
    onClose();
    act();
  }

  if (choosing) {
    return (
      <Sheet title={`What paid ${bill.name}?`} onClose={onClose}>
        <PaymentChooser occurrences={ledger.occurrences} onChoose={(payment) => closeAnd(() => markPaid(payment))} />
      </Sheet>
    );
  }
  return (
    <Sheet title={bill.name} onClose={onClose}>
      <Words tone="secondary">
        {formatCents(bill.amountCents)}
        {paidFrom && ` from ${paidFrom.name}`}. {stateWords(entry, ledger.today)}.
      </Words>
      <RowGroup>
        {open && (
          <LinkRow
            icon="checkmark"
            tone="green"
            label="Mark paid"
            chevron={false}
            disabled={offline}
            onPress={() => closeAnd(markPaid)}
          />
        )}
        {open && (
          <LinkRow
            icon="search-outline"
            label="Choose the payment"
            hint="Pick the transaction that paid it"
            disabled={offline}
            onPress={() => setChoosing(true)}
          />
        )}
        {open && (
          <LinkRow
            icon="play-skip-forward-outline"
            label="Skip"
            hint={`Nothing to pay for ${monthName(dueDate)}`}
            chevron={false}
            disabled={offline}
            onPress={() => closeAnd(skip)}
          />
        )}
        {paidBy && (
          <LinkRow
            icon="receipt-outline"
            label="See the payment"
            hint={paymentWords(paidBy, ledger.accounts)}
            onPress={() => closeAnd(() => navigation.navigate('TransactionDetail', { id: paidBy.id ?? '' }))}
          />
        )}
        <LinkRow
          icon="create-outline"
          label="Edit bill"
          hint="Change or delete it"
          onPress={() => closeAnd(() => navigation.navigate('BillEditor', { billId: bill.id }))}
        />
      </RowGroup>
      {open && <OfflineHint doing="Marking a bill" />}
    </Sheet>
  );
}
