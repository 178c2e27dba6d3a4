import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { nearDay, shortDay } from '../../../core/dayWords';
import type { Transaction } from '../../../core/inbox/api';
import { speakMovement } from '../../../core/money';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useCramped } from '../../hooks/look/useCramped';
import { themedStyles } from '../../hooks/look/usePalette';
import { movementIcon, unpostedWord } from '../../utils/transactionLook';
import { Amount } from '../common/Amount';
import { Icon, IconDisc } from '../common/Icon';
import { Panel } from '../common/Panel';
import { RowFrame, type RowFrameProps } from '../common/RowFrame';
import { Tag } from '../common/Tag';
import { Words } from '../common/Words';

interface TransactionRowProps extends RowFrameProps {
  transaction: Transaction;
  showDate?: boolean;
  /** When given, the row is a checkbox. */
  selected?: boolean;
  /** Outlined, as the row that keys act on. */
  current?: boolean;
}

const NOTE = { label: 'Has a note', name: 'document-text-outline', tone: 'secondary' } as const;
const REMINDER = { label: 'Has a reminder', name: 'alarm-outline', tone: 'blue' } as const;
const TICKS = {
  on: { name: 'checkmark-circle', tone: 'blue' },
  off: { name: 'ellipse-outline', tone: 'secondary' },
} as const;

/** A card of its own. With `onPress` it is a button. */
export function TransactionRow({
  transaction,
  showDate,
  selected,
  current,
  ...frame
}: TransactionRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const cramped = useCramped();
  const { id, accountId, merchant, amountCents, date, note, released } = transaction;
  const account = useSnapshot(({ accounts }) => accounts.find((one) => one.id === accountId));
  const reminded = useSnapshot(({ reminders }) => reminders.some(({ transactionId }) => transactionId === id));
  const status = unpostedWord(transaction);
  const choosing = selected !== undefined;

  const source = [account?.name, showDate && shortDay(date, today).replace(' ', '\u00a0')];
  const marks = [status, note && NOTE.label, reminded && REMINDER.label];
  const spoken = [merchant, speakMovement(amountCents), account?.name, nearDay(date, today), ...marks];

  return (
    <Panel flush style={[selected && styles.selected, current && styles.current]}>
      <RowFrame
        // A browser reads the row's own parts, and voice control there needs the name to match them.
        aria-label={Platform.OS === 'web' ? undefined : spoken.filter(Boolean).join(', ')}
        role={choosing ? 'checkbox' : 'button'}
        aria-checked={selected}
        {...frame}
      >
        <IconDisc
          {...(choosing ? TICKS[selected ? 'on' : 'off'] : movementIcon(transaction, account?.type ?? 'other'))}
        />
        <View style={styles.lines}>
          <View style={[styles.line, styles.firstLine]}>
            <Words weight="medium" numberOfLines={2} style={[styles.merchant, cramped && styles.alone]}>
              {merchant}
            </Words>
            <Amount movement cents={amountCents} {...(released && { tone: 'secondary', style: styles.released })} />
          </View>
          <View style={styles.line}>
            <Words
              variant="small"
              tone="secondary"
              numberOfLines={cramped ? 3 : 2}
              style={[styles.source, cramped && styles.alone]}
            >
              {source.filter(Boolean).join(' · ')}
            </Words>
            {marks.some(Boolean) && (
              <View style={styles.line}>
                {note ? <Mark {...NOTE} /> : null}
                {reminded && <Mark {...REMINDER} />}
                {status && <Tag label={status} />}
              </View>
            )}
          </View>
        </View>
      </RowFrame>
    </Panel>
  );
}

function Mark({ label, ...icon }: typeof NOTE | typeof REMINDER): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Icon size={16} {...icon} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  selected: { backgroundColor: palette.blueTint, borderColor: palette.blue },
  current: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
  lines: { flex: 1 },
  // A long amount or a tag goes under the words before it squeezes them.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  firstLine: { alignItems: 'flex-start' },
  merchant: { flexGrow: 1, flexBasis: 96 },
  source: { flexGrow: 1, flexBasis: 120 },
  alone: { flexBasis: '100%' },
  released: { textDecorationLine: 'line-through' },
}));
