import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import { SPACE } from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useRoom } from '../../hooks/look/useRoom';
import { amountWidth } from '../../utils/amountWidth';
import { Amount } from './Amount';
import { Words } from './Words';

interface TotalProps {
  label: string;
  cents: number;
  /** A remark in two short lines. */
  aside: [string, string];
}

const ASIDE_WIDTH = 100;

/** A labelled sum that heads a list. */
export function Total({ label, cents, aside }: TotalProps): ReactElement {
  const { cardWidth, textScale } = useRoom();
  const cramped =
    (amountWidth(formatCents(cents)) * TEXT_VARIANTS.title.fontSize + ASIDE_WIDTH) * textScale > cardWidth;
  return (
    <View style={!cramped && styles.row}>
      <View accessible>
        <Words variant="caption" tone="secondary">
          {label}
        </Words>
        <Amount variant="title" cents={cents} />
      </View>
      <Words variant="caption" tone="secondary" align={cramped ? undefined : 'right'} style={!cramped && styles.aside}>
        {aside.join(cramped ? ' ' : '\n')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  aside: { flex: 1 },
});
