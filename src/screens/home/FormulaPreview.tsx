import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ledgerAfter } from '../../../core/formulaChoices';
import { hasKnownBalance, smartBalanceOf } from '../../../core/smartBalance';
import { Amount } from '../../components/common/Amount';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useAnnouncedAmount } from '../../hooks/useAnnouncedAmount';
import { type FormulaDraft, useFormulaChange } from '../../hooks/useFormula';

/** The number as it would be after saving, worked out on the device. */
export function FormulaPreview({ draft }: { draft: FormulaDraft }): ReactElement {
  const { ledger } = draft;
  const saved = useMemo(() => smartBalanceOf(ledger, ledger.today), [ledger]);
  const picture = smartBalanceOf(ledgerAfter(ledger, useFormulaChange(draft)), ledger.today);
  const balance = hasKnownBalance(picture) ? picture.balance : null;
  useAnnouncedAmount('With these choices,', balance?.totalCents);

  return (
    <Panel raised role="region" aria-label="Preview" style={styles.card}>
      <View style={styles.row}>
        <View accessible>
          <Caption text="With these choices" />
          {balance ? (
            <Amount testID="preview-balance" variant="title" cents={balance.totalCents} />
          ) : (
            <Words variant="title">No number</Words>
          )}
        </View>
        {hasKnownBalance(saved) && <Now cents={saved.balance.totalCents} />}
      </View>
      {balance ? (
        <View style={styles.row}>
          <Part label="Checking" cents={balance.checkingCents} />
          <Part label="Cards" cents={-balance.cardsCents} />
          <Part label="Bills" cents={-balance.billsCents} />
          <Part label="Cushion" cents={-balance.cushionCents} />
        </View>
      ) : (
        <View style={styles.why}>
          <Caption
            text={picture ? 'Your bank hasn’t sent a balance yet.' : 'Count a checking account or a card to see one.'}
          />
        </View>
      )}
    </Panel>
  );
}

const Caption = memo(function Caption({ text }: { text: string }) {
  return (
    <Words variant="caption" tone="secondary">
      {text}
    </Words>
  );
});

const Now = memo(function Now({ cents }: { cents: number }) {
  return (
    <View accessible style={styles.now}>
      <Caption text="Now" />
      <Amount weight="regular" tone="secondary" cents={cents} style={styles.nowAmount} />
    </View>
  );
});

const Part = memo(function Part({ label, cents }: { label: string; cents: number }) {
  return (
    <View accessible>
      <Caption text={label} />
      <Amount variant="caption" cents={cents} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  now: { flexGrow: 1, alignItems: 'flex-end' },
  nowAmount: { marginTop: 6 },
  // As tall as the parts it stands in for, so that the switches do not move under a thumb.
  why: { minHeight: 32, justifyContent: 'center' },
});
