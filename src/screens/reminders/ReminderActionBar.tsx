import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Debt, debtKey, groupByPayer } from '../../../core/reminders/debts';
import { friendlyMessage } from '../../../core/reminders/words';
import { ActionButton, type Offer } from '../../components/common/ActionButton';
import { Icon } from '../../components/common/Icon';
import { Rule } from '../../components/common/Panel';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useRepaymentActions } from '../../hooks/reminders/useRepaymentActions';
import { useShareMessage } from '../../hooks/reminders/useShareMessage';
import type { OpenSheet } from './useReminderSheets';

interface ReminderActionBarProps {
  debt: Debt;
  /** On a split's own page, what is done to the whole of it has a card apart from the shares. */
  part?: 'whole' | 'share';
  openSheet: OpenSheet;
}

export function ReminderActionBar({ debt, part, openSheet }: ReminderActionBarProps): ReactElement | null {
  const { reminder, share } = debt;
  const today = useToday();
  const reminders = useReminders();
  const { markDone, snooze } = useReminderActions();
  const { markSharePaid } = useRepaymentActions();
  const shareMessage = useShareMessage();
  const done = { label: 'Done', onPress: () => markDone(reminder) };
  const edit = { label: 'Edit', onPress: () => openSheet({ sheet: 'edit', debt }) };

  async function sendMessage(): Promise<void> {
    const isTheirs = (debts: Debt[]): boolean => debts.some((other) => debtKey(other) === debtKey(debt));
    const payer = groupByPayer(reminders ?? []).find(({ name, debts }) => name && isTheirs(debts));
    const message = friendlyMessage(payer?.debts ?? [debt], today);
    if (!(await shareMessage(message))) openSheet({ sheet: 'message', message });
  }

  if (reminder.remainingCents === 0 && part !== 'share') {
    return (
      <View style={styles.closing}>
        <ActionButton compact icon="checkmark" {...done} style={styles.offered} />
        <ActionButton compact variant="secondary" {...edit} style={styles.grown} />
      </View>
    );
  }
  if (share.remainingCents === 0 && part !== 'whole') return null;
  const first = reminder.split && part !== 'whole' ? { label: 'Paid', onPress: () => markSharePaid(debt) } : done;
  return (
    <>
      <Rule />
      <View style={styles.bar}>
        <BarAction icon="checkmark" {...first} />
        {part !== 'whole' && (
          <BarAction icon="cash-outline" label="Got some back" onPress={() => openSheet({ sheet: 'repay', debt })} />
        )}
        {part !== 'share' && <BarAction icon="alarm-outline" label="Snooze" onPress={() => snooze(reminder)} />}
        {part !== 'share' && <BarAction icon="create-outline" {...edit} />}
        {part !== 'whole' && !reminder.refund && <BarAction icon="share-outline" label="Share" onPress={sendMessage} />}
      </View>
    </>
  );
}

function BarAction({ icon, label, onPress }: Offer & { icon: IconName }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.action, styles.grown]}>
      <Icon name={icon} size={18} tone="blue" />
      <Words variant="caption" weight="medium" tone="blue">
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xs, paddingVertical: 10 },
  grown: { flexGrow: 1 },
  closing: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  offered: { flexGrow: 3 },
});
