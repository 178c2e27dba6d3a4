import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarEntry, OccurrenceState } from '../../../core/bills/calendar';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import { ActionButton, type Offer } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { ListRow } from '../../components/common/ListRow';
import { Panel, Rule } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { SPACE } from '../../constants/tokens';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { useCramped } from '../../hooks/look/useCramped';
import { BillQuestion } from './BillQuestion';
import { stateWords } from './occurrenceWords';

const DISCS: Record<OccurrenceState, { icon: IconName; iconTone: Tone }> = {
  due: { icon: 'calendar-clear-outline', iconTone: 'blue' },
  waiting: { icon: 'hourglass-outline', iconTone: 'blue' },
  paid: { icon: 'checkmark', iconTone: 'green' },
  skipped: { icon: 'play-skip-forward-outline', iconTone: 'secondary' },
  past: { icon: 'calendar-clear-outline', iconTone: 'secondary' },
};

/** Lines up with the text beside a row's disc. */
const TEXT_INSET = 68;

interface OccurrenceCardProps {
  entry: CalendarEntry;
  ledger: DatedLedger;
  /** Why the bill is not set aside. */
  staysOut: string | null;
  onPress: () => void;
}

export function OccurrenceCard({ entry, ledger, staysOut, onPress }: OccurrenceCardProps): ReactElement {
  const { bill, state, mark, paidBy, question, rejectedIds } = entry;
  const { markPaid, skip, reject, unmark, reconsider } = useBillDecisions(entry);
  const disabled = !useOnline();
  const stillToPay = state === 'due' || state === 'waiting';
  const payer =
    paidBy &&
    `${paidBy.merchant}${-paidBy.amountCents === bill.amountCents ? '' : `, ${formatCents(-paidBy.amountCents)}`}`;

  return (
    <Panel flush role="group" aria-label={`${bill.name}, ${shortDay(entry.dueDate)}`}>
      <ListRow
        {...DISCS[state]}
        title={bill.name}
        subtitle={
          <>
            <Words variant="small" tone={state === 'paid' ? 'green' : 'secondary'}>
              {stateWords(entry, ledger.today)}
            </Words>
            {stillToPay && staysOut && (
              <Words variant="caption" tone="secondary">
                {staysOut}
              </Words>
            )}
          </>
        }
        trailing={<Amount cents={bill.amountCents} tone={stillToPay && !staysOut ? 'text' : 'secondary'} />}
        onPress={onPress}
      />
      <BillQuestion entry={entry} accounts={ledger.accounts} style={styles.question} />
      {state === 'waiting' && !question && (
        <View style={styles.buttons}>
          <ActionButton compact label="Mark paid" disabled={disabled} onPress={markPaid} style={styles.grown} />
          <ActionButton
            compact
            variant="secondary"
            label="Skip"
            disabled={disabled}
            onPress={skip}
            style={styles.grown}
          />
        </View>
      )}
      {mark && (
        <Afterword
          text={payer ? `Paid by ${payer}` : mark === 'paid' ? 'You marked this paid' : 'You skipped this month'}
          label="Undo"
          onPress={unmark}
        />
      )}
      {!mark && paidBy && (
        <Afterword text={`Matched to ${payer}`} label="Not this one" onPress={() => reject(paidBy)} />
      )}
      {!mark && rejectedIds.length > 0 && (
        <Afterword text={`You ruled out ${countOf(rejectedIds.length, 'payment')}`} label="Undo" onPress={reconsider} />
      )}
    </Panel>
  );
}

/** How the bill came to be in its state, and the way back. */
function Afterword({ text, ...offer }: Offer & { text: string }): ReactElement {
  const online = useOnline();
  const cramped = useCramped();
  const inset = cramped ? SPACE.lg : TEXT_INSET;
  return (
    <>
      <Rule inset={inset} />
      <View style={[styles.afterword, cramped && styles.stacked, { paddingLeft: inset }]}>
        <Words variant="small" tone="secondary" style={!cramped && styles.grown}>
          {text}
        </Words>
        <ActionButton compact variant="quiet" disabled={!online} {...offer} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  afterword: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs, paddingVertical: 2 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingTop: SPACE.sm },
  grown: { flex: 1 },
});
