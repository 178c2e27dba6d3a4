import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { CORNER, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/useCramped';
import { IconDisc } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface ListRowProps extends Partial<Omit<TappableProps, 'children'>> {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  /** A string is drawn small and grey. */
  subtitle?: ReactNode;
  /** Stacked at the right, or under the text when room is short. */
  trailing?: ReactNode;
}

/** Goes inside a flush `Panel`. With `onPress` it is a button. */
export function ListRow({
  icon,
  iconTone,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  ...tappable
}: ListRowProps): ReactElement {
  const cramped = useCramped();
  const content = (
    <>
      <IconDisc name={icon} tone={iconTone} />
      <View style={styles.wording}>
        <Words weight="medium" numberOfLines={2}>
          {title}
        </Words>
        {typeof subtitle === 'string' ? (
          <Words variant="small" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Words>
        ) : (
          subtitle
        )}
        {cramped && <View style={styles.under}>{trailing}</View>}
      </View>
      {!cramped && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable onPress={onPress} {...tappable} style={[styles.row, style]}>
      {content}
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
  wording: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  under: { alignItems: 'flex-start' },
});
