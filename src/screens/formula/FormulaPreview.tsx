import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countedAccounts } from '../../../core/accounts/counting';
import { previewer } from '../../../core/balance/preview';
import { hasKnownBalance } from '../../../core/balance/smartBalance';
import { formatCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useAnnouncedAmount } from '../../hooks/balance/useAnnouncedAmount';
import { type FormulaDraft, useLedgerAfter } from '../../hooks/balance/useFormula';
import { useCramped } from '../../hooks/look/useCramped';
import { useRoom } from '../../hooks/look/useRoom';
import { amountWidth } from '../../utils/amountWidth';

/** Of the longest label, in multiples of its font size. */
const LABEL_WIDTH = 4.4;

/** The number as it would be after saving, worked out on the device. */
export function FormulaPreview({ draft }: { draft: FormulaDraft }): ReactElement {
  const { ledger } = draft;
  const [preview] = useState(previewer);
  const saved = useMemo(() => preview(ledger), [preview, ledger]);
  const after = useLedgerAfter(draft);
  const picture = preview(after);
  const counts = picture !== null || countedAccounts(after.accounts, after.institutions).length > 0;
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
        <Parts
          parts={{
            Checking: balance.checkingCents,
            Cards: -balance.cardsCents,
            Bills: -balance.billsCents,
            Cushion: -balance.cushionCents,
          }}
        />
      ) : (
        <View style={styles.why}>
          <Caption
            text={counts ? 'There’s no balance to go by yet.' : 'Count a checking account or a card to see one.'}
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
  const cramped = useCramped();
  return (
    <View accessible style={cramped ? styles.nowBelow : styles.now}>
      <Caption text="Now" />
      <Amount variant={cramped ? 'small' : 'body'} weight="regular" tone="secondary" cents={cents} />
    </View>
  );
});

/** Four across where they fit, and otherwise two by two. */
function Parts({ parts }: { parts: Record<string, number> }): ReactElement {
  const { cardWidth, textScale } = useRoom();
  const widths = Object.values(parts).map((cents) => Math.max(amountWidth(formatCents(cents)), LABEL_WIDTH));
  const needed = widths.reduce((sum, width) => sum + width) * TEXT_VARIANTS.caption.fontSize * textScale;
  const paired = needed + 3 * SPACE.sm > cardWidth;
  return (
    <View style={styles.row}>
      {Object.entries(parts).map(([label, cents]) => (
        <Part key={label} {...{ label, cents, paired }} />
      ))}
    </View>
  );
}

const Part = memo(function Part({ label, cents, paired }: { label: string; cents: number; paired: boolean }) {
  return (
    <View accessible style={paired && styles.half}>
      <Caption text={label} />
      <Amount variant="caption" cents={cents} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  now: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-between' },
  nowBelow: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  half: { minWidth: '48%' },
  // As tall as the parts it stands in for, so that the switches do not move under a thumb.
  why: { minHeight: 32, justifyContent: 'center' },
});
