import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { Words } from './Words';

export function Tag({ label, tone = 'secondary' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <Words variant="caption" weight="medium" tone={tone}>
        {label}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}));
