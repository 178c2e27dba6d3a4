import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { CORNER } from '../../constants/tokens';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, label, tone, size = 24, style, ...tappable }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.button, tappable.disabled && styles.disabled, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: CORNER.round },
  disabled: { opacity: 0.4 },
});
