import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useRoom } from '../../hooks/look/useRoom';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface TextLinkProps extends Omit<TappableProps, 'children'> {
  label: string;
  chevron?: boolean;
  tone?: Tone;
  /** Takes only a line's height in the layout, and lets its touch target overhang. */
  inline?: boolean;
}

export function TextLink({ label, chevron, tone = 'blue', inline, style, ...tappable }: TextLinkProps): ReactElement {
  const shownTone = tappable.disabled ? 'secondary' : tone;
  const overhang = (TOUCH_TARGET - TEXT_VARIANTS.label.lineHeight * useRoom().textScale) / 2;
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.link, inline && { marginVertical: -overhang }, style]}>
      <Words variant="label" tone={shownTone} style={styles.label}>
        {label}
      </Words>
      {chevron && <Icon name="chevron-forward" size={14} tone={shownTone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
