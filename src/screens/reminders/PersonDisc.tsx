import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/common/Words';
import { type Tone, washOf } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';

export const DISC_SIZE = 32;
const TONES: Tone[] = ['teal', 'violet', 'sky', 'pink'];

/** A person's initial, coloured by their place in a list. Screen readers pass over it, as the name follows. */
export function PersonDisc({ name, index }: { name: string; index: number }): ReactElement {
  const palette = usePalette();
  const tone = TONES[index % TONES.length] ?? 'blue';
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: washOf(palette[tone]) }]}>
      <Words variant="label" weight="semibold" tone={tone} maxFontSizeMultiplier={1}>
        {[...name][0]?.toUpperCase()}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
