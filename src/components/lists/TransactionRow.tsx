import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { nearDay, shortDay } from '../../../core/dayWords';
import { REASON_WORDS } from '../../../core/inbox/flagWords';
import type { ListedTransaction } from '../../../core/inbox/order';
import { formatCents, speakMovement } from '../../../core/money';
import { CORNER, SPACE } from '../../constants/tokens';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useCramped } from '../../hooks/look/useCramped';
import { themedStyles } from '../../hooks/look/usePalette';
import { occurrencePaidBy } from '../../utils/transactionBills';
import { namesOf, openReason, transactionIcon, unpostedWord } from '../../utils/transactionLook';
import { Amount } from '../common/Amount';
import { Icon, IconDisc } from '../common/Icon';
import { RowFrame, type RowFrameProps } from '../common/RowFrame';
import { Words } from '../common/Words';

/** Where a row sits in the card that it shares. */
export type RowPlace = 'only' | 'first' | 'middle' | 'last';

export function placeAmong(index: number, count: number): RowPlace {
  if (index === 0) return count === 1 ? 'only' : 'first';
  return index === count - 1 ? 'last' : 'middle';
}

interface TransactionRowProps extends RowFrameProps {
  transaction: ListedTransaction;
  showDate?: boolean;
  /** For a list that holds both states. */
  showState?: boolean;
  /** In a list of one account: that is not named, and a transfer shows as in or out. */
  ofOneAccount?: boolean;
  place?: RowPlace;
  /** When given, the row is a checkbox. */
  selected?: boolean;
  /** Outlined, as the row that keys act on. */
  current?: boolean;
  /** A link beside the reason that it is worth a look. */
  nextStep?: ReactNode;
}

const NOTE = { label: 'Has a note', name: 'document-text-outline', tone: 'secondary' } as const;
const REMINDER = { label: 'Has a reminder', name: 'alarm-outline', tone: 'blue' } as const;
const TICKS = {
  on: { name: 'checkmark-circle', tone: 'blue' },
  off: { name: 'ellipse-outline', tone: 'secondary' },
} as const;
const DISC = 36;

/** A card of its own, unless it has a `place` in one. With `onPress` it is a button. */
export function TransactionRow(props: TransactionRowProps): ReactElement {
  const {
    transaction,
    showDate,
    showState,
    ofOneAccount,
    place = 'only',
    selected,
    current,
    nextStep,
    ...frame
  } = props;
  const styles = useStyles();
  const today = useToday();
  const cramped = useCramped();
  const { id, accountId, transferId, amountCents, date, released } = transaction;
  const accounts = useSnapshot((snapshot) => snapshot.accounts);
  const paidABill = useSnapshot((snapshot) => occurrencePaidBy(id, snapshot) !== undefined);
  const reminded = useSnapshot(({ reminders }) =>
    reminders.some(({ transactionId }) => transactionId === id || transactionId === transferId),
  );
  const noted = Boolean(transaction.note || transaction.otherSideNoted);
  const choosing = selected !== undefined;
  const neutral = Boolean(transferId) && !ofOneAccount;
  const reason = openReason(transaction);

  const names = namesOf(transaction, accounts);
  const tags = [
    unpostedWord(transaction),
    paidABill && 'Bill',
    showState && transaction.state === 'toReview' && 'To\u00a0review',
  ];
  const source = [
    (!ofOneAccount || transferId) && names.place,
    showDate && shortDay(date, today).replace(' ', '\u00a0'),
    ...tags,
  ];
  const spokenAmount = neutral ? formatCents(Math.abs(amountCents)) : speakMovement(amountCents);
  const spokenMarks = [reason && REASON_WORDS[reason], noted && NOTE.label, reminded && REMINDER.label];
  const spoken = [
    names.title,
    spokenAmount,
    names.place.replace(' → ', ' to '),
    nearDay(date, today),
    ...tags,
    ...spokenMarks,
  ];
  const icon = choosing
    ? TICKS[selected ? 'on' : 'off']
    : transactionIcon(transaction, accounts?.find((account) => account.id === accountId)?.type);

  return (
    <View style={[styles.card, styles[place], selected && styles.selected, current && styles.current]}>
      <RowFrame
        // A browser reads the row's own parts, and voice control there needs the name to match them.
        aria-label={Platform.OS === 'web' ? undefined : spoken.filter(Boolean).join(', ')}
        role={choosing ? 'checkbox' : 'button'}
        aria-checked={selected}
        {...frame}
        style={styles.row}
      >
        <IconDisc size={DISC} {...icon} />
        <View style={styles.lines}>
          <View style={styles.firstLine}>
            <Words weight="medium" numberOfLines={cramped ? 2 : 1} style={[styles.merchant, cramped && styles.alone]}>
              {names.title}
            </Words>
            <Amount
              movement={!neutral}
              cents={neutral ? Math.abs(amountCents) : amountCents}
              {...((released || transferId) && { tone: 'secondary' })}
              style={released && styles.released}
            />
          </View>
          <View style={styles.line}>
            <Words variant="caption" tone="secondary" numberOfLines={cramped ? 4 : 2} style={styles.source}>
              {source.filter(Boolean).join(' · ')}
            </Words>
            {noted && <Mark {...NOTE} />}
            {reminded && <Mark {...REMINDER} />}
          </View>
          {reason && (
            <Words
              variant="caption"
              tone="amber"
              style={[styles.reason, nextStep && !cramped ? styles.besideStep : null]}
            >
              {REASON_WORDS[reason]}
            </Words>
          )}
        </View>
      </RowFrame>
      {nextStep ? <View style={cramped ? styles.stepUnder : styles.stepBeside}>{nextStep}</View> : null}
    </View>
  );
}

function Mark({ label, ...icon }: typeof NOTE | typeof REMINDER): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Icon size={14} {...icon} />
    </View>
  );
}

export const PLACE_CORNERS = {
  only: { borderRadius: CORNER.md },
  first: { borderTopLeftRadius: CORNER.md, borderTopRightRadius: CORNER.md },
  middle: {},
  last: { borderBottomLeftRadius: CORNER.md, borderBottomRightRadius: CORNER.md },
};

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 },
  only: PLACE_CORNERS.only,
  first: { ...PLACE_CORNERS.first, borderBottomWidth: 0 },
  middle: { borderBottomWidth: 0 },
  last: PLACE_CORNERS.last,
  selected: { backgroundColor: palette.blueTint },
  current: { borderColor: palette.blue, boxShadow: `inset 0 0 0 1px ${palette.blue}` },
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  lines: { flex: 1 },
  // A long amount goes under the name before it squeezes it.
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.xs },
  merchant: { flexGrow: 1, flexBasis: 96 },
  source: { flexShrink: 1 },
  alone: { flexBasis: '100%' },
  released: { textDecorationLine: 'line-through' },
  reason: { marginTop: 2 },
  besideStep: { marginRight: 108 },
  stepBeside: { position: 'absolute', right: 0, bottom: 0 },
  stepUnder: { alignItems: 'flex-end' },
}));
