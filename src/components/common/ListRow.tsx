import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { IconDisc } from './Icon';
import { RowFrame, type RowFrameProps } from './RowFrame';
import { Words } from './Words';

interface ListRowProps extends RowFrameProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  /** A string is drawn small and grey. */
  subtitle?: ReactNode;
  /** Stacked at the right, or under the text when room is short. */
  trailing?: ReactNode;
}

/** Goes inside a flush `Panel`. With `onPress` it is a button. */
export function ListRow({ icon, iconTone, title, subtitle, trailing, ...frame }: ListRowProps): ReactElement {
  const cramped = useCramped();
  return (
    <RowFrame {...frame}>
      <IconDisc name={icon} tone={iconTone} />
      <View style={styles.parts}>
        <View style={[styles.wording, cramped && styles.alone]}>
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
        </View>
        {trailing ? <View style={cramped ? styles.under : styles.trailing}>{trailing}</View> : null}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  // A long amount goes under the name before it squeezes it.
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  wording: { flexGrow: 1, flexBasis: 104 },
  alone: { flexBasis: '100%' },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto' },
  under: { alignItems: 'flex-start', flexShrink: 1 },
});
