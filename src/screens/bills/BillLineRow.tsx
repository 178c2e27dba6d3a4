import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bill } from '../../../core/bills/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { ListRow } from '../../components/common/ListRow';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { useCramped } from '../../hooks/look/useCramped';
import { billIcon, entryIcon, shownCents, stateWords } from '../../utils/billWords';
import type { BillLine } from './billOverview';
import { BillQuestionBox } from './BillQuestionBox';
import { SettleButtons } from './SettleButtons';

/** Lines up with the text beside a row's disc. */
export const TEXT_INSET = 68;

export function BillLineRow({ line, ledger }: { line: BillLine; ledger: DatedLedger }): ReactElement {
  const navigation = useNavigation();
  const { entry, note, counts, question } = line;
  const { bill, state, mark, paidBy } = entry;
  const { name, tone } = entryIcon(entry);

  return (
    <View role="group" aria-label={`${bill.name}, ${shortDay(entry.dueDate)}`}>
      <ListRow
        icon={name}
        iconTone={tone}
        title={bill.name}
        subtitle={
          <>
            <Words variant="small" tone={state === 'paid' ? 'green' : 'secondary'}>
              {stateWords(entry, ledger.today)}
            </Words>
            {note && (
              <Words variant="caption" tone="secondary">
                {note}
              </Words>
            )}
          </>
        }
        trailing={<Amount cents={shownCents(entry)} tone={counts ? 'text' : 'secondary'} />}
        onPress={() => navigation.navigate('BillPage', { billId: bill.id })}
      />
      {question && <BillQuestionBox question={question} ledger={ledger} style={styles.question} />}
      {state === 'waiting' && !question && <SettleButtons entry={entry} style={styles.buttons} />}
      {(mark || (state === 'paid' && paidBy?.id && !bill.payee)) && !question && <Afterword entry={entry} />}
    </View>
  );
}

/** How it came to be settled, where that was the member's word or a guess by amount, and the way back. */
function Afterword({ entry }: { entry: CalendarEntry }): ReactElement {
  const { mark, paidBy, bill } = entry;
  const { unmark, reject } = useBillDecisions(entry);
  const online = useOnline();
  const cramped = useCramped();
  const payer =
    paidBy &&
    [paidBy.merchant, ...(-paidBy.amountCents === bill.amountCents ? [] : [formatCents(-paidBy.amountCents)])].join(
      ', ',
    );
  const said = mark === 'skipped' ? 'You skipped this one' : payer ? `Paid by ${payer}` : 'You marked this paid';
  const offer =
    paidBy && !mark ? { label: 'Not this one', onPress: () => reject(paidBy) } : { label: 'Undo', onPress: unmark };
  return (
    <View style={[styles.afterword, cramped && styles.stacked]}>
      <Words variant="small" tone="secondary" style={!cramped && styles.grown}>
        {mark ? said : `Matched to ${payer}`}
      </Words>
      <ActionButton compact variant="quiet" disabled={!online} {...offer} />
    </View>
  );
}

export function EndedBillRow({ bill, today }: { bill: Bill; today: Day }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={billIcon(bill).name}
      iconTone="secondary"
      title={bill.name}
      subtitle={bill.lastSettled ? `Last due ${shortDay(bill.lastSettled, today)}` : 'Nothing more to pay'}
      trailing={<Amount cents={bill.amountCents} tone="secondary" />}
      onPress={() => navigation.navigate('BillPage', { billId: bill.id })}
    />
  );
}

const styles = StyleSheet.create({
  question: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
  buttons: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  afterword: { flexDirection: 'row', alignItems: 'center', paddingLeft: TEXT_INSET, paddingRight: SPACE.xs },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingLeft: SPACE.lg },
  grown: { flex: 1 },
});
