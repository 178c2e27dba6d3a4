import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';

/** A green progress bar. `share` runs from 0 to 1. */
export function Meter({ share, label }: { share: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: palette.border },
  fill: { height: 6, borderRadius: CORNER.round, backgroundColor: palette.green },
}));
