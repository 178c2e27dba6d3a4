import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';

interface PanelProps extends ViewProps {
  /** No padding, for rows and rules that reach the edges. */
  flush?: boolean;
  /** A deeper shadow, for the card that sits in the band. */
  raised?: boolean;
}

export function Panel({ flush, raised, style, ...view }: PanelProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.panel, !flush && styles.padded, raised && styles.raised, style]} />;
}

/** A hairline, starting `inset` from the left. */
export function Rule({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[useStyles().rule, { marginLeft: inset }]} />;
}

const useStyles = themedStyles((palette) => ({
  panel: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: CORNER.md,
    boxShadow: palette.shadow,
  },
  padded: { padding: SPACE.lg },
  raised: { boxShadow: palette.raisedShadow },
  rule: { height: 1, backgroundColor: palette.border },
}));
