import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import type { Offer } from './ActionButton';
import { TextLink } from './TextLink';
import { Words } from './Words';

interface SectionHeadingProps {
  title: string;
  /** The small grey heading over a group of rows. */
  quiet?: boolean;
  link?: Offer;
  trailing?: ReactNode;
}

export function SectionHeading({ title, quiet, link, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Words
        level={2}
        variant={quiet ? 'label' : 'section'}
        weight="semibold"
        tone={quiet ? 'secondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Words>
      {link && <TextLink inline {...link} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xs },
  title: { flex: 1 },
});
