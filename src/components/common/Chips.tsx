import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  selected?: boolean;
  dense?: boolean;
  largestScale?: number;
}

/** Below this width, three chips fit on a line only with less padding. */
const NARROW_SCREEN = 360;

/** On its own, a chip is a small button. */
export function Chip({ label, icon, selected, dense, largestScale, style, ...tappable }: ChipProps): ReactElement {
  const styles = useStyles();
  const narrow = useWindowDimensions().width < NARROW_SCREEN;
  const tone = selected ? 'onFill' : 'text';
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.target, style]}>
      <View
        style={[
          styles.chip,
          narrow && styles.narrow,
          dense && styles.dense,
          selected && styles.selected,
          tappable.disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Words
          variant={dense ? 'caption' : 'label'}
          weight="medium"
          tone={tone}
          maxFontSizeMultiplier={largestScale}
          style={styles.label}
        >
          {label}
        </Words>
      </View>
    </Tappable>
  );
}

interface ChipGroupProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Smaller text, and the chips share the whole width. */
  fill?: boolean;
  /** Limits large text, for chips that do not scroll away. */
  largestScale?: number;
  disabled?: boolean;
}

/** One choice among a few. The chips wrap when they run out of room. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  fill,
  largestScale,
  disabled,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          icon={option.icon}
          dense={fill}
          largestScale={largestScale}
          disabled={disabled}
          style={fill && styles.fill}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { maxWidth: '100%', paddingVertical: SPACE.xs, borderRadius: CORNER.round },
  fill: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  narrow: { paddingHorizontal: 10 },
  dense: { paddingHorizontal: SPACE.xs },
  selected: { backgroundColor: palette.blue, borderColor: palette.blue },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
