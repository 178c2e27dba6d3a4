import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CashPath, daysAhead } from '../../../core/balance/daysAhead';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import type { Day } from '../../../core/days';
import { nearDay, shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { StepChart } from '../../components/charts/StepChart';
import { Amount } from '../../components/common/Amount';
import { Panel, Rule } from '../../components/common/Panel';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';

export function DaysAheadCard({ picture, today }: { picture: BalancePicture; today: Day }): ReactElement | null {
  const [asList, setAsList] = useState(false);
  const cramped = useCramped();
  const { balance, perDayCents, afterWaitingCents, windowEnd } = picture;
  const path = daysAhead(picture, today);
  const hasSteps = path.steps.length > 0;
  if (!hasSteps && !perDayCents) return null;

  const next = picture.subtracted.find(({ state }) => state === 'due');
  const taken = [balance.cardsCents && 'cards', balance.cushionCents && 'cushion'].filter(Boolean).join(' and ');
  const span = windowEnd === today ? 'for today' : `a day through ${shortDay(windowEnd, today)}`;
  const onceLeft = afterWaitingCents === balance.totalCents ? '' : ', after waiting bills';

  return (
    <Panel role="region" aria-label="Days ahead" style={styles.card}>
      <View style={styles.ends}>
        <Words level={2} weight="semibold">
          Days ahead
        </Words>
        {next && (
          <Words variant="caption" tone="secondary" style={styles.shrinking}>
            Next: {next.bill.name}, {shortDay(next.dueDate)}
          </Words>
        )}
      </View>
      {hasSteps && (
        <>
          <View style={styles.ends}>
            <End cents={path.startCents} when={taken ? `today, after ${taken}` : 'today'} />
            <End cents={path.endCents} when="after bills" />
          </View>
          {asList ? <StepList path={path} /> : <StepChart path={path} />}
          <Rule />
        </>
      )}
      <View style={cramped ? styles.stacked : styles.row}>
        <Words variant="small" tone="secondary" style={!cramped && styles.grown}>
          {perDayCents > 0 ? (
            <>
              About <Amount variant="small" cents={perDayCents} /> {span}
              {onceLeft}.
            </>
          ) : (
            'One day at a time.'
          )}
        </Words>
        {hasSteps && <TextLink inline label={asList ? 'Show chart' : 'Show list'} onPress={() => setAsList(!asList)} />}
      </View>
    </Panel>
  );
}

function End({ cents, when }: { cents: number; when: string }): ReactElement {
  return (
    <Words variant="caption" tone="secondary" style={styles.shrinking}>
      <Amount variant="caption" cents={cents} /> {when}
    </Words>
  );
}

function StepList({ path }: { path: CashPath }): ReactElement {
  return (
    <View role="list" style={styles.card}>
      {path.steps.map(({ day, billNames, billsCents, leftCents }) => (
        <View key={day} role="listitem" accessible style={styles.row}>
          <View style={styles.grown}>
            <Words variant="label">{billNames.join(', ')}</Words>
            <Words variant="caption" tone="secondary">
              {nearDay(day, path.from)}
            </Words>
          </View>
          <View style={styles.sums}>
            <Amount movement variant="label" weight="medium" cents={-billsCents} />
            <Words variant="caption" tone="secondary">
              {formatCents(leftCents)} left
            </Words>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  ends: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  stacked: { alignItems: 'flex-start', gap: SPACE.md },
  grown: { flex: 1 },
  shrinking: { flexShrink: 1 },
  sums: { alignItems: 'flex-end' },
});
