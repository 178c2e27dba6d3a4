import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/common/Amount';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';

export function PreviewCard({ beforeCents, afterCents }: { beforeCents: number; afterCents: number }): ReactElement {
  const cramped = useCramped();
  return (
    <Panel raised style={styles.card}>
      <View accessible role="status" style={styles.after}>
        <Words variant="caption" tone="secondary">
          Left once they’re covered
        </Words>
        <Amount variant="title" weight="bold" cents={afterCents} />
      </View>
      <View accessible style={!cramped && styles.before}>
        <Words variant="caption" tone="secondary">
          Before these
        </Words>
        <Amount weight="regular" tone="secondary" cents={beforeCents} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
  after: { flexShrink: 1 },
  before: { alignItems: 'flex-end', justifyContent: 'space-between', marginLeft: 'auto' },
});
