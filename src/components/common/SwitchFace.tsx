import { memo } from 'react';
import { Animated, View } from 'react-native';
import { CORNER } from '../../constants/tokens';
import { useGlide } from '../../hooks/look/useGlide';
import { themedStyles } from '../../hooks/look/usePalette';

const TRAVEL = 18;

/** Only the picture of a switch. The row around it is the control. */
export const SwitchFace = memo(function SwitchFace({ on, disabled }: { on: boolean; disabled?: boolean }) {
  const styles = useStyles();
  const translateX = useGlide(on ? TRAVEL : 0);
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  track: { width: 28 + TRAVEL, height: 28, padding: 2, borderRadius: CORNER.round, backgroundColor: palette.switchOff },
  on: { backgroundColor: palette.blue },
  disabled: { opacity: 0.3 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: CORNER.round,
    backgroundColor: palette.onBand,
    boxShadow: palette.shadow,
  },
}));
