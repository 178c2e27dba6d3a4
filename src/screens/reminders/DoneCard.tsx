import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import type { Reminder } from '../../../core/reminders/api';
import { namesInWords } from '../../../core/reminders/names';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { TextLink } from '../../components/common/TextLink';
import { SPACE } from '../../constants/tokens';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminderOn } from '../../hooks/reminders/useReminders';

/** A reminder that is done. On its transaction's own page it does not name the charge. */
export function DoneCard({ reminder, inDetail }: { reminder: Reminder; inDetail?: boolean }): ReactElement {
  const navigation = useNavigation();
  const { reopen } = useReminderActions();
  const { transaction, shares, refund, amountCents } = reminder;
  const hasAnother = useReminderOn(transaction.id) !== undefined;
  const names = namesInWords(shares.flatMap(({ fromWhom }) => fromWhom ?? []));
  const whose = refund ? ' refund' : names && ` from ${names}`;

  return (
    <Panel flush role="group" aria-label={`Done reminder for ${transaction.merchant}`} style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="checkmark"
          iconTone="green"
          title={inDetail ? 'Marked done' : transaction.merchant}
          subtitle={`${formatCents(amountCents)}${whose}`}
          onPress={inDetail ? undefined : () => navigation.navigate('TransactionDetail', { id: transaction.id })}
        />
      </View>
      {!hasAnother && <TextLink label="Reopen" onPress={() => reopen([reminder])} style={styles.reopen} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  row: { flexGrow: 1, flexBasis: 190 },
  reopen: { paddingRight: SPACE.lg },
});
