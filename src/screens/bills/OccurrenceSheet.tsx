import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { type BillDecisions, useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { paymentWords, periodWords, shownCents, stateWords } from '../../utils/billWords';
import { PaymentChooser } from './PaymentChooser';

interface OccurrenceSheetProps {
  entry: CalendarEntry;
  ledger: DatedLedger;
  onClose: () => void;
}

type Correction = Pick<ComponentProps<typeof LinkRow>, 'icon' | 'label' | 'hint' | 'tone'> & { act: () => unknown };

/** Those that act at once. */
function correctionsOf(entry: CalendarEntry, decide: BillDecisions): Correction[] {
  const { state, mark, part, paidBy, payments, rejectedIds } = entry;
  const open = state !== 'paid' && state !== 'skipped';
  const fromRemovedBank = paidBy && !paidBy.id;
  const corrections: (Correction | false | null | undefined)[] = [
    open && {
      icon: 'checkmark',
      tone: 'green',
      label: part ? 'That was all' : 'It’s paid',
      act: () => decide.markPaid(paidBy ?? undefined),
    },
    open && {
      icon: 'play-skip-forward-outline',
      label: 'Skip',
      hint: `Nothing ${part ? 'more ' : ''}to pay for ${periodWords(entry)}`,
      act: decide.skip,
    },
    ...payments.map((payment): Correction | false => {
      const hint = `The ${formatCents(-payment.amountCents)} on ${shortDay(payment.date)} was for something else`;
      return !!payment.id && { icon: 'close', label: 'Not this one', hint, act: () => decide.reject(payment) };
    }),
    state === 'paid' &&
      !!paidBy?.id &&
      entry.paidCents < entry.bill.amountCents * 0.99 && {
        icon: 'pie-chart-outline',
        label: 'That was only a part',
        hint: 'The rest stays set aside',
        act: () => decide.markPart(paidBy),
      },
    (mark || part?.answered || fromRemovedBank) && {
      icon: 'arrow-undo-outline',
      label: mark === 'skipped' ? 'Undo the skip' : 'Undo the payment',
      hint: 'Goes back to what your bank shows',
      act: decide.unmark,
    },
    rejectedIds.length > 0 && {
      icon: 'arrow-undo-outline',
      label: 'Undo “Not this one”',
      hint: `You ruled out ${countOf(rejectedIds.length, 'payment')}`,
      act: decide.reconsider,
    },
  ];
  return corrections.filter((correction) => !!correction);
}

/** Every correction to one occurrence of a bill. */
export function OccurrenceSheet({ entry, ledger, onClose }: OccurrenceSheetProps): ReactElement {
  const { bill, state, payments } = entry;
  const navigation = useNavigation();
  const decide = useBillDecisions(entry);
  const offline = !useOnline();
  const [choosing, setChoosing] = useState<'markPaid' | 'markPart' | null>(null);

  function closeAnd(act: () => unknown): void {
    onClose();
    act();
  }

  if (choosing) {
    return (
      <Sheet title={`What paid ${choosing === 'markPart' ? 'a part of ' : ''}${bill.name}?`} onClose={onClose}>
        <PaymentChooser
          entry={entry}
          today={ledger.today}
          onChoose={(payment) => closeAnd(() => decide[choosing](payment))}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`${bill.name}, ${periodWords(entry)}`} onClose={onClose}>
      <Words tone="secondary">
        {formatCents(shownCents(entry))}. {stateWords(entry, ledger.today)}.
      </Words>
      <RowGroup>
        {payments.map(
          ({ id, ...payment }) =>
            id && (
              <LinkRow
                key={id}
                icon="receipt-outline"
                label="See the payment"
                hint={paymentWords({ id, ...payment }, ledger.accounts)}
                onPress={() => closeAnd(() => navigation.navigate('TransactionDetail', { id }))}
              />
            ),
        )}
        {correctionsOf(entry, decide).map(({ act, ...row }) => (
          <LinkRow
            key={`${row.label} ${row.hint}`}
            {...row}
            chevron={false}
            disabled={offline}
            onPress={() => closeAnd(act)}
          />
        ))}
        {state !== 'skipped' && (
          <LinkRow
            icon="search-outline"
            label="Choose the payment"
            hint="Pick the transaction that paid it"
            disabled={offline}
            onPress={() => setChoosing('markPaid')}
          />
        )}
        {state !== 'skipped' && state !== 'paid' && (
          <LinkRow
            icon="pie-chart-outline"
            label="Choose a part payment"
            hint="The rest stays set aside"
            disabled={offline}
            onPress={() => setChoosing('markPart')}
          />
        )}
      </RowGroup>
      <OfflineHint doing="Marking a bill" />
    </Sheet>
  );
}
