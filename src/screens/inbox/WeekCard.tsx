import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeekSummary } from '../../../core/inbox/api';
import { SPENDING_KIND_NAMES, type SpendingKind } from '../../../core/inbox/spendingKinds';
import { Amount } from '../../components/common/Amount';
import { Icon, IconDisc } from '../../components/common/Icon';
import { Panel, Rule } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { type IconName, KIND_ICONS } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';

export function WeekCard({ week }: { week: WeekSummary }): ReactElement {
  const { inCents, billsCents, otherCents, movedCents, largest } = week;
  return (
    <Panel style={styles.card}>
      <Words level={3} weight="semibold">
        The last seven days
      </Words>
      <Line icon="arrow-down" label="Came in" cents={inCents} />
      <Line icon="calendar-clear-outline" label="Bills" cents={billsCents} />
      <Line icon="bag-outline" label="Everything else" cents={otherCents} />
      {movedCents !== 0 && <Line quiet icon="swap-horizontal" label="Transfers and card payments" cents={movedCents} />}
      {largest.length > 0 && <Rule />}
      {largest.map(({ kind, cents }) => (
        <KindBar key={kind} kind={kind} cents={cents} share={cents / largest[0]!.cents} />
      ))}
    </Panel>
  );
}

function Line({
  icon,
  label,
  cents,
  quiet,
}: {
  icon: IconName;
  label: string;
  cents: number;
  quiet?: boolean;
}): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={16} />
      <Words variant="small" tone="secondary" style={styles.label}>
        {label}
      </Words>
      <Amount movement variant="label" weight="medium" cents={cents} {...(quiet && { tone: 'secondary' })} />
    </View>
  );
}

function KindBar({ kind, cents, share }: { kind: SpendingKind; cents: number; share: number }): ReactElement {
  const look = KIND_ICONS[kind];
  const color = usePalette()[look.tone];
  return (
    <View accessible style={styles.kind}>
      <IconDisc size={32} {...look} />
      <View style={styles.measure}>
        <View style={styles.line}>
          <Words variant="small" style={styles.label}>
            {SPENDING_KIND_NAMES[kind]}
          </Words>
          <Amount variant="label" weight="medium" cents={cents} />
        </View>
        <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  label: { flexGrow: 1, flexBasis: 120 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  measure: { flex: 1, gap: SPACE.xs },
  bar: { height: 5, minWidth: 5, borderRadius: CORNER.round, opacity: 0.55 },
});
