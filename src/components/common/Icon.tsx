import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { type Tone, washOf } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Screen readers pass over it. Its box keeps the layout still while the icon font loads. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={palette[tone]} />
    </View>
  );
}

export function IconDisc({ name, size = 40, tone = 'blue' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.box, styles.disc, { width: size, height: size, backgroundColor: washOf(palette[tone]) }]}
    >
      <Ionicons name={name} size={Math.round(size / 2)} color={palette[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: CORNER.round },
});
