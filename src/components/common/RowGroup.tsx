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
const ROW_HEIGHT = 53;
/** Otherwise a browser goes through every row of a long group for each touch and each frame. */
const drawnInView = (rows: number): object | undefined =>
  Platform.select({ web: { contentVisibility: 'auto', containIntrinsicSize: `auto ${rows * ROW_HEIGHT}px` } });

/** A card of rows, with a rule between each child and the next. */
export function RowGroup({ title, inset = 60, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  const long = rows.length > LONG_GROUP;
  return (
    <View style={styles.group}>
      {title && <SectionHeading quiet title={title} />}
      <Panel flush style={long && drawnInView(rows.length)}>
        {rows.map((row, index) => (
          <View key={row.key} style={long && drawnInView(1)}>
            {index > 0 && <Rule inset={inset} />}
            {row}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
