import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumOfBills } from '../../../core/bills/setAside';
import { shortDay } from '../../../core/dayWords';
import { sumCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { Panel, Rule } from '../../components/common/Panel';
import { RowGroup } from '../../components/common/RowGroup';
import { StackPage } from '../../components/common/StackPage';
import { Total } from '../../components/common/Total';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { useOnline } from '../../hooks/data/useOnline';
import type { HomePageProps } from '../../navigation/types';
import { WINDOW_WORDS } from '../../utils/windowWords';
import { OffersNotice } from '../finding/OffersNotice';
import { BillLineRow, EndedBillRow, TEXT_INSET } from './BillLineRow';
import { type BillOverview, billOverview } from './billOverview';

export function Bills({ navigation }: HomePageProps<'Bills'>): ReactElement {
  const ledger = useLedger();
  const disabled = !useOnline();
  const overview = useMemo(() => (ledger?.bills.length ? billOverview(ledger) : null), [ledger]);
  const add = { label: 'Add a bill', disabled, onPress: () => navigation.navigate('BillEditor') };

  return (
    <StackPage
      title="Bills"
      actions={overview ? [{ icon: 'add', ...add }] : []}
      banner={<ConnectionBanner />}
      raised={ledger && overview && <Summary ledger={ledger} overview={overview} />}
    >
      {!ledger && <AwaitingSnapshot />}
      <OffersNotice />
      {ledger && overview && <Sections ledger={ledger} overview={overview} />}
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

function Summary({
  ledger: { settings, today },
  overview: { setAside, windowEnd, monthlyCents },
}: OverviewProps): ReactElement {
  const { upcoming, waiting, spreading } = setAside;
  const billCount = new Set(upcoming.map(({ billId }) => billId)).size;
  const sums = Object.entries({
    'Waiting to leave': sumOfBills(waiting),
    'Set aside for later bills': sumCents(spreading, ({ cents }) => cents),
    'In an average month': monthlyCents,
  }).filter(([, cents]) => cents > 0);
  return (
    <Panel raised role="region" aria-label="Total due" style={styles.summary}>
      <Total
        label={WINDOW_WORDS[settings.billWindow].due}
        cents={sumOfBills(upcoming)}
        aside={[billCount ? countOf(billCount, 'bill') : 'No bills', `through ${shortDay(windowEnd, today)}`]}
      />
      {sums.length > 0 && <Rule />}
      {sums.map(([label, cents]) => (
        <View key={label} accessible style={styles.sum}>
          <Words variant="small" tone="secondary" style={styles.label}>
            {label}
          </Words>
          <Amount variant="small" cents={cents} />
        </View>
      ))}
      {!settings.subtractBills && (
        <Words variant="caption" tone="secondary">
          Your formula doesn’t subtract bills right now.
        </Words>
      )}
    </Panel>
  );
}

function Sections({ ledger, overview: { sections, ended } }: OverviewProps): ReactElement {
  return (
    <>
      {sections.map(({ title, lines }) => (
        <RowGroup key={title} title={title} inset={TEXT_INSET}>
          {lines.map((line) => (
            <BillLineRow key={`${line.entry.billId} ${line.entry.dueDate}`} line={line} ledger={ledger} />
          ))}
        </RowGroup>
      ))}
      {ended.length > 0 && (
        <RowGroup title="Ended" inset={TEXT_INSET}>
          {ended.map((bill) => (
            <EndedBillRow key={bill.id} bill={bill} today={ledger.today} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: SPACE.md },
  sum: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  label: { flexShrink: 1 },
});
