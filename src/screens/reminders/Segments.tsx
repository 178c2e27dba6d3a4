import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { washOf } from '../../constants/palettes';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';

interface SegmentsProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice that decides which fields follow. */
export function Segments<Value extends string>({ label, labels, value, onChange }: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[styles.face, option === value && styles.chosen]}>
            <Words
              variant="label"
              weight={option === value ? 'semibold' : 'medium'}
              tone={option === value ? 'blue' : 'text'}
            >
              {labels[option]}
            </Words>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.md,
    backgroundColor: washOf(palette.secondary),
  },
  segment: { flexGrow: 1, minWidth: '33%', padding: 3 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs, borderRadius: CORNER.sm + 1 },
  chosen: { backgroundColor: palette.card, boxShadow: palette.shadow },
}));
