import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { SPACE } from '../../constants/tokens';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small line at the foot of the balance card. */
export function Note({ icon, text, tone = 'secondary', style }: NoteProps): ReactElement {
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon} size={16} tone={tone} />
      <Words variant="caption" tone={tone} style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: SPACE.sm }, text: { flex: 1 } });
