import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/tokens';
import { isSecondTap } from '../../utils/secondTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button unless told otherwise, thumb-sized, dimmed while pressed, deaf to a double tap. */
export function Tappable({ role = 'button', onPress, style, ...pressable }: TappableProps): ReactElement {
  // react-native-web answers the space bar only on buttons; switches, radios and tabs need it too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || pressable.disabled) return;
        event.preventDefault();
        if (!event.repeat) onPress();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={(event) => isSecondTap(event) || onPress()}
      {...(spaceBar as object)}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
