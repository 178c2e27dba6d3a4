import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatCents, formatMovement, speakMovement } from '../../../core/money';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useRoom } from '../../hooks/look/useRoom';
import { amountWidth } from '../../utils/amountWidth';
import { Words, type WordsProps } from './Words';

interface AmountProps extends Omit<WordsProps, 'children'> {
  cents: number;
  /** A transaction, not a balance: money in is green with a plus sign, and it is read out as in or out. */
  movement?: boolean;
}

export function Amount({ cents, movement = false, style, ...words }: AmountProps): ReactElement {
  const { cardWidth, textScale } = useRoom();
  const shown = movement ? formatMovement(cents) : formatCents(cents);
  const large = (words.variant === 'balance' || words.variant === 'title') && words.variant;
  // A line break would part an amount from its minus sign, so the large ones shrink instead.
  const fontSize = large && Math.min(TEXT_VARIANTS[large].fontSize * textScale, cardWidth / amountWidth(shown));

  return (
    <Words
      weight="semibold"
      tone={movement && cents > 0 ? 'green' : 'text'}
      // Browsers read a label on plain text only when it has a role.
      role={movement && Platform.OS === 'web' ? 'img' : undefined}
      aria-label={movement ? speakMovement(cents) : undefined}
      allowFontScaling={!large}
      {...words}
      style={[styles.figures, fontSize ? { fontSize, lineHeight: Math.round(fontSize * 1.2) } : null, style]}
    >
      {shown}
    </Words>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
