import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/tokens';
import { Tappable, type TappableProps } from './Tappable';

export type RowFrameProps = Partial<Omit<TappableProps, 'children'>>;

/** The spacing that list rows share. With `onPress` it is a button. */
export function RowFrame({
  onPress,
  style,
  children,
  ...tappable
}: RowFrameProps & { children: ReactNode }): ReactElement {
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Tappable onPress={onPress} {...tappable} style={[styles.row, style]}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.md,
  },
});
