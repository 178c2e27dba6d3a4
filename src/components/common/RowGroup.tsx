import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Panel, Rule } from './Panel';
import { SectionHeading } from './SectionHeading';

interface RowGroupProps {
  title?: string;
  /** Where the rules start. The default clears a setting's disc. */
  inset?: number;
  children: ReactNode;
}

/** A card of rows, with a rule between each child and the next. */
export function RowGroup({ title, inset = 60, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionHeading quiet title={title} />}
      <Panel flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Rule inset={inset} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
