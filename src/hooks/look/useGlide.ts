import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const DURATION_MS = 180;

/** A value that eases to `target`, starting at `from`. It jumps when the member has asked for less motion. */
export function useGlide(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const heading = useRef(from);

  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    let wanted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!wanted) return;
      Animated.timing(value, {
        toValue: target,
        duration: reduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    // The view can be gone before the system answers.
    return () => void (wanted = false);
  }, [target, value]);

  return value;
}
