import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { nearDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { type Debt, repaymentsOn } from '../../../core/reminders/debts';
import { repaidCents } from '../../../core/reminders/shares';
import { Icon } from '../../components/common/Icon';
import { Meter } from '../../components/common/Meter';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { RepaymentRow } from './RepaymentRow';

/** How much has come back. A tap lists the repayments, each with its undo. */
export function RepaymentProgress({ debt, startOpen }: { debt: Debt; startOpen: boolean }): ReactElement {
  const today = useToday();
  const [open, setOpen] = useState(startOpen);
  const { reminder, share } = debt;
  const repayments = repaymentsOn(debt);
  const backCents = reminder.split ? share.amountCents - share.remainingCents : repaidCents(repayments);
  const back = `${formatCents(backCents)} back`;
  const whole = `of ${formatCents(share.amountCents)}`;

  return (
    <View style={styles.progress}>
      <Meter share={backCents / Math.max(share.amountCents, 1)} label="Paid back" />
      <Tappable
        aria-label={`${back} ${whole}, repayments`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
      >
        <Words variant="caption" weight="medium" tone="green">
          {back}
        </Words>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} tone="green" />
        <Words variant="caption" tone="secondary" align="right" style={styles.whole}>
          {whole}
        </Words>
      </Tappable>
      {open &&
        repayments.map((repayment) => (
          <RepaymentRow
            key={repayment.id}
            reminder={reminder}
            repayment={repayment}
            detail={`${nearDay(repayment.date, today)} · ${repayment.transactionId ? 'Deposit' : 'Typed in'}`}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACE.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACE.xs,
    marginTop: -6,
    paddingVertical: SPACE.md,
  },
  whole: { flexGrow: 1 },
});
