import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../core/days';
import { type Debt, payerOf, repaymentsOn } from '../../../core/reminders/debts';
import type { Question } from '../../../core/reminders/questions';
import { dueWords } from '../../../core/reminders/words';
import { countOf } from '../../../core/text';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { DepositQuestion } from './DepositQuestion';
import { ReminderActionBar } from './ReminderActionBar';
import { RepaymentProgress } from './RepaymentProgress';
import type { OpenSheet } from './useReminderSheets';

/** In the list, or on its transaction's page, where a split has a card for the whole and one for each share. */
type Place = 'list' | 'detail' | 'whole' | 'share';

interface ReminderCardProps {
  debt: Debt;
  place: Place;
  question?: Question;
  openSheet: OpenSheet;
}

function headOf(debt: Debt, place: Place, today: Day): { title: string; subtitle?: string; icon: IconName } {
  const { transaction, dueDate, shares, split, refund } = debt.reminder;
  const icon = dueDate < today ? 'hourglass-outline' : 'alarm-outline';
  const due = dueWords(dueDate, today);
  const payer = payerOf(debt);
  if (place === 'whole')
    return { icon, title: `Split with ${countOf(shares.length, 'person', 'people')}`, subtitle: due };
  if (place === 'share') return { icon: 'person-outline', title: payer ?? '' };
  if (place === 'list') {
    const kind = refund ? ' · Refund' : split ? ' · Split' : '';
    return { icon, title: transaction.merchant, subtitle: due + kind };
  }
  return { icon, title: refund ? 'Waiting for a refund' : payer ? `From ${payer}` : 'Owed to you', subtitle: due };
}

export function ReminderCard({ debt, place, question, openSheet }: ReminderCardProps): ReactElement {
  const navigation = useNavigation();
  const { reminder, share } = debt;
  const { transaction } = reminder;
  const { icon, title, subtitle } = headOf(debt, place, useToday());
  const { remainingCents } = place === 'whole' ? reminder : share;
  const paidBack = remainingCents === 0;
  const what = reminder.split && place !== 'whole' ? `${share.fromWhom}’s share of` : 'Reminder for';

  return (
    <Panel flush role="group" aria-label={`${what} ${transaction.merchant}`}>
      <ListRow
        icon={paidBack ? 'checkmark' : icon}
        iconTone={paidBack ? 'green' : 'blue'}
        title={title}
        subtitle={paidBack ? 'Nothing more is owed' : subtitle}
        trailing={<Amount cents={remainingCents} />}
        onPress={place === 'list' ? () => navigation.navigate('TransactionDetail', { id: transaction.id }) : undefined}
      />
      {transaction.released && place !== 'share' && (
        <View style={styles.released}>
          <Icon name="information-circle-outline" tone="amber" />
          <Words variant="small" tone="secondary" style={styles.wording}>
            The bank released this hold, so you may not have been charged.
          </Words>
        </View>
      )}
      {place !== 'whole' && repaymentsOn(debt).length > 0 && (
        <RepaymentProgress debt={debt} startOpen={place === 'detail'} />
      )}
      {question && <DepositQuestion beside="reminder" question={question} style={styles.question} />}
      <ReminderActionBar
        debt={debt}
        part={place === 'whole' || place === 'share' ? place : undefined}
        openSheet={openSheet}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  released: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  wording: { flex: 1 },
  question: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
});
