import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import type { Reminder, Repayment } from '../../../core/reminders/api';
import { Amount } from '../../components/common/Amount';
import { Rule } from '../../components/common/Panel';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useRepaymentActions } from '../../hooks/reminders/useRepaymentActions';

interface RepaymentRowProps {
  reminder: Reminder;
  repayment: Repayment;
  detail: string;
}

function whyLess({ released, askedCents }: Repayment): string | undefined {
  if (released) return 'The bank took this deposit back, so it isn’t counted';
  return askedCents ? `This was ${formatCents(askedCents)}, and its deposit posted for less` : undefined;
}

export function RepaymentRow({ reminder, repayment, detail }: RepaymentRowProps): ReactElement {
  const { undoRepayment } = useRepaymentActions();
  return (
    <>
      <Rule />
      <View style={styles.row}>
        <Words variant="small" tone="secondary" style={styles.detail}>
          {whyLess(repayment) ?? detail}
        </Words>
        <Amount variant="label" cents={repayment.amountCents} style={repayment.released && styles.uncounted} />
        <TextLink
          label="Undo"
          aria-label={`Undo the ${formatCents(repayment.amountCents)} repayment`}
          onPress={() => undoRepayment(reminder, repayment)}
          style={styles.undo}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  detail: { flex: 1, paddingVertical: SPACE.sm },
  uncounted: { textDecorationLine: 'line-through' },
  undo: { justifyContent: 'flex-end' },
});
