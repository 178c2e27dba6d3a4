import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatCents, formatMovement, speakMovement } from '../../../core/money';
import { COLUMN, SPACE } from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useRoom } from '../../hooks/useRoom';
import { Words, type WordsProps } from './Words';

interface AmountProps extends Omit<WordsProps, 'children'> {
  cents: number;
  /** A transaction, not a balance: money in is green with a plus sign, and it is read out as in or out. */
  movement?: boolean;
}

/** The width of an average character in an amount, as a share of the font size. */
const FIGURE_WIDTH = 0.58;
const CARD_MARGINS = 4 * SPACE.lg;

export function Amount({ cents, movement = false, style, ...words }: AmountProps): ReactElement {
  const { width, textScale } = useRoom();
  const shown = movement ? formatMovement(cents) : formatCents(cents);
  const large = words.variant === 'balance';
  const fitting = (Math.min(width, COLUMN.maxWidth) - CARD_MARGINS) / (shown.length * FIGURE_WIDTH);
  const fontSize = Math.min(TEXT_VARIANTS.balance.fontSize * textScale, fitting);

  return (
    <Words
      weight="semibold"
      tone={movement && cents > 0 ? 'green' : 'text'}
      // Browsers read a label on plain text only when it has a role.
      role={movement && Platform.OS === 'web' ? 'img' : undefined}
      aria-label={movement ? speakMovement(cents) : undefined}
      allowFontScaling={!large}
      {...words}
      style={[styles.figures, large && { fontSize, lineHeight: Math.round(fontSize * 1.18) }, style]}
    >
      {shown}
    </Words>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
