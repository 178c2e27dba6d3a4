import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { RowGroup } from './RowGroup';
import { Words } from './Words';

/** By label. One with no value is left out. */
export type Facts = Record<string, string | false | null | undefined>;

export function FactCard({ facts }: { facts: Facts }): ReactElement {
  return (
    <RowGroup inset={SPACE.lg}>
      {Object.entries(facts).map(
        ([label, value]) =>
          value && (
            <View key={label} accessible style={styles.fact}>
              <Words variant="small" tone="secondary">
                {label}
              </Words>
              <Words selectable variant="label" align="right" style={styles.value}>
                {value}
              </Words>
            </View>
          ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  value: { flex: 1 },
});
