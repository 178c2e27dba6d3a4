import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bill } from '../../../core/bills/api';
import { type CalendarEntry, entryOn } from '../../../core/bills/calendar';
import { scheduleWords } from '../../../core/bills/schedule';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents, sumCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { FactCard } from '../../components/common/FactCard';
import { Icon, IconDisc } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { useBillDiary } from '../../hooks/bills/useBillDiary';
import type { RootPageProps } from '../../navigation/types';
import { billIcon, entryIcon, periodWords, shownCents, stateWords } from '../../utils/billWords';
import { TEXT_INSET } from './BillLineRow';
import { BillQuestionBox } from './BillQuestionBox';
import { billStory } from './billStory';
import { NoSuchBill } from './NoSuchBill';
import { OccurrenceSheet } from './OccurrenceSheet';
import { PaymentChart } from './PaymentChart';
import { SettleButtons } from './SettleButtons';

export function BillPage({ route, navigation }: RootPageProps<'BillPage'>): ReactElement {
  const ledger = useLedger();
  const bill = ledger?.bills.find(({ id }) => id === route.params.billId);
  const focused = useIsFocused();
  // A bill that is deleted from its form takes this page with it.
  const [edited, setEdited] = useState(false);
  const deleted = edited && !bill && focused;
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  if (!ledger || !bill) return <NoSuchBill loading={!ledger || edited} />;
  return <BillDetails bill={bill} ledger={ledger} onEdit={() => setEdited(true)} />;
}

function BillDetails({ bill, ledger, onEdit }: { bill: Bill; ledger: DatedLedger; onEdit: () => void }): ReactElement {
  const navigation = useNavigation();
  const { today, accounts } = ledger;
  const diary = useBillDiary(bill, ledger);
  const { next, headline, explanation, questions, toPay, settled } = billStory(diary, ledger);
  const [openDate, setOpenDate] = useState<Day | null>(null);
  const nameOf = (id: string | null): string | undefined => accounts.find((account) => account.id === id)?.name;
  const { through } = bill.schedule;
  const paidCents = sumCents(settled, (entry) => entry.paidCents);

  function edit(): void {
    onEdit();
    navigation.navigate('BillEditor', { billId: bill.id });
  }

  const rowsOf = (entries: CalendarEntry[]): ReactElement[] =>
    entries.map((entry) => (
      <OccurrenceRow key={entry.dueDate} entry={entry} today={today} onPress={() => setOpenDate(entry.dueDate)} />
    ));

  return (
    <StackPage
      title={bill.name}
      actions={[{ icon: 'create-outline', label: 'Edit bill', onPress: edit }]}
      banner={<ConnectionBanner />}
    >
      <Panel role="region" aria-label="Next payment" style={styles.summary}>
        <View style={styles.heading}>
          <IconDisc size={48} {...billIcon(bill)} />
          <View style={styles.grown}>
            <Amount
              variant="title"
              cents={next?.remainingCents ?? bill.amountCents}
              tone={next ? 'text' : 'secondary'}
            />
            <Words variant="small" tone="secondary">
              {headline}
            </Words>
          </View>
        </View>
        {explanation && (
          <Words variant="small" tone="secondary">
            {explanation}
          </Words>
        )}
        <PaymentChart settled={settled} next={next} />
        {questions.map((question) => (
          <BillQuestionBox key={question.entry.dueDate} question={question} ledger={ledger} />
        ))}
        {next && !questions.some(({ entry }) => entry.dueDate === next.dueDate) && <SettleButtons entry={next} />}
      </Panel>
      <FactCard
        facts={{
          'Paid to': bill.payee ?? 'Not known yet',
          Repeats: scheduleWords(bill.schedule),
          'Last date': next && through && shortDay(through, today),
          'Usually from': nameOf(bill.accountId) ?? 'Any account',
          Pays: nameOf(bill.paysCardId),
        }}
      />
      {toPay.length > 0 && (
        <RowGroup title="To pay" inset={TEXT_INSET}>
          {rowsOf(toPay)}
        </RowGroup>
      )}
      {settled.length > 0 && (
        <View style={styles.payments}>
          <SectionHeading
            quiet
            title="Payments"
            trailing={
              paidCents > 0 && (
                <Words variant="small" tone="secondary" align="right" style={styles.shrunk}>
                  {formatCents(paidCents)} since {shortDay(settled[0]?.dueDate ?? today, today)}
                </Words>
              )
            }
          />
          <RowGroup inset={TEXT_INSET}>{rowsOf([...settled].reverse())}</RowGroup>
        </View>
      )}
      {openDate && (
        <OccurrenceSheet entry={entryOn(diary, openDate, today)} ledger={ledger} onClose={() => setOpenDate(null)} />
      )}
    </StackPage>
  );
}

function OccurrenceRow({
  entry,
  today,
  onPress,
}: {
  entry: CalendarEntry;
  today: Day;
  onPress: () => void;
}): ReactElement {
  const { name, tone } = entryIcon(entry);
  const unpaid = entry.remainingCents === 0 && entry.paidCents === 0;
  return (
    <ListRow
      icon={name}
      iconTone={tone}
      title={periodWords(entry)}
      subtitle={stateWords(entry, today)}
      trailing={
        <View style={styles.trailing}>
          {!unpaid && <Amount cents={shownCents(entry)} />}
          <Icon name="chevron-forward" size={18} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  grown: { flexGrow: 1, flexShrink: 1 },
  shrunk: { flexShrink: 1 },
  payments: { gap: SPACE.sm },
  trailing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
