import type { ReactElement } from 'react';
import { Animated, type GestureResponderEvent, Platform, StyleSheet } from 'react-native';
import { useGlide } from '../../hooks/look/useGlide';
import { usePalette } from '../../hooks/look/usePalette';
import { isSecondTap } from '../../utils/secondTap';

/** The dimmed ground behind a sheet or dialog. It is not a `Pressable`, which would take the keyboard's focus. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const opacity = useGlide(1, 0);
  const backgroundColor = usePalette().scrim;
  const onTap = (event: GestureResponderEvent): unknown => isSecondTap(event) || onPress();
  const press: object =
    Platform.OS === 'web' ? { onClick: onTap } : { onStartShouldSetResponder: () => true, onResponderRelease: onTap };
  return <Animated.View aria-hidden {...press} style={[StyleSheet.absoluteFill, { opacity, backgroundColor }]} />;
}
