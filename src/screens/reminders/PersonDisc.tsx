import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/common/Words';
import { washOf } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';

export const DISC_SIZE = 32;

/** A person's initial. Screen readers pass over it, as the name follows. */
export function PersonDisc({ name }: { name: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: washOf(palette.blue) }]}>
      <Words
        variant="label"
        weight="semibold"
        maxFontSizeMultiplier={1}
        style={{ color: palette.scheme === 'dark' ? palette.blue : palette.text }}
      >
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
