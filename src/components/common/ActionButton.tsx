import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { CORNER, SPACE } from '../../constants/tokens';
import { LARGEST_BAND_SCALE } from '../../constants/typography';
import { themedStyles, usePalette } from '../../hooks/look/usePalette';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'blue',
  quiet: 'blue',
  danger: 'onFill',
  band: 'onBand',
} satisfies Record<string, Tone>;

/** A button that a notice, toast or empty state offers. */
export interface Offer {
  label: string;
  onPress: () => unknown;
}

interface ActionButtonProps extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  /** When this returns a promise, the button is busy until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** Drawn 36 high, for use inside a card or on the band. */
  compact?: boolean;
  busy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = variant === 'band',
  busy,
  ...tappable
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  // State alone would let in a second tap that lands before the next render.
  const running = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const occupied = busy || waiting;
  const tone = LABEL_TONES[variant];

  async function press(): Promise<void> {
    if (busy || running.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    running.current = true;
    setWaiting(true);
    await work.finally(() => {
      running.current = false;
      setWaiting(false);
    });
  }

  return (
    <Tappable aria-label={label} aria-busy={occupied} onPress={press} {...tappable}>
      <View style={[styles.face, compact && styles.compact, styles[variant], tappable.disabled && styles.disabled]}>
        {occupied && <ActivityIndicator aria-hidden color={palette[tone]} />}
        {icon && !occupied && <Icon name={icon} size={18} tone={tone} />}
        <Words
          variant={compact ? 'label' : 'body'}
          weight={variant === 'quiet' || variant === 'band' ? 'medium' : 'semibold'}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={variant === 'band' ? LARGEST_BAND_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Words>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
  },
  compact: { minHeight: 36, borderRadius: CORNER.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.blue },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  quiet: { minHeight: 36 },
  danger: { backgroundColor: palette.danger },
  band: { backgroundColor: palette.bandShade, borderRadius: CORNER.round, paddingHorizontal: 14, gap: 6 },
  disabled: { opacity: 0.45 },
}));
