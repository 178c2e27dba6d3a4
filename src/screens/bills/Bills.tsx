import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { sumOfBills, whyBillStaysOut } from '../../../core/bills/setAside';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackPage } from '../../components/common/StackPage';
import { Total } from '../../components/common/Total';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { useOnline } from '../../hooks/data/useOnline';
import type { HomePageProps } from '../../navigation/types';
import { WINDOW_WORDS } from '../../utils/windowWords';
import { type BillOverview, billOverview } from './billOverview';
import { OccurrenceCard } from './OccurrenceCard';
import { OccurrenceSheet } from './OccurrenceSheet';

export function Bills({ navigation }: HomePageProps<'Bills'>): ReactElement {
  const ledger = useLedger();
  const disabled = !useOnline();
  const overview = useMemo(() => (ledger?.bills.length ? billOverview(ledger, ledger.today) : null), [ledger]);
  const add = { label: 'Add a bill', disabled, onPress: () => navigation.navigate('BillEditor') };

  return (
    <StackPage
      title="Bills"
      actions={overview ? [{ icon: 'add', ...add }] : []}
      banner={<ConnectionBanner />}
      raised={ledger && overview && <Summary ledger={ledger} overview={overview} />}
    >
      {!ledger && <AwaitingSnapshot />}
      {ledger && overview && <Occurrences ledger={ledger} overview={overview} />}
      {ledger && !overview && (
        <EmptyView
          icon="calendar-clear-outline"
          title="Add rent, phone, subscriptions…"
          message="We’ll set them aside before they’re due, and notice when they’re paid."
        >
          <ActionButton icon="add" {...add} />
        </EmptyView>
      )}
    </StackPage>
  );
}

interface OverviewProps {
  ledger: DatedLedger;
  overview: BillOverview;
}

function Summary({ ledger: { settings, today }, overview: { due, waiting, windowEnd } }: OverviewProps): ReactElement {
  return (
    <Panel raised role="region" aria-label="Total due" style={styles.summary}>
      <Total
        label={WINDOW_WORDS[settings.billWindow].due}
        cents={sumOfBills(due)}
        aside={[due.length ? countOf(due.length, 'bill') : 'No bills', `through ${shortDay(windowEnd, today)}`]}
      />
      {waiting.length > 0 && (
        <Words variant="caption" tone="secondary">
          Another {formatCents(sumOfBills(waiting))} is waiting to leave.
        </Words>
      )}
      {!settings.subtractBills && (
        <Words variant="caption" tone="secondary">
          Your formula doesn’t subtract bills right now.
        </Words>
      )}
    </Panel>
  );
}

const keyOf = ({ billId, dueDate }: CalendarEntry): string => `${billId} ${dueDate}`;

function Occurrences({ ledger, overview: { sections, cards } }: OverviewProps): ReactElement {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const opened = sections.flatMap(({ entries }) => entries).find((entry) => keyOf(entry) === openKey);
  const list = useMemo(
    () =>
      sections.map(({ title, entries }) => (
        <View key={title} style={styles.section}>
          <SectionHeading quiet title={title} />
          {entries.map((entry) => (
            <OccurrenceCard
              key={keyOf(entry)}
              entry={entry}
              ledger={ledger}
              staysOut={whyBillStaysOut(entry.bill, cards)}
              onPress={() => setOpenKey(keyOf(entry))}
            />
          ))}
        </View>
      )),
    [sections, cards, ledger],
  );
  return (
    <>
      {list}
      {opened && <OccurrenceSheet entry={opened} ledger={ledger} onClose={() => setOpenKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingVertical: SPACE.md },
  section: { gap: SPACE.sm },
});
