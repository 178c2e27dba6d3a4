import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Panel, Rule } from './Panel';
import { SectionHeading } from './SectionHeading';

interface RowGroupProps {
  title?: string;
  /** Where the rules start. The default clears a setting's disc. */
  inset?: number;
  children: ReactNode;
}

const LONG_GROUP = 12;
/** Otherwise a browser goes through every row of a long group for each touch and each frame. */
const DRAWN_IN_VIEW = Platform.select<object>({
  web: { contentVisibility: 'auto', containIntrinsicSize: 'auto 58px' },
});

/** A card of rows, with a rule between each child and the next. */
export function RowGroup({ title, inset = 60, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionHeading quiet title={title} />}
      <Panel flush>
        {rows.map((row, index) => (
          <View key={row.key} style={rows.length > LONG_GROUP && DRAWN_IN_VIEW}>
            {index > 0 && <Rule inset={inset} />}
            {row}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
