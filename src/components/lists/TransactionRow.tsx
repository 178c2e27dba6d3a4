import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Transaction } from '../../../core/api';
import { nearDay, shortDay } from '../../../core/dayWords';
import { speakMovement } from '../../../core/money';
import { SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/usePalette';
import { useSnapshot, useToday } from '../../hooks/useSnapshot';
import { movementIcon, unpostedWord } from '../../utils/transactionLook';
import { Amount } from '../common/Amount';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';
import type { TappableProps } from '../common/Tappable';
import { Words } from '../common/Words';

interface TransactionRowProps extends Partial<Omit<TappableProps, 'children' | 'style'>> {
  transaction: Transaction;
  showDate?: boolean;
  /** When given, the row is a checkbox. */
  selected?: boolean;
  /** Outlined, as the row that keys act on. */
  current?: boolean;
}

/** A card of its own. With `onPress` it is a button. */
export function TransactionRow({
  transaction,
  showDate,
  selected,
  current,
  ...tappable
}: TransactionRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { id, accountId, merchant, amountCents, date, note, released } = transaction;
  const account = useSnapshot(({ accounts }) => accounts.find((one) => one.id === accountId));
  const reminded = useSnapshot(({ reminders }) => reminders.some(({ transactionId }) => transactionId === id));
  const status = unpostedWord(transaction);
  const choosing = selected !== undefined;
  const icon = movementIcon(transaction, account?.type ?? 'other');

  const marks = [status, note && 'Has a note', reminded && 'Has a reminder'];
  const spoken = [merchant, speakMovement(amountCents), account?.name, nearDay(date, today), ...marks];

  return (
    <Panel flush style={[selected && styles.selected, current && styles.current]}>
      <ListRow
        icon={choosing ? (selected ? 'checkmark-circle' : 'ellipse-outline') : icon.name}
        iconTone={choosing ? (selected ? 'blue' : 'secondary') : icon.tone}
        title={merchant}
        subtitle={
          <View style={styles.subtitle}>
            <Words variant="small" tone="secondary" numberOfLines={1} style={styles.account}>
              {account?.name}
            </Words>
            {showDate && (
              <Words variant="small" tone="secondary" style={styles.date}>
                {`${account ? '\u00a0· ' : ''}${shortDay(date, today)}`}
              </Words>
            )}
          </View>
        }
        trailing={
          <>
            <Amount movement cents={amountCents} {...(released && { tone: 'secondary', style: styles.released })} />
            {marks.some(Boolean) && (
              <View style={styles.marks}>
                {note ? <Icon name="document-text-outline" size={16} /> : null}
                {reminded && <Icon name="alarm-outline" size={16} tone="blue" />}
                {status && <Tag label={status} />}
              </View>
            )}
          </>
        }
        aria-label={spoken.filter(Boolean).join(', ')}
        role={choosing ? 'checkbox' : 'button'}
        aria-checked={selected}
        {...tappable}
      />
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  selected: { backgroundColor: palette.blueTint, borderColor: palette.blue },
  current: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
  subtitle: { flexDirection: 'row' },
  account: { flexShrink: 1 },
  date: { flexShrink: 0 },
  released: { textDecorationLine: 'line-through' },
  marks: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
