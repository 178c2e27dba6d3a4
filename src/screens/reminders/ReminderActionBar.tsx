import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reminder } from '../../../core/reminders/api';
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
import { useShareMessage } from '../../hooks/reminders/useShareMessage';
import { isDoubleTap } from '../../utils/doubleTap';
import type { OpenSheet } from './useReminderSheets';

interface ReminderActionBarProps {
  reminder: Reminder;
  openSheet: OpenSheet;
}

export function ReminderActionBar({ reminder, openSheet }: ReminderActionBarProps): ReactElement {
  const today = useToday();
  const { markDone, snooze } = useReminderActions();
  const shareMessage = useShareMessage();
  const done = { label: 'Done', onPress: () => markDone(reminder) };
  const edit = { label: 'Edit', onPress: () => openSheet({ sheet: 'edit', reminder }) };

  async function share(): Promise<void> {
    if (isDoubleTap('share')) return;
    if (!(await shareMessage(friendlyMessage(reminder, today)))) openSheet({ sheet: 'message', reminder });
  }

  if (reminder.remainingCents === 0) {
    return (
      <View style={styles.closing}>
        <ActionButton compact icon="checkmark" {...done} style={styles.offered} />
        <ActionButton compact variant="secondary" {...edit} style={styles.grown} />
      </View>
    );
  }
  return (
    <>
      <Rule />
      <View style={styles.bar}>
        <BarAction icon="checkmark" {...done} />
        <BarAction icon="cash-outline" label="Got some back" onPress={() => openSheet({ sheet: 'repay', reminder })} />
        <BarAction icon="alarm-outline" label="Snooze" onPress={() => snooze(reminder)} />
        <BarAction icon="create-outline" {...edit} />
        <BarAction icon="share-outline" label="Share" onPress={share} />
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
