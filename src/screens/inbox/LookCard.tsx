import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { REASON_WORDS } from '../../../core/inbox/flagWords';
import { ActionButton } from '../../components/common/ActionButton';
import { Words } from '../../components/common/Words';
import { type Step, STEP_LABELS } from '../../components/lists/NextStep';
import { CORNER, SPACE } from '../../constants/tokens';
import type { Details } from '../../hooks/inbox/useTransaction';
import { themedStyles } from '../../hooks/look/usePalette';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { openReason } from '../../utils/transactionLook';
import { lookAdvice } from './transactionWords';

interface LookCardProps {
  transaction: Transaction;
  details: Details;
  onTake: (step: Step) => void;
}

/** Why a transaction is worth a look, and what can be done about it. Nothing once it is reviewed. */
export function LookCard({ transaction, details, onTake }: LookCardProps): ReactElement | null {
  const styles = useStyles();
  const reminded = useReminderOn(transaction.id) !== undefined;
  const reason = openReason(transaction);
  if (!reason) return null;

  const aboutABill = (reason === 'priceRise' && details.paidBill) || (reason === 'returned' && details.returnedBill);
  const refundable = transaction.amountCents < 0 && !reminded;
  const steps: Step[] = aboutABill ? ['bill', 'move'] : refundable ? ['refund', 'move'] : ['move'];
  return (
    <View role="group" aria-label="Worth a look" style={styles.card}>
      <Words variant="small" weight="semibold">
        {REASON_WORDS[reason]}
      </Words>
      <Words variant="small">{lookAdvice(transaction, details)}</Words>
      <View style={styles.steps}>
        {steps.map((step) => (
          <ActionButton
            key={step}
            compact
            variant="secondary"
            label={STEP_LABELS[step]}
            onPress={() => onTake(step)}
            style={styles.step}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.amberBorder,
    backgroundColor: palette.amberTint,
  },
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: 6 },
  step: { flexGrow: 1, minWidth: '45%' },
}));
