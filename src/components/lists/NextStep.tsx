import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { billIdBehind } from '../../utils/transactionBills';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

export const STEP_LABELS = { refund: 'Wait for a refund', bill: 'Open the bill', move: 'That’s fine' } as const;
export type Step = keyof typeof STEP_LABELS;

interface NextStepProps {
  transaction: Transaction;
  onTake: (step: Step) => void;
}

/** The likeliest thing to do about a row that is worth a look. Its page offers the others. */
export function NextStep({ transaction, onTake }: NextStepProps): ReactElement {
  const { id, flag, merchant } = transaction;
  const reminded = useReminderOn(id) !== undefined;
  const aboutABill = useSnapshot(
    (snapshot) => (flag === 'priceRise' || flag === 'returned') && billIdBehind(transaction, snapshot),
  );
  const step = aboutABill ? 'bill' : flag === 'duplicate' && !reminded ? 'refund' : 'move';
  return (
    <Tappable aria-label={`${STEP_LABELS[step]}: ${merchant}`} onPress={() => onTake(step)} style={styles.step}>
      <Words variant="caption" weight="semibold" tone="blue">
        {STEP_LABELS[step]}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  step: { justifyContent: 'flex-end', paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
